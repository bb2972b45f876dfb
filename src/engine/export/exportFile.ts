import type { FilePath, FileStore } from '../../services/fileStore';
import type { Services } from '../../services/services';
import { assertFreeSpace } from '../freeSpace';
import { TaskCancelledError, type ReportProgress } from '../longTask';
import type { ByteSource } from './byteSource';

export type ExportServices = Pick<Services, 'clock' | 'createId' | 'fileStore' | 'keepAwake'>;

interface ExportFileRequest {
  /** Holds only the latest file. */
  directoryPath: FilePath;
  fileName: string;
  source: ByteSource;
}

/**
 * Runs `writeFiles` if `byteCount` bytes fit, and keeps the screen awake, because a locked phone
 * suspends the app. `writeFiles` must delete its files when it fails.
 */
export async function runFileTask(
  { fileStore, keepAwake }: ExportServices,
  byteCount: number,
  writeFiles: () => Promise<void>,
): Promise<void> {
  await assertFreeSpace(fileStore, byteCount);
  keepAwake.setEnabled(true);
  try {
    await writeFiles();
  } catch (error) {
    // Names the cause when the storage filled up during the task.
    if (!(error instanceof TaskCancelledError)) await assertFreeSpace(fileStore, byteCount);
    throw error;
  } finally {
    keepAwake.setEnabled(false);
  }
}

export async function writeSourceToFile(
  fileStore: FileStore,
  path: FilePath,
  source: ByteSource,
  reportProgress: ReportProgress,
): Promise<void> {
  let byteOffset = 0;
  await source.streamBlocks(async (bytes) => {
    if (bytes.length === 0) return;
    await fileStore.writeRange(path, byteOffset, bytes);
    byteOffset += bytes.length;
    await reportProgress(byteOffset / source.byteCount);
  });
}

/** Writes an export or a backup and returns its path. Failure or cancellation leaves no file. */
export async function writeExportFile(
  services: ExportServices,
  { directoryPath, fileName, source }: ExportFileRequest,
  reportProgress: ReportProgress,
): Promise<FilePath> {
  const { fileStore, createId } = services;
  await fileStore.deleteDirectory(directoryPath);
  // With its own directory, a cancelled task cannot write to or delete the file of the next one.
  const outputDirectoryPath: FilePath = `${directoryPath}/${createId()}`;
  const path: FilePath = `${outputDirectoryPath}/${fileName}`;
  await runFileTask(services, source.byteCount, async () => {
    try {
      await writeSourceToFile(fileStore, path, source, reportProgress);
    } catch (error) {
      await fileStore.deleteDirectory(outputDirectoryPath);
      throw error;
    }
  });
  return path;
}
