import { parseBuffer } from 'music-metadata';

import type { AudioDecoder } from '../../src/services/audioDecoder';

async function readFormat(fileBytes: Uint8Array) {
  const { format } = await parseBuffer(fileBytes, undefined, { duration: true, skipCovers: true });
  const { duration, sampleRate } = format;
  if (!duration || !sampleRate) {
    throw new Error(`Unreadable audio format: duration ${duration}, sampleRate ${sampleRate}`);
  }
  return { durationSeconds: duration, sampleRate };
}

export function createBrowserAudioDecoder(): AudioDecoder {
  return {
    async getDurationSeconds(fileBytes) {
      return (await readFormat(fileBytes)).durationSeconds;
    },
    async decodeFile(fileBytes) {
      // decodeAudioData resamples to the rate of its context and detaches its argument.
      const { sampleRate } = await readFormat(fileBytes);
      const context = new OfflineAudioContext({ length: 1, sampleRate });
      const buffer = await context.decodeAudioData(fileBytes.slice().buffer);
      const channels = Array.from({ length: buffer.numberOfChannels }, (_, channelIndex) =>
        buffer.getChannelData(channelIndex),
      );
      return { sampleRate, channels };
    },
  };
}
