import type { FakeServices } from './fakeServices';

/** The assumed timing of one phone. None of it was measured on a device. */
export interface DeviceTiming {
  seed: number;
  roundTripMs: number;
  /** The mean of the exponentially distributed delay of each timer and input callback. */
  meanJitterMs: number;
  outputBurstFrameCount: number;
  /** Null when the input shares the output's bursts and restarts its engine, as on iOS. */
  inputBurstFrameCount: number | null;
}

const DISPLAY_FRAME_SECONDS = 1 / 60;
const MIN_CALLBACK_DELAY_SECONDS = 0.0002;
const INPUT_START_DELAY_SECONDS = { minimum: 0.05, maximum: 0.3 };
const STALL_SECONDS = { minimum: 0.01, maximum: 0.15 };
const STALL_INTERVAL_SECONDS = { minimum: 0.1, maximum: 1.5 };

/** Returns values in [0, 1) from a linear congruential generator. */
function createRandomSource(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Replaces the punctual timers, callbacks and hardware of `services` with those of a phone. */
export function simulateDeviceTiming(services: FakeServices, timing: DeviceTiming): void {
  const { audioInput, clock, hardware } = services;
  const getRandomNumber = createRandomSource(timing.seed);
  const drawSeconds = ({ minimum, maximum }: { minimum: number; maximum: number }) =>
    minimum + getRandomNumber() * (maximum - minimum);
  const drawCallbackDelaySeconds = () =>
    MIN_CALLBACK_DELAY_SECONDS - (timing.meanJitterMs / 1000) * Math.log(1 - getRandomNumber());

  hardware.roundTripSeconds = timing.roundTripMs / 1000;
  hardware.outputBurstFrameCount = timing.outputBurstFrameCount;
  hardware.inputBurstFrameCount = timing.inputBurstFrameCount ?? timing.outputBurstFrameCount;
  hardware.hasSharedBursts = timing.inputBurstFrameCount === null;
  hardware.getCallbackJitterSeconds = drawCallbackDelaySeconds;

  const openInput = audioInput.openStream;
  audioInput.openStream = (sampleRate, listener) => {
    hardware.inputStartDelaySeconds = drawSeconds(INPUT_START_DELAY_SECONDS);
    hardware.engineRestartSeconds = hardware.hasSharedBursts ? hardware.inputStartDelaySeconds : 0;
    return openInput(sampleRate, listener);
  };

  // React Native fires the timers that are due together, on the next display frame.
  const fireSecondsByFrameIndex: Record<number, number> = {};
  clock.setTimerModel((dueSeconds) => {
    const frameIndex = Math.ceil(dueSeconds / DISPLAY_FRAME_SECONDS);
    fireSecondsByFrameIndex[frameIndex] ??=
      frameIndex * DISPLAY_FRAME_SECONDS + drawCallbackDelaySeconds();
    return fireSecondsByFrameIndex[frameIndex];
  });

  function scheduleStall() {
    clock.scheduleTask(clock.getMonotonicSeconds() + drawSeconds(STALL_INTERVAL_SECONDS), () => {
      clock.stallThread(drawSeconds(STALL_SECONDS));
      scheduleStall();
    });
  }
  scheduleStall();
}
