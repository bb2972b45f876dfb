import FFT from 'fft.js';
import type { Steps } from '../steps';
import { computeMean } from './arrayMath';
import type { OnsetEnvelope } from './onsetEnvelope';

export interface Autocorrelation {
  /** Indexed by lag in hops, up to the length of the envelope. The value at lag 0 is 1. */
  coefficients: Float32Array;
  hopsPerSecond: number;
}

export function* computeAutocorrelation(envelope: OnsetEnvelope): Steps<Autocorrelation> {
  const { strengths, hopsPerSecond } = envelope;
  yield 0;
  // Padding to twice the length prevents circular wraparound.
  const fft = new FFT(2 ** Math.ceil(Math.log2(2 * strengths.length)));
  const meanStrength = computeMean(strengths);
  const input = new Float64Array(fft.size);
  input.set(strengths.map((strength) => strength - meanStrength));
  const output: number[] = fft.createComplexArray();
  fft.realTransform(output, input);
  fft.completeSpectrum(output);

  yield 0.5;
  const powers = input.map((_, bin) => output[2 * bin] ** 2 + output[2 * bin + 1] ** 2);
  // A power spectrum is real and even, so its forward transform is proportional to its inverse.
  fft.realTransform(output, powers);
  const energy = output[0];
  const coefficients = strengths.map((_, lag) => (energy > 0 ? output[2 * lag] / energy : 0));
  return { coefficients, hopsPerSecond };
}

/** Interpolates linearly between hops. Returns 0 for a lag longer than the envelope. */
export function getCorrelation(autocorrelation: Autocorrelation, lagSeconds: number): number {
  const { coefficients, hopsPerSecond } = autocorrelation;
  const lagHops = lagSeconds * hopsPerSecond;
  const index = Math.floor(lagHops);
  if (index + 1 >= coefficients.length) return 0;
  const fraction = lagHops - index;
  return (1 - fraction) * coefficients[index] + fraction * coefficients[index + 1];
}
