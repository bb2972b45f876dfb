import type { OutputContext } from '../../src/native/audioOutput';
import type { AudioInput } from '../../src/services/audioInput';
import { startCapture } from './startCapture';

const LOOPBACK_DELAY_SECONDS = 0.085;

interface Loopback {
  createContext(sampleRate: number): OutputContext;
  /** Receives the delayed output of the latest context. */
  audioInput: AudioInput;
}

export function createLoopback(): Loopback {
  let delayedOutput: DelayNode | null = null;
  let stopCapture: (() => void) | null = null;

  function createContext(sampleRate: number): OutputContext {
    const context = new AudioContext({ sampleRate });
    const outputBus = new GainNode(context);
    delayedOutput = new DelayNode(context, { delayTime: LOOPBACK_DELAY_SECONDS });
    outputBus.connect(context.destination);
    outputBus.connect(delayedOutput);
    return {
      get currentTime() {
        return context.currentTime;
      },
      destination: outputBus,
      createBuffer: (...parameters) => context.createBuffer(...parameters),
      createBufferSource: () => context.createBufferSource(),
      resume: () => context.resume(),
      close: () => context.close(),
    };
  }

  const audioInput: AudioInput = {
    async openStream(_sampleRate, listener) {
      if (!delayedOutput) throw new Error('the loopback input requires an open output');
      await audioInput.closeStream();
      stopCapture = await startCapture(delayedOutput, listener);
    },
    async closeStream() {
      stopCapture?.();
      stopCapture = null;
    },
  };

  return { createContext, audioInput };
}
