import { AppError } from '../../domain/errors';
import type { EngineContext } from '../context';
import { createDeferred } from '../deferred';
import { INPUT_TIMEOUT_MS, startInputCapture, type InputCapture } from './inputCapture';

/** Stays open between captures, because opening or closing it interrupts playback on iOS. */
export interface Microphone {
  /** Resolves when the first block has arrived. The output must be open. */
  startCapture(onBlock: (samples: Float32Array) => void): Promise<InputCapture>;
  closeInput(): Promise<void>;
}

/** Calls `onFailure` when the open input reports an error or stops delivering blocks. */
export function createMicrophone(
  { services, audioDevice }: EngineContext,
  sampleRate: number,
  onFailure: () => void,
): Microphone {
  let isOpen = false;
  let failure = createDeferred<'failed'>();
  let handleBlock: ((samples: Float32Array) => void) | null = null;

  function handleFailure() {
    failure.resolve('failed');
    onFailure();
  }

  function waitForEndOfInput() {
    const interruption = audioDevice.waitForInterruption().then(() => 'interrupted' as const);
    return Promise.race([interruption, failure.promise]);
  }

  async function openInput() {
    if (isOpen) return;
    failure = createDeferred();
    await services.audioInput.openStream(sampleRate, {
      onBlock: (samples) => handleBlock?.(samples),
      onError: handleFailure,
    });
    isOpen = true;
  }

  async function closeInput() {
    if (!isOpen) return;
    isOpen = false;
    await services.audioInput.closeStream();
  }

  async function startCapture(onBlock: (samples: Float32Array) => void): Promise<InputCapture> {
    await openInput();
    const options = { sampleRate, waitForEndOfInput, onBlock, onStall: handleFailure };
    const capture = startInputCapture(services, options);
    handleBlock = capture.handleBlock;
    const waitResult = await capture.waitForFrames(1);
    if (waitResult === 'arrived') return capture;

    capture.stopCapture();
    await closeInput();
    throw new AppError(
      { code: waitResult === 'interrupted' ? 'audioInterrupted' : 'microphoneUnavailable' },
      `the first input block must arrive within ${INPUT_TIMEOUT_MS} ms, waitResult is ${waitResult}`,
    );
  }

  return { startCapture, closeInput };
}
