import { listClips } from '../../src/domain/document';
import { measureRouteLatency } from '../../src/engine/calibration/measureRouteLatency';
import { selectCell } from '../../src/engine/editor/selectionCommands';
import { readAudioFrames } from '../../src/storage/audioFileReader';
import { buildAudioFile, buildClip, buildDocument } from '../builders';
import { openTestSession, type TestSession } from '../engine/engineHarness';
import { simulateDeviceTiming, type DeviceTiming } from '../fakes/deviceTiming';

export const TAKE_KINDS = ['countIn', 'noCountIn', 'duringPlayback', 'negativeOffset'] as const;
type TakeKind = (typeof TAKE_KINDS)[number];

interface SimulatedPhone extends DeviceTiming {
  sampleRate: number;
}

/** Less than one bar. The clock estimate of a longer take rests on more observations. */
const TAKE_SECONDS = 1.8;
/** Long enough for the output to close, so that each take runs on a new output clock. */
const PAUSE_SECONDS = 2.5037;
const NEGATIVE_LATENCY_MS = -150;
const SECONDS_PER_BAR = 2;
/** The backing track has one impulse this far into each bar. */
const IMPULSE_SECONDS = 0.5;

async function openBackingTrack(phone: SimulatedPhone) {
  const { sampleRate } = phone;
  const barFrameCount = SECONDS_PER_BAR * sampleRate;
  const document = buildDocument({
    sampleRate,
    metronomeOn: false,
    audioFiles: [buildAudioFile({ sampleRate, frames: barFrameCount })],
    clips: [0, 1].map((startBar) => buildClip({ id: `clip-${startBar}`, startBar, lengthBars: 1 })),
  });
  const session = await openTestSession(document, (frame) =>
    frame === IMPULSE_SECONDS * sampleRate ? 30_000 : 0,
  );
  simulateDeviceTiming(session.services, phone);
  Object.assign(session.services.hardware, { loopbackGain: 0.5, getRoomSample: () => 0 });
  session.services.audioSession.route = phone.roundTripMs > 150 ? 'bluetooth' : 'speaker';
  return session;
}

async function calibrateRoute({ engine, services }: TestSession): Promise<number> {
  const control = { signal: new AbortController().signal, onProgress: () => undefined };
  const calibration = measureRouteLatency(engine, control);
  const { measurement } = await services.clock.advanceUntilSettled(calibration);
  if (measurement.status !== 'measured') {
    throw new Error(`measurement.status must be measured, received ${measurement.status}`);
  }
  return measurement.latencyMs;
}

/** Records the backing track through the loopback. Returns how late the new clip plays its impulse. */
async function recordOverdubDelayMs(session: TestSession, takeKind: TakeKind): Promise<number> {
  const { editor, services, transport } = session;
  await services.clock.advanceTime(PAUSE_SECONDS);
  selectCell(editor, { trackId: 'track-2', barIndex: 0 });
  editor.applyEdit((draft) => {
    draft.project.countInOn = takeKind === 'countIn';
  });
  if (takeKind === 'duringPlayback') {
    await transport.startPlayback();
    await services.clock.advanceTime(1.2);
  }
  await session.recordTake(TAKE_SECONDS);

  const document = session.getDocument();
  const [clip] = listClips(document).filter(({ trackId }) => trackId === 'track-2');
  const audioFile = document.audioFiles[clip.audioFileId];
  const fileRange = { startFrame: 0, endFrame: clip.endFrames };
  const samples = await readAudioFrames(services.fileStore, audioFile, fileRange);
  const impulseFrame = samples.lastIndexOf(15_000) - clip.offsetFrames;
  editor.undoEdit();
  return (impulseFrame / audioFile.sampleRate - IMPULSE_SECONDS) * 1000;
}

/** Calibrates `phone` once, then returns the timing error of one overdub of each kind. */
export async function measureOverdubErrors(phone: SimulatedPhone) {
  const session = await openBackingTrack(phone);
  const calibratedLatencyMs = await calibrateRoute(session);
  const errors: { takeKind: TakeKind; errorMs: number }[] = [];
  for (const takeKind of TAKE_KINDS) {
    const latencyMs = takeKind === 'negativeOffset' ? NEGATIVE_LATENCY_MS : calibratedLatencyMs;
    session.engine.settings.setRouteLatency(session.services.audioSession.route, latencyMs);
    const expectedDelayMs = calibratedLatencyMs - latencyMs;
    const delayMs = await recordOverdubDelayMs(session, takeKind);
    errors.push({ takeKind, errorMs: Math.abs(delayMs - expectedDelayMs) });
  }
  return errors;
}
