import { getCopyName } from '../../domain/copyName';
import type { Project } from '../../domain/types';
import type { FilePath, FileStore } from '../../services/fileStore';
import { getProjectDirectoryPath, resolveAudioFilePath } from '../../storage/audioFilePaths';
import { insertDocument, loadDocument } from '../../storage/documentRepository';
import { copyPeaks } from '../../storage/peaksRepository';
import { listProjectNames } from '../../storage/projectRepository';
import type { EngineContext } from '../context';
import { assertFreeSpace } from '../freeSpace';
import { createProgressReporter, type TaskControl } from '../longTask';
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

async function copyAudioFiles(
  { services: { fileStore, clock } }: EngineContext,
  audioFileCopies: AudioFileCopy[],
  control?: TaskControl,
) {
  const reportProgress = createProgressReporter(clock, control);
  const fileCopies = await listFileCopies(fileStore, audioFileCopies);
  const totalByteCount = fileCopies.reduce((sum, { byteCount }) => sum + byteCount, 0);
  await assertFreeSpace(fileStore, totalByteCount);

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
  const { database, services } = context;
  const source = loadDocument(database, projectId);
  const { document, audioFileCopies } = copyDocumentWithNewIds(source, services.createId);
  const name = getCopyName(source.project.name, listProjectNames(database));
  const createdAt = services.clock.getCurrentDate().toISOString();
  const project = { ...document.project, name, createdAt, updatedAt: createdAt };

  try {
    await copyAudioFiles(context, audioFileCopies, control);
    runProjectTransaction(context, [project.id], (transaction) => {
      insertDocument(transaction, { ...document, project });
      for (const { original, copy } of audioFileCopies)
        copyPeaks(transaction, original.id, copy.id);
    });
  } catch (error) {
    // If this fails too, the files have no rows, so they count as unused audio.
    const directoryPath = getProjectDirectoryPath(project.id);
    await Promise.allSettled([services.fileStore.deleteDirectory(directoryPath)]);
    throw error;
  }
  return project;
}
