const CLICK_SECONDS = 0.03;
const PEAK_AMPLITUDE = 0.8;
const FUNDAMENTAL_HZ = 1250;
const ACCENT_FUNDAMENTAL_HZ = 1740;
const DECAY_SECONDS = 0.014;
const RELEASE_SECONDS = 0.008;

/**
 * The click is also the calibration signal. Inharmonic partials with a falling pitch give it one
 * narrow autocorrelation peak, and a low correlation with percussion, whose pitch is steady.
 * The inverted partial lowers the crest factor, which makes the click 3 dB louder at the same peak.
 */
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1 },
  { frequencyRatio: 1.27, amplitude: 0.95 },
  { frequencyRatio: 1.71, amplitude: -0.9 },
  { frequencyRatio: 2.15, amplitude: 0.8 },
  { frequencyRatio: 2.51, amplitude: 0.75 },
  { frequencyRatio: 3.13, amplitude: 0.7 },
];
/** The fraction of its initial frequency that each partial loses over CLICK_SECONDS. */
const GLIDE_RATIO = 0.3;

function computeClickSample(seconds: number, fundamentalHz: number): number {
  const cycleCount = fundamentalHz * seconds * (1 - (GLIDE_RATIO * seconds) / (2 * CLICK_SECONDS));
  const releaseGain = Math.min(1, (CLICK_SECONDS - seconds) / RELEASE_SECONDS);
  let sum = 0;
  for (const { frequencyRatio, amplitude } of PARTIALS) {
    sum += amplitude * Math.sin(2 * Math.PI * frequencyRatio * cycleCount);
  }
  return sum * Math.exp(-seconds / DECAY_SECONDS) * releaseGain;
}

/** The metronome's sound at full volume. Frame 0 is its first non-zero sample. */
export function synthesizeClick(sampleRate: number, isAccent: boolean): Float32Array {
  const fundamentalHz = isAccent ? ACCENT_FUNDAMENTAL_HZ : FUNDAMENTAL_HZ;
  const samples = new Float32Array(Math.floor(CLICK_SECONDS * sampleRate)).map((_, frame) =>
    computeClickSample((frame + 0.5) / sampleRate, fundamentalHz),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * PEAK_AMPLITUDE) / peak);
}
