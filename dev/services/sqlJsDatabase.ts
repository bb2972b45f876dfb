import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database as SqlJsDatabase, SqlValue, Statement } from 'sql.js';
import type { Database } from '../../src/services/database';

interface StatementListeners {
  onStatementStart?: (sql: string) => void;
  /** Not called for a statement that fails. */
  onStatementEnd?: (sql: string, params: SqlValue[]) => void;
}

/**
 * Runs Drizzle's Expo driver on sql.js, so that the preview and the tests share the phone's driver
 * and migrations.
 */
export function createSqlJsDatabase(
  sqlite: SqlJsDatabase,
  { onStatementStart, onStatementEnd }: StatementListeners,
): Database {
  function executeStatement<Row>(
    sql: string,
    params: SqlValue[],
    readRow: (row: Statement) => Row,
  ) {
    onStatementStart?.(sql);
    const statement = sqlite.prepare(sql, params);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(readRow(statement));
      onStatementEnd?.(sql, params);
      return {
        changes: sqlite.getRowsModified(),
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      statement.free();
    }
  }

  const client = {
    prepareSync: (sql: string) => ({
      executeSync: (params: SqlValue[]) =>
        executeStatement(sql, params, (row) => row.getAsObject()),
      executeForRawResultSync: (params: SqlValue[]) =>
        executeStatement(sql, params, (row) => row.get()),
    }),
  };
  // The driver calls only `prepareSync` on its client.
  return drizzle(client as unknown as SQLiteDatabase);
}
