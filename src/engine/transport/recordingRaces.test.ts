import { NO_HELD_RESOURCES, openRecordingSession } from '../../../test/engine/recordingHarness';
import { AppError } from '../../domain/errors';

describe('overlapping commands', () => {
  it('discards the take when Stop arrives while the input opens', async () => {
    const { clock, transport, ...session } = await openRecordingSession();
    void transport.startRecording();
    await clock.advanceTime(0.05);

    await session.pressStop();

    expect(session.stopEvents).toMatchObject([{ takeResult: { status: 'discarded' } }]);
    expect(session.getHeldResources()).toEqual(NO_HELD_RESOURCES);
  });

  it('starts one take when Record is pressed twice', async () => {
    const { transport, recordTake, services } = await openRecordingSession();
    void transport.startRecording();

    await recordTake(1);

    expect(services.fileStore.listPaths()).toHaveLength(1);
  });

  it('reports one stop when Stop is pressed twice', async () => {
    const { clock, transport, ...session } = await openRecordingSession();
    await session.startTake();
    await clock.advanceTime(1);
    void transport.stopTransport();

    await session.pressStop();

    expect(session.stopEvents).toMatchObject([{ takeResult: { status: 'saved' } }]);
  });

  describe('while a looped take is being saved', () => {
    async function reachLoopEnd() {
      const session = await openRecordingSession({ loopEnabled: true, loopEndBar: 1 });
      await session.startTake();
      await session.clock.advanceTime(2.1);
      expect(session.getStatus()).toBe('savingTake');
      return session;
    }

    it('Record starts another take', async () => {
      const { clock, startTake, stopEvents } = await reachLoopEnd();

      await startTake();
      await clock.advanceTime(2.5);

      expect(stopEvents.map(({ takeResult }) => takeResult?.status)).toEqual(['saved', 'saved']);
    });

    it('Stop keeps the whole take', async () => {
      const { pressStop, getTakeSeconds, getStatus } = await reachLoopEnd();

      await pressStop();

      expect(getTakeSeconds()).toBe(2);
      expect(getStatus()).toBe('stopped');
    });
  });

  it('does not stop the next take for a failure of the previous one', async () => {
    const { clock, services, transport, ...session } = await openRecordingSession();
    await session.startTake();
    await clock.advanceTime(1);
    void transport.stopTransport();
    void transport.startRecording();

    services.audioInput.emitError();
    await clock.advanceTime(1);

    expect(session.getStatus()).toBe('recording');
  });

  it('stops a queued take when the app has gone to the background before its turn', async () => {
    const { clock, services, transport, ...session } = await openRecordingSession();
    await session.startTake();
    await clock.advanceTime(1);
    void Promise.allSettled([transport.stopTransport(), transport.startRecording()]);

    services.appLifecycle.emitEvent('background');
    await clock.advanceTime(1);

    expect(session.getHeldResources()).toEqual(NO_HELD_RESOURCES);
  });
});

describe.each([
  {
    cause: 'the output cannot open',
    code: 'audioOutputUnavailable',
    injectFault: ({ audioOutput }, error) =>
      jest.spyOn(audioOutput, 'openStream').mockRejectedValueOnce(error),
  },
  {
    cause: 'the microphone is busy',
    code: 'microphoneUnavailable',
    injectFault: ({ audioInput }, error) =>
      jest.spyOn(audioInput, 'openStream').mockRejectedValueOnce(error),
  },
  {
    cause: 'the microphone delivers nothing',
    code: 'microphoneUnavailable',
    injectFault: ({ audioInput }) =>
      jest.spyOn(audioInput, 'openStream').mockResolvedValueOnce(undefined),
  },
  {
    cause: 'less than 50 MB are free',
    code: 'storageTooLowToRecord',
    injectFault: ({ fileStore }) =>
      jest.spyOn(fileStore, 'getFreeByteCount').mockResolvedValueOnce(49_999_999),
  },
] as const)('when $cause', ({ code, injectFault }) => {
  async function failStart() {
    const session = await openRecordingSession();
    injectFault(session.services, new AppError({ code }, 'injected fault'));
    await expect(session.pressRecord()).rejects.toMatchObject({ failure: { code } });
    return session;
  }

  it(`Record rejects with ${code} and leaves nothing behind`, async () => {
    const { services, getStatus, getHeldResources } = await failStart();

    expect(getStatus()).toBe('stopped');
    expect(getHeldResources()).toEqual(NO_HELD_RESOURCES);
    expect(services.fileStore.listPaths()).toEqual([]);
  });

  it('the next Record works', async () => {
    const { recordTake, listTakeClips } = await failStart();

    await recordTake(1);

    expect(listTakeClips()).toHaveLength(1);
  });
});

it('plays on and unlocks the editor when Record fails during playback', async () => {
  const { editor, services, transport, ...session } = await openRecordingSession();
  await transport.startPlayback();
  services.fileStore.freeByteCount = 0;

  await expect(session.pressRecord()).rejects.toThrow(AppError);

  expect(session.getStatus()).toBe('playing');
  expect(editor.store.getState().isTakeActive).toBe(false);
});
