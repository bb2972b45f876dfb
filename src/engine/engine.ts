import type { Services } from '../services/services';
import { openDatabase } from '../storage/database';
import { rollBackRestore } from './backup/restoreJournal';
import type { EngineContext } from './context';
import { createAudioDevice } from './playback/audioDevice';
import { createAudition, type Audition } from './playback/audition';
import { createProjectList } from './projects/projectList';
import { recoverPendingTakes, type TakeRecovery } from './recording/recoverPendingTakes';
import { createSettingsStore } from './settingsStore';

export interface Engine extends EngineContext {
  audition: Audition;
  /** What became of the takes that were in progress when the previous process ended. */
  takeRecoveries: TakeRecovery[];
}

/** Rejects when the database cannot be opened or migrated, and may then be called again. */
export async function startEngine(
  services: Services,
  reportError: (error: unknown) => void,
): Promise<Engine> {
  const database = await openDatabase(services.database);
  const context: EngineContext = {
    services,
    database,
    settings: createSettingsStore(database),
    projectList: createProjectList(database),
    audioDevice: createAudioDevice(services, reportError),
    reportError,
  };
  await rollBackRestore(context).catch(reportError);
  const takeRecoveries = await recoverPendingTakes(context);
  return { ...context, audition: createAudition(context), takeRecoveries };
}
