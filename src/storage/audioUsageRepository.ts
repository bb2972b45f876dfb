import { inArray, notInArray } from 'drizzle-orm';
import type { Database } from '../services/database';
import type { FilePath } from '../services/fileStore';
import { getAudioFilePath, resolveAudioFilePath } from './audioFilePaths';
import { listPendingTakes } from './pendingTakeRepository';
import { audioFiles, clips } from './schema';

function selectReferencedIds(database: Database) {
  return database.select({ id: clips.audioFileId }).from(clips);
}

/** The files that a clip references, and those of pending takes, which have no clip yet. */
export function listUsedAudioPaths(database: Database): FilePath[] {
  const referencedRows = database
    .select({ path: audioFiles.path })
    .from(audioFiles)
    .where(inArray(audioFiles.id, selectReferencedIds(database)))
    .all();
  const pendingTakePaths = listPendingTakes(database).map(({ projectId, audioFileId }) =>
    getAudioFilePath(projectId, audioFileId),
  );
  return [...referencedRows.map(({ path }) => path), ...pendingTakePaths].map(resolveAudioFilePath);
}

export function listUnreferencedAudioPaths(database: Database): FilePath[] {
  return database
    .select({ path: audioFiles.path })
    .from(audioFiles)
    .where(notInArray(audioFiles.id, selectReferencedIds(database)))
    .all()
    .map(({ path }) => resolveAudioFilePath(path));
}

/** Cascades to their peaks. */
export function deleteUnreferencedAudioRows(transaction: Database): void {
  transaction
    .delete(audioFiles)
    .where(notInArray(audioFiles.id, selectReferencedIds(transaction)))
    .run();
}
