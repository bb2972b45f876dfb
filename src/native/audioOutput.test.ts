import { createFakeAudioContext } from '../../test/libraries/fakeAudioContext';
import { createAudioOutput, TRUNCATION_BIAS_FRAMES } from './audioOutput';

async function openOutput(sampleRate = 44100) {
  const contexts = [];
  const output = createAudioOutput({
    createContext(contextSampleRate) {
      contexts.push(createFakeAudioContext(contextSampleRate));
      return contexts.at(-1);
    },
    biasFrames: TRUNCATION_BIAS_FRAMES,
  });
  await output.openStream(sampleRate);
  return { output, contexts, context: contexts[0] };
}

const buildConstantBlock = (frameCount, value) => new Float32Array(frameCount).fill(value);

it.each([44100, 48000])('starts every block on its exact frame at %i Hz', async (sampleRate) => {
  const { output, context } = await openOutput(sampleRate);
  const ramp = Float32Array.from({ length: 12800 }, (_, frame) => frame / 12800);

  for (let startFrame = 0; startFrame < ramp.length; startFrame += 128) {
    output.scheduleBlock(ramp.subarray(startFrame, startFrame + 128), startFrame);
  }

  expect(context.renderFrames(ramp.length)).toEqual(ramp);
});

it('silences the rest of the current block and all later blocks from the cancel frame', async () => {
  const { output, context } = await openOutput();
  output.scheduleBlock(buildConstantBlock(512, 1), 0);
  output.scheduleBlock(buildConstantBlock(512, 1), 512);

  output.cancelFromFrame(384);

  expect(context.renderFrames(1024)).toEqual(new Float32Array(1024).fill(1, 0, 384));
});

it('does not extend a cancelled block when a later frame is cancelled', async () => {
  const { output, context } = await openOutput();
  output.scheduleBlock(buildConstantBlock(1024, 1), 0);
  output.cancelFromFrame(256);

  output.cancelFromFrame(512);

  expect(context.renderFrames(1024)).toEqual(new Float32Array(1024).fill(1, 0, 256));
});

it('reports the context time as a whole frame', async () => {
  const { output, context } = await openOutput(44100);

  context.currentTime = 1664 / 44100;

  expect(output.getCurrentFrame()).toBe(1664);
});

it('keeps its context when opened again at the same sample rate', async () => {
  const { output, contexts } = await openOutput(44100);

  await output.openStream(44100);

  expect(contexts.map(({ state }) => state)).toEqual(['running']);
});

it('replaces its context when opened at another sample rate', async () => {
  const { output, contexts } = await openOutput(44100);

  await output.openStream(48000);

  expect(contexts.map(({ state }) => state)).toEqual(['closed', 'running']);
});

it('rejects with audioOutputUnavailable when the context does not resume', async () => {
  const context = createFakeAudioContext(48000);
  context.resume = () => Promise.reject(new Error('Failed to resume audio context.'));
  const output = createAudioOutput({ createContext: () => context, biasFrames: 0 });

  const result = output.openStream(48000);

  await expect(result).rejects.toMatchObject({ failure: { code: 'audioOutputUnavailable' } });
});
