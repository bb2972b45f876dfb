import { trackLargestTransfer } from '../../../test/engine/exportHarness';
import { NO_HELD_RESOURCES, openRecordingSession } from '../../../test/engine/recordingHarness';
import { deleteTrack } from '../../domain/edits/trackEdits';

async function recordForOneSecond() {
  const session = await openRecordingSession();
  await session.startTake();
  await session.clock.advanceTime(1);
  return session;
}

it.each([
  { reason: 'storageLow', freeByteCount: 49_999_999 },
  { reason: 'writeFailed', freeByteCount: 0 },
])(
  'stops with $reason and saves when $freeByteCount bytes are free',
  async ({ reason, freeByteCount }) => {
    const { clock, services, stopEvents, getTakeSeconds } = await recordForOneSecond();

    services.fileStore.freeByteCount = freeByteCount;
    await clock.advanceTime(1.5);

    expect(stopEvents).toMatchObject([{ reason, takeResult: { status: 'saved' } }]);
    expect(getTakeSeconds()).toBeGreaterThan(0.9);
  },
);

it('keeps recording while checkpoints fail', async () => {
  const { clock, transport, failDatabaseWrites, getStatus } = await openRecordingSession();
  void transport.startRecording();
  await clock.advanceTime(0.05);

  failDatabaseWrites();
  await clock.advanceTime(2.5);

  expect(getStatus()).toBe('recording');
});

it('loses no input to a stall of the JavaScript thread', async () => {
  const { clock, pressStop, getTakeSeconds } = await recordForOneSecond();

  clock.stallThread(3);
  await pressStop();

  expect(getTakeSeconds()).toBeCloseTo(4, 1);
});

it('transfers at most one input block of 2,048 bytes at a time for a take of 6 s', async () => {
  const { clock, services, pressStop } = await recordForOneSecond();
  const getLargestTransfer = trackLargestTransfer(services);

  await clock.advanceTime(5);
  await pressStop();

  expect(getLargestTransfer()).toBe(2048);
});

it('reports a discarded take when its pending row cannot be deleted', async () => {
  const { startTake, pressStop, failDatabaseWrites, stopEvents } = await openRecordingSession();
  await startTake();
  failDatabaseWrites();

  await pressStop();

  expect(stopEvents).toMatchObject([{ takeResult: { status: 'discarded' } }]);
});

describe.each([
  { write: 'the database write', injectFault: (session) => session.failDatabaseWrites() },
  {
    write: 'the final header write',
    injectFault({ services }) {
      const writeRange = jest.spyOn(services.fileStore, 'writeRange');
      writeRange.mockRejectedValue(new Error('no space left on device'));
      return () => writeRange.mockRestore();
    },
  },
])('when $write fails', ({ injectFault }) => {
  async function failSave() {
    const session = await recordForOneSecond();
    const removeFault = injectFault(session);
    await session.pressStop();
    const { takeResult } = session.stopEvents[0];
    if (takeResult?.status !== 'saveFailed') {
      throw new Error(`takeResult.status must be saveFailed, received ${takeResult?.status}`);
    }
    return { ...session, removeFault, retrySave: takeResult.retrySave };
  }

  it('keeps the file and its pending row', async () => {
    const { services, retrySave, getHeldResources } = await failSave();

    await retrySave();

    expect(services.fileStore.listPaths()).toHaveLength(1);
    expect(getHeldResources()).toEqual({ ...NO_HELD_RESOURCES, pendingTakeCount: 1 });
  });

  it('a retry saves the take without its post-roll', async () => {
    const { removeFault, retrySave, getTakeSeconds } = await failSave();
    removeFault();

    await retrySave();

    expect(Math.abs(getTakeSeconds() - 1)).toBeLessThan(0.07);
  });

  it('a retry puts the take on a new track when its own was deleted', async () => {
    const { editor, removeFault, retrySave, getDocument } = await failSave();
    removeFault();
    editor.applyEdit((draft) => deleteTrack(draft, 'track-1'));

    await retrySave();

    const { clips, tracks } = getDocument();
    expect(Object.values(clips)).toMatchObject([{ trackId: tracks[1]?.id, startBar: 0 }]);
  });

  it('two retries save the take once', async () => {
    const { removeFault, retrySave } = await failSave();
    removeFault();

    const [firstResult, secondResult] = await Promise.all([retrySave(), retrySave()]);

    expect(firstResult.status).toBe('saved');
    expect(secondResult).toBe(firstResult);
  });
});
