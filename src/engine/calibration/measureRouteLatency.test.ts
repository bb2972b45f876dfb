import { NO_HELD_RESOURCES, openRecordingSession } from '../../../test/engine/recordingHarness';
import { TaskCancelledError } from '../longTask';
import { CALIBRATION_CLICK_COUNT, measureRouteLatency } from './measureRouteLatency';

async function setUpCalibration(hardware = {}) {
  const session = await openRecordingSession();
  const loopback = { loopbackGain: 0.3, roundTripSeconds: 0.085, getRoomSample: () => 0 };
  Object.assign(session.services.hardware, loopback, hardware);
  const abortController = new AbortController();
  const progressValues: number[] = [];
  const control = {
    signal: abortController.signal,
    onProgress: (progress) => progressValues.push(progress),
  };
  const runCalibration = () =>
    session.clock.advanceUntilSettled(measureRouteLatency(session.engine, control));
  return { ...session, abortController, progressValues, runCalibration };
}

it.each([
  { route: 'speaker', roundTripMs: 10 },
  { route: 'bluetooth', roundTripMs: 490 },
] as const)('measures $roundTripMs ms on $route', async ({ route, roundTripMs }) => {
  const { services, runCalibration } = await setUpCalibration({
    roundTripSeconds: roundTripMs / 1000,
  });
  services.audioSession.route = route;

  const result = await runCalibration();

  expect(result).toEqual({
    route,
    measurement: {
      status: 'measured',
      latencyMs: expect.closeTo(roundTripMs, 0),
      agreeingClickCount: CALIBRATION_CLICK_COUNT,
    },
  });
});

it.each([
  { status: 'noSignal', hardware: { loopbackGain: 0 } },
  { status: 'outOfRange', hardware: { roundTripSeconds: 0.3 } },
  { status: 'inconsistent', hardware: { roundTripSeconds: 0.8 } },
])('reports $status on the speaker with $hardware', async ({ status, hardware }) => {
  const { runCalibration } = await setUpCalibration(hardware);

  const { measurement } = await runCalibration();

  expect(measurement.status).toBe(status);
});

it('plays its clicks with the metronome volume at 0', async () => {
  const { engine, runCalibration } = await setUpCalibration();
  engine.settings.updateSettings({ metronomeVolume: 0 });

  const { measurement } = await runCalibration();

  expect(measurement.status).toBe('measured');
});

it('reports rising progress', async () => {
  const { progressValues, runCalibration } = await setUpCalibration();

  await runCalibration();

  expect(progressValues).toEqual([...progressValues].sort((left, right) => left - right));
  expect(progressValues[0]).toBe(0);
  expect(progressValues.at(-1)).toBeGreaterThanOrEqual(0.9);
});

it('stores nothing', async () => {
  const { engine, services, runCalibration } = await setUpCalibration();

  await runCalibration();

  expect(engine.settings.store.getState().latencyMsByRoute.speaker).toBeNull();
  expect(services.fileStore.listPaths()).toEqual([]);
});

it('releases the devices', async () => {
  const { runCalibration, getHeldResources } = await setUpCalibration();

  await runCalibration();

  expect(getHeldResources()).toEqual(NO_HELD_RESOURCES);
});

describe.each([
  { phase: 'the input opens', faultSeconds: 0.05 },
  { phase: 'the clicks play', faultSeconds: 1 },
])('while $phase', ({ faultSeconds }) => {
  it('rejects within 100 ms of a cancellation', async () => {
    const { abortController, clock, runCalibration, getHeldResources } = await setUpCalibration();
    clock.scheduleTask(faultSeconds, () => abortController.abort());

    await expect(runCalibration()).rejects.toThrow(TaskCancelledError);

    expect(clock.getMonotonicSeconds()).toBeLessThan(faultSeconds + 0.1);
    expect(getHeldResources()).toEqual(NO_HELD_RESOURCES);
  });

  it.each([
    {
      code: 'audioInterrupted',
      injectFault: ({ audioSession }) => audioSession.emitEvent('routeChange'),
    },
    { code: 'microphoneUnavailable', injectFault: ({ audioInput }) => audioInput.emitError() },
  ])('rejects with $code and releases the devices', async ({ code, injectFault }) => {
    const { clock, services, runCalibration, getHeldResources } = await setUpCalibration();
    clock.scheduleTask(faultSeconds, () => injectFault(services));

    await expect(runCalibration()).rejects.toMatchObject({ failure: { code } });

    expect(getHeldResources()).toEqual(NO_HELD_RESOURCES);
  });
});

it('leaves the microphone to a take that preempts it', async () => {
  const { clock, transport, runCalibration, getStatus } = await setUpCalibration();
  clock.scheduleTask(1, () => transport.startRecording());

  await expect(runCalibration()).rejects.toMatchObject({ failure: { code: 'audioInterrupted' } });
  await clock.advanceTime(3);

  expect(getStatus()).toBe('recording');
});
