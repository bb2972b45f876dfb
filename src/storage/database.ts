import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { AppError } from '../domain/errors';
import type { Database, DatabaseService } from '../services/database';
import migrations from './migrations/migrations';

export async function openDatabase(databaseService: DatabaseService): Promise<Database> {
  const database = await databaseService.openConnection();
  // A migration that rebuilds a table drops the old one, which must not cascade to its children.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  await migrate(database, migrations);
  database.run(sql`PRAGMA foreign_keys = ON`);
  return database;
}

/** Runs `writeRows` in one transaction. On failure, rolls back and throws `databaseWriteFailed`. */
export function runTransaction(database: Database, writeRows: (transaction: Database) => void) {
  try {
    database.transaction(writeRows);
  } catch (cause) {
    throw new AppError({ code: 'databaseWriteFailed' }, 'transaction was rolled back', { cause });
  }
}
