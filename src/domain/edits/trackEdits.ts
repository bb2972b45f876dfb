import { clampNumber } from '../clamp';
import { getTrack, listTrackClips } from '../document';
import { MAX_GAIN, TRACK_COLOR_COUNT } from '../limits';
import { getNextNumberedName, parseName } from '../names';
import type { CreateId, ProjectDocument, Track } from '../types';

function findLeastUsedColorIndex(tracks: Track[]): number {
  const trackCounts = new Array<number>(TRACK_COLOR_COUNT).fill(0);
  for (const track of tracks) trackCounts[track.colorIndex] += 1;
  return trackCounts.indexOf(Math.min(...trackCounts));
}

function renumberTracks(draft: ProjectDocument): void {
  draft.tracks.forEach((track, index) => {
    track.order = index;
  });
}

/** Returns the new track's id. */
export function addTrack(draft: ProjectDocument, createId: CreateId): string {
  const trackId = createId();
  const existingNames = draft.tracks.map((track) => track.name);
  draft.tracks.push({
    id: trackId,
    projectId: draft.project.id,
    name: getNextNumberedName('Track', [...existingNames, `Track ${draft.tracks.length}`]),
    order: draft.tracks.length,
    colorIndex: findLeastUsedColorIndex(draft.tracks),
    volume: 1,
    muted: false,
    solo: false,
  });
  return trackId;
}

export function renameTrack(draft: ProjectDocument, trackId: string, name: string): void {
  getTrack(draft, trackId).name = parseName(name);
}

export function setTrackVolume(draft: ProjectDocument, trackId: string, volume: number): void {
  getTrack(draft, trackId).volume = clampNumber(volume, 0, MAX_GAIN);
}

export function clearTrack(draft: ProjectDocument, trackId: string): void {
  for (const clip of listTrackClips(draft, trackId)) delete draft.clips[clip.id];
}

export function deleteTrack(draft: ProjectDocument, trackId: string): void {
  clearTrack(draft, trackId);
  draft.tracks.splice(getTrack(draft, trackId).order, 1);
  renumberTracks(draft);
}

/** `targetIndex` is clamped to the track list. */
export function moveTrack(draft: ProjectDocument, trackId: string, targetIndex: number): void {
  const [track] = draft.tracks.splice(getTrack(draft, trackId).order, 1);
  draft.tracks.splice(Math.max(0, targetIndex), 0, track);
  renumberTracks(draft);
}
