import { concatenateBlocks } from '../../audio/blocks';
import { clampNumber } from '../../domain/clamp';
import { AppError } from '../../domain/errors';
import type { OutputRoute } from '../../domain/types';
import type { EngineContext } from '../context';
import { createDeferred } from '../deferred';
import { TaskCancelledError, type TaskControl } from '../longTask';
import type { AudioClient, InterruptionReason } from '../playback/audioDevice';
import {
  startBlockScheduler,
  type BlockScheduler,
  type BlockSource,
} from '../playback/blockScheduler';
import type { InputCapture } from '../recording/inputCapture';
import { createMicrophone } from '../recording/microphone';

interface LoopbackSignal {
  source: BlockSource;
  sampleRate: number;
  frameCount: number;
}

interface LoopbackRecording {
  route: OutputRoute;
  samples: Float32Array;
  /** The frame of `samples` at which the signal would start with zero latency. */
  signalStartFrame: number;
}

/** Plays a signal and records the microphone to memory. Releases both devices before it settles. */
export async function captureLoopback(
  context: EngineContext,
  { source, sampleRate, frameCount }: LoopbackSignal,
  control: TaskControl,
): Promise<LoopbackRecording> {
  const { audioDevice, services } = context;
  const completion = createDeferred<{ error: unknown } | null>();
  const failCapture = (error: unknown) => completion.resolve({ error });
  const client: AudioClient = { onTick: handleTick, onInterrupt: handleInterruption };
  const microphone = createMicrophone(context, sampleRate, () =>
    failCapture(new AppError({ code: 'microphoneUnavailable' }, 'input failed during a loopback')),
  );
  const blocks: Float32Array[] = [];
  let capture: InputCapture | null = null;
  let scheduler: BlockScheduler | null = null;

  function handleTick() {
    if (control.signal.aborted) return failCapture(new TaskCancelledError());
    if (!scheduler) return;
    scheduler.fillLookahead();
    const progress = clampNumber(scheduler.getStreamFrame() / frameCount, 0, 1);
    control.onProgress(progress);
    if (progress === 1) completion.resolve(null);
  }

  function handleInterruption(reason: InterruptionReason) {
    failCapture(new AppError({ code: 'audioInterrupted' }, `loopback ended with reason ${reason}`));
    return releaseDevices();
  }

  async function startDevices() {
    await audioDevice.acquireOutput(client, sampleRate);
    const route = await services.audioSession.getOutputRoute();
    capture = await microphone.startCapture((samples) => blocks.push(samples.slice()));
    scheduler = await startBlockScheduler(services.audioOutput, sampleRate, source, failCapture);
    return { route, input: capture, outputStartFrame: scheduler.outputStartFrame };
  }

  async function releaseDevices() {
    audioDevice.releaseOutput(client);
    capture?.stopCapture();
    try {
      scheduler?.stopStream();
    } finally {
      scheduler = null;
      await microphone.closeInput();
    }
  }

  try {
    const { route, input, outputStartFrame } = await audioDevice.runExclusive(startDevices);
    const failure = await completion.promise;
    if (failure) throw failure.error;
    const signalStartFrame = input.convertOutputToInputFrame(outputStartFrame);
    return { route, samples: concatenateBlocks(blocks, Float32Array), signalStartFrame };
  } finally {
    await audioDevice.runExclusive(releaseDevices);
  }
}
