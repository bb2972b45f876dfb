import { freeze } from 'immer';
import { getClipEndBar } from '../clip';
import { countUsedBars, isClipInRange, listClips } from '../document';
import { MAX_BAR_COUNT } from '../limits';
import type { BarRange, CreateId, ProjectDocument } from '../types';
import { splitClip } from './clipEdits';
import { growBarCount, setBarCount } from './projectEdits';

function splitClipsAtBar(draft: ProjectDocument, barIndex: number, createId: CreateId): void {
  for (const clip of listClips(draft)) {
    const isCrossing = clip.startBar < barIndex && getClipEndBar(clip) > barIndex;
    if (isCrossing) splitClip(draft, clip.id, barIndex, createId);
  }
}

function shiftClipsFromBar(draft: ProjectDocument, barIndex: number, shiftBars: number): void {
  for (const clip of listClips(draft)) {
    if (clip.startBar >= barIndex) {
      // Unless a clip is frozen, Immer copies it in every later call of listClips.
      draft.clips[clip.id] = freeze({ ...clip, startBar: clip.startBar + shiftBars });
    }
  }
}

/** Empties `range` on every track by shifting its content, and all that follows, to the right. */
export function insertEmptyBars(draft: ProjectDocument, range: BarRange, createId: CreateId): void {
  const lengthBars = range.endBar - range.startBar;
  splitClipsAtBar(draft, range.startBar, createId);
  shiftClipsFromBar(draft, range.startBar, lengthBars);
  // Empty bars may fall off the end of the grid. Clips and the inserted bars may not.
  const grownBarCount = Math.min(draft.project.barCount + lengthBars, MAX_BAR_COUNT);
  growBarCount(draft, Math.max(grownBarCount, countUsedBars(draft), range.endBar));
}

/** Inserts a copy of `range`, on every track, directly after it. */
export function duplicateBars(draft: ProjectDocument, range: BarRange, createId: CreateId): void {
  const lengthBars = range.endBar - range.startBar;
  splitClipsAtBar(draft, range.startBar, createId);
  insertEmptyBars(draft, { startBar: range.endBar, endBar: range.endBar + lengthBars }, createId);
  for (const clip of listClips(draft)) {
    if (!isClipInRange(clip, range)) continue;
    const copyId = createId();
    draft.clips[copyId] = { ...clip, id: copyId, startBar: clip.startBar + lengthBars };
  }
}

/** Removes `range` from every track and closes the gap. One bar always remains. */
export function deleteBars(draft: ProjectDocument, range: BarRange, createId: CreateId): void {
  const lengthBars = range.endBar - range.startBar;
  splitClipsAtBar(draft, range.startBar, createId);
  splitClipsAtBar(draft, range.endBar, createId);
  for (const clip of listClips(draft)) {
    if (isClipInRange(clip, range)) delete draft.clips[clip.id];
  }
  shiftClipsFromBar(draft, range.endBar, -lengthBars);
  setBarCount(draft, Math.max(1, draft.project.barCount - lengthBars));
}
