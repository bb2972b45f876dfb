import { WaveFile } from 'wavefile';

import type { DecodedAudio } from '../../src/services/audioDecoder';

const PCM_FORMAT_TAG = 1;
const FLOAT_FORMAT_TAG = 3;

interface FormatChunk {
  sampleRate: number;
  audioFormat: number;
  /** Empty unless the header is extensible. */
  subformat: number[];
}

/** Reads the WAV files that Chromium cannot, such as 64-bit float and RIFX. It is much slower. */
export function decodeWav(fileBytes: Uint8Array): DecodedAudio {
  const waveFile = new WaveFile(fileBytes);
  const { sampleRate, audioFormat, subformat } = waveFile.fmt as FormatChunk;

  // The library infers the encoding from the bit depth, and would misread any other encoding.
  const formatTag = subformat.at(0) ?? audioFormat;
  const expectedTag = ['32f', '64'].includes(waveFile.bitDepth) ? FLOAT_FORMAT_TAG : PCM_FORMAT_TAG;
  if (formatTag !== expectedTag) {
    throw new Error(`formatTag must be ${expectedTag}, received ${formatTag}`);
  }

  waveFile.toBitDepth('32f');
  // The library's types omit that it returns one array per channel for several channels.
  const samples: unknown = waveFile.getSamples(false, Float32Array);
  return { sampleRate, channels: [samples].flat() as Float32Array[] };
}
