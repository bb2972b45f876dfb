import { clampNumber } from '../clamp';
import { getClipEndBar, shiftClipAudio, sliceClip } from '../clip';
import { listClips } from '../document';
import { AppError } from '../errors';
import { MAX_GAIN } from '../limits';
import type { Cell, Clip, CreateId, ProjectDocument } from '../types';
import { placeClip, type Placement } from './placement';

/** A move before the first bar stops at it. */
export function moveClip(draft: ProjectDocument, clipId: string, cell: Cell): Placement {
  const clip = { ...draft.clips[clipId] };
  const startBar = Math.max(0, cell.barIndex);
  const isUnmoved = clip.trackId === cell.trackId && clip.startBar === startBar;
  if (isUnmoved) return { clip, replacedClips: [] };
  return placeClip(draft, { ...clip, trackId: cell.trackId, startBar });
}

export function pasteClip(
  draft: ProjectDocument,
  clip: Clip,
  cell: Cell,
  createId: CreateId,
): Placement {
  return placeClip(draft, {
    ...clip,
    id: createId(),
    trackId: cell.trackId,
    startBar: cell.barIndex,
  });
}

/** Places the copy directly after the clip. */
export function duplicateClip(
  draft: ProjectDocument,
  clipId: string,
  createId: CreateId,
): Placement {
  const clip = draft.clips[clipId];
  return pasteClip(draft, clip, { trackId: clip.trackId, barIndex: getClipEndBar(clip) }, createId);
}

/** Cuts at the inner bar line nearest the fractional `barPosition`. The left part keeps the id. */
export function splitClip(
  draft: ProjectDocument,
  clipId: string,
  barPosition: number,
  createId: CreateId,
): void {
  const clip = { ...draft.clips[clipId] };
  if (clip.lengthBars < 2) {
    throw new AppError(
      { code: 'clipTooShortToSplit' },
      `lengthBars must be at least 2 to split, received ${clip.lengthBars}`,
    );
  }
  const endBar = getClipEndBar(clip);
  const splitBar = clampNumber(Math.round(barPosition), clip.startBar + 1, endBar - 1);
  const leftClip = sliceClip(clip, { startBar: clip.startBar, endBar: splitBar }, draft.project);
  const rightClip = sliceClip(clip, { startBar: splitBar, endBar }, draft.project);
  const rightClipId = createId();
  draft.clips[clipId] = leftClip;
  draft.clips[rightClipId] = { ...rightClip, id: rightClipId };
}

export function setClipGain(draft: ProjectDocument, clipId: string, gain: number): void {
  draft.clips[clipId].gain = clampNumber(gain, 0, MAX_GAIN);
}

export function deleteClip(draft: ProjectDocument, clipId: string): void {
  delete draft.clips[clipId];
}

/** Makes a file's audio sound `frameCount` frames earlier in every clip that plays it. */
export function shiftAudioFile(
  draft: ProjectDocument,
  audioFileId: string,
  frameCount: number,
): void {
  const audioFile = draft.audioFiles[audioFileId];
  audioFile.downbeatFrame += frameCount;
  audioFile.contentEndFrame = Math.min(audioFile.contentEndFrame + frameCount, audioFile.frames);
  for (const clip of listClips(draft)) {
    if (clip.audioFileId !== audioFileId) continue;
    Object.assign(draft.clips[clip.id], shiftClipAudio(clip, frameCount, audioFile));
  }
}
