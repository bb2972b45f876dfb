import { getClipEndBar, getClipRange, sliceClip } from '../clip';
import { listOverlappingClips } from '../document';
import { MAX_BAR_COUNT } from '../limits';
import { countBarsToCover } from '../timing';
import type { AudioFile, BarRange, Cell, Clip, CreateId, ProjectDocument } from '../types';
import { growBarCount } from './projectEdits';

export interface Placement {
  clip: Clip;
  /** The clips that `clip` overlapped, as they were before their removal. */
  replacedClips: Clip[];
}

/** Every take, import, move, paste and duplicate puts its clip on the grid through this function. */
export function placeClip(draft: ProjectDocument, clip: Clip): Placement {
  growBarCount(draft, getClipEndBar(clip));
  const replacedClips = listOverlappingClips(draft, clip.trackId, getClipRange(clip)).filter(
    ({ id }) => id !== clip.id,
  );
  for (const { id } of replacedClips) delete draft.clips[id];
  draft.clips[clip.id] = clip;
  return { clip, replacedClips };
}

/** The clip that plays a file from its downbeat to its content end, cut at the last possible bar. */
export function createAudioFileClip(
  document: ProjectDocument,
  audioFile: AudioFile,
  cell: Cell,
  createId: CreateId,
): Clip {
  const barCount = countBarsToCover(
    audioFile.contentEndFrame - audioFile.downbeatFrame,
    document.project,
  );
  return {
    id: createId(),
    trackId: cell.trackId,
    audioFileId: audioFile.id,
    startBar: cell.barIndex,
    lengthBars: Math.min(barCount, MAX_BAR_COUNT - cell.barIndex),
    offsetFrames: audioFile.downbeatFrame,
    endFrames: audioFile.contentEndFrame,
    gain: 1,
  };
}

function listUncoveredRanges(replacedClip: Clip, clip: Clip): BarRange[] {
  const rangeBefore = { startBar: replacedClip.startBar, endBar: clip.startBar };
  const rangeAfter = { startBar: getClipEndBar(clip), endBar: getClipEndBar(replacedClip) };
  return [rangeBefore, rangeAfter].filter((range) => range.endBar > range.startBar);
}

/** True when a replaced clip extended beyond the placed one. */
export function hasUncoveredBars({ clip, replacedClips }: Placement): boolean {
  return replacedClips.some((replacedClip) => listUncoveredRanges(replacedClip, clip).length > 0);
}

/** Valid only as the next edit after `placement`, while the uncovered bars are still free. */
export function restoreUncoveredBars(
  draft: ProjectDocument,
  placement: Placement,
  createId: CreateId,
): void {
  for (const replacedClip of placement.replacedClips) {
    for (const range of listUncoveredRanges(replacedClip, placement.clip)) {
      placeClip(draft, { ...sliceClip(replacedClip, range, draft.project), id: createId() });
    }
  }
}
