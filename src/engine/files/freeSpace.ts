import { AppError } from '../../domain/errors';
import type { FileStore } from '../../services/fileStore';

/** Left free for the database, so that edits still save after a large file has been written. */
const RESERVED_BYTE_COUNT = 5_000_000;

export async function assertFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new AppError(
      { code: 'insufficientStorage', requiredByteCount },
      `freeByteCount must be at least ${requiredByteCount}, received ${freeByteCount}`,
    );
  }
}
