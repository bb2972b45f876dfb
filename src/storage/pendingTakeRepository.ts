import { eq } from 'drizzle-orm';
import type { PendingTake } from '../domain/types';
import type { Database } from '../services/database';
import { pendingTakes } from './schema';

export function listPendingTakes(database: Database): PendingTake[] {
  return database.select().from(pendingTakes).orderBy(pendingTakes.createdAt).all();
}

export function upsertPendingTake(transaction: Database, pendingTake: PendingTake): void {
  transaction
    .insert(pendingTakes)
    .values(pendingTake)
    .onConflictDoUpdate({ target: pendingTakes.audioFileId, set: pendingTake })
    .run();
}

export function deletePendingTake(transaction: Database, audioFileId: string): void {
  transaction.delete(pendingTakes).where(eq(pendingTakes.audioFileId, audioFileId)).run();
}
