import type { AudioRecorder, Result } from 'react-native-audio-api';

import { AppError } from '../domain/errors';
import type { AudioInput, AudioInputListener } from '../services/audioInput';

const BLOCK_FRAMES = 1024;

/** The recorder reports a failure in its result instead of throwing. */
function assertSuccess(result: Result<unknown>): void {
  if (result.status === 'error') throw new Error(result.message);
}

export function createAudioInput(createRecorder: () => AudioRecorder): AudioInput {
  // One recorder serves every take, because on iOS all recorders share the engine's input node.
  let recorder: AudioRecorder | null = null;

  async function openStream(sampleRate: number, listener: AudioInputListener): Promise<void> {
    try {
      recorder ??= createRecorder();
      recorder.onError(({ message }) => {
        listener.onError(new AppError({ code: 'microphoneUnavailable' }, message));
      });
      // stop() discards this callback, and the recorder swallows the exceptions that it throws.
      const options = { sampleRate, bufferLength: BLOCK_FRAMES, channelCount: 1 };
      const registration = recorder.onAudioReady(options, ({ buffer, numFrames }) => {
        try {
          listener.onBlock(buffer.getChannelData(0).subarray(0, numFrames));
        } catch (error) {
          listener.onError(error);
        }
      });
      assertSuccess(registration);
      assertSuccess(await recorder.start());
    } catch (cause) {
      await closeStream();
      const message = `failed to open the microphone at sampleRate ${sampleRate}`;
      throw new AppError({ code: 'microphoneUnavailable' }, message, { cause });
    }
  }

  async function closeStream(): Promise<void> {
    // Without file output, an error status only means that the recorder was already stopped.
    await recorder?.stop();
    recorder?.clearOnAudioReady();
    recorder?.clearOnError();
  }

  return { openStream, closeStream };
}
