import type { AudioInput, AudioInputListener } from '../../src/services/audioInput';
import type { AudioHardware } from './audioHardware';
import type { FakeAudioOutput } from './fakeAudioOutput';
import type { FakeClock } from './fakeClock';

const BLOCK_FRAME_COUNT = 1024;

interface InputStream {
  sampleRate: number;
  listener: AudioInputListener;
  originSeconds: number;
}

export interface FakeAudioInput extends AudioInput {
  isOpen(): boolean;
}

/** Captures the room and the delayed output. Closing it discards the undelivered blocks. */
export function createFakeAudioInput(
  clock: FakeClock,
  hardware: AudioHardware,
  output: FakeAudioOutput,
): FakeAudioInput {
  let openStream: InputStream | null = null;

  function captureBlock(startSeconds: number, sampleRate: number) {
    const outputFrame = output.convertTimeToFrame(startSeconds - hardware.roundTripSeconds);
    const samples = output.renderFrames(outputFrame, BLOCK_FRAME_COUNT);
    for (let index = 0; index < BLOCK_FRAME_COUNT; index++) {
      const roomSample = hardware.getRoomSample(startSeconds + index / sampleRate);
      samples[index] = samples[index] * hardware.loopbackGain + roomSample;
    }
    return samples;
  }

  function scheduleDelivery(stream: InputStream, startFrame: number) {
    const { sampleRate, originSeconds } = stream;
    const endFrame = startFrame + BLOCK_FRAME_COUNT;
    const burstCount = Math.ceil(endFrame / hardware.inputBurstFrameCount);
    const readySeconds = originSeconds + (burstCount * hardware.inputBurstFrameCount) / sampleRate;
    clock.scheduleTask(readySeconds + hardware.getCallbackJitterSeconds(), () => {
      if (stream !== openStream) return;
      scheduleDelivery(stream, endFrame);
      stream.listener.onBlock(captureBlock(originSeconds + startFrame / sampleRate, sampleRate));
    });
  }

  return {
    async open(sampleRate, listener) {
      const originSeconds = clock.getMonotonicSeconds() + hardware.inputStartDelaySeconds;
      openStream = { sampleRate, listener, originSeconds };
      scheduleDelivery(openStream, 0);
    },
    async close() {
      openStream = null;
    },
    isOpen: () => openStream !== null,
  };
}
