import { getClipRange } from '../../../../domain/clip';
import { isClipInRange, listClips } from '../../../../domain/document';
import type { BarRange, Clip, ProjectDocument, Track } from '../../../../domain/types';
import type { MountedRegion } from './mountedRegion';

/** A range of bars on one track. */
export interface LaneRange extends BarRange {
  trackIndex: number;
}

export interface ClipBounds extends LaneRange {
  clipId: string;
}

export function getClipBounds(clip: Clip, tracks: Track[]): ClipBounds {
  const trackIndex = tracks.findIndex(({ id }) => id === clip.trackId);
  return { clipId: clip.id, trackIndex, ...getClipRange(clip) };
}

/** Sorted by `startBar`. */
export function listMountedClipBounds(
  document: ProjectDocument,
  region: MountedRegion,
): ClipBounds[] {
  const { tracks } = document;
  const mountedTracks = tracks.slice(region.startTrackIndex, region.endTrackIndex);
  const trackIds = new Set(mountedTracks.map((track) => track.id));
  return listClips(document)
    .filter((clip) => isClipInRange(clip, region) && trackIds.has(clip.trackId))
    .sort((first, second) => first.startBar - second.startBar)
    .map((clip) => getClipBounds(clip, tracks));
}
