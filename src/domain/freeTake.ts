import { listClips } from './document';
import type { Clip, ProjectDocument } from './types';

/** A free take was recorded without a tempo. */
export function findFreeTakeClip(document: ProjectDocument): Clip | undefined {
  return listClips(document).find(({ audioFileId }) => {
    const { source, recordedBpm } = document.audioFiles[audioFileId];
    return source === 'recorded' && recordedBpm === null;
  });
}

/** A take without a tempo can set the project's only while no other clip depends on it. */
export function findSoleFreeTakeClip(document: ProjectDocument): Clip | undefined {
  return listClips(document).length === 1 ? findFreeTakeClip(document) : undefined;
}
