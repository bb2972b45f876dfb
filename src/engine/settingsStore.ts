import { createStore, type StoreApi } from 'zustand/vanilla';
import { clampNumber } from '../domain/clamp';
import { validateLatencyMs } from '../domain/latency';
import { validateBpm } from '../domain/tempo';
import type { OutputRoute, Settings } from '../domain/types';
import type { Database } from '../services/database';
import { runTransaction } from '../storage/database';
import { loadSettings, upsertSettings } from '../storage/settingsRepository';

export interface SettingsStore {
  store: StoreApi<Settings>;
  /** Saves first. An invalid `defaultBpm` or a failed save throws and changes nothing. */
  updateSettings(changes: Partial<Settings>): void;
  setRouteLatency(route: OutputRoute, latencyMs: number): void;
}

export function createSettingsStore(database: Database): SettingsStore {
  const store = createStore<Settings>(() => loadSettings(database));

  function updateSettings(changes: Partial<Settings>) {
    const settings = { ...store.getState(), ...changes };
    settings.defaultBpm = validateBpm(settings.defaultBpm);
    settings.metronomeVolume = clampNumber(settings.metronomeVolume, 0, 1);
    runTransaction(database, (transaction) => upsertSettings(transaction, settings));
    store.setState(settings);
  }

  function setRouteLatency(route: OutputRoute, latencyMs: number) {
    const { latencyMsByRoute } = store.getState();
    updateSettings({
      latencyMsByRoute: { ...latencyMsByRoute, [route]: validateLatencyMs(latencyMs, route) },
    });
  }

  return { store, updateSettings, setRouteLatency };
}
