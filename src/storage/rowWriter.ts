import { getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Database } from '../services/database';
import type { audioFiles, clips, projects, tracks } from './schema';

type DocumentTable = typeof projects | typeof tracks | typeof clips | typeof audioFiles;

/**
 * Inserts `rows`, or updates those whose id exists. The rows travel as one JSON parameter: a
 * parameter per value is slow to build for thousands of clips, and SQLite limits their number.
 */
export function upsertRows<Table extends DocumentTable>(
  database: Database,
  table: Table,
  rows: Table['$inferSelect'][],
): void {
  if (rows.length === 0) return;
  const columns = Object.entries<{ name: string }>(getTableColumns(table));
  const columnNames = columns.map(([, column]) => `"${column.name}"`);
  const jsonValues = columns.map(([field]) => `value ->> '${field}'`);
  const assignments = columnNames
    .filter((name) => name !== '"id"')
    .map((name) => `${name} = excluded.${name}`);
  // Without `where true`, SQLite parses `on conflict` as the start of a join constraint.
  database.run(sql`
    insert into ${table} (${sql.raw(columnNames.join(', '))})
    select ${sql.raw(jsonValues.join(', '))} from json_each(${JSON.stringify(rows)}) where true
    on conflict (id) do update set ${sql.raw(assignments.join(', '))}
  `);
}

export function deleteRows(database: Database, table: DocumentTable, ids: string[]): void {
  if (ids.length === 0) return;
  const idQuery = sql`(select value from json_each(${JSON.stringify(ids)}))`;
  database.delete(table).where(inArray(table.id, idQuery)).run();
}
