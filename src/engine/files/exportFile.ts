import type { FilePath, FileStore } from '../../services/fileStore';
import type { Services } from '../../services/services';
import type { ReportProgress } from '../longTask';
import type { ByteSource } from './byteSource';
import { runFileTask } from './fileTask';

export type ExportServices = Pick<Services, 'clock' | 'createId' | 'fileStore' | 'keepAwake'>;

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
  await runFileTask(services, {
    byteCount: source.byteCount,
    writeFiles: () => writeSourceToFile(fileStore, path, source, reportProgress),
    deleteFiles: () => fileStore.deleteDirectory(outputDirectoryPath),
  });
  return path;
}
