import type { Database } from '../../services/database';
import { runTransaction } from '../../storage/database';
import type { EngineContext } from '../context';

/**
 * Every write that adds, edits or deletes projects goes through this function, which keeps the
 * project list current. It fails as `runTransaction` does.
 */
export function runProjectTransaction(
  { database, projectList }: EngineContext,
  projectIds: string[],
  writeRows: (transaction: Database) => void,
): void {
  runTransaction(database, writeRows);
  projectList.invalidateProjects(projectIds);
}
