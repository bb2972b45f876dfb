import { eq, getTableColumns } from 'drizzle-orm';
import type { ProjectDocument } from '../domain/types';
import type { Database } from '../services/database';
import { deleteRows, upsertRows } from './rowWriter';
import { audioFiles, clips, projects, tracks } from './schema';

type RowsById<Row> = Record<string, Row>;

function indexRowsById<Row extends { id: string }>(rows: Row[]): RowsById<Row> {
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}

/** Immer keeps the identity of the rows that an edit did not change. */
function listChangedRows<Row extends { id: string }>(before: RowsById<Row>, after: RowsById<Row>) {
  return before === after ? [] : Object.values(after).filter((row) => row !== before[row.id]);
}

function listRemovedIds<Row>(before: RowsById<Row>, after: RowsById<Row>): string[] {
  return before === after ? [] : Object.keys(before).filter((id) => !(id in after));
}

export function loadDocument(database: Database, projectId: string): ProjectDocument {
  const project = database.select().from(projects).where(eq(projects.id, projectId)).get();
  if (!project) throw new Error(`projectId ${projectId} is not in the database`);

  const isProjectTrack = eq(tracks.projectId, projectId);
  const trackRows = database
    .select()
    .from(tracks)
    .where(isProjectTrack)
    .orderBy(tracks.order)
    .all();
  const clipRows = database
    .select(getTableColumns(clips))
    .from(clips)
    .innerJoin(tracks, eq(clips.trackId, tracks.id))
    .where(isProjectTrack)
    .all();
  const audioFileRows = database
    .select()
    .from(audioFiles)
    .where(eq(audioFiles.projectId, projectId))
    .all();
  return {
    project,
    tracks: trackRows,
    clips: indexRowsById(clipRows),
    audioFiles: indexRowsById(audioFileRows),
  };
}

/** Call inside a transaction. */
export function insertDocument(transaction: Database, document: ProjectDocument): void {
  transaction.insert(projects).values(document.project).run();
  upsertRows(transaction, tracks, document.tracks);
  upsertRows(transaction, audioFiles, Object.values(document.audioFiles));
  upsertRows(transaction, clips, Object.values(document.clips));
}

/**
 * Writes the project row, and the other rows that differ between the documents. An edit never
 * removes an audio file. Call inside a transaction.
 */
export function updateDocument(
  transaction: Database,
  before: ProjectDocument,
  after: ProjectDocument,
): void {
  const tracksBefore = indexRowsById(before.tracks);
  const tracksAfter = indexRowsById(after.tracks);
  upsertRows(transaction, projects, [after.project]);
  upsertRows(transaction, tracks, listChangedRows(tracksBefore, tracksAfter));
  upsertRows(transaction, audioFiles, listChangedRows(before.audioFiles, after.audioFiles));
  upsertRows(transaction, clips, listChangedRows(before.clips, after.clips));
  deleteRows(transaction, clips, listRemovedIds(before.clips, after.clips));
  deleteRows(transaction, tracks, listRemovedIds(tracksBefore, tracksAfter));
}
