import { clampNumber } from '../clamp';
import { getClipEndBar, getSourceFrameAtBar, sliceClip } from '../clip';
import { listTrackClips } from '../document';
import { MAX_BAR_COUNT } from '../limits';
import { countBarsToCover } from '../timing';
import type { BarRange, Clip, ProjectDocument } from '../types';
import { growBarCount } from './projectEdits';

export interface ClipTrim {
  offsetFrames: number;
  /** Absent while the end handle is untouched, which keeps `endFrames` and `lengthBars`. */
  endFrames?: number;
}

/** The bars between the clip's neighbors on its track. */
export function getFreeRange(document: ProjectDocument, clip: Clip): BarRange {
  const trackClips = listTrackClips(document, clip.trackId);
  const previousClip = trackClips.filter(({ startBar }) => startBar < clip.startBar).at(-1);
  const nextClip = trackClips.find(({ startBar }) => startBar > clip.startBar);
  return {
    startBar: previousClip ? getClipEndBar(previousClip) : 0,
    endBar: nextClip?.startBar ?? MAX_BAR_COUNT,
  };
}

/** The widest range of the edge handles: up to a neighbor, or to the last bar that holds audio. */
export function getResizeLimits(document: ProjectDocument, clip: Clip): BarRange {
  const { project } = document;
  const { contentEndFrame } = document.audioFiles[clip.audioFileId];
  const barCountBefore = clip.offsetFrames > 1 ? countBarsToCover(clip.offsetFrames, project) : 0;
  const barCountAfter = countBarsToCover(contentEndFrame - clip.offsetFrames, project);
  const freeRange = getFreeRange(document, clip);
  return {
    startBar: Math.max(freeRange.startBar, clip.startBar - barCountBefore),
    endBar: Math.min(freeRange.endBar, clip.startBar + Math.max(barCountAfter, clip.lengthBars)),
  };
}

/** Moves the clip's edges to `range`, within `getResizeLimits`. The audio keeps its timing. */
export function resizeClip(draft: ProjectDocument, clipId: string, range: BarRange): void {
  const clip = draft.clips[clipId];
  const limits = getResizeLimits(draft, clip);
  const startBar = clampNumber(range.startBar, limits.startBar, getClipEndBar(clip) - 1);
  const endBar = clampNumber(range.endBar, startBar + 1, limits.endBar);

  const resizedClip = sliceClip(clip, { startBar, endBar }, draft.project);
  if (endBar > getClipEndBar(clip)) {
    const { contentEndFrame } = draft.audioFiles[clip.audioFileId];
    const endBarFrame = getSourceFrameAtBar(clip, endBar, draft.project);
    resizedClip.endFrames = Math.max(clip.endFrames, Math.min(contentEndFrame, endBarFrame));
  }
  Object.assign(clip, resizedClip);
  growBarCount(draft, endBar);
}

/** `trim.endFrames` sets `lengthBars` to the audible length, limited by the next clip. */
export function trimClip(draft: ProjectDocument, clipId: string, trim: ClipTrim): void {
  const clip = draft.clips[clipId];
  // A beat is rarely a whole number of frames, and a fractional frame has no byte offset.
  const offsetFrames = Math.round(trim.offsetFrames);
  const endFrames = Math.round(trim.endFrames ?? clip.endFrames);
  if (endFrames <= offsetFrames) {
    throw new RangeError(
      `endFrames must exceed offsetFrames ${offsetFrames}, received ${endFrames}`,
    );
  }
  if (trim.endFrames !== undefined) {
    const audibleBarCount = countBarsToCover(endFrames - offsetFrames, draft.project);
    clip.lengthBars = Math.min(audibleBarCount, getFreeRange(draft, clip).endBar - clip.startBar);
    growBarCount(draft, getClipEndBar(clip));
  }
  clip.offsetFrames = offsetFrames;
  clip.endFrames = endFrames;
}
