import { formatClockTime } from './formatClockTime';

/** "4.38 s", or "1:04.38" from one minute on. `decimalCount` is at least 1. */
export function formatSeconds(seconds: number, decimalCount: number): string {
  const text = seconds.toFixed(decimalCount);
  if (Number(text) < 60) return `${text} s`;
  return formatClockTime(Number(text)) + text.slice(text.indexOf('.'));
}
