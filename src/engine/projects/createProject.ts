import { createProjectDocument } from '../../domain/defaults';
import { getNextNumberedName } from '../../domain/names';
import { runTransaction } from '../../storage/database';
import { insertDocument } from '../../storage/documentRepository';
import { listProjectNames } from '../../storage/projectRepository';
import type { EngineContext } from '../context';

/** Returns the new project's id. */
export function createProject({ services, database, settings }: EngineContext): string {
  const document = createProjectDocument(
    {
      name: getNextNumberedName('Idea', listProjectNames(database)),
      settings: settings.store.getState(),
      preferredSampleRate: services.audioSession.getPreferredSampleRate(),
      createdAt: services.clock.getCurrentDate().toISOString(),
    },
    services.createId,
  );
  runTransaction(database, (transaction) => insertDocument(transaction, document));
  return document.project.id;
}
