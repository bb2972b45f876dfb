import FFT from 'fft.js';

/** Returns the autocorrelation of `values` about their mean, by lag. It is 1 at lag 0. */
export function computeAutocorrelation(values: Float32Array): Float32Array {
  // Padding to twice the length prevents circular wraparound.
  const fft = new FFT(2 ** Math.ceil(Math.log2(2 * values.length)));
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  const input = new Float64Array(fft.size);
  input.set(values.map((value) => value - mean));
  const output: number[] = fft.createComplexArray();
  fft.realTransform(output, input);
  fft.completeSpectrum(output);
  const powers = input.map((_, bin) => output[2 * bin] ** 2 + output[2 * bin + 1] ** 2);
  fft.realTransform(output, powers);
  return values.map((_, lag) => (output[0] > 0 ? output[2 * lag] / output[0] : 0));
}
