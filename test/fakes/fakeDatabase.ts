import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import { createSqlJsDatabase } from '../../dev/services/sqlJsDatabase';
import type { DatabaseService } from '../../src/services/database';

interface FakeDatabaseService extends DatabaseService {
  /** Called before each statement. A test replaces it to observe statements or to make one fail. */
  onStatement(sql: string): void;
  /** Returns the database file. */
  exportFile(): Uint8Array;
}

/** Real SQLite in memory. Opening it again keeps only what was committed, as a restart does. */
export function createFakeDatabaseService(initialFile = new Uint8Array()): FakeDatabaseService {
  let sqlite: SqlJsDatabase | null = null;
  const service: FakeDatabaseService = {
    onStatement: () => undefined,
    exportFile: () => sqlite?.export() ?? initialFile,
    async open() {
      const sqlJs = await initSqlJs();
      const file = service.exportFile();
      sqlite?.close();
      sqlite = new sqlJs.Database(file);
      return createSqlJsDatabase(sqlite, { onStatementStart: (sql) => service.onStatement(sql) });
    },
  };
  return service;
}
