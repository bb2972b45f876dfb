import { and, count, desc, eq, exists, sql } from 'drizzle-orm';
import { MAX_THUMBNAIL_ROW_COUNT, type ThumbnailClip } from '../domain/thumbnail';
import type { ProjectSummary } from '../domain/types';
import type { Database } from '../services/database';
import { audioFiles, clips, projects, tracks } from './schema';

export function listProjectNames(database: Database): string[] {
  const rows = database.select({ name: projects.name }).from(projects).all();
  return rows.map((row) => row.name);
}

/** Sorted by `updatedAt`, and then by insertion, with the newest first. */
export function listProjectSummaries(database: Database): ProjectSummary[] {
  const { id, name, bpm, barCount, notes, updatedAt } = projects;
  return database
    .select({ id, name, bpm, barCount, notes, updatedAt })
    .from(projects)
    .orderBy(desc(updatedAt), desc(sql`rowid`))
    .all();
}

/** Reads only the first tracks that have clips, so that the row count is bounded. */
export function listThumbnailClips(database: Database, projectId: string): ThumbnailClip[] {
  const trackClips = database
    .select({ id: clips.id })
    .from(clips)
    .where(eq(clips.trackId, tracks.id));
  const firstTracks = database
    .select({ id: tracks.id, order: tracks.order, colorIndex: tracks.colorIndex })
    .from(tracks)
    .where(and(eq(tracks.projectId, projectId), exists(trackClips)))
    .orderBy(tracks.order)
    .limit(MAX_THUMBNAIL_ROW_COUNT)
    .as('first_tracks');
  return database
    .select({
      trackId: firstTracks.id,
      colorIndex: firstTracks.colorIndex,
      startBar: clips.startBar,
      endBar: sql<number>`${clips.startBar} + ${clips.lengthBars}`,
    })
    .from(firstTracks)
    .innerJoin(clips, eq(clips.trackId, firstTracks.id))
    .orderBy(firstTracks.order, clips.startBar)
    .all();
}

export function countProjectAudioFiles(database: Database, projectId: string): number {
  const [{ fileCount }] = database
    .select({ fileCount: count() })
    .from(audioFiles)
    .where(eq(audioFiles.projectId, projectId))
    .all();
  return fileCount;
}

/** Cascades to the project's tracks, clips, audio files, peaks and pending takes. */
export function deleteProjectRows(transaction: Database, projectId: string): void {
  transaction.delete(projects).where(eq(projects.id, projectId)).run();
}
