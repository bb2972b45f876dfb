import { clampNumber } from '../domain/clamp';
import { PEAKS_PER_SECOND } from '../domain/limits';
import type { Peaks } from '../domain/types';

/** 200 ms, over which the level of room noise is steady. */
const WINDOW_PEAK_COUNT = 20;
/** A click with fewer peaks above the threshold in one window is handling noise. */
const MIN_SOUND_PEAK_COUNT = 3;
const THRESHOLD_TO_NOISE_RATIO = 2.5;
/** Fractions of the loudest peak. They bound the threshold for digital silence and for no pause. */
const MIN_THRESHOLD_RATIO = 0.04;
const MAX_THRESHOLD_RATIO = 0.3;

function getWindow(peaks: Peaks, startIndex: number): Peaks {
  return peaks.slice(startIndex, startIndex + WINDOW_PEAK_COUNT);
}

function computeSoundThreshold(peaks: Peaks): number {
  const windowCount = Math.max(1, Math.floor(peaks.length / WINDOW_PEAK_COUNT));
  const levels = Array.from({ length: windowCount }, (_, windowIndex) =>
    Math.max(0, ...getWindow(peaks, windowIndex * WINDOW_PEAK_COUNT)),
  );
  const noiseLevel = Math.min(...levels);
  const maxLevel = Math.max(...levels);
  return clampNumber(
    THRESHOLD_TO_NOISE_RATIO * noiseLevel,
    MIN_THRESHOLD_RATIO * maxLevel,
    MAX_THRESHOLD_RATIO * maxLevel,
  );
}

/** The frame at which a file first rises above its room noise, or 0 when it never does. */
export function findSoundStartFrame(peaks: Peaks, sampleRate: number): number {
  const threshold = computeSoundThreshold(peaks);
  const isSound = (peak: number) => peak > threshold;
  const startIndex = peaks.findIndex(
    (peak, index) =>
      isSound(peak) && getWindow(peaks, index).filter(isSound).length >= MIN_SOUND_PEAK_COUNT,
  );
  return Math.round((Math.max(0, startIndex) * sampleRate) / PEAKS_PER_SECOND);
}
