import type { PcmFormat } from './wav';

export const FULL_SCALE_16_BIT = 0x8000;
const FULL_SCALE_24_BIT = 0x800000;

interface EncodedPcm {
  bytes: Uint8Array;
  /** The largest magnitude among the samples beyond ±1, or 0 when none was clipped. */
  clippedPeak: number;
}

// Hermes interprets these loops, and a call per sample would double their time. So they clip
// inline, and round by truncating a value that an offset has made positive.

function encodePcm16(samples: Float32Array, isStereo: boolean): EncodedPcm {
  const frameCount = samples.length;
  const frames = isStereo ? new Int32Array(frameCount) : new Int16Array(frameCount);
  const fullScale = FULL_SCALE_16_BIT;
  let clippedPeak = 0;
  for (let index = 0; index < frameCount; index++) {
    let sample = samples[index];
    if (!(sample >= -1 && sample <= 1)) {
      if (Number.isNaN(sample)) sample = 0;
      clippedPeak = Math.max(clippedPeak, Math.abs(sample));
      sample = Math.sign(sample);
    }
    let value = ((sample * fullScale + fullScale + 0.5) | 0) - fullScale;
    if (value === fullScale) value -= 1;
    // One store fills both channels. A mono frame keeps the low half.
    frames[index] = (value << 16) | (value & 0xffff);
  }
  return { bytes: new Uint8Array(frames.buffer), clippedPeak };
}

function encodePcm24(samples: Float32Array, isStereo: boolean): EncodedPcm {
  const frameCount = samples.length;
  const bytes = new Uint8Array(frameCount * (isStereo ? 6 : 3));
  const fullScale = FULL_SCALE_24_BIT;
  let clippedPeak = 0;
  let byteOffset = 0;
  for (let index = 0; index < frameCount; index++) {
    let sample = samples[index];
    if (!(sample >= -1 && sample <= 1)) {
      if (Number.isNaN(sample)) sample = 0;
      clippedPeak = Math.max(clippedPeak, Math.abs(sample));
      sample = Math.sign(sample);
    }
    let value = ((sample * fullScale + fullScale + 0.5) | 0) - fullScale;
    if (value === fullScale) value -= 1;
    bytes[byteOffset++] = value;
    bytes[byteOffset++] = value >> 8;
    bytes[byteOffset++] = value >> 16;
    if (isStereo) {
      bytes[byteOffset++] = value;
      bytes[byteOffset++] = value >> 8;
      bytes[byteOffset++] = value >> 16;
    }
  }
  return { bytes, clippedPeak };
}

/**
 * Encodes mono `samples` as little-endian PCM, hard-clipped at ±1. Stereo has left = right.
 * NaN, which an imported floating-point file can hold, becomes silence.
 */
export function encodePcm(samples: Float32Array, format: PcmFormat): EncodedPcm {
  const isStereo = format.channelCount === 2;
  return format.bitDepth === 16 ? encodePcm16(samples, isStereo) : encodePcm24(samples, isStereo);
}

export function clipSamples(samples: Float32Array): void {
  const frameCount = samples.length;
  for (let index = 0; index < frameCount; index++) {
    const sample = samples[index];
    if (sample > 1 || sample < -1) samples[index] = Math.sign(sample);
  }
}
