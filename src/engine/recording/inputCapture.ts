import { createClockEstimator } from '../../audio/clockEstimator';
import type { Services } from '../../services/services';
import { createDeferred } from '../deferred';
import { createStallDetector, TICK_INTERVAL_MS } from '../playback/stallDetector';

export const INPUT_TIMEOUT_MS = 2000;

/** The input from one block on. Its frames count from that block. */
export interface InputCapture {
  /** The input frame at which the sound of `outputFrame` would arrive with zero latency. */
  convertOutputToInputFrame(outputFrame: number): number;
  /** Resolves when `frameCount` frames have arrived or no longer can. One caller at a time. */
  waitForFrames(frameCount: number): Promise<WaitResult>;
  stopCapture(): void;
}

type WaitResult = 'arrived' | 'timedOut' | 'failed' | 'interrupted';

interface InputCaptureOptions {
  sampleRate: number;
  /** Resolves when no further block can be expected. */
  waitForEndOfInput(): Promise<'failed' | 'interrupted'>;
  onBlock(samples: Float32Array): void;
  onStall(): void;
}

/** Counts the blocks passed to `handleBlock`, and relates them to the output clock. */
export function startInputCapture(
  { audioOutput, clock }: Services,
  { sampleRate, waitForEndOfInput, onBlock, onStall }: InputCaptureOptions,
): InputCapture & { handleBlock(samples: Float32Array): void } {
  const estimator = createClockEstimator(sampleRate);
  const hasStalled = createStallDetector();
  let receivedFrameCount = 0;
  let waiter: { frameCount: number; resolve(result: WaitResult): void } | null = null;
  let isStopped = false;

  function observeOutputClock() {
    // Reading the frame first keeps a delay between the two reads from lowering the minimum.
    const outputFrame = audioOutput.getCurrentFrame();
    estimator.observeOutput(clock.getMonotonicSeconds(), outputFrame);
  }

  const stopTicks = clock.startInterval(() => {
    if (receivedFrameCount === 0) return;
    observeOutputClock();
    if (hasStalled(receivedFrameCount)) onStall();
  }, TICK_INTERVAL_MS);

  return {
    convertOutputToInputFrame: estimator.convertOutputToInputFrame,
    handleBlock(samples) {
      if (isStopped) return;
      receivedFrameCount += samples.length;
      estimator.observeInput(clock.getMonotonicSeconds(), receivedFrameCount);
      observeOutputClock();
      onBlock(samples);
      if (waiter && receivedFrameCount >= waiter.frameCount) waiter.resolve('arrived');
    },
    async waitForFrames(frameCount) {
      if (receivedFrameCount >= frameCount) return 'arrived';
      const arrival = createDeferred<WaitResult>();
      waiter = { frameCount, resolve: arrival.resolve };
      const timeout = clock.waitForMs(INPUT_TIMEOUT_MS).then(() => 'timedOut' as const);
      return Promise.race([arrival.promise, timeout, waitForEndOfInput()]);
    },
    stopCapture() {
      isStopped = true;
      stopTicks();
    },
  };
}
