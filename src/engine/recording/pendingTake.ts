import { getNextTakeNumber } from '../../domain/document';
import { createAudioFileClip } from '../../domain/edits/placement';
import type { AudioFile, Clip, CreateId, PendingTake, ProjectDocument } from '../../domain/types';
import { getAudioFilePath, resolveAudioFilePath } from '../../storage/audioFilePaths';
import { runTransaction } from '../../storage/database';
import { deletePendingTake, upsertPendingTake } from '../../storage/pendingTakeRepository';
import type { EngineContext } from '../context';

const CHECKPOINT_INTERVAL_MS = 1000;

export function getPendingTakePath({ projectId, audioFileId }: PendingTake): string {
  return getAudioFilePath(projectId, audioFileId);
}

export function savePendingTake({ database }: EngineContext, pendingTake: PendingTake): void {
  runTransaction(database, (transaction) => upsertPendingTake(transaction, pendingTake));
}

/**
 * Keeps the row in step with the clock estimate, so that a recovered take is in time. Returns the
 * function that stops it.
 */
export function startCheckpoints(
  context: EngineContext,
  getPendingTake: () => PendingTake,
): () => void {
  let savedDownbeatFrame: number | null = null;

  function saveCheckpoint() {
    const pendingTake = getPendingTake();
    if (pendingTake.downbeatFrame === savedDownbeatFrame) return;
    try {
      savePendingTake(context, pendingTake);
      savedDownbeatFrame = pendingTake.downbeatFrame;
    } catch {
      // The earlier row still recovers the audio, and the next checkpoint tries again.
    }
  }

  saveCheckpoint();
  return context.services.clock.startInterval(saveCheckpoint, CHECKPOINT_INTERVAL_MS);
}

/** Never rejects. */
export async function discardPendingTake(
  { database, services }: EngineContext,
  pendingTake: PendingTake,
): Promise<void> {
  try {
    await services.fileStore.deleteFile(resolveAudioFilePath(getPendingTakePath(pendingTake)));
    runTransaction(database, (transaction) =>
      deletePendingTake(transaction, pendingTake.audioFileId),
    );
  } catch {
    // The row is deleted last, so the next launch finds it and discards the take again.
  }
}

export function createTakeAudioFile(
  document: ProjectDocument,
  pendingTake: PendingTake,
  { frames, contentEndFrame }: Pick<AudioFile, 'frames' | 'contentEndFrame'>,
): AudioFile {
  return {
    id: pendingTake.audioFileId,
    projectId: pendingTake.projectId,
    path: getPendingTakePath(pendingTake),
    sampleRate: document.project.sampleRate,
    channels: 1,
    frames,
    source: 'recorded',
    originalName: null,
    takeNumber: getNextTakeNumber(document),
    recordedBpm: pendingTake.recordedBpm,
    downbeatFrame: pendingTake.downbeatFrame,
    contentEndFrame,
    createdAt: pendingTake.createdAt,
  };
}

/** `document` must already hold the take's audio file. */
export function createTakeClip(
  document: ProjectDocument,
  { audioFileId, trackId, startBar }: PendingTake,
  createId: CreateId,
): Clip {
  const cell = { trackId, barIndex: startBar };
  return createAudioFileClip(document, document.audioFiles[audioFileId], cell, createId);
}
