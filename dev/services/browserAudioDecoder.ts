import { parseBuffer } from 'music-metadata';

import type { AudioDecoder, DecodedAudio } from '../../src/services/audioDecoder';
import { decodeWav } from './decodeWav';

/** For a file whose metadata has no rate: the field in an M4A header ends at 65,535 Hz. */
const DEFAULT_SAMPLE_RATE = 48_000;

/** Rejects an unknown container. That includes RIFX, which Chromium would decode as noise. */
async function readFormat(fileBytes: Uint8Array) {
  const { format } = await parseBuffer(fileBytes, undefined, { duration: true, skipCovers: true });
  return format;
}

async function decodeInBrowser(fileBytes: Uint8Array): Promise<DecodedAudio> {
  const sampleRate = (await readFormat(fileBytes)).sampleRate || DEFAULT_SAMPLE_RATE;
  // decodeAudioData resamples to the rate of its context and detaches its argument.
  const context = new OfflineAudioContext({ length: 1, sampleRate });
  const buffer = await context.decodeAudioData(fileBytes.slice().buffer);
  const channels = Array.from({ length: buffer.numberOfChannels }, (_, channelIndex) =>
    buffer.getChannelData(channelIndex),
  );
  return { sampleRate, channels };
}

function decodeFile(fileBytes: Uint8Array): Promise<DecodedAudio> {
  return decodeInBrowser(fileBytes).catch(() => decodeWav(fileBytes));
}

/** Decodes the file only when its metadata has no duration. */
async function getDurationSeconds(fileBytes: Uint8Array): Promise<number> {
  const format = await readFormat(fileBytes).catch(() => null);
  if (format?.duration) return format.duration;
  const { sampleRate, channels } = await decodeFile(fileBytes);
  return channels[0].length / sampleRate;
}

export function createBrowserAudioDecoder(): AudioDecoder {
  return { getDurationSeconds, decodeFile };
}
