import type { FrameRange } from '../../domain/types';
import type { AudioOutput } from '../../services/audioOutput';
import { convertMsToQuantizedFrames, startOutputStream } from './outputStream';

const BLOCK_MS = 250;
const LOOKAHEAD_MS = 2000;
/** The least time between two source changes, and between two blocks that are not urgent. */
const RENDER_INTERVAL_MS = 50;
/** With less than this scheduled, the next block is urgent. */
const URGENT_LOOKAHEAD_MS = 500;
/**
 * A start or an edit leaves one block of lookahead just when a render of the screen is most likely
 * to stall the thread. So blocks then follow each other for this long, without waiting for a tick.
 */
const REFILL_BUDGET_MS = 10;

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

/** Plays blocks at absolute frames, so a late timer skips audio and never shifts the stream. */
export async function startBlockScheduler(
  audioOutput: AudioOutput,
  sampleRate: number,
  initialSource: BlockSource,
  onError: (error: unknown) => void,
): Promise<BlockScheduler> {
  const countFrames = (durationMs: number) => convertMsToQuantizedFrames(durationMs, sampleRate);
  const firstSamples = await initialSource({ startFrame: 0, endFrame: countFrames(BLOCK_MS) });
  const stream = startOutputStream(audioOutput, sampleRate, firstSamples);

  let source = initialSource;
  let scheduledSource = initialSource;
  let lastRenderFrame = -Infinity;
  let lastReplacementFrame = -Infinity;
  let refillStartFrame = stream.getStreamFrame();
  let isRendering = false;
  let isStopped = false;

  const hasTimePassed = (durationMs: number, sinceFrame: number) =>
    stream.getStreamFrame() - sinceFrame >= countFrames(durationMs);
  const isRefilling = () => !hasTimePassed(REFILL_BUDGET_MS, refillStartFrame);

  async function renderBlock(startFrame: number) {
    const renderSource = source;
    isRendering = true;
    const samples = await renderSource({
      startFrame,
      endFrame: startFrame + countFrames(BLOCK_MS),
    });
    isRendering = false;
    if (isStopped) return;
    const isScheduled = stream.writeSamples(samples, startFrame);
    if (isScheduled) scheduledSource = renderSource;
    if (isRefilling()) fillLookahead();
  }

  /** A read that fails after the stop must not stop the stream that has followed this one. */
  function handleRenderError(error: unknown) {
    if (!isStopped) onError(error);
  }

  function renderReplacementIfDue() {
    if (!hasTimePassed(RENDER_INTERVAL_MS, lastReplacementFrame)) return;
    // In a series, such as a slider drag, the next replacement would discard the refill.
    const isInSeries = !hasTimePassed(BLOCK_MS, lastReplacementFrame);
    lastReplacementFrame = stream.getStreamFrame();
    if (!isInSeries) refillStartFrame = lastReplacementFrame;
    renderBlock(stream.getEarliestFrame()).catch(handleRenderError);
  }

  function renderNextBlockIfDue() {
    const scheduledEndFrame = stream.getScheduledEndFrame();
    const aheadFrameCount = scheduledEndFrame - stream.getStreamFrame();
    if (aheadFrameCount > countFrames(LOOKAHEAD_MS - BLOCK_MS)) return;
    const isUrgent = isRefilling() || aheadFrameCount < countFrames(URGENT_LOOKAHEAD_MS);
    if (!isUrgent && !hasTimePassed(RENDER_INTERVAL_MS, lastRenderFrame)) return;
    lastRenderFrame = stream.getStreamFrame();
    renderBlock(Math.max(scheduledEndFrame, stream.getEarliestFrame())).catch(handleRenderError);
  }

  function fillLookahead() {
    if (isRendering || isStopped) return;
    if (source === scheduledSource) renderNextBlockIfDue();
    else renderReplacementIfDue();
  }

  fillLookahead();
  return {
    outputStartFrame: stream.outputStartFrame,
    getStreamFrame: stream.getStreamFrame,
    fillLookahead,
    replaceSource(newSource) {
      source = newSource;
      fillLookahead();
    },
    stopStream() {
      isStopped = true;
      stream.fadeToSilence();
    },
  };
}
