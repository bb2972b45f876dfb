import { openRecordingSession } from '../../../test/engine/recordingHarness';

/** The microphone's value at the first output frame: 100 ms input delay, one block, 32 ms lead. */
const FIRST_FRAME_SAMPLE = 1152;

it.each([
  { route: 'speaker', storedMs: {}, expectedMs: 40 },
  { route: 'bluetooth', storedMs: { speaker: 70 }, expectedMs: 200 },
  { route: 'wired', storedMs: { speaker: 70 }, expectedMs: 70 },
  { route: 'wired', storedMs: { speaker: 70, wired: -15 }, expectedMs: -15 },
  { route: 'bluetooth', storedMs: { bluetooth: 480 }, expectedMs: 480 },
] as const)(
  'shifts a take on $route by $expectedMs ms with $storedMs stored',
  async ({ route, storedMs, expectedMs }) => {
    const { engine, services, recordTake, readTakeFrames } = await openRecordingSession();
    services.audioSession.route = route;
    const latencyMsByRoute = { speaker: null, wired: null, bluetooth: null, ...storedMs };
    engine.settings.updateSettings({ latencyMsByRoute });

    await recordTake(1);

    const [firstSample] = await readTakeFrames();
    expect(firstSample).toBe(FIRST_FRAME_SAMPLE + expectedMs);
  },
);

it.each([-200, 500])('keeps the ending and adds no bar at %d ms latency', async (latencyMs) => {
  const { engine, services, ...session } = await openRecordingSession();
  services.audioSession.route = 'bluetooth';
  engine.settings.setRouteLatency('bluetooth', latencyMs);

  await session.recordTake(1.95);

  expect(session.getTakeSeconds()).toBeCloseTo(1.95, 1);
  expect(session.listTakeClips()).toMatchObject([{ lengthBars: 1 }]);
});
