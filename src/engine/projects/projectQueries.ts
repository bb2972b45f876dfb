import { buildThumbnail, type Thumbnail } from '../../domain/thumbnail';
import { countProjectAudioFiles, listThumbnailClips } from '../../storage/projectRepository';
import type { EngineContext } from '../context';

export function loadThumbnail({ database }: EngineContext, projectId: string): Thumbnail {
  return buildThumbnail(listThumbnailClips(database, projectId));
}

/** Counts the takes and the imported files, on the grid or not. */
export function countAudioFiles({ database }: EngineContext, projectId: string): number {
  return countProjectAudioFiles(database, projectId);
}
