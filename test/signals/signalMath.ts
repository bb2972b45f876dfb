export function computeRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** The RMS level of `samples` relative to that of `reference`. */
export function computeRelativeLevelDb(samples: Float32Array, reference: Float32Array): number {
  return 20 * Math.log10(computeRms(samples) / computeRms(reference));
}

/** Adds `source` to `target` from `startFrame`, and drops the frames that fall outside `target`. */
export function addSignal(
  target: Float32Array,
  source: Float32Array,
  startFrame: number,
  gain = 1,
): void {
  const endFrame = Math.min(target.length, startFrame + source.length);
  for (let frame = Math.max(0, startFrame); frame < endFrame; frame++) {
    target[frame] += source[frame - startFrame] * gain;
  }
}

export function findPeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** The largest difference between two adjacent samples. */
export function findLargestStep(samples: Float32Array): number {
  return findPeak(samples.subarray(1).map((sample, index) => sample - samples[index]));
}
