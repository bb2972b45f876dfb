/** Half the filter's length, in frames at the lower of the two sample rates. */
const HALF_LENGTH_FRAMES = 12;
/** The -6 dB frequency, as a fraction of the lower Nyquist frequency. */
const CUTOFF_RATIO = 0.95;
/** Gives a stopband about 75 dB down. */
const KAISER_BETA = 7.3;
/** Bounds the table. 22.05 to 48 kHz needs exactly this many phases. */
const MAX_PHASE_COUNT = 320;

/** A Kaiser-windowed sinc low-pass filter, sampled at evenly spaced fractions of an input frame. */
interface PolyphaseFilter {
  tapCount: number;
  phaseCount: number;
  /**
   * `kernels[phase]` interpolates at `phase / phaseCount` frames after tap `tapCount / 2 - 1`,
   * for `phase` from 0 to `phaseCount` inclusive.
   */
  kernels: Float32Array[];
}

function computeGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : computeGreatestCommonDivisor(right, left % right);
}

/** The modified Bessel function of the first kind and order 0, by its power series. */
function computeBesselI0(value: number): number {
  let sum = 1;
  for (let order = 1, term = 1; term > 1e-8 * sum; order++) {
    term *= (value * value) / (4 * order * order);
    sum += term;
  }
  return sum;
}

/** `cutoffRatio` is a fraction of the input's Nyquist frequency. The gain at 0 Hz is 1. */
function createKernel(tapCount: number, cutoffRatio: number, offsetFrames: number): Float32Array {
  const halfTapCount = tapCount / 2;
  const kernel = new Float32Array(tapCount).map((_, tap) => {
    const distanceFrames = tap - (halfTapCount - 1) - offsetFrames;
    const angle = Math.PI * cutoffRatio * distanceFrames;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    const windowPosition = distanceFrames / halfTapCount;
    return sinc * computeBesselI0(KAISER_BETA * Math.sqrt(1 - windowPosition * windowPosition));
  });
  const gain = kernel.reduce((sum, coefficient) => sum + coefficient, 0);
  return kernel.map((coefficient) => coefficient / gain);
}

export function createPolyphaseFilter(
  inputSampleRate: number,
  outputSampleRate: number,
): PolyphaseFilter {
  const decimationRatio = Math.max(1, inputSampleRate / outputSampleRate);
  const tapCount = 2 * Math.ceil(HALF_LENGTH_FRAMES * decimationRatio);
  const exactPhaseCount =
    outputSampleRate / computeGreatestCommonDivisor(inputSampleRate, outputSampleRate);
  const phaseCount = Math.min(exactPhaseCount, MAX_PHASE_COUNT);
  const kernels = Array.from({ length: phaseCount + 1 }, (_, phase) =>
    createKernel(tapCount, CUTOFF_RATIO / decimationRatio, phase / phaseCount),
  );
  return { tapCount, phaseCount, kernels };
}
