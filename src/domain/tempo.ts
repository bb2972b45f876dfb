import { clampNumber } from './clamp';
import { AppError } from './errors';
import { MAX_BPM, MIN_BPM } from './limits';
import { parseDecimal, roundToTenth } from './numbers';

const TAP_INTERVAL_COUNT = 4;
const TAP_RESET_SECONDS = 2;

/** Returns `bpm` rounded to one decimal place. */
export function validateBpm(bpm: number): number {
  if (!(bpm >= MIN_BPM && bpm <= MAX_BPM)) {
    throw new AppError(
      { code: 'bpmOutOfRange' },
      `bpm must be between ${MIN_BPM} and ${MAX_BPM}, received ${bpm}`,
    );
  }
  return roundToTenth(bpm);
}

export function parseBpm(text: string): number {
  return validateBpm(parseDecimal(text, 'bpm'));
}

/** Returns the taps that still count. A result of one tap starts a new series. */
export function appendTap(tapTimesSeconds: number[], nowSeconds: number): number[] {
  const lastTapSeconds = tapTimesSeconds.at(-1) ?? -Infinity;
  const intervalSeconds = nowSeconds - lastTapSeconds;
  // A touch and a screen reader's press are timed by clocks with different origins.
  if (intervalSeconds < 0 || intervalSeconds > TAP_RESET_SECONDS) return [nowSeconds];
  return [...tapTimesSeconds.slice(-TAP_INTERVAL_COUNT), nowSeconds];
}

/** Returns null until there are two taps. */
export function getTappedBpm(tapTimesSeconds: number[]): number | null {
  const intervalCount = tapTimesSeconds.length - 1;
  if (intervalCount < 1) return null;
  const meanIntervalSeconds = (tapTimesSeconds[intervalCount] - tapTimesSeconds[0]) / intervalCount;
  return roundToTenth(clampNumber(60 / meanIntervalSeconds, MIN_BPM, MAX_BPM));
}
