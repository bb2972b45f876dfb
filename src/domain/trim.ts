import { clampNumber } from './clamp';
import { getClipEndBar } from './clip';
import { getFreeRange, type ClipTrim } from './edits/trimEdits';
import { findAdjacentBeatFrame, type BeatGrid, type MarkerLimits } from './marker';
import { convertMsToFrames, countFramesInBars, getFramesPerBeat } from './timing';
import type { Clip, FrameRange, ProjectDocument } from './types';

const MIN_TRIM_MS = 10;

export type SnapMode = 'beats' | 'free';

export function getTrimBeatGrid(document: ProjectDocument, clip: Clip): BeatGrid {
  return {
    originFrame: document.audioFiles[clip.audioFileId].downbeatFrame,
    framesPerBeat: getFramesPerBeat(document.project),
  };
}

/** Includes the post-roll only as far as the clip already plays it. */
function getAudioEndFrame(document: ProjectDocument, clip: Clip): number {
  const { contentEndFrame, frames } = document.audioFiles[clip.audioFileId];
  return clampNumber(clip.endFrames, contentEndFrame, frames);
}

/** The file's audio, extended to a clip start or a downbeat that lies outside it. */
export function getTrimmableRange(document: ProjectDocument, clip: Clip): FrameRange {
  const { downbeatFrame } = document.audioFiles[clip.audioFileId];
  return {
    startFrame: Math.min(0, downbeatFrame, clip.offsetFrames),
    endFrame: Math.max(getAudioEndFrame(document, clip), clip.offsetFrames),
  };
}

/** The source frames that `clip` plays once `trim` is saved. Empty when the clip is silent. */
export function getAudibleRange(document: ProjectDocument, clip: Clip, trim: ClipTrim): FrameRange {
  const hasEndMoved = trim.endFrames !== undefined;
  const endBar = hasEndMoved ? getFreeRange(document, clip).endBar : getClipEndBar(clip);
  const maxFrameCount = countFramesInBars({ startBar: clip.startBar, endBar }, document.project);
  const startFrame = trim.offsetFrames;
  const endFrame = Math.min(trim.endFrames ?? clip.endFrames, getAudioEndFrame(document, clip));
  return { startFrame, endFrame: clampNumber(endFrame, startFrame, startFrame + maxFrameCount) };
}

/** The nearest position to the handle at `frame` that the other handle may take, in `direction`. */
function getInnerLimit(
  document: ProjectDocument,
  clip: Clip,
  frame: number,
  direction: 1 | -1,
  snapMode: SnapMode,
): number {
  const freeFrame = frame + direction * convertMsToFrames(MIN_TRIM_MS, document.project.sampleRate);
  if (snapMode === 'free') return freeFrame;
  return findAdjacentBeatFrame(freeFrame, direction, getTrimBeatGrid(document, clip));
}

export function getStartHandleLimits(
  document: ProjectDocument,
  clip: Clip,
  trim: ClipTrim,
  snapMode: SnapMode,
): MarkerLimits {
  const minFrame = getTrimmableRange(document, clip).startFrame;
  const endFrame = Math.min(trim.endFrames ?? clip.endFrames, getAudioEndFrame(document, clip));
  const innerFrame = getInnerLimit(document, clip, endFrame, -1, snapMode);
  return { minFrame, maxFrame: Math.max(minFrame, innerFrame) };
}

/** The handle stops at the end of the audio or at the next clip. */
export function getEndHandleLimits(
  document: ProjectDocument,
  clip: Clip,
  { offsetFrames }: ClipTrim,
  snapMode: SnapMode,
): MarkerLimits {
  const maxFrame = getAudibleRange(document, clip, { offsetFrames, endFrames: Infinity }).endFrame;
  const innerFrame = getInnerLimit(document, clip, offsetFrames, 1, snapMode);
  return { minFrame: Math.min(innerFrame, maxFrame), maxFrame };
}
