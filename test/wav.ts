import { WaveFile } from 'wavefile';

interface FormatChunk {
  sampleRate: number;
  numChannels: number;
  bitsPerSample: number;
}

/** Reads a WAV file with a parser that is independent of the app's writer. Samples are integers. */
export function parseWav(fileBytes: Uint8Array) {
  const waveFile = new WaveFile(fileBytes);
  const { sampleRate, numChannels, bitsPerSample } = waveFile.fmt as FormatChunk;
  // The library's types omit that it returns one array per channel for several channels.
  const samples: unknown = waveFile.getSamples(false, Int32Array);
  const channels = (numChannels === 1 ? [samples] : samples) as Int32Array[];
  const durationSeconds = channels[0].length / sampleRate;
  return { sampleRate, bitDepth: bitsPerSample, channels, durationSeconds };
}

/** Writes a 16-bit WAV file from one array per channel. */
export function encodeWav(channels: Int16Array[], sampleRate: number): Uint8Array {
  const waveFile = new WaveFile();
  waveFile.fromScratch(channels.length, sampleRate, '16', channels);
  return waveFile.toBuffer();
}
