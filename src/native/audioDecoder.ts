import type { decodeAudioData, getAudioDuration } from 'react-native-audio-api';

import type { AudioDecoder } from '../services/audioDecoder';
import { parseGaplessMp3, trimDelayAndPadding } from './gaplessMp3';
import { skipId3Tags } from './id3';

interface DecoderLibrary {
  decodeAudioData: typeof decodeAudioData;
  getAudioDuration: typeof getAudioDuration;
}

function convertToArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  const { buffer } = bytes;
  const isWholeBuffer = buffer instanceof ArrayBuffer && buffer.byteLength === bytes.length;
  return isWholeBuffer ? buffer : new Uint8Array(bytes).buffer;
}

function normalizeHeader(fileBytes: Uint8Array): Uint8Array {
  // The library decodes every file that starts with an ID3 tag as MP3, including AAC.
  const bytes = skipId3Tags(fileBytes);
  // It requires the size field of an RF64 header to be 0xFFFFFFFF. Some editors write the size.
  const isRf64 = String.fromCharCode(...bytes.subarray(0, 4)) === 'RF64';
  return isRf64 ? new Uint8Array(bytes).fill(0xff, 4, 8) : bytes;
}

/** The library gets an ArrayBuffer, because the path of a corrupt file aborts the process. */
export function createAudioDecoder(library: DecoderLibrary): AudioDecoder {
  // The library reads a buffer on another thread without protecting it from garbage collection.
  const retainedBuffers = new Set<ArrayBuffer>();

  async function callWithBuffer<Result>(
    readBuffer: (buffer: ArrayBuffer) => Promise<Result>,
    bytes: Uint8Array,
  ): Promise<Result> {
    const buffer = convertToArrayBuffer(bytes);
    retainedBuffers.add(buffer);
    try {
      return await readBuffer(buffer);
    } finally {
      retainedBuffers.delete(buffer);
    }
  }

  return {
    async getDurationSeconds(fileBytes) {
      return callWithBuffer(library.getAudioDuration, normalizeHeader(fileBytes));
    },
    async decodeFile(fileBytes) {
      const bytes = normalizeHeader(fileBytes);
      const mp3 = parseGaplessMp3(bytes);
      // Without a sampleRate argument, the library does not apply its linear resampler.
      const audio = await callWithBuffer(library.decodeAudioData, mp3?.audioBytes ?? bytes);
      const channels = Array.from({ length: audio.numberOfChannels }, (_, channelIndex) => {
        const samples = audio.getChannelData(channelIndex);
        return mp3 ? trimDelayAndPadding(samples, mp3) : samples;
      });
      return { sampleRate: audio.sampleRate, channels };
    },
  };
}
