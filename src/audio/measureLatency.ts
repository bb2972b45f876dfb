import { type ClickDetector, createClickDetector } from './clickDetector';
import { runSteps } from './steps';

/** Latencies agree when the largest exceeds the smallest by at most this much. */
const MAX_SPREAD_MS = 2;

interface LatencyRange {
  minimumMs: number;
  maximumMs: number;
}

interface LatencyRequest {
  samples: Float32Array;
  sampleRate: number;
  /** `frame` is where the click starts in `samples` at zero latency. It may lie outside them. */
  clicks: { frame: number; isAccent: boolean }[];
  searchRangeMs: LatencyRange;
  validRangeMs: LatencyRange;
  minAgreeingClickCount: number;
}

export type LatencyMeasurement =
  | { status: 'measured'; latencyMs: number; agreeingClickCount: number }
  | { status: 'noSignal' }
  | { status: 'inconsistent' }
  | { status: 'outOfRange'; latencyMs: number };

function findClickLatencyMs(
  { samples, sampleRate }: LatencyRequest,
  detector: ClickDetector,
  clickFrame: number,
  { minimumMs, maximumMs }: LatencyRange,
): number | undefined {
  const framesPerMs = sampleRate / 1000;
  const startFrame = Math.round(clickFrame + minimumMs * framesPerMs);
  const endFrame = Math.round(clickFrame + maximumMs * framesPerMs) + 1;
  const onsetFrame = detector.findOnsetFrame(samples, startFrame, endFrame);
  return onsetFrame === undefined ? undefined : (onsetFrame - clickFrame) / framesPerMs;
}

/** The largest group within MAX_SPREAD_MS, in ascending order. */
function selectAgreeingLatencies(latenciesMs: number[]): number[] {
  const sortedMs = [...latenciesMs].sort((left, right) => left - right);
  return sortedMs
    .map((startMs) => sortedMs.filter((ms) => ms >= startMs && ms <= startMs + MAX_SPREAD_MS))
    .reduce((largest, group) => (group.length > largest.length ? group : largest), []);
}

function computeMedian(sortedValues: number[]): number {
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/**
 * Clicks that are more than a beat late agree on a latency that is a whole beat too short.
 * At that latency, an accent arrives where an unaccented click is expected.
 */
function hasMisplacedAccent(
  request: LatencyRequest,
  accentDetector: ClickDetector,
  latencyMs: number,
): boolean {
  const range = { minimumMs: latencyMs - MAX_SPREAD_MS, maximumMs: latencyMs + MAX_SPREAD_MS };
  return request.clicks.some(
    ({ frame, isAccent }) =>
      !isAccent && findClickLatencyMs(request, accentDetector, frame, range) !== undefined,
  );
}

/** Finds each click and takes the median of the latencies that agree. Yields progress, 0 to 1. */
export function* measureLatencyInSteps(
  request: LatencyRequest,
): Generator<number, LatencyMeasurement> {
  const { sampleRate, clicks, searchRangeMs, validRangeMs, minAgreeingClickCount } = request;
  const accentDetector = createClickDetector(sampleRate, true);
  const beatDetector = createClickDetector(sampleRate, false);

  const latenciesMs: number[] = [];
  for (const [clickIndex, { frame, isAccent }] of clicks.entries()) {
    yield clickIndex / clicks.length;
    const detector = isAccent ? accentDetector : beatDetector;
    const clickLatencyMs = findClickLatencyMs(request, detector, frame, searchRangeMs);
    if (clickLatencyMs !== undefined) latenciesMs.push(clickLatencyMs);
  }
  yield 1;

  if (latenciesMs.length === 0) return { status: 'noSignal' };
  const agreeingLatenciesMs = selectAgreeingLatencies(latenciesMs);
  if (agreeingLatenciesMs.length < minAgreeingClickCount) return { status: 'inconsistent' };

  // Adding 0 turns -0 into 0.
  const latencyMs = Math.round(computeMedian(agreeingLatenciesMs) * 10) / 10 + 0;
  if (hasMisplacedAccent(request, accentDetector, latencyMs)) return { status: 'inconsistent' };
  if (latencyMs < validRangeMs.minimumMs || latencyMs > validRangeMs.maximumMs) {
    return { status: 'outOfRange', latencyMs };
  }
  return { status: 'measured', latencyMs, agreeingClickCount: agreeingLatenciesMs.length };
}

export function measureLatency(request: LatencyRequest): LatencyMeasurement {
  return runSteps(measureLatencyInSteps(request));
}
