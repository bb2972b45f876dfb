import type { Database } from '../services/database';
import type { FileEntry } from '../services/fileStore';
import { PROJECTS_DIRECTORY_PATH } from '../storage/audioFilePaths';
import {
  deleteUnreferencedAudioRows,
  listUnreferencedAudioPaths,
  listUsedAudioPaths,
} from '../storage/audioUsageRepository';
import { runTransaction } from '../storage/database';
import type { EngineContext } from './context';
import { sumByteCounts } from './files/sumByteCounts';
import { createProgressReporter } from './longTask';

export interface StorageUsage {
  /** The audio of all projects, including the unused part. */
  totalByteCount: number;
  unusedByteCount: number;
  /** Includes files that have no row, and unreferenced rows whose file is missing. */
  unusedFileCount: number;
}

function filterUnusedFiles(database: Database, files: FileEntry[]): FileEntry[] {
  const usedPaths = new Set(listUsedAudioPaths(database));
  return files.filter(({ path }) => !usedPaths.has(path));
}

export async function measureStorageUsage({
  database,
  services,
}: EngineContext): Promise<StorageUsage> {
  const files = await services.fileStore.listFiles(PROJECTS_DIRECTORY_PATH);
  const unusedFiles = filterUnusedFiles(database, files);
  const unusedPaths = new Set([
    ...unusedFiles.map(({ path }) => path),
    ...listUnreferencedAudioPaths(database),
  ]);
  return {
    totalByteCount: sumByteCounts(files),
    unusedByteCount: sumByteCounts(unusedFiles),
    unusedFileCount: unusedPaths.size,
  };
}

/**
 * Deletes the rows before the files, so an interruption leaves only files for the next call.
 * Do not call it while an editor is open, whose Undo needs the files, or during an import, a
 * duplication or a restore, whose files have no rows yet.
 */
export async function deleteUnusedAudio({ database, services }: EngineContext): Promise<void> {
  const files = await services.fileStore.listFiles(PROJECTS_DIRECTORY_PATH);
  // No await separates these two statements, so both see the same clips and pending takes.
  const unusedFiles = filterUnusedFiles(database, files);
  runTransaction(database, deleteUnreferencedAudioRows);

  const reportProgress = createProgressReporter(services.clock);
  for (const [fileIndex, { path }] of unusedFiles.entries()) {
    await services.fileStore.deleteFile(path);
    await reportProgress((fileIndex + 1) / unusedFiles.length);
  }
}
