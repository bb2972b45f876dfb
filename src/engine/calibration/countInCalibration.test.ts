import { openRecordingSession, type RecordingSession } from '../../../test/engine/recordingHarness';
import { PERCUSSION_MODELS, synthesizePercussion } from '../../../test/signals/percussion';
import { copyClip, pasteAtSelectedCell } from '../editor/clipCommands';

/** The microphone picks up the speaker 85 ms late, which is 45 ms more than the estimate. */
async function openLoopbackSession(overrides = {}) {
  const session = await openRecordingSession({ countInOn: true, metronomeOn: true, ...overrides });
  const loopback = { loopbackGain: 0.5, roundTripSeconds: 0.085, getRoomSample: () => 0 };
  Object.assign(session.services.hardware, loopback);
  return session;
}

/** Returns with the take saved and the loop still playing. */
async function recordLoopedTake() {
  const session = await openLoopbackSession({ loopEnabled: true, loopEndBar: 1 });
  await session.startTake();
  await session.clock.advanceTime(3);
  return session;
}

function getSpeakerLatencyMs({ engine }: RecordingSession) {
  return engine.settings.store.getState().latencyMsByRoute.speaker;
}

/** How long after its bar line the take plays the click that sounded on that bar line. */
async function measureClickDelayMs({ readTakeFrames }: RecordingSession) {
  return (await readTakeFrames()).findIndex((sample) => sample !== 0) / 48;
}

it("stores the speaker's round trip", async () => {
  const session = await openLoopbackSession();

  await session.recordTake(0.5);

  expect(getSpeakerLatencyMs(session)).toBeCloseTo(85, 0);
});

it('corrects the take that it measured', async () => {
  const session = await openLoopbackSession();

  await session.recordTake(0.5);

  expect(await measureClickDelayMs(session)).toBeCloseTo(0, 0);
  expect(session.getTakeSeconds()).toBeCloseTo(0.5, 1);
});

it('corrects a later take of the same run, which had no count-in', async () => {
  const session = await recordLoopedTake();

  await session.recordTake(0.5);

  expect(await measureClickDelayMs(session)).toBeCloseTo(0, 0);
});

it('corrects a replaced take that Undo restores', async () => {
  const session = await recordLoopedTake();
  await session.recordTake(0.5);

  session.editor.undoEdit();

  expect(session.getTakeSeconds()).toBe(2);
  expect(await measureClickDelayMs(session)).toBeCloseTo(0, 0);
});

it('stays corrected after Undo of a trim from before the measurement', async () => {
  const session = await recordLoopedTake();
  session.editor.applyEdit((draft) => {
    draft.clips[session.listTakeClips()[0].id].offsetFrames += 12_000;
  });
  await session.pressStop();

  session.editor.undoEdit();

  expect(await measureClickDelayMs(session)).toBeCloseTo(0, 0);
});

it('corrects a take that was copied before the measurement', async () => {
  const session = await recordLoopedTake();
  copyClip(session.editor, session.listTakeClips()[0].id);
  await session.pressStop();

  pasteAtSelectedCell(session.editor);

  expect(await measureClickDelayMs(session)).toBeCloseTo(0, 0);
});

it('corrects the replaced take from which Keep the rest restores bars', async () => {
  const session = await recordLoopedTake();
  const [{ offsetFrames }] = session.listTakeClips();

  await session.recordTake(0.5);

  const [replacedClip] = session.stopEvents.at(-1).takeResult.placement.replacedClips;
  expect((replacedClip.offsetFrames - offsetFrames) / 48).toBeCloseTo(45, 0);
});

it('reports the measurement once', async () => {
  const { recordTake, stopEvents } = await openLoopbackSession();
  await recordTake(0.5);

  await recordTake(0.5);

  expect(stopEvents.map((event) => event.calibratedLatencyMs)).toEqual([
    expect.closeTo(85, 0),
    null,
  ]);
});

it('finishes in the background, where no timer fires', async () => {
  const session = await openLoopbackSession();
  const { clock, services } = session;
  await session.startTake();
  await clock.advanceTime(0.5);
  // A measurement this slow yields to the event loop after every step.
  let nowSeconds = clock.getMonotonicSeconds() + 10;
  clock.getMonotonicSeconds = () => (nowSeconds += 1);
  clock.yieldToEventLoop = () => clock.waitForMs(0);

  clock.suspendTimers();
  services.appLifecycle.emitEvent('background');
  await clock.advanceTime(0);

  expect(getSpeakerLatencyMs(session)).toBeCloseTo(85, 0);
});

it('never overrides a value that was set', async () => {
  const session = await openLoopbackSession();
  session.engine.settings.setRouteLatency('speaker', 60);

  await session.recordTake(0.5);

  expect(getSpeakerLatencyMs(session)).toBe(60);
  expect(await measureClickDelayMs(session)).toBeCloseTo(25, 0);
});

it('measures nothing on headphones', async () => {
  const session = await openLoopbackSession();
  session.services.audioSession.route = 'wired';

  await session.recordTake(0.5);

  const { latencyMsByRoute } = session.engine.settings.store.getState();
  expect(latencyMsByRoute).toEqual({ speaker: null, wired: null, bluetooth: null });
});

it('needs three clicks', async () => {
  const session = await openLoopbackSession({ beatsPerBar: 2 });

  await session.recordTake(0.5);

  expect(getSpeakerLatencyMs(session)).toBeNull();
});

it('does not mistake claps on the beat for the click', async () => {
  const session = await openLoopbackSession();
  const clap = synthesizePercussion(PERCUSSION_MODELS.clap, 48_000);
  // The count-in starts at 152 ms, so each clap is 60 ms after a beat.
  const getRoomSample = (timeSeconds) =>
    clap[Math.round((timeSeconds - 0.212) * 48_000) % 24_000] ?? 0;
  Object.assign(session.services.hardware, { loopbackGain: 0, getRoomSample });

  await session.recordTake(0.5);

  expect(await measureClickDelayMs(session)).toBeCloseTo(20, 0);
  expect(getSpeakerLatencyMs(session)).toBeNull();
});
