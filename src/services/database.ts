import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A connection or a transaction. Transaction callbacks must be synchronous to roll back. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

export interface DatabaseService {
  /** Opens the app's database, without migrating it. May be called again after a failure. */
  open(): Promise<Database>;
}
