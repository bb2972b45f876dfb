import { count, desc, eq, sql } from 'drizzle-orm';
import type { ProjectSummary } from '../domain/types';
import type { Database } from '../services/database';
import { audioFiles, projects } from './schema';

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
