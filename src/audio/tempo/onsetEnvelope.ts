import FFT from 'fft.js';
import type { MonoSignal } from './decimate';

const WINDOW_FRAMES = 256;
const HOP_SECONDS = 0.01;
const HOPS_PER_SLICE = 50;

export interface OnsetEnvelope {
  strengths: Float32Array;
  hopsPerSecond: number;
}

/** Spectral flux: the summed increase of the compressed magnitudes from one hop to the next. */
export function* computeOnsetEnvelope(signal: MonoSignal): Generator<number, OnsetEnvelope> {
  const hopFrames = Math.round(HOP_SECONDS * signal.sampleRate);
  const hopCount = Math.floor((signal.samples.length - WINDOW_FRAMES) / hopFrames);
  const fft = new FFT(WINDOW_FRAMES);
  const spectrum: number[] = fft.createComplexArray();
  const hannWindow = Array.from(
    { length: WINDOW_FRAMES },
    (_, index) => Math.sin((Math.PI * index) / WINDOW_FRAMES) ** 2,
  );
  const previousLevels = new Float32Array(WINDOW_FRAMES / 2).fill(Infinity);
  const strengths = new Float32Array(hopCount);
  for (let hop = 0; hop < hopCount; hop++) {
    fft.realTransform(
      spectrum,
      hannWindow.map((weight, index) => weight * signal.samples[hop * hopFrames + index]),
    );
    for (let bin = 1; bin < previousLevels.length; bin++) {
      const level = (spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2) ** 0.25;
      strengths[hop] += Math.max(0, level - previousLevels[bin]);
      previousLevels[bin] = level;
    }
    if (hop % HOPS_PER_SLICE === 0) yield hop / hopCount;
  }
  return { strengths, hopsPerSecond: signal.sampleRate / hopFrames };
}
