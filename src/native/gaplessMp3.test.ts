import { buildMp3, MP3_FORMATS } from '../../test/libraries/fakeMp3';
import { parseGaplessMp3, trimDelayAndPadding } from './gaplessMp3';

describe('parseGaplessMp3', () => {
  it.each(Object.entries(MP3_FORMATS))('reads the delay and padding of %s', (_name, format) => {
    const mp3 = parseGaplessMp3(buildMp3({ frameCount: 4500, format }));

    expect(mp3).toMatchObject({
      declaredFrameCount: 5760,
      leadingFrameCount: 576 + 529,
      trailingFrameCount: 5760 - 1105 - 4500,
    });
  });

  it('accepts the signature of a variable bit rate stream', () => {
    expect(parseGaplessMp3(buildMp3({ signature: 'Xing' })).leadingFrameCount).toBe(1105);
  });

  it('skips leading junk that resembles a packet header', () => {
    const stream = buildMp3();

    const mp3 = parseGaplessMp3(Uint8Array.of(0, 0xff, 0xfb, 0x90, 0, 0xff, ...stream));

    expect(mp3.audioBytes).toEqual(Uint8Array.from(stream.subarray(417)));
  });

  it('keeps the audio of a second stream that is joined to the first', () => {
    const stream = buildMp3();

    const mp3 = parseGaplessMp3(Uint8Array.of(...stream, ...stream));

    expect(mp3.audioBytes).toHaveLength(2 * stream.length - 417);
  });

  it.each([
    ['a stream without a Xing header', buildMp3({ signature: 'none' })],
    ['a Xing header without the LAME extension', buildMp3().fill(0, 156, 417)],
    ['a file that ends inside the Xing header', buildMp3().subarray(0, 100)],
    ['another format', new Uint8Array(2000).fill(0xff)],
    ['an empty file', new Uint8Array()],
  ])('returns null for %s', (_description, bytes) => {
    expect(parseGaplessMp3(bytes)).toBeNull();
  });
});

describe('trimDelayAndPadding', () => {
  const mp3 = { declaredFrameCount: 6, leadingFrameCount: 1, trailingFrameCount: 2 };

  it('removes both ends of a complete file', () => {
    const samples = Float32Array.of(0, 1, 2, 3, 4, 5);

    expect(trimDelayAndPadding(samples, mp3)).toEqual(Float32Array.of(1, 2, 3));
  });

  it('keeps the end of a truncated file', () => {
    expect(trimDelayAndPadding(Float32Array.of(0, 1, 2), mp3)).toEqual(Float32Array.of(1, 2));
  });
});
