import { createProjectDocument } from '../../domain/defaults';
import { getNextNumberedName } from '../../domain/names';
import { insertDocument } from '../../storage/documentRepository';
import { listProjectNames } from '../../storage/projectRepository';
import type { EngineContext } from '../context';
import { runProjectTransaction } from './projectTransaction';

/** Returns the new project's id. */
export function createProject(context: EngineContext): string {
  const { services, database, settings } = context;
  const document = createProjectDocument(
    {
      name: getNextNumberedName('Idea', listProjectNames(database)),
      settings: settings.store.getState(),
      preferredSampleRate: services.audioSession.getPreferredSampleRate(),
      createdAt: services.clock.getCurrentDate().toISOString(),
    },
    services.createId,
  );
  const projectId = document.project.id;
  runProjectTransaction(context, [projectId], (transaction) =>
    insertDocument(transaction, document),
  );
  return projectId;
}
