const LAGS_IN_BEATS = [0.5, 1, 2, 3, 4, 8, 16];
const MIN_SCORE = 0.05;

/** Returns the beat period in hops, or null when no period stands out. */
export function findBeatPeriod(
  autocorrelation: Float32Array,
  hopsPerSecond: number,
): number | null {
  let bestPeriodHops = null;
  let bestScore = MIN_SCORE;
  for (let bpm = 75; bpm < 150; bpm += 0.1) {
    const periodHops = (60 * hopsPerSecond) / bpm;
    const values = LAGS_IN_BEATS.map(
      (beats) => autocorrelation[Math.round(beats * periodHops)] ?? 0,
    );
    const score = values.reduce((sum, value) => sum + value, 0) / values.length;
    if (score > bestScore) {
      bestScore = score;
      bestPeriodHops = periodHops;
    }
  }
  return bestPeriodHops;
}
