import FFT from 'fft.js';
import type { Steps } from '../steps';
import { listRange } from './arrayMath';
import type { MonoSignal } from './decimate';

/** About 32 ms at the decimated sample rate. */
const WINDOW_FRAMES = 256;
const BIN_COUNT = WINDOW_FRAMES / 2;
const HOP_SECONDS = 0.0125;
const HOPS_PER_SLICE = 50;

export interface Spectrogram {
  /**
   * Indexed by hop, then by bin. A level is the square root of a magnitude, which compresses like
   * a logarithm but needs no reference level, so that input gain does not affect the estimate.
   */
  levelsByHop: Float32Array[];
  binWidthHz: number;
  hopsPerSecond: number;
}

/** The window of hop `n` starts at `n / hopsPerSecond` seconds. */
export function* computeSpectrogram(signal: MonoSignal): Steps<Spectrogram> {
  const hopFrames = Math.round(HOP_SECONDS * signal.sampleRate);
  const hopCount = Math.floor((signal.samples.length - WINDOW_FRAMES) / hopFrames) + 1;
  const fft = new FFT(WINDOW_FRAMES);
  const hannWindow = listRange(0, WINDOW_FRAMES).map(
    (frame) => Math.sin((Math.PI * frame) / WINDOW_FRAMES) ** 2,
  );
  const windowedSamples = hannWindow.map(() => 0);
  const spectrum: number[] = fft.createComplexArray();

  const levelsByHop: Float32Array[] = [];
  for (let hop = 0; hop < hopCount; hop++) {
    if (hop % HOPS_PER_SLICE === 0) yield hop / hopCount;
    applyWindow(signal.samples.subarray(hop * hopFrames), hannWindow, windowedSamples);
    fft.realTransform(spectrum, windowedSamples);
    levelsByHop.push(computeLevels(spectrum));
  }

  return {
    levelsByHop,
    binWidthHz: signal.sampleRate / WINDOW_FRAMES,
    hopsPerSecond: signal.sampleRate / hopFrames,
  };
}

function applyWindow(samples: Float32Array, weights: number[], output: number[]): void {
  for (let frame = 0; frame < WINDOW_FRAMES; frame++) {
    output[frame] = weights[frame] * samples[frame];
  }
}

/** `spectrum` interleaves real and imaginary parts. */
function computeLevels(spectrum: number[]): Float32Array {
  const levels = new Float32Array(BIN_COUNT);
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    levels[bin] = (real * real + imaginary * imaginary) ** 0.25;
  }
  return levels;
}

/** Sums the level increases of the lowest `binCount` bins. */
export function computeSpectralFlux(
  previousLevels: Float32Array,
  levels: Float32Array,
  binCount = BIN_COUNT,
): number {
  let flux = 0;
  for (let bin = 0; bin < binCount; bin++) {
    const increase = levels[bin] - previousLevels[bin];
    if (increase > 0) flux += increase;
  }
  return flux;
}
