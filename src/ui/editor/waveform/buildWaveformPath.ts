import { roundToTenth } from '../../../domain/numbers';

export const WAVEFORM_COLUMN_SPACING = 3;
export const WAVEFORM_COLUMN_WIDTH = 1.8;
/** Some renderers omit the round caps of a zero-length line. */
const MIN_COLUMN_LENGTH = 0.2;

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

/** Returns one vertical line per column, to be stroked at `WAVEFORM_COLUMN_WIDTH` with round caps. */
export function buildWaveformPath({
  peaks,
  startPeakIndex = 0,
  endPeakIndex = peaks.length,
  gain = 1,
  width,
  height,
}: WaveformGeometry): string {
  const columnCount = Math.floor(width / WAVEFORM_COLUMN_SPACING);
  const peaksPerColumn = ((endPeakIndex - startPeakIndex) * WAVEFORM_COLUMN_SPACING) / width;
  const maxColumnLength = height - WAVEFORM_COLUMN_WIDTH;

  let path = '';
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    const columnStartIndex = Math.floor(startPeakIndex + columnIndex * peaksPerColumn);
    const nextColumnStartIndex = Math.floor(startPeakIndex + (columnIndex + 1) * peaksPerColumn);
    const startIndex = Math.max(columnStartIndex, 0);
    const endIndex = Math.min(Math.max(nextColumnStartIndex, columnStartIndex + 1), peaks.length);
    if (endIndex <= startIndex) continue;

    const amplitude = Math.min(findMaxPeak(peaks, startIndex, endIndex) * gain, 1);
    const length = Math.max(Math.sqrt(amplitude) * maxColumnLength, MIN_COLUMN_LENGTH);
    const x = (columnIndex + 0.5) * WAVEFORM_COLUMN_SPACING;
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
