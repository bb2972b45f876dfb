import { getProjectDirectoryPath } from '../../storage/audioFilePaths';
import { runTransaction } from '../../storage/database';
import { deleteProjectRows } from '../../storage/projectRepository';
import type { EngineContext } from '../context';
import { createProgressReporter } from '../longTask';

/** Lists, one per line, the ids of the projects that an unfinished restore is adding. */
const JOURNAL_PATH = 'documents/restore-journal.txt';

/** Deletes what an unfinished restore has added. Does nothing when there is none. */
export async function rollBackRestore({ database, services }: EngineContext): Promise<void> {
  const { clock, fileStore } = services;
  const byteCount = await fileStore.getByteCount(JOURNAL_PATH);
  if (byteCount === null) return;

  const journal = new TextDecoder().decode(await fileStore.readRange(JOURNAL_PATH, 0, byteCount));
  // An empty id would name the directory that holds every project.
  const projectIds = journal.split('\n').filter((line) => line !== '');
  const reportProgress = createProgressReporter(clock);
  try {
    for (const [projectIndex, projectId] of projectIds.entries()) {
      runTransaction(database, (transaction) => deleteProjectRows(transaction, projectId));
      await fileStore.deleteDirectory(getProjectDirectoryPath(projectId));
      await reportProgress(projectIndex / projectIds.length);
    }
  } finally {
    // A project that could not be deleted is listed, and may hold new takes by the next launch.
    await fileStore.deleteFile(JOURNAL_PATH);
  }
}

/**
 * Makes `addProjects` all or nothing, also when the process is killed. One database transaction
 * would block the interface for seconds, and would need the peaks of every file in memory.
 */
export async function runWithRestoreJournal(
  context: EngineContext,
  projectIds: string[],
  addProjects: () => Promise<void>,
): Promise<void> {
  const { fileStore } = context.services;
  try {
    await fileStore.writeRange(JOURNAL_PATH, 0, new TextEncoder().encode(projectIds.join('\n')));
    await addProjects();
    await fileStore.deleteFile(JOURNAL_PATH);
  } catch (error) {
    await rollBackRestore(context);
    throw error;
  } finally {
    context.projectList.invalidateProjects(projectIds);
  }
}
