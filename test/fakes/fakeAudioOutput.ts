import type { FrameRange } from '../../src/domain/types';
import { RENDER_QUANTUM_FRAMES, type AudioOutput } from '../../src/services/audioOutput';
import type { AudioHardware } from './audioHardware';
import type { FakeClock } from './fakeClock';

interface OutputBlock extends FrameRange {
  samples: Float32Array;
}

export interface FakeAudioOutput extends AudioOutput {
  /** The blocks since the clock started. A cancelled block ends early. */
  listBlocks(): OutputBlock[];
  /** What the speaker plays from `startFrame` on. */
  renderFrames(startFrame: number, frameCount: number): Float32Array;
  /** The frame whose nominal time is `timeSeconds` of the fake clock. */
  convertTimeToFrame(timeSeconds: number): number;
  convertFrameToTime(frame: number): number;
  /** Holds the clock, which delays every later frame, as a restart of the audio engine does. */
  pauseClock(durationSeconds: number): void;
  /** Stops the clock until the output is closed, as a failed engine restart does. */
  freezeClock(): void;
  isOpen(): boolean;
}

/** Throws on the calls that the real library would render shifted. */
export function createFakeAudioOutput(clock: FakeClock, hardware: AudioHardware): FakeAudioOutput {
  let isOpen = false;
  let sampleRate = 48_000;
  let originSeconds = 0;
  let pausedFrame = 0;
  let frozenFrame: number | null = null;
  let blocks: OutputBlock[] = [];

  const convertTimeToFrame = (timeSeconds: number) =>
    Math.round((timeSeconds - originSeconds) * sampleRate);

  function getCurrentFrame() {
    const frame = convertTimeToFrame(clock.getMonotonicSeconds());
    return frozenFrame ?? Math.max(pausedFrame, frame - (frame % hardware.outputBurstFrameCount));
  }

  function assertSchedulable(frame: number) {
    if (!isOpen || frame < getCurrentFrame() || frame % RENDER_QUANTUM_FRAMES !== 0) {
      throw new RangeError(`frame must be a future quantum of an open output, received ${frame}`);
    }
  }

  return {
    async openStream(requestedSampleRate) {
      if (isOpen && requestedSampleRate === sampleRate) return;
      isOpen = true;
      sampleRate = requestedSampleRate;
      originSeconds = clock.getMonotonicSeconds();
      pausedFrame = 0;
      frozenFrame = null;
      blocks = [];
    },
    async closeStream() {
      isOpen = false;
    },
    getCurrentFrame,
    scheduleBlock(samples, startFrame) {
      assertSchedulable(startFrame);
      blocks.push({ startFrame, endFrame: startFrame + samples.length, samples: samples.slice() });
    },
    cancelFromFrame(frame) {
      assertSchedulable(frame);
      blocks = blocks.filter((block) => block.startFrame < frame);
      for (const block of blocks) block.endFrame = Math.min(block.endFrame, frame);
    },
    listBlocks: () => blocks,
    renderFrames(startFrame, frameCount) {
      const output = new Float32Array(frameCount);
      for (const block of blocks) {
        const endFrame = Math.min(block.endFrame, startFrame + frameCount);
        for (let frame = Math.max(block.startFrame, startFrame); frame < endFrame; frame++) {
          output[frame - startFrame] += block.samples[frame - block.startFrame];
        }
      }
      return output;
    },
    convertTimeToFrame,
    convertFrameToTime: (frame) => originSeconds + frame / sampleRate,
    pauseClock(durationSeconds) {
      pausedFrame = getCurrentFrame();
      originSeconds += durationSeconds;
    },
    freezeClock() {
      frozenFrame = getCurrentFrame();
    },
    isOpen: () => isOpen,
  };
}
