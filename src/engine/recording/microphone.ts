import { createClockEstimator, type ClockEstimator } from '../../audio/clockEstimator';
import { AppError } from '../../domain/errors';
import type { Services } from '../../services/services';
import { createStallDetector, TICK_INTERVAL_MS } from '../playback/stallDetector';

const INPUT_TIMEOUT_MS = 2000;

/** The input from one block on. Its frames count from that block. */
export interface InputCapture {
  /** The input frame at which the sound of `outputFrame` would arrive with zero latency. */
  convertOutputToInputFrame(outputFrame: number): number;
  /** Resolves when `frameCount` frames have arrived, or after a timeout. One caller at a time. */
  waitForFrames(frameCount: number): Promise<void>;
  stopCapture(): void;
}

/** Stays open between captures, because opening or closing it interrupts playback on iOS. */
export interface Microphone {
  /** Resolves when the first block has arrived. The output must be open. */
  startCapture(onBlock: (samples: Float32Array) => void): Promise<InputCapture>;
  closeInput(): Promise<void>;
}

function createCapture({ audioOutput, clock }: Services, sampleRate: number, onStall: () => void) {
  const hasStalled = createStallDetector();
  let estimator: ClockEstimator | null = null;
  let receivedFrameCount = 0;
  let waiter: { frameCount: number; resolve: () => void } | null = null;

  function observeOutputClock() {
    // Reading the frame first keeps a delay between the two reads from lowering the minimum.
    const outputFrame = audioOutput.getCurrentFrame();
    estimator?.observeOutput(clock.getMonotonicSeconds(), outputFrame);
  }

  function observeBlock(frameCount: number) {
    const nowSeconds = clock.getMonotonicSeconds();
    receivedFrameCount += frameCount;
    estimator ??= createClockEstimator(sampleRate, nowSeconds);
    estimator.observeInput(nowSeconds, receivedFrameCount);
    observeOutputClock();
    if (waiter && receivedFrameCount >= waiter.frameCount) waiter.resolve();
  }

  async function waitForFrames(frameCount: number) {
    if (receivedFrameCount >= frameCount) return;
    const arrival = new Promise<void>((resolve) => {
      waiter = { frameCount, resolve };
    });
    await Promise.race([arrival, clock.waitForMs(INPUT_TIMEOUT_MS)]);
  }

  async function waitForFirstBlock(): Promise<InputCapture> {
    await waitForFrames(1);
    if (!estimator) {
      throw new AppError(
        { code: 'microphoneUnavailable' },
        `no input block arrived within ${INPUT_TIMEOUT_MS} ms`,
      );
    }
    const stopCapture = clock.startInterval(() => {
      observeOutputClock();
      if (hasStalled(receivedFrameCount)) onStall();
    }, TICK_INTERVAL_MS);
    const { convertOutputToInputFrame } = estimator;
    return { convertOutputToInputFrame, waitForFrames, stopCapture };
  }

  return { observeBlock, waitForFirstBlock };
}

/** Calls `onFailure` when the open input reports an error or stops delivering blocks. */
export function createMicrophone(
  services: Services,
  sampleRate: number,
  onFailure: () => void,
): Microphone {
  let isOpen = false;
  let handleBlock: ((samples: Float32Array) => void) | null = null;

  return {
    async startCapture(onBlock) {
      if (!isOpen) {
        await services.audioInput.open(sampleRate, {
          onBlock: (samples) => handleBlock?.(samples),
          onError: onFailure,
        });
        isOpen = true;
      }
      const { observeBlock, waitForFirstBlock } = createCapture(services, sampleRate, onFailure);
      handleBlock = (samples) => {
        observeBlock(samples.length);
        onBlock(samples);
      };
      try {
        const capture = await waitForFirstBlock();
        const stopCapture = () => {
          handleBlock = null;
          capture.stopCapture();
        };
        return { ...capture, stopCapture };
      } catch (error) {
        handleBlock = null;
        throw error;
      }
    },
    async closeInput() {
      if (!isOpen) return;
      isOpen = false;
      await services.audioInput.close();
    },
  };
}
