import { createFakeFileStore } from '../../test/fakes/fakeFileStore';
import { readAudioFrames, readAudioSamples } from './audioFileReader';
import { openAudioFileWriter } from './audioFileWriter';

const AUDIO_FILE = { path: 'take.wav', sampleRate: 48_000 };

async function storeSamples(samples: number[]) {
  const fileStore = createFakeFileStore();
  const writer = await openAudioFileWriter(fileStore, AUDIO_FILE);
  await writer.appendSamples(Float32Array.from(samples));
  return fileStore;
}

it('reads a range of samples with full scale at ±1', async () => {
  const fileStore = await storeSamples([0.125, 0.5, -1, 0.25]);

  const samples = await readAudioSamples(fileStore, AUDIO_FILE, { startFrame: 1, endFrame: 3 });

  expect([...samples]).toEqual([0.5, -1]);
});

it('reads the frames past the end of the file as silence', async () => {
  const fileStore = await storeSamples([0.125, 0.5]);

  const samples = await readAudioFrames(fileStore, AUDIO_FILE, { startFrame: 1, endFrame: 4 });

  expect([...samples]).toEqual([16_384, 0, 0]);
});
