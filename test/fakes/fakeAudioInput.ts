import type { AudioInput, AudioInputListener } from '../../src/services/audioInput';
import type { AudioHardware } from './audioHardware';
import type { FakeAudioOutput } from './fakeAudioOutput';
import type { FakeClock } from './fakeClock';

const BLOCK_FRAME_COUNT = 1024;

interface InputStream {
  sampleRate: number;
  listener: AudioInputListener;
  originSeconds: number;
  isDelivering: boolean;
}

interface FakeAudioInput extends AudioInput {
  isOpen(): boolean;
  /** Reports a failure of the open microphone, and delivers no further block. */
  emitError(): void;
  /** Delivers no further block and reports nothing, as during a call on iOS. */
  stopDelivery(): void;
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
      if (stream !== openStream || !stream.isDelivering) return;
      scheduleDelivery(stream, endFrame);
      stream.listener.onBlock(captureBlock(originSeconds + startFrame / sampleRate, sampleRate));
    });
  }

  function getFirstFrameSeconds(sampleRate: number) {
    const readySeconds = clock.getMonotonicSeconds() + hardware.inputStartDelaySeconds;
    if (!hardware.hasSharedBursts) return readySeconds;
    const burstSeconds = hardware.outputBurstFrameCount / sampleRate;
    const burstCount = Math.ceil((readySeconds - output.convertFrameToTime(0)) / burstSeconds);
    return output.convertFrameToTime(burstCount * hardware.outputBurstFrameCount);
  }

  function stopDelivery() {
    if (openStream) openStream.isDelivering = false;
  }

  return {
    async openStream(sampleRate, listener) {
      output.pauseClock(hardware.engineRestartSeconds);
      const originSeconds = getFirstFrameSeconds(sampleRate);
      openStream = { sampleRate, listener, originSeconds, isDelivering: true };
      scheduleDelivery(openStream, 0);
    },
    async closeStream() {
      if (openStream) output.pauseClock(hardware.engineRestartSeconds);
      openStream = null;
    },
    isOpen: () => openStream !== null,
    emitError() {
      stopDelivery();
      openStream?.listener.onError(new Error('the input device was disconnected'));
    },
    stopDelivery,
  };
}
