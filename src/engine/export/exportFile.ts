import type { FilePath, FileStore } from '../../services/fileStore';
import type { Services } from '../../services/services';
import { assertFreeSpace } from '../freeSpace';
import { TaskCancelledError, type ReportProgress } from '../longTask';
import type { ByteSource } from './byteSource';

interface ExportFileRequest {
  /** Holds only the latest file. */
  directoryPath: FilePath;
  fileName: string;
  source: ByteSource;
}

export async function writeSourceToFile(
  fileStore: FileStore,
  path: FilePath,
  source: ByteSource,
  reportProgress: ReportProgress,
): Promise<void> {
  let byteOffset = 0;
  await source.streamBlocks(async (bytes) => {
    await fileStore.writeRange(path, byteOffset, bytes);
    byteOffset += bytes.length;
    await reportProgress(byteOffset / source.byteCount);
  });
}

/** Writes an export or a backup and returns its path. Failure or cancellation leaves no file. */
export async function writeExportFile(
  { fileStore, createId }: Pick<Services, 'fileStore' | 'createId'>,
  { directoryPath, fileName, source }: ExportFileRequest,
  reportProgress: ReportProgress,
): Promise<FilePath> {
  await fileStore.deleteDirectory(directoryPath);
  await assertFreeSpace(fileStore, source.byteCount);
  // With its own directory, a cancelled task cannot write to or delete the file of the next one.
  const outputDirectoryPath: FilePath = `${directoryPath}/${createId()}`;
  const path: FilePath = `${outputDirectoryPath}/${fileName}`;
  try {
    await writeSourceToFile(fileStore, path, source, reportProgress);
    return path;
  } catch (error) {
    await fileStore.deleteDirectory(outputDirectoryPath);
    // Names the cause when the storage filled up during the write.
    if (!(error instanceof TaskCancelledError)) await assertFreeSpace(fileStore, source.byteCount);
    throw error;
  }
}
