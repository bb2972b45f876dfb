import { strFromU8, strToU8 } from 'fflate';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '../../src/services/database';
import { createSqlJsDatabase } from './sqlJsDatabase';

const STORAGE_KEY = 'database';
const IS_LATIN1 = true;

/** Persists to localStorage, whose writes are synchronous, so a reload cannot interrupt one. */
export async function openBrowserDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const sqlite = new sqlJs.Database(strToU8(localStorage.getItem(STORAGE_KEY) ?? '', IS_LATIN1));
  let isSaveQueued = false;

  function saveDatabase(): void {
    isSaveQueued = false;
    const databaseBytes = sqlite.export();
    // export() reopens the connection, which resets its pragmas.
    sqlite.run('PRAGMA foreign_keys = ON');
    localStorage.setItem(STORAGE_KEY, strFromU8(databaseBytes, IS_LATIN1));
  }

  return createSqlJsDatabase(sqlite, {
    onStatementStart: (sql) => {
      if (isSaveQueued || /^\s*(select|pragma)/i.test(sql)) return;
      isSaveQueued = true;
      // Transactions are synchronous, so a microtask runs after the commit.
      queueMicrotask(saveDatabase);
    },
  });
}
