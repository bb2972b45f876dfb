import { eq } from 'drizzle-orm';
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
