import { getTableColumns, inArray, sql } from 'drizzle-orm';
import { listRows } from '../domain/listRows';
import type { Database } from '../services/database';
import type { audioFiles, clips, projects, tracks } from './schema';

type DocumentTable = typeof projects | typeof tracks | typeof clips | typeof audioFiles;
type Row<Table extends DocumentTable> = Table['$inferSelect'];
type RowsById<Table extends DocumentTable> = Record<string, Row<Table>>;

function listColumns<Table extends DocumentTable>(table: Table) {
  return Object.entries<{ name: string }>(getTableColumns(table)).map(([field, { name }]) => ({
    field: field as keyof Row<Table> & string,
    name: `"${name}"`,
  }));
}

/**
 * The rows travel as one JSON parameter: a parameter per value is slow to build for thousands of
 * clips, and SQLite limits their number.
 */
export function insertRows<Table extends DocumentTable>(
  database: Database,
  table: Table,
  rows: Row<Table>[],
): void {
  if (rows.length === 0) return;
  const columns = listColumns(table);
  const columnNames = columns.map(({ name }) => name);
  const jsonValues = columns.map(({ field }) => `value ->> '${field}'`);
  database.run(sql`
    insert into ${table} (${sql.raw(columnNames.join(', '))})
    select ${sql.raw(jsonValues.join(', '))} from json_each(${JSON.stringify(rows)})
  `);
}

/** Sets only the columns that changed, so shifting thousands of clips rewrites no index. */
function updateRows<Table extends DocumentTable>(
  database: Database,
  table: Table,
  before: RowsById<Table>,
  rows: Row<Table>[],
): void {
  const columns = listColumns(table).filter(({ field }) =>
    rows.some((row) => row[field] !== before[row.id][field]),
  );
  if (columns.length === 0) return;
  const assignments = columns.map(({ name }, index) => `${name} = value ->> ${index + 1}`);
  const idsAndValues = rows.map((row) => [row.id, ...columns.map(({ field }) => row[field])]);
  database.run(sql`
    update ${table} set ${sql.raw(assignments.join(', '))}
    from json_each(${JSON.stringify(idsAndValues)}) where ${table.id} = value ->> 0
  `);
}

/** Inserts and updates rows. Immer keeps the identity of the rows that an edit did not change. */
export function saveChangedRows<Table extends DocumentTable>(
  database: Database,
  table: Table,
  before: RowsById<Table>,
  after: RowsById<Table>,
): void {
  if (before === after) return;
  const changedRows = listRows(after).filter((row) => row !== before[row.id]);
  const addedRows = changedRows.filter(({ id }) => !(id in before));
  const editedRows = changedRows.filter(({ id }) => id in before);
  insertRows(database, table, addedRows);
  updateRows(database, table, before, editedRows);
}

export function deleteRemovedRows<Table extends DocumentTable>(
  database: Database,
  table: Table,
  before: RowsById<Table>,
  after: RowsById<Table>,
): void {
  if (before === after) return;
  const removedRows = listRows(before).filter(({ id }) => !(id in after));
  if (removedRows.length === 0) return;
  const removedIds = removedRows.map(({ id }) => id);
  const idQuery = sql`(select value from json_each(${JSON.stringify(removedIds)}))`;
  database.delete(table).where(inArray(table.id, idQuery)).run();
}
