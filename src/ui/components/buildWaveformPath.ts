export const WAVEFORM_BAR_SPACING = 3;
export const WAVEFORM_BAR_WIDTH = 1.8;
/** Some renderers omit the round caps of a zero-length line. */
const MIN_BAR_LENGTH = 0.2;

export interface WaveformGeometry {
  /** Amplitudes from 0 to 1. */
  peaks: ArrayLike<number>;
  /** Fractional, 0 by default. Nothing is drawn where the range lies outside `peaks`. */
  startPeakIndex?: number;
  /** Fractional and exclusive, `peaks.length` by default. */
  endPeakIndex?: number;
  gain?: number;
  width: number;
  height: number;
}

/** Returns one vertical line per bar, to be stroked at `WAVEFORM_BAR_WIDTH` with round caps. */
export function buildWaveformPath({
  peaks,
  startPeakIndex = 0,
  endPeakIndex = peaks.length,
  gain = 1,
  width,
  height,
}: WaveformGeometry): string {
  const barCount = Math.floor(width / WAVEFORM_BAR_SPACING);
  const peaksPerBar = ((endPeakIndex - startPeakIndex) * WAVEFORM_BAR_SPACING) / width;
  const maxBarLength = height - WAVEFORM_BAR_WIDTH;

  let path = '';
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const barStartIndex = Math.floor(startPeakIndex + barIndex * peaksPerBar);
    const nextBarStartIndex = Math.floor(startPeakIndex + (barIndex + 1) * peaksPerBar);
    const startIndex = Math.max(barStartIndex, 0);
    const endIndex = Math.min(Math.max(nextBarStartIndex, barStartIndex + 1), peaks.length);
    if (endIndex <= startIndex) continue;

    const amplitude = Math.min(findMaxPeak(peaks, startIndex, endIndex) * gain, 1);
    const length = Math.max(Math.sqrt(amplitude) * maxBarLength, MIN_BAR_LENGTH);
    const x = (barIndex + 0.5) * WAVEFORM_BAR_SPACING;
    path += `M${x} ${roundToTenth((height - length) / 2)}v${roundToTenth(length)}`;
  }
  return path;
}

function findMaxPeak(peaks: ArrayLike<number>, startIndex: number, endIndex: number): number {
  let maxPeak = 0;
  for (let index = startIndex; index < endIndex; index++) {
    if (peaks[index] > maxPeak) maxPeak = peaks[index];
  }
  return maxPeak;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
