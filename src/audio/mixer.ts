import { convertMsToFrames } from '../domain/timing';
import type { AudioFile, FrameRange } from '../domain/types';
import { mixBlock, type MixSource } from './mixBlock';
import type { PlaybackSegment } from './segments';

const EDGE_FADE_MS = 2;

/** Returns exactly the frames of `range`, in an array that the caller may modify. */
export type ReadFrames = (audioFile: AudioFile, range: FrameRange) => Promise<Int16Array>;

/** `samples[0]` is at `blockStartFrame`. A fade depends only on the segment, never on the block. */
function applyEdgeFades(samples: Int16Array, blockStartFrame: number, segment: PlaybackSegment) {
  const fadeFrameCount = convertMsToFrames(EDGE_FADE_MS, segment.audioFile.sampleRate);
  const startIndex = segment.startFrame - blockStartFrame;
  const endIndex = segment.endFrame - blockStartFrame;
  if (segment.hasFadeIn) {
    const fadeEndIndex = Math.min(samples.length, startIndex + fadeFrameCount);
    for (let index = Math.max(0, startIndex); index < fadeEndIndex; index++) {
      samples[index] = Math.round((samples[index] * (index - startIndex + 1)) / fadeFrameCount);
    }
  }
  if (segment.hasFadeOut) {
    const fadeEndIndex = Math.min(samples.length, endIndex);
    for (let index = Math.max(0, endIndex - fadeFrameCount); index < fadeEndIndex; index++) {
      samples[index] = Math.round((samples[index] * (endIndex - index)) / fadeFrameCount);
    }
  }
}

async function readMixSource(
  segment: PlaybackSegment,
  block: FrameRange,
  readFrames: ReadFrames,
): Promise<MixSource> {
  const startFrame = Math.max(segment.startFrame, block.startFrame);
  const endFrame = Math.min(segment.endFrame, block.endFrame);
  const originFrame = segment.startFrame - segment.sourceStartFrame;
  const sourceRange = { startFrame: startFrame - originFrame, endFrame: endFrame - originFrame };
  let samples = await readFrames(segment.audioFile, sourceRange);

  const blockFrameCount = block.endFrame - block.startFrame;
  if (samples.length < blockFrameCount) {
    const paddedSamples = new Int16Array(blockFrameCount);
    paddedSamples.set(samples, startFrame - block.startFrame);
    samples = paddedSamples;
  }
  applyEdgeFades(samples, block.startFrame, segment);
  return { samples, gain: segment.gain };
}

/** Mixes one block for playback or export, reading only the frames that sound in it. */
export async function mixSegments(
  segments: PlaybackSegment[],
  block: FrameRange,
  readFrames: ReadFrames,
): Promise<Float32Array> {
  const sources = await Promise.all(
    segments
      .filter(
        ({ startFrame, endFrame }) => startFrame < block.endFrame && endFrame > block.startFrame,
      )
      .map((segment) => readMixSource(segment, block, readFrames)),
  );
  return mixBlock(sources, block.endFrame - block.startFrame);
}
