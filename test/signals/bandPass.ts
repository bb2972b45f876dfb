export interface FrequencyBand {
  highPassHz: number;
  lowPassHz: number;
}

/** The quality factors of the two sections of a fourth-order Butterworth filter. */
const QUALITY_FACTORS = [0.5412, 1.3066];

function applyBiquad(
  samples: Float32Array,
  type: 'highPass' | 'lowPass',
  cutoffCyclesPerFrame: number,
  qualityFactor: number,
): Float32Array {
  const cosine = Math.cos(2 * Math.PI * cutoffCyclesPerFrame);
  const alpha = Math.sin(2 * Math.PI * cutoffCyclesPerFrame) / (2 * qualityFactor);
  const sign = type === 'lowPass' ? 1 : -1;
  const gain = (1 - sign * cosine) / 2;
  let previousState = 0;
  let olderState = 0;
  return samples.map((sample) => {
    const state = (sample + 2 * cosine * previousState - (1 - alpha) * olderState) / (1 + alpha);
    const output = gain * (state + 2 * sign * previousState + olderState);
    olderState = previousState;
    previousState = state;
    return output;
  });
}

/** Falls by 24 dB per octave on both sides of the band, like a phone's speaker and microphone. */
export function applyBandPass(
  samples: Float32Array,
  sampleRate: number,
  { highPassHz, lowPassHz }: FrequencyBand,
): Float32Array {
  let filtered = samples;
  for (const qualityFactor of QUALITY_FACTORS) {
    filtered = applyBiquad(filtered, 'highPass', highPassHz / sampleRate, qualityFactor);
    filtered = applyBiquad(filtered, 'lowPass', lowPassHz / sampleRate, qualityFactor);
  }
  return filtered;
}
