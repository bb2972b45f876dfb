import type { AudioDecoder } from '../../src/services/audioDecoder';
import { parseWav } from '../wav';

/** Decodes 16-bit and 24-bit WAV content under any file name, and rejects everything else. */
export function createFakeAudioDecoder(): AudioDecoder {
  return {
    getDurationSeconds: async (fileBytes) => parseWav(fileBytes).durationSeconds,
    async decodeFile(fileBytes) {
      const { sampleRate, bitDepth, channels } = parseWav(fileBytes);
      const fullScale = 2 ** (bitDepth - 1);
      return {
        sampleRate,
        channels: channels.map((samples) =>
          new Float32Array(samples).map((sample) => sample / fullScale),
        ),
      };
    },
  };
}
