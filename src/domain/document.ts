import { current, isDraft } from 'immer';
import { getClipEndBar } from './clip';
import { listRows } from './listRows';
import type { BarRange, Cell, Clip, Project, ProjectDocument, Track } from './types';

/** Returns plain objects also for a draft, where a proxy per clip would be slow. Do not mutate them. */
export function listClips({ clips }: ProjectDocument): readonly Clip[] {
  return listRows(isDraft(clips) ? current(clips) : clips);
}

/** Sorted by `startBar`. */
export function listTrackClips(document: ProjectDocument, trackId: string): Clip[] {
  return listClips(document)
    .filter((clip) => clip.trackId === trackId)
    .sort((first, second) => first.startBar - second.startBar);
}

export function listOverlappingClips(
  document: ProjectDocument,
  trackId: string,
  range: BarRange,
): Clip[] {
  return listTrackClips(document, trackId).filter((clip) => isClipInRange(clip, range));
}

/** True when the clip covers at least one bar of `range`. */
export function isClipInRange(clip: Clip, range: BarRange): boolean {
  return clip.startBar < range.endBar && getClipEndBar(clip) > range.startBar;
}

export function findClipAtCell(document: ProjectDocument, cell: Cell): Clip | undefined {
  const range = { startBar: cell.barIndex, endBar: cell.barIndex + 1 };
  return listOverlappingClips(document, cell.trackId, range).at(0);
}

/** The exclusive end of the last clip, or 0 without clips. */
export function countUsedBars(document: ProjectDocument): number {
  return listClips(document).reduce((endBar, clip) => Math.max(endBar, getClipEndBar(clip)), 0);
}

export function getTrack(document: ProjectDocument, trackId: string): Track {
  const track = document.tracks.find(({ id }) => id === trackId);
  if (!track) throw new Error(`trackId ${trackId} is not in project ${document.project.id}`);
  return track;
}

/** Mute wins over solo. */
export function listAudibleTracks(tracks: Track[]): Track[] {
  const hasSolo = tracks.some((track) => track.solo);
  return tracks.filter((track) => !track.muted && (track.solo || !hasSolo));
}

export function getLoopRange(project: Project): BarRange {
  return { startBar: project.loopStartBar, endBar: project.loopEndBar };
}

/** Does not depend on `loopEnabled`. */
export function isBarInLoopRange(project: Project, barIndex: number): boolean {
  return barIndex >= project.loopStartBar && barIndex < project.loopEndBar;
}

/** The tempos, other than the project's, at which clips on the grid were recorded. */
export function listOtherRecordedBpms(document: ProjectDocument): number[] {
  const recordedBpms = listClips(document)
    .map((clip) => document.audioFiles[clip.audioFileId].recordedBpm)
    .filter((bpm) => bpm !== null);
  return [...new Set(recordedBpms)].filter((bpm) => bpm !== document.project.bpm);
}

export function getNextTakeNumber(document: ProjectDocument): number {
  const takeNumbers = Object.values(document.audioFiles).map((file) => file.takeNumber ?? 0);
  return Math.max(0, ...takeNumbers) + 1;
}
