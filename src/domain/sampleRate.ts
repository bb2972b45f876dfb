export const PROJECT_SAMPLE_RATES = [44_100, 48_000];
const DEFAULT_SAMPLE_RATE = 48_000;

export function selectSampleRate(preferredSampleRate: number): number {
  return PROJECT_SAMPLE_RATES.includes(preferredSampleRate)
    ? preferredSampleRate
    : DEFAULT_SAMPLE_RATE;
}
