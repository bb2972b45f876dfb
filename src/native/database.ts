import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '../services/database';

export async function openNativeDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync('audio-grid.db');
  await connection.execAsync('PRAGMA journal_mode = WAL');
  return drizzle(connection);
}
