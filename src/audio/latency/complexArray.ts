/** Real and imaginary parts, interleaved as fft.js stores them. */
export type ComplexArray = Float64Array;

export function multiplyByConjugate(values: ComplexArray, other: ComplexArray): ComplexArray {
  const partCount = values.length;
  const product = new Float64Array(partCount);
  for (let index = 0; index < partCount; index += 2) {
    const real = values[index];
    const imaginary = values[index + 1];
    product[index] = real * other[index] + imaginary * other[index + 1];
    product[index + 1] = imaginary * other[index] - real * other[index + 1];
  }
  return product;
}

export function computeMagnitudes(values: ComplexArray): Float64Array {
  const valueCount = values.length / 2;
  const magnitudes = new Float64Array(valueCount);
  for (let index = 0; index < valueCount; index++) {
    const real = values[2 * index];
    const imaginary = values[2 * index + 1];
    magnitudes[index] = Math.sqrt(real * real + imaginary * imaginary);
  }
  return magnitudes;
}

/** Scales each non-zero value to a magnitude of 1, and keeps its phase. */
export function normalizeMagnitudes(values: ComplexArray): ComplexArray {
  const magnitudes = computeMagnitudes(values);
  const valueCount = magnitudes.length;
  const normalized = new Float64Array(2 * valueCount);
  for (let index = 0; index < valueCount; index++) {
    const magnitude = magnitudes[index];
    if (magnitude === 0) continue;
    normalized[2 * index] = values[2 * index] / magnitude;
    normalized[2 * index + 1] = values[2 * index + 1] / magnitude;
  }
  return normalized;
}
