import { clipSamples } from '../../audio/pcm';
import { convertMsToFrames } from '../../domain/timing';
import type { FrameRange } from '../../domain/types';
import { RENDER_QUANTUM_FRAMES, type AudioOutput } from '../../services/audioOutput';

/** Nothing starts or is cancelled closer to the output clock than this. */
const LEAD_MS = 30;
const CROSSFADE_MS = 5;

/** The output in stream frames, which count from the start of playback. */
interface OutputStream {
  /** The output frame at which stream frame 0 plays. */
  outputStartFrame: number;
  /** Negative until the first block plays. */
  getStreamFrame(): number;
  /** The first frame that can still be scheduled. */
  getEarliestFrame(): number;
  getScheduledEndFrame(): number;
  /**
   * Replaces all audio from `startFrame` on, leaving out the samples that are already too late.
   * Returns false, and changes nothing, when all of them are.
   */
  writeSamples(samples: Float32Array, startFrame: number): boolean;
  fadeToSilence(): void;
}

interface ScheduledBlock extends FrameRange {
  samples: Float32Array;
}

function roundUpToQuantum(frame: number): number {
  return Math.ceil(frame / RENDER_QUANTUM_FRAMES) * RENDER_QUANTUM_FRAMES;
}

export function convertMsToQuantizedFrames(durationMs: number, sampleRate: number): number {
  return roundUpToQuantum(convertMsToFrames(durationMs, sampleRate));
}

/** Fades the first `frameCount` frames of `block` in from what `oldBlocks` hold at those frames. */
function applyCrossfade(block: ScheduledBlock, oldBlocks: ScheduledBlock[], frameCount: number) {
  for (let index = 0; index < frameCount; index++) {
    const frame = block.startFrame + index;
    const oldBlock = oldBlocks.find((old) => old.startFrame <= frame && frame < old.endFrame);
    const oldSample = oldBlock ? oldBlock.samples[frame - oldBlock.startFrame] : 0;
    block.samples[index] = oldSample + ((block.samples[index] - oldSample) * index) / frameCount;
  }
}

/** Plays `firstSamples`, from stream frame 0, as soon as the output allows. */
export function startOutputStream(
  audioOutput: AudioOutput,
  sampleRate: number,
  firstSamples: Float32Array,
): OutputStream {
  const leadFrameCount = convertMsToQuantizedFrames(LEAD_MS, sampleRate);
  const crossfadeFrameCount = convertMsToQuantizedFrames(CROSSFADE_MS, sampleRate);
  const outputStartFrame = roundUpToQuantum(audioOutput.getCurrentFrame()) + leadFrameCount;
  let blocks: ScheduledBlock[] = [];

  const getStreamFrame = () => audioOutput.getCurrentFrame() - outputStartFrame;
  const getEarliestFrame = () => roundUpToQuantum(getStreamFrame()) + leadFrameCount;
  const getScheduledEndFrame = () => blocks.at(-1)?.endFrame ?? 0;

  function scheduleBlock(samples: Float32Array, startFrame: number) {
    const block = { samples, startFrame, endFrame: startFrame + samples.length };
    clipSamples(samples);
    // An earlier start replaces scheduled audio. A later one fades in after an underrun.
    if (startFrame !== getScheduledEndFrame()) {
      applyCrossfade(block, blocks, crossfadeFrameCount);
      audioOutput.cancelFromFrame(outputStartFrame + startFrame);
    }
    audioOutput.scheduleBlock(samples, outputStartFrame + startFrame);
    const streamFrame = getStreamFrame();
    const unplayedBlocks = blocks
      .map((old) => ({ ...old, endFrame: Math.min(old.endFrame, startFrame) }))
      .filter((old) => old.endFrame > Math.max(old.startFrame, streamFrame));
    blocks = [...unplayedBlocks, block];
  }

  scheduleBlock(firstSamples, 0);
  return {
    outputStartFrame,
    getStreamFrame,
    getEarliestFrame,
    getScheduledEndFrame,
    writeSamples(samples, startFrame) {
      const lateFrameCount = Math.max(0, getEarliestFrame() - startFrame);
      if (samples.length - lateFrameCount < crossfadeFrameCount) return false;
      scheduleBlock(samples.subarray(lateFrameCount), startFrame + lateFrameCount);
      return true;
    },
    fadeToSilence: () => scheduleBlock(new Float32Array(crossfadeFrameCount), getEarliestFrame()),
  };
}
