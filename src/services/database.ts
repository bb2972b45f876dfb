import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

/** A connection or a transaction. Transaction callbacks must be synchronous to roll back. */
export type Database = ExpoSQLiteDatabase;

export interface DatabaseService {
  /** Opens the app's database, without migrating it. May be called again after a failure. */
  openConnection(): Promise<Database>;
}
