import { getCopyName } from '../../domain/copyName';
import type { Project } from '../../domain/types';
import type { Database } from '../../services/database';
import type { FilePath, FileStore } from '../../services/fileStore';
import { getProjectDirectoryPath, resolveAudioFilePath } from '../../storage/audioFilePaths';
import { insertDocument, loadDocument } from '../../storage/documentRepository';
import { copyPeaks } from '../../storage/peaksRepository';
import { listProjectNames } from '../../storage/projectRepository';
import type { EngineContext } from '../context';
import { runFileTask } from '../files/fileTask';
import { sumByteCounts } from '../files/sumByteCounts';
import { createProgressReporter, type ReportProgress, type TaskControl } from '../longTask';
import { recoverPendingTakes } from '../recording/recoverPendingTakes';
import { copyDocumentWithNewIds, type AudioFileCopy } from './copyDocumentWithNewIds';
import { runProjectTransaction } from './projectTransaction';

interface FileCopy {
  sourcePath: FilePath;
  destinationPath: FilePath;
  byteCount: number;
}

/** Omits a file that is missing or empty. The copy then shows it as missing. */
async function listFileCopies(fileStore: FileStore, audioFileCopies: AudioFileCopy[]) {
  const fileCopies: FileCopy[] = [];
  for (const { original, copy } of audioFileCopies) {
    const sourcePath = resolveAudioFilePath(original.path);
    const destinationPath = resolveAudioFilePath(copy.path);
    const byteCount = await fileStore.getByteCount(sourcePath);
    if (byteCount) fileCopies.push({ sourcePath, destinationPath, byteCount });
  }
  return fileCopies;
}

async function copyFiles(
  fileStore: FileStore,
  fileCopies: FileCopy[],
  reportProgress: ReportProgress,
) {
  const totalByteCount = sumByteCounts(fileCopies);
  let copiedByteCount = 0;
  for (const { sourcePath, destinationPath, byteCount } of fileCopies) {
    await fileStore.copyFile(sourcePath, destinationPath);
    copiedByteCount += byteCount;
    await reportProgress(copiedByteCount / totalByteCount);
  }
}

/** Returns the copy. After a failure or a cancellation, none of its rows or files remain. */
export async function duplicateProject(
  context: EngineContext,
  projectId: string,
  control?: TaskControl,
): Promise<Project> {
  const { database } = context;
  const { clock, createId, fileStore } = context.services;
  await recoverPendingTakes(context);
  const source = loadDocument(database, projectId);
  const { document, audioFileCopies } = copyDocumentWithNewIds(source, createId);
  const name = getCopyName(source.project.name, listProjectNames(database));
  const createdAt = clock.getCurrentDate().toISOString();
  const project = { ...document.project, name, createdAt, updatedAt: createdAt };
  const fileCopies = await listFileCopies(fileStore, audioFileCopies);

  function insertRows(transaction: Database) {
    insertDocument(transaction, { ...document, project });
    for (const { original, copy } of audioFileCopies) copyPeaks(transaction, original.id, copy.id);
  }

  await runFileTask(context.services, {
    byteCount: sumByteCounts(fileCopies),
    async writeFiles() {
      await copyFiles(fileStore, fileCopies, createProgressReporter(clock, control));
      runProjectTransaction(context, [project.id], insertRows);
    },
    deleteFiles: () => fileStore.deleteDirectory(getProjectDirectoryPath(project.id)),
  });
  return project;
}
