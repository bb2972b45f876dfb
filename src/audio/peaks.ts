import { PEAKS_PER_SECOND } from '../domain/limits';
import type { Peaks } from '../domain/types';

/** Three decimal places keep the stored JSON small. */
const PEAK_RESOLUTION = 1000;

interface PeakAccumulator {
  /** Grows in place. The last value covers the samples received so far for its interval. */
  peaks: Peaks;
  addSamples(samples: Float32Array | Int16Array): void;
}

/** Returns a fractional index. */
export function convertFrameToPeakIndex(frame: number, sampleRate: number): number {
  return (frame * PEAKS_PER_SECOND) / sampleRate;
}

function findPeak(
  samples: Float32Array | Int16Array,
  startIndex: number,
  endIndex: number,
): number {
  let minimum = 0;
  let maximum = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const sample = samples[index];
    if (sample > maximum) maximum = sample;
    else if (sample < minimum) minimum = sample;
  }
  return Math.max(maximum, -minimum);
}

/** `fullScale` is the sample value whose peak is 1. */
export function createPeakAccumulator(sampleRate: number, fullScale = 1): PeakAccumulator {
  const framesPerPeak = Math.round(sampleRate / PEAKS_PER_SECOND);
  const peaks: number[] = [];
  let frameCount = 0;

  function addSamples(samples: Float32Array | Int16Array) {
    let startIndex = 0;
    while (startIndex < samples.length) {
      const peakIndex = Math.floor(frameCount / framesPerPeak);
      const remainingFrameCount = (peakIndex + 1) * framesPerPeak - frameCount;
      const endIndex = Math.min(samples.length, startIndex + remainingFrameCount);
      const peak = Math.min(1, findPeak(samples, startIndex, endIndex) / fullScale);
      const roundedPeak = Math.round(peak * PEAK_RESOLUTION) / PEAK_RESOLUTION;
      peaks[peakIndex] = Math.max(peaks[peakIndex] ?? 0, roundedPeak);
      frameCount += endIndex - startIndex;
      startIndex = endIndex;
    }
  }

  return { peaks, addSamples };
}
