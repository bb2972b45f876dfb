import { clipSamples } from '../../audio/pcm';
import { convertMsToFrames } from '../../domain/timing';
import type { FrameRange } from '../../domain/types';
import { RENDER_QUANTUM_FRAMES, type AudioOutput } from '../../services/audioOutput';

const BLOCK_MS = 250;
const LOOKAHEAD_MS = 2000;
/** Nothing starts or is cancelled closer to the output clock than this. */
const LEAD_MS = 30;
const CROSSFADE_MS = 5;
/** The least time between two source changes, and between two blocks that are not urgent. */
const RENDER_INTERVAL_MS = 50;
/** With less than this scheduled, the next block is urgent. */
const URGENT_LOOKAHEAD_MS = 500;

/** Renders a range of stream frames, which count from the start of playback. */
export type BlockSource = (range: FrameRange) => Promise<Float32Array>;

export interface BlockScheduler {
  /** The output frame at which stream frame 0 plays. */
  outputStartFrame: number;
  /** Negative until the first block plays. */
  getStreamFrame(): number;
  /** Call on every tick. */
  fillLookahead(): void;
  /** Crossfades to `source` as soon as the output allows. */
  replaceSource(source: BlockSource): void;
  stopStream(): void;
}

interface ScheduledBlock extends FrameRange {
  samples: Float32Array;
}

function roundUpToQuantum(frame: number): number {
  return Math.ceil(frame / RENDER_QUANTUM_FRAMES) * RENDER_QUANTUM_FRAMES;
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

/** Plays blocks at absolute frames, so a late timer skips audio and never shifts the stream. */
export async function startBlockScheduler(
  audioOutput: AudioOutput,
  sampleRate: number,
  initialSource: BlockSource,
  onError: (error: unknown) => void,
): Promise<BlockScheduler> {
  const countFrames = (durationMs: number) =>
    roundUpToQuantum(convertMsToFrames(durationMs, sampleRate));

  const firstRange = { startFrame: 0, endFrame: countFrames(BLOCK_MS) };
  const firstSamples = await initialSource(firstRange);
  const outputStartFrame = roundUpToQuantum(audioOutput.getCurrentFrame()) + countFrames(LEAD_MS);

  let blocks: ScheduledBlock[] = [];
  let scheduledEndFrame = 0;
  let source = initialSource;
  let scheduledSource = initialSource;
  let lastRenderFrame = -Infinity;
  let lastReplacementFrame = -Infinity;
  let isRendering = false;
  let isStopped = false;

  const getStreamFrame = () => audioOutput.getCurrentFrame() - outputStartFrame;
  const getEarliestFrame = () => roundUpToQuantum(getStreamFrame()) + countFrames(LEAD_MS);

  /** A block that starts before `scheduledEndFrame` replaces the audio from there on. */
  function scheduleBlock(block: ScheduledBlock) {
    clipSamples(block.samples);
    if (block.startFrame < scheduledEndFrame) {
      applyCrossfade(block, blocks, countFrames(CROSSFADE_MS));
      audioOutput.cancelFromFrame(outputStartFrame + block.startFrame);
    }
    audioOutput.scheduleBlock(block.samples, outputStartFrame + block.startFrame);
    const streamFrame = getStreamFrame();
    const audibleBlocks = blocks
      .map((old) => ({ ...old, endFrame: Math.min(old.endFrame, block.startFrame) }))
      .filter((old) => old.endFrame > Math.max(old.startFrame, streamFrame));
    blocks = [...audibleBlocks, block];
    scheduledEndFrame = block.endFrame;
  }

  async function renderBlock(renderStartFrame: number) {
    const renderSource = source;
    const endFrame = renderStartFrame + countFrames(BLOCK_MS);
    isRendering = true;
    const samples = await renderSource({ startFrame: renderStartFrame, endFrame });
    isRendering = false;

    // The clock ran during the render, so the head of the block may be too late to schedule.
    const startFrame = Math.max(renderStartFrame, getEarliestFrame());
    if (isStopped || startFrame + countFrames(CROSSFADE_MS) > endFrame) return;
    scheduleBlock({
      startFrame,
      endFrame,
      samples: samples.subarray(startFrame - renderStartFrame),
    });
    scheduledSource = renderSource;
  }

  function fillLookahead() {
    if (isRendering || isStopped) return;
    const streamFrame = getStreamFrame();
    const hasIntervalPassed = (sinceFrame: number) =>
      streamFrame - sinceFrame >= countFrames(RENDER_INTERVAL_MS);
    const aheadFrameCount = scheduledEndFrame - streamFrame;
    const isUrgent = aheadFrameCount < countFrames(URGENT_LOOKAHEAD_MS);
    const hasRoom = aheadFrameCount <= countFrames(LOOKAHEAD_MS - BLOCK_MS);

    if (source !== scheduledSource) {
      if (!hasIntervalPassed(lastReplacementFrame)) return;
      lastReplacementFrame = streamFrame;
      renderBlock(getEarliestFrame()).catch(onError);
    } else if (isUrgent || (hasRoom && hasIntervalPassed(lastRenderFrame))) {
      lastRenderFrame = streamFrame;
      renderBlock(Math.max(scheduledEndFrame, getEarliestFrame())).catch(onError);
    }
  }

  scheduleBlock({ ...firstRange, samples: firstSamples });
  return {
    outputStartFrame,
    getStreamFrame,
    fillLookahead,
    replaceSource(newSource) {
      source = newSource;
      fillLookahead();
    },
    stopStream() {
      isStopped = true;
      const startFrame = getEarliestFrame();
      const samples = new Float32Array(countFrames(CROSSFADE_MS));
      scheduleBlock({ startFrame, endFrame: startFrame + samples.length, samples });
    },
  };
}
