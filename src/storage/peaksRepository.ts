import { eq, sql } from 'drizzle-orm';
import type { Peaks } from '../domain/types';
import type { Database } from '../services/database';
import { audioPeaks } from './schema';

export function loadPeaks(database: Database, audioFileId: string): Peaks {
  const query = database.select().from(audioPeaks).where(eq(audioPeaks.audioFileId, audioFileId));
  return query.get()?.peaks ?? [];
}

export function insertPeaks(transaction: Database, audioFileId: string, peaks: Peaks): void {
  transaction.insert(audioPeaks).values({ audioFileId, peaks }).run();
}

/** Copies inside SQLite, so that the JSON is not parsed. */
export function copyPeaks(transaction: Database, sourceId: string, destinationId: string): void {
  const sourceRow = transaction
    .select({ audioFileId: sql`${destinationId}`.as('audio_file_id'), peaks: audioPeaks.peaks })
    .from(audioPeaks)
    .where(eq(audioPeaks.audioFileId, sourceId));
  transaction.insert(audioPeaks).select(sourceRow).run();
}
