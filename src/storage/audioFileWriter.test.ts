import { createFakeFileStore } from '../../test/fakes/fakeFileStore';
import { parseWav } from '../../test/wav';
import { openAudioFileWriter } from './audioFileWriter';

async function openTestWriter() {
  const fileStore = createFakeFileStore();
  const writer = await openAudioFileWriter(fileStore, { path: 'take.wav', sampleRate: 44_100 });
  return { fileStore, writer, parseFile: () => parseWav(fileStore.readFile('documents/take.wav')) };
}

it('writes blocks that are not awaited in order, as a 16-bit mono WAV file', async () => {
  const { writer, parseFile } = await openTestWriter();

  void writer.appendSamples(Float32Array.of(0.5, -0.5));
  void writer.appendSamples(Float32Array.of(0.25));
  await writer.finishFile();

  expect(parseFile()).toMatchObject({
    sampleRate: 44_100,
    bitDepth: 16,
    channels: [Int32Array.of(16_384, -16_384, 8_192)],
  });
});

it('ends the file before a failed write, so that it has no hole', async () => {
  const { fileStore, writer, parseFile } = await openTestWriter();
  await writer.appendSamples(Float32Array.of(0.5));
  jest.spyOn(fileStore, 'writeRange').mockRejectedValueOnce(new Error('no space left'));

  await Promise.allSettled(
    [0.1, 0.2].map((sample) => writer.appendSamples(Float32Array.of(sample))),
  );
  await writer.finishFile();

  expect(parseFile().channels).toEqual([Int32Array.of(16_384)]);
});
