/** Uniform white noise. The same `seed` gives the same samples. */
export function synthesizeWhiteNoise(frameCount: number, rms: number, seed = 1): Float32Array {
  let state = seed;
  return new Float32Array(frameCount).map(() => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return (state / 2 ** 31) * Math.sqrt(3) * rms;
  });
}
