import { eq, getTableColumns } from 'drizzle-orm';
import { indexRowsById } from '../domain/indexRowsById';
import type { Clip, ProjectDocument } from '../domain/types';
import type { Database } from '../services/database';
import { deleteRemovedRows, insertRows, saveChangedRows } from './rowWriter';
import { audioFiles, clips, projects, tracks } from './schema';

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

export function insertClips(transaction: Database, clipRows: Clip[]): void {
  insertRows(transaction, clips, clipRows);
}

/** Call inside a transaction. */
export function insertDocument(transaction: Database, document: ProjectDocument): void {
  transaction.insert(projects).values(document.project).run();
  insertRows(transaction, tracks, document.tracks);
  insertRows(transaction, audioFiles, Object.values(document.audioFiles));
  insertClips(transaction, Object.values(document.clips));
}

/**
 * Writes the rows that differ between the documents. An edit never removes an audio file.
 * Call inside a transaction.
 */
export function updateDocument(
  transaction: Database,
  before: ProjectDocument,
  after: ProjectDocument,
): void {
  const tracksBefore = indexRowsById(before.tracks);
  const tracksAfter = indexRowsById(after.tracks);
  const projectId = after.project.id;
  saveChangedRows(
    transaction,
    projects,
    { [projectId]: before.project },
    { [projectId]: after.project },
  );
  saveChangedRows(transaction, tracks, tracksBefore, tracksAfter);
  saveChangedRows(transaction, audioFiles, before.audioFiles, after.audioFiles);
  saveChangedRows(transaction, clips, before.clips, after.clips);
  deleteRemovedRows(transaction, clips, before.clips, after.clips);
  deleteRemovedRows(transaction, tracks, tracksBefore, tracksAfter);
}
