import type { Services } from '../../services/services';
import { TaskCancelledError } from '../longTask';
import { assertFreeSpace } from './freeSpace';

interface FileTask<Result> {
  /** The total size of the files. */
  byteCount: number;
  writeFiles(): Promise<Result>;
  /** Runs after a failure or a cancellation. Its own failure does not replace that error. */
  deleteFiles(): Promise<void>;
}

/**
 * Runs a task that writes all of its files or none, if they fit. Keeps the screen awake, because a
 * locked phone suspends the app.
 */
export async function runFileTask<Result>(
  { fileStore, keepAwake }: Pick<Services, 'fileStore' | 'keepAwake'>,
  { byteCount, writeFiles, deleteFiles }: FileTask<Result>,
): Promise<Result> {
  await assertFreeSpace(fileStore, byteCount);
  const releaseWakeLock = keepAwake.acquireLock();
  try {
    return await writeFiles();
  } catch (error) {
    await Promise.allSettled([deleteFiles()]);
    // Names the cause when the storage filled up during the task.
    if (!(error instanceof TaskCancelledError)) await assertFreeSpace(fileStore, byteCount);
    throw error;
  } finally {
    releaseWakeLock();
  }
}
