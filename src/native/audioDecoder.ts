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

/**
 * The library gets an ArrayBuffer, because it aborts the process on the path of a corrupt file.
 * ID3 tags are skipped, because it decodes every tagged file as MP3.
 */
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
      return callWithBuffer(library.getAudioDuration, skipId3Tags(fileBytes));
    },
    async decodeFile(fileBytes) {
      const bytes = skipId3Tags(fileBytes);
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
