import { createFakeDatabaseService } from '../../test/fakes/fakeDatabase';
import { matchFailure } from '../../test/matchFailure';
import { openDatabase } from '../storage/database';
import { createSettingsStore } from './settingsStore';

async function openSettings(databaseService = createFakeDatabaseService()) {
  return { ...createSettingsStore(await openDatabase(databaseService)), databaseService };
}

it('keeps every change over a restart', async () => {
  const { updateSettings, databaseService } = await openSettings();
  updateSettings({ defaultBpm: 97.3 });
  updateSettings({ countInDefault: false });

  const { store } = await openSettings(databaseService);

  expect(store.getState()).toMatchObject({ defaultBpm: 97.3, countInDefault: false });
});

it('keeps a latency per output route', async () => {
  const { store, setRouteLatency } = await openSettings();

  setRouteLatency('speaker', 85);
  setRouteLatency('bluetooth', 274);

  expect(store.getState().latencyMsByRoute).toEqual({ speaker: 85, wired: null, bluetooth: 274 });
});

it('rejects a default tempo that no project could have', async () => {
  const { updateSettings } = await openSettings();

  expect(() => updateSettings({ defaultBpm: 412 })).toThrow(
    matchFailure({ code: 'bpmOutOfRange' }),
  );
});

it('clamps the metronome volume to full scale', async () => {
  const { store, updateSettings } = await openSettings();

  updateSettings({ metronomeVolume: 1.1 });

  expect(store.getState().metronomeVolume).toBe(1);
});

it('changes nothing when the save fails', async () => {
  const { store, updateSettings, databaseService } = await openSettings();
  databaseService.failStatements(/^commit$/);

  expect(() => updateSettings({ defaultBpm: 90 })).toThrow(
    matchFailure({ code: 'databaseWriteFailed' }),
  );

  expect(store.getState().defaultBpm).toBe(120);
});
