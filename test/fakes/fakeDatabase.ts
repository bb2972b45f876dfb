import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import { createSqlJsDatabase } from '../../dev/services/sqlJsDatabase';
import type { DatabaseService } from '../../src/services/database';

interface FakeDatabaseService extends DatabaseService {
  /** Called before each statement. A test replaces it to observe statements. */
  onStatement(sql: string): void;
  /** Makes each statement that matches `pattern` throw. Returns the function that ends this. */
  failStatements(pattern: RegExp): () => void;
  /** Returns the database file. */
  exportFile(): Uint8Array;
}

/** Real SQLite in memory. Opening it again keeps only what was committed, as a restart does. */
export function createFakeDatabaseService(initialFile = new Uint8Array()): FakeDatabaseService {
  let sqlite: SqlJsDatabase | null = null;
  const service: FakeDatabaseService = {
    onStatement: () => undefined,
    failStatements(pattern) {
      service.onStatement = (sql) => {
        if (pattern.test(sql)) throw new Error('disk I/O error');
      };
      return () => {
        service.onStatement = () => undefined;
      };
    },
    exportFile: () => sqlite?.export() ?? initialFile,
    async openConnection() {
      const sqlJs = await initSqlJs();
      const file = service.exportFile();
      sqlite?.close();
      sqlite = new sqlJs.Database(file);
      return createSqlJsDatabase(sqlite, { onStatementStart: (sql) => service.onStatement(sql) });
    },
  };
  return service;
}
