import { getBytesPerFrame, type PcmFormat } from './wav';

export const FULL_SCALE_16_BIT = 0x8000;
const FULL_SCALE_24_BIT = 0x800000;

interface EncodedPcm {
  bytes: Uint8Array;
  /** The largest magnitude among the samples beyond ±1, or 0 when none was clipped. */
  clippedPeak: number;
}

/**
 * Encodes mono `samples` as little-endian PCM, hard-clipped at ±1. Stereo has left = right.
 * NaN, which an imported floating-point file can hold, becomes silence.
 */
export function encodePcm(samples: Float32Array, format: PcmFormat): EncodedPcm {
  const frameCount = samples.length;
  const isStereo = format.channelCount === 2;
  const is16Bit = format.bitDepth === 16;
  const fullScale = is16Bit ? FULL_SCALE_16_BIT : FULL_SCALE_24_BIT;
  const maxSample = (fullScale - 1) / fullScale;
  // The offset makes every value positive, so that truncation rounds it. The mask removes the
  // offset and leaves the two's complement.
  const roundingOffset = 2 * fullScale + 0.5;
  const valueMask = 2 * fullScale - 1;
  const bytes = new Uint8Array(frameCount * getBytesPerFrame(format));
  // On Hermes, a call or a store costs more than the arithmetic around it. So the loop calls
  // nothing for a sample in range, and stores each frame in the widest words that divide it.
  const words16 = new Int16Array(bytes.buffer, 0, Math.floor(bytes.length / 2));
  const words32 = new Int32Array(bytes.buffer, 0, Math.floor(bytes.length / 4));
  let clippedPeak = 0;
  for (let index = 0; index < frameCount; index++) {
    let sample = samples[index];
    if (sample < -1 || sample > maxSample) {
      clippedPeak = Math.max(clippedPeak, Math.abs(sample));
      sample = sample < 0 ? -1 : maxSample;
    }
    const value = (sample * fullScale + roundingOffset) & valueMask;
    if (is16Bit && isStereo) {
      words32[index] = (value << 16) | value;
    } else if (is16Bit) {
      words16[index] = value;
    } else if (isStereo) {
      words16[3 * index] = value;
      words16[3 * index + 1] = (value << 8) | (value >> 16);
      words16[3 * index + 2] = value >> 8;
    } else {
      bytes[3 * index] = value;
      bytes[3 * index + 1] = value >> 8;
      bytes[3 * index + 2] = value >> 16;
    }
  }
  return { bytes, clippedPeak: clippedPeak > 1 ? clippedPeak : 0 };
}

export function clipSamples(samples: Float32Array): void {
  const frameCount = samples.length;
  for (let index = 0; index < frameCount; index++) {
    const sample = samples[index];
    if (sample > 1 || sample < -1) samples[index] = Math.sign(sample);
  }
}
