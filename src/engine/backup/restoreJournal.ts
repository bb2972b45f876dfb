import type { FileStore } from '../../services/fileStore';
import { getProjectDirectoryPath } from '../../storage/audioFilePaths';
import { runTransaction } from '../../storage/database';
import { deleteProjectRows } from '../../storage/projectRepository';
import type { EngineContext } from '../context';
import { createProgressReporter } from '../longTask';

/** Lists, one per line, the ids of the projects that an unfinished restore is adding. */
const JOURNAL_PATH = 'documents/restore-journal.txt';

/**
 * The journal makes a restore all or nothing, also when the process is killed. One transaction
 * would block the interface for seconds, and would need the peaks of every file in memory.
 */
export function writeRestoreJournal(fileStore: FileStore, projectIds: string[]): Promise<void> {
  return fileStore.writeRange(JOURNAL_PATH, 0, new TextEncoder().encode(projectIds.join('\n')));
}

export function deleteRestoreJournal(fileStore: FileStore): Promise<void> {
  return fileStore.deleteFile(JOURNAL_PATH);
}

async function readRestoreJournal(fileStore: FileStore): Promise<string[]> {
  const byteCount = await fileStore.getByteCount(JOURNAL_PATH);
  if (byteCount === null) return [];
  const journal = new TextDecoder().decode(await fileStore.readRange(JOURNAL_PATH, 0, byteCount));
  // An empty id would name the directory that holds every project.
  return journal.split('\n').filter((line) => line !== '');
}

/** Deletes what an unfinished restore has added. Does nothing when there is none. */
export async function rollBackRestore({ database, services }: EngineContext): Promise<void> {
  const { clock, fileStore } = services;
  const reportProgress = createProgressReporter(clock);
  try {
    for (const projectId of await readRestoreJournal(fileStore)) {
      runTransaction(database, (transaction) => deleteProjectRows(transaction, projectId));
      await fileStore.deleteDirectory(getProjectDirectoryPath(projectId));
      await reportProgress(0);
    }
  } finally {
    // After any failure, the remaining projects are listed and may hold new takes by the next launch.
    await deleteRestoreJournal(fileStore);
  }
}
