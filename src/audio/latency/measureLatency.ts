import type { LatencyRange } from '../../domain/latency';
import { roundToTenth } from '../../domain/numbers';
import type { Steps } from '../steps';
import { type Arrival, type ClickDetector, createClickDetector } from './clickDetector';

/** Latencies agree when the largest exceeds the smallest by at most this much. */
const MAX_SPREAD_MS = 2;

interface ScheduledClick {
  /** The frame of `samples` at which the click starts at zero latency. It may lie outside them. */
  frame: number;
  isAccent: boolean;
}

interface LatencyRequest {
  samples: Float32Array;
  /** A project's sample rate: 44,100 or 48,000. */
  sampleRate: number;
  clicks: ScheduledClick[];
  searchRangeMs: LatencyRange;
  validRangeMs: LatencyRange;
  minAgreeingClickCount: number;
}

export type LatencyMeasurement =
  | { status: 'measured'; latencyMs: number; agreeingClickCount: number }
  | { status: 'noSignal' }
  | { status: 'inconsistent' }
  | { status: 'outOfRange'; latencyMs: number };

/** The latency of each click that is found. Yields before each block of audio. */
function* findLatenciesInSteps(
  { samples, sampleRate, clicks, searchRangeMs }: LatencyRequest,
  detectors: { accent: ClickDetector; beat: ClickDetector },
): Steps<Map<ScheduledClick, number>> {
  const framesPerMs = sampleRate / 1000;
  const searchFrameCount = (searchRangeMs.maximumMs - searchRangeMs.minimumMs) * framesPerMs + 1;
  const latencyMsByClick = new Map<ScheduledClick, number>();
  for (const [clickIndex, click] of clicks.entries()) {
    const detector = click.isAccent ? detectors.accent : detectors.beat;
    const startFrame = Math.round(click.frame + searchRangeMs.minimumMs * framesPerMs);
    const endFrame = startFrame + searchFrameCount;
    const arrivals: Arrival[] = [];
    for (let frame = startFrame; frame < endFrame; frame += detector.hopFrameCount) {
      yield (clickIndex + (frame - startFrame) / searchFrameCount) / clicks.length;
      arrivals.push(...detector.listArrivals(samples, frame));
    }
    const arrival = detector.selectDirectArrival(arrivals.filter(({ frame }) => frame < endFrame));
    if (arrival) latencyMsByClick.set(click, (arrival.frame - click.frame) / framesPerMs);
  }
  return latencyMsByClick;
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

function hasClickAtFrame(
  { samples, sampleRate }: LatencyRequest,
  detector: ClickDetector,
  expectedFrame: number,
): boolean {
  const toleranceFrames = (MAX_SPREAD_MS * sampleRate) / 1000;
  const arrivals = detector
    .listArrivals(samples, Math.round(expectedFrame - toleranceFrames))
    .filter(({ frame }) => frame <= expectedFrame + toleranceFrames);
  return detector.selectDirectArrival(arrivals) !== undefined;
}

/** Finds each click and takes the median of the latencies that agree. */
export function* measureLatencyInSteps(request: LatencyRequest): Steps<LatencyMeasurement> {
  const { sampleRate, clicks, validRangeMs, minAgreeingClickCount } = request;
  const detectors = {
    accent: createClickDetector(sampleRate, true),
    beat: createClickDetector(sampleRate, false),
  };
  const latencyMsByClick = yield* findLatenciesInSteps(request, detectors);
  yield 1;
  if (latencyMsByClick.size === 0) return { status: 'noSignal' };

  const agreeingLatenciesMs = selectAgreeingLatencies([...latencyMsByClick.values()]);
  const agreeingClickCount = agreeingLatenciesMs.length;
  const isMajority = agreeingClickCount > latencyMsByClick.size / 2;
  if (agreeingClickCount < minAgreeingClickCount || !isMajority) return { status: 'inconsistent' };

  // Adding 0 turns -0 into 0.
  const latencyMs = roundToTenth(computeMedian(agreeingLatenciesMs)) + 0;

  // Clicks that are more than a beat late agree on a latency that is a whole beat too short.
  // At that latency, the accent arrives where an unaccented click is expected.
  const latencyFrames = (latencyMs * sampleRate) / 1000;
  const isAccentOnWrongBeat = clicks
    .filter((click) => agreeingLatenciesMs.every((ms) => ms !== latencyMsByClick.get(click)))
    .filter((click) => !click.isAccent)
    .some((click) => hasClickAtFrame(request, detectors.accent, click.frame + latencyFrames));
  if (isAccentOnWrongBeat) return { status: 'inconsistent' };

  if (latencyMs < validRangeMs.minimumMs || latencyMs > validRangeMs.maximumMs) {
    return { status: 'outOfRange', latencyMs };
  }
  return { status: 'measured', latencyMs, agreeingClickCount };
}
