import { WaveFile } from 'wavefile';
import { createWavHeader, getWavByteCount } from './wav';

it('writes a PCM header that an independent parser reads', () => {
  const header = createWavHeader({ channelCount: 2, bitDepth: 24, sampleRate: 44_100 }, 10);

  const { container, chunkSize, fmt, data } = new WaveFile(
    Uint8Array.from([...header, ...new Uint8Array(60)]),
  );

  expect({ container, chunkSize, fmt, data }).toMatchObject({
    container: 'RIFF',
    chunkSize: 96,
    fmt: {
      audioFormat: 1,
      numChannels: 2,
      sampleRate: 44_100,
      byteRate: 264_600,
      blockAlign: 6,
      bitsPerSample: 24,
    },
    data: { chunkSize: 60 },
  });
});

it('counts the pad byte after a data chunk of odd size', () => {
  expect(getWavByteCount({ channelCount: 1, bitDepth: 24 }, 1)).toBe(48);
});
