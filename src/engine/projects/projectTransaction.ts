import type { Database } from '../../services/database';
import { runTransaction } from '../../storage/database';
import type { EngineContext } from '../context';

/** `runTransaction` for a write that adds, edits or deletes projects. It keeps their list current. */
export function runProjectTransaction(
  { database, projectList }: EngineContext,
  projectIds: string[],
  writeRows: (transaction: Database) => void,
): void {
  runTransaction(database, writeRows);
  projectList.invalidateProjects(projectIds);
}
