import { getProjectDirectoryPath } from '../../storage/audioFilePaths';
import { deleteProjectRows } from '../../storage/projectRepository';
import type { EngineContext } from '../context';
import { runProjectTransaction } from './projectTransaction';

/** Deletes the rows first, so that a failure never leaves a project without its audio. */
export async function deleteProject(context: EngineContext, projectId: string): Promise<void> {
  runProjectTransaction(context, [projectId], (transaction) =>
    deleteProjectRows(transaction, projectId),
  );
  await context.services.fileStore.deleteDirectory(getProjectDirectoryPath(projectId));
}
