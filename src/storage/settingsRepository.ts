import { getTableColumns } from 'drizzle-orm';
import { DEFAULT_SETTINGS } from '../domain/defaults';
import type { Settings } from '../domain/types';
import type { Database } from '../services/database';
import { settings } from './schema';

const SETTINGS_ROW_ID = 1;
const { id: idColumn, ...valueColumns } = getTableColumns(settings);

export function loadSettings(database: Database): Settings {
  return database.select(valueColumns).from(settings).get() ?? DEFAULT_SETTINGS;
}

export function upsertSettings(transaction: Database, values: Settings): void {
  transaction
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, ...values })
    .onConflictDoUpdate({ target: idColumn, set: values })
    .run();
}
