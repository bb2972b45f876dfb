import { MAX_BPM, MIN_BPM } from '../domain/limits';
import { clampNumber } from '../domain/clamp';
import { computeAutocorrelation } from './tempo/autocorrelation';
import { findBeatPeriod } from './tempo/beatPeriod';
import { decimateSignal } from './tempo/decimate';
import { computeOnsetEnvelope } from './tempo/onsetEnvelope';

/** Audio after this time does not affect the estimate. */
export const MAX_TEMPO_ANALYSIS_SECONDS = 30;
const MIN_TEMPO_ANALYSIS_SECONDS = 2;

export interface TempoEstimate {
  /** Rounded to one decimal place. */
  bpm: number;
  /** Index in `samples` of the first downbeat, assuming four beats per bar. */
  downbeatFrame: number;
}

/** Yields its progress, from 0 to 1, between slices of work short enough for the UI thread. */
export function* estimateTempoInSteps(
  samples: Float32Array,
  sampleRate: number,
): Generator<number, TempoEstimate | null> {
  if (samples.length < MIN_TEMPO_ANALYSIS_SECONDS * sampleRate) return null;
  const excerpt = samples.subarray(0, MAX_TEMPO_ANALYSIS_SECONDS * sampleRate);

  const signal = yield* scaleProgress(decimateSignal({ samples: excerpt, sampleRate }), 0, 0.15);
  const envelope = yield* scaleProgress(computeOnsetEnvelope(signal), 0.15, 0.95);
  const autocorrelation = computeAutocorrelation(envelope.strengths);
  yield 0.98;
  const periodHops = findBeatPeriod(autocorrelation, envelope.hopsPerSecond);
  if (periodHops === null) return null;
  const bpm = clampNumber((60 * envelope.hopsPerSecond) / periodHops, MIN_BPM, MAX_BPM);
  const threshold = Math.max(...envelope.strengths) / 4;
  const downbeatHop = envelope.strengths.findIndex((strength) => strength > threshold);
  return {
    bpm: Math.round(bpm * 10) / 10,
    downbeatFrame: Math.round((downbeatHop / envelope.hopsPerSecond) * sampleRate),
  };
}

/** Returns null when `samples` is too short or has no steady pulse. */
export function estimateTempo(samples: Float32Array, sampleRate: number): TempoEstimate | null {
  const steps = estimateTempoInSteps(samples, sampleRate);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Maps the progress of `steps` from [0, 1] to [`start`, `end`]. */
function* scaleProgress<Result>(
  steps: Generator<number, Result>,
  start: number,
  end: number,
): Generator<number, Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}
