import { parseWav } from '../../test/wav';
import { encodePcm } from './pcm';
import { createWavHeader, type PcmFormat } from './wav';

function encodeAndParse(samples: number[], format: PcmFormat) {
  const header = createWavHeader({ ...format, sampleRate: 44_100 }, samples.length);
  const { bytes } = encodePcm(Float32Array.from(samples), format);
  return parseWav(Uint8Array.from([...header, ...bytes])).channels.map((channel) => [...channel]);
}

describe.each([
  { bitDepth: 16, fullScale: 32_768 },
  { bitDepth: 24, fullScale: 8_388_608 },
] as const)('$bitDepth-bit encoding', ({ bitDepth, fullScale }) => {
  const monoFormat = { channelCount: 1, bitDepth } as const;

  it('writes the same values to both stereo channels', () => {
    const expectedValues = [0x123456, -0x654321].map((value) => value >> (24 - bitDepth));
    const samples = expectedValues.map((value) => value / fullScale);

    const channels = encodeAndParse(samples, { channelCount: 2, bitDepth });

    expect(channels).toEqual([expectedValues, expectedValues]);
  });

  it('rounds to the nearest value', () => {
    const samples = [1.4, 1.6, -1.4, -1.6].map((value) => value / fullScale);

    expect(encodeAndParse(samples, monoFormat)).toEqual([[1, 2, -1, -2]]);
  });

  it('hard-clips at full scale without wrapping', () => {
    expect(encodeAndParse([1, 3, -1, -3], monoFormat)).toEqual([
      [fullScale - 1, fullScale - 1, -fullScale, -fullScale],
    ]);
  });

  it('writes NaN as silence', () => {
    expect(encodeAndParse([NaN, 0.5], monoFormat)).toEqual([[0, fullScale / 2]]);
  });

  it('reports the largest clipped magnitude', () => {
    expect(encodePcm(Float32Array.of(1.25, -1.5, 0.5), monoFormat).clippedPeak).toBe(1.5);
  });

  it('reports no clipping at exactly full scale', () => {
    expect(encodePcm(Float32Array.of(1, -1), monoFormat).clippedPeak).toBe(0);
  });
});
