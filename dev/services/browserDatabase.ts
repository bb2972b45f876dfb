import throttle from 'lodash/throttle';
import initSqlJs, { type Database as SqlJsDatabase, type SqlValue } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '../../src/services/database';
import { createSqlJsDatabase } from './sqlJsDatabase';

const SNAPSHOT_FILE_NAME = 'database.sqlite';
const SNAPSHOT_INTERVAL_MS = 1000;
const JOURNAL_KEY_PREFIX = 'journal-';

type Statement = [sql: string, params: SqlValue[]];

/** Returns the index of the next entry. A snapshot's `user_version` counts the entries in it. */
function replayJournal(sqlite: SqlJsDatabase): number {
  sqlite.run('PRAGMA foreign_keys = ON');
  const [[snapshotEntryCount]] = sqlite.exec('PRAGMA user_version')[0].values;
  for (let entryIndex = Number(snapshotEntryCount); ; entryIndex++) {
    const entry = localStorage.getItem(JOURNAL_KEY_PREFIX + entryIndex);
    if (entry === null) return entryIndex;
    for (const [sql, params] of JSON.parse(entry) as Statement[]) sqlite.run(sql, params);
  }
}

/**
 * Keeps a snapshot of the database in OPFS. Later statements are in a journal in localStorage,
 * whose writes are synchronous, so a reload cannot interrupt one.
 */
export async function openBrowserDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const directory = await navigator.storage.getDirectory();
  const snapshotHandle = await directory.getFileHandle(SNAPSHOT_FILE_NAME, { create: true });
  const snapshotFile = await snapshotHandle.getFile();
  const sqlite = new sqlJs.Database(new Uint8Array(await snapshotFile.arrayBuffer()));
  const pendingStatements: Statement[] = [];
  let entryCount = replayJournal(sqlite);

  async function saveSnapshot(): Promise<void> {
    const journalKeys = Object.keys(localStorage).filter((key) =>
      key.startsWith(JOURNAL_KEY_PREFIX),
    );
    sqlite.run(`PRAGMA user_version = ${entryCount}`);
    const databaseBytes = sqlite.export();
    // export() reopens the connection, which resets its pragmas.
    sqlite.run('PRAGMA foreign_keys = ON');
    // The stream replaces the file only when it closes.
    const stream = await snapshotHandle.createWritable();
    await stream.write(databaseBytes as Uint8Array<ArrayBuffer>);
    await stream.close();
    for (const key of journalKeys) localStorage.removeItem(key);
  }
  const requestSnapshot = throttle(
    () => navigator.locks.request(SNAPSHOT_FILE_NAME, saveSnapshot),
    SNAPSHOT_INTERVAL_MS,
    { leading: false },
  );

  function saveJournalEntry(): void {
    void requestSnapshot();
    localStorage.setItem(
      JOURNAL_KEY_PREFIX + entryCount,
      JSON.stringify(pendingStatements.splice(0)),
    );
    entryCount += 1;
  }

  return createSqlJsDatabase(sqlite, {
    onStatementEnd(sql, params) {
      if (/^\s*select/i.test(sql)) return;
      // Transactions are synchronous, so a microtask runs after the commit.
      if (pendingStatements.length === 0) queueMicrotask(saveJournalEntry);
      pendingStatements.push([sql, params]);
    },
  });
}
