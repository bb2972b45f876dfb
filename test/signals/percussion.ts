import { applyBandPass, type FrequencyBand } from './bandPass';
import { addSignal } from './signalMath';
import { synthesizeSineWave } from './sineWave';
import { synthesizeWhiteNoise } from './whiteNoise';

interface PercussionModel {
  partialsHz: number[];
  noiseBand?: FrequencyBand;
  decaySeconds: number;
}

export const PERCUSSION_MODELS = {
  kick: { partialsHz: [60, 110], decaySeconds: 0.04 },
  snare: {
    partialsHz: [190, 330],
    noiseBand: { highPassHz: 300, lowPassHz: 9000 },
    decaySeconds: 0.04,
  },
  clap: { partialsHz: [], noiseBand: { highPassHz: 700, lowPassHz: 3500 }, decaySeconds: 0.008 },
  rimshot: {
    partialsHz: [470, 1660, 2900],
    noiseBand: { highPassHz: 1000, lowPassHz: 8000 },
    decaySeconds: 0.004,
  },
  woodblock: { partialsHz: [1250, 1980, 3140], decaySeconds: 0.014 },
  vowel: { partialsHz: [180, 360, 540, 720, 900, 1260, 2520], decaySeconds: 0.04 },
} satisfies Record<string, PercussionModel>;

/** One hit, with a peak of 1. */
export function synthesizePercussion(
  { partialsHz, noiseBand, decaySeconds }: PercussionModel,
  sampleRate: number,
): Float32Array {
  const seconds = 6 * decaySeconds;
  const sustained = new Float32Array(Math.round(seconds * sampleRate));
  for (const frequencyHz of partialsHz) {
    addSignal(sustained, synthesizeSineWave(frequencyHz, sampleRate, seconds), 0);
  }
  if (noiseBand) {
    const noise = synthesizeWhiteNoise(sustained.length, 2, 7);
    addSignal(sustained, applyBandPass(noise, sampleRate, noiseBand), 0);
  }
  const hit = sustained.map(
    (sample, frame) => sample * Math.exp(-frame / sampleRate / decaySeconds),
  );
  const peak = hit.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return hit.map((sample) => sample / peak);
}
