import { createAudioInput } from './audioInput';

/** Like the library's recorder, loses its callback on stop and swallows the callback's errors. */
function createFakeRecorder(startResult) {
  const callbacks = { onAudioReady: null, onError: null };
  return {
    onAudioReady: jest.fn((_options, callback) => {
      callbacks.onAudioReady = callback;
      return { status: 'success' };
    }),
    onError: (callback) => (callbacks.onError = callback),
    clearOnAudioReady: () => (callbacks.onAudioReady = null),
    clearOnError: () => (callbacks.onError = null),
    start: async () => startResult,
    async stop() {
      callbacks.onAudioReady = null;
      return { status: 'success' };
    },
    emitBlock(samples) {
      const buffer = { getChannelData: () => samples };
      const deliverBlock = async () =>
        callbacks.onAudioReady?.({ buffer, numFrames: samples.length });
      deliverBlock().catch(() => {});
    },
    emitError: (message) => callbacks.onError?.({ message }),
  };
}

function createFixture(startResult = { status: 'success' }) {
  const recorder = createFakeRecorder(startResult);
  const listener = { onBlock: jest.fn(), onError: jest.fn() };
  return { recorder, listener, input: createAudioInput(() => recorder) };
}

const MICROPHONE_UNAVAILABLE = { failure: { code: 'microphoneUnavailable' } };

it('requests mono blocks of 1,024 frames at the given sample rate', async () => {
  const { input, recorder, listener } = createFixture();

  await input.openStream(44100, listener);

  const expectedOptions = { sampleRate: 44100, bufferLength: 1024, channelCount: 1 };
  expect(recorder.onAudioReady).toHaveBeenCalledWith(expectedOptions, expect.any(Function));
});

it('delivers the blocks of a second take', async () => {
  const { input, recorder, listener } = createFixture();
  await input.openStream(48000, listener);
  await input.closeStream();
  await input.openStream(48000, listener);

  recorder.emitBlock(Float32Array.of(0.25, 0.5));

  expect(listener.onBlock.mock.calls).toEqual([[Float32Array.of(0.25, 0.5)]]);
});

it('rejects with microphoneUnavailable when start resolves with an error status', async () => {
  const { input, listener } = createFixture({ status: 'error', message: 'Device is busy' });

  const result = input.openStream(48000, listener);

  await expect(result).rejects.toMatchObject(MICROPHONE_UNAVAILABLE);
});

it('passes an exception from onBlock to onError', async () => {
  const { input, recorder, listener } = createFixture();
  const error = new Error('Disk is full');
  listener.onBlock.mockImplementation(() => {
    throw error;
  });
  await input.openStream(48000, listener);

  recorder.emitBlock(Float32Array.of(0));

  expect(listener.onError).toHaveBeenCalledWith(error);
});

it('reports a failure of the open recorder as microphoneUnavailable', async () => {
  const { input, recorder, listener } = createFixture();
  await input.openStream(48000, listener);

  recorder.emitError('ErrorDisconnected');

  expect(listener.onError).toHaveBeenCalledWith(expect.objectContaining(MICROPHONE_UNAVAILABLE));
});
