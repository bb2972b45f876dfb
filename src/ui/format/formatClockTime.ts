/** Rounds down, as a running clock does: 40.9 is "0:40". */
export function formatClockTime(seconds: number): string {
  const wholeSeconds = Math.max(Math.floor(seconds), 0);
  const minutes = Math.floor(wholeSeconds / 60);
  return `${minutes}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
