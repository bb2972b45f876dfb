import type { Database } from '../services/database';
import type { Services } from '../services/services';
import type { AudioDevice } from './playback/audioDevice';
import type { ProjectList } from './projects/projectList';
import type { SettingsStore } from './settingsStore';

/** What every workflow of the engine builds on. */
export interface EngineContext {
  services: Services;
  database: Database;
  settings: SettingsStore;
  projectList: ProjectList;
  audioDevice: AudioDevice;
  /** Shows a failure that no caller is waiting for. */
  reportError(error: unknown): void;
}
