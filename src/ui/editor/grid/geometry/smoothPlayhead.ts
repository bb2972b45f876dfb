/** The resulting lag is about the time by which the output clock leads the sound. */
const TIME_CONSTANT_MS = 45;
const MAX_SMOOTHED_BAR_COUNT = 1;

/** Low-pass filters the output clock, which advances in bursts. A wrap or a seek jumps. */
export function smoothPlayhead(drawnBar: number, reportedBar: number, elapsedMs: number): number {
  'worklet';
  const barDistance = reportedBar - drawnBar;
  if (barDistance < 0 || barDistance > MAX_SMOOTHED_BAR_COUNT) return reportedBar;
  return reportedBar - barDistance * Math.exp(-elapsedMs / TIME_CONSTANT_MS);
}
