import { buildId3Tag, buildMp3, decodeMp3 } from '../../test/libraries/fakeMp3';
import { createAudioDecoder } from './audioDecoder';

function createDecoder(decodeSamples) {
  return createAudioDecoder({
    async decodeAudioData(buffer, sampleRate = 44100) {
      const samples = decodeSamples(buffer);
      return { sampleRate, numberOfChannels: 2, getChannelData: () => samples };
    },
    getAudioDuration: async (buffer) => decodeSamples(buffer).length / 44100,
  });
}

/** Decodes each byte as one sample, which shows the bytes that the library received. */
const decodeBytes = (buffer) => Float32Array.from(new Uint8Array(buffer));
const encodeText = (text) => new TextEncoder().encode(text);

describe('a tagged 4-bar MP3 loop at 127 BPM', () => {
  const frameCount = Math.round(16 * (60 / 127) * 44100);
  const id3v1Tag = encodeText('TAG'.padEnd(128));
  const fileBytes = Uint8Array.from([...buildId3Tag(), ...buildMp3({ frameCount }), ...id3v1Tag]);

  it('starts on the downbeat', async () => {
    const { channels } = await createDecoder(decodeMp3).decodeFile(fileBytes);

    expect(channels.map((samples) => samples.indexOf(1))).toEqual([0, 0]);
  });

  it('has its exact length', async () => {
    const { channels } = await createDecoder(decodeMp3).decodeFile(fileBytes);

    expect(channels.map((samples) => samples.length)).toEqual([333354, 333354]);
  });

  it('reports its duration', async () => {
    expect(await createDecoder(decodeMp3).getDurationSeconds(fileBytes)).toBeCloseTo(7.6, 1);
  });
});

it("keeps the file's sample rate", async () => {
  const { sampleRate } = await createDecoder(decodeMp3).decodeFile(buildMp3());

  expect(sampleRate).toBe(44100);
});

it('passes a tagged AAC file to the library without its tag', async () => {
  const fileBytes = Uint8Array.of(...buildId3Tag(), 0xff, 0xf1, 0x50);

  const { channels } = await createDecoder(decodeBytes).decodeFile(fileBytes);

  expect([...channels[0]]).toEqual([0xff, 0xf1, 0x50]);
});

it('passes an RF64 file to the library with the size field that it requires', async () => {
  const fileBytes = Uint8Array.of(...encodeText('RF64'), 52, 187, 4, 0);

  const { channels } = await createDecoder(decodeBytes).decodeFile(fileBytes);

  expect([...channels[0]]).toEqual([...encodeText('RF64'), 0xff, 0xff, 0xff, 0xff]);
});

it('rejects a corrupt file', async () => {
  const result = createDecoder(decodeMp3).decodeFile(encodeText('not audio'));

  await expect(result).rejects.toThrow('Failed to decode any frames');
});
