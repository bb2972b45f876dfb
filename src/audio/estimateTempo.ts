import { roundToTenth } from '../domain/numbers';
import { runSteps, type Steps } from './steps';
import { findAttackSeconds } from './tempo/attack';
import { computeAutocorrelation } from './tempo/autocorrelation';
import { findBpm } from './tempo/bpm';
import { decimateSignal } from './tempo/decimate';
import { findDownbeatHop } from './tempo/downbeat';
import { computeOnsetEnvelope } from './tempo/onsetEnvelope';
import { computeSpectrogram } from './tempo/spectrogram';
import { isStationary } from './tempo/stationarity';

/** Audio after this time does not affect the estimate. */
export const MAX_TEMPO_ANALYSIS_SECONDS = 30;
const MIN_TEMPO_ANALYSIS_SECONDS = 2;

interface TempoEstimate {
  /** Rounded to one decimal place. */
  bpm: number;
  /** Index in `samples` of the first downbeat, assuming four beats per bar. */
  downbeatFrame: number;
}

/** Returns null when `samples` is too short or has no steady pulse. */
export function estimateTempo(samples: Float32Array, sampleRate: number): TempoEstimate | null {
  return runSteps(estimateTempoInSteps(samples, sampleRate));
}

/** `estimateTempo` in short slices, for a caller that must not block input. */
export function* estimateTempoInSteps(
  samples: Float32Array,
  sampleRate: number,
): Steps<TempoEstimate | null> {
  if (samples.length < MIN_TEMPO_ANALYSIS_SECONDS * sampleRate) return null;
  const excerpt = samples.subarray(0, MAX_TEMPO_ANALYSIS_SECONDS * sampleRate);

  const signal = yield* scaleProgress(decimateSignal({ samples: excerpt, sampleRate }), 0, 0.1);
  const spectrogram = yield* scaleProgress(computeSpectrogram(signal), 0.1, 0.85);
  if (yield* scaleProgress(isStationary(spectrogram), 0.85, 0.87)) return null;

  const envelope = yield* scaleProgress(computeOnsetEnvelope(spectrogram), 0.87, 0.93);
  const autocorrelation = yield* scaleProgress(computeAutocorrelation(envelope), 0.93, 0.97);
  yield 0.97;
  const bpm = findBpm(autocorrelation);
  if (bpm === null) return null;

  yield 0.99;
  const downbeatHop = findDownbeatHop(envelope, bpm);
  const downbeatSeconds = findAttackSeconds(signal, downbeatHop / envelope.hopsPerSecond);
  return {
    bpm: roundToTenth(bpm),
    downbeatFrame: Math.round(downbeatSeconds * sampleRate),
  };
}

/** Maps the progress of `steps` from [0, 1] to [`start`, `end`]. */
function* scaleProgress<Result>(steps: Steps<Result>, start: number, end: number): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}
