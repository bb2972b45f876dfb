import { getNextTakeNumber } from '../../domain/document';
import { createAudioFileClip } from '../../domain/edits/placement';
import type { AudioFile, Clip, CreateId, PendingTake, ProjectDocument } from '../../domain/types';
import { getAudioFilePath, resolveAudioFilePath } from '../../storage/audioFilePaths';
import { runTransaction } from '../../storage/database';
import { deletePendingTake, upsertPendingTake } from '../../storage/pendingTakeRepository';
import type { EngineContext } from '../context';

export function getPendingTakePath({ projectId, audioFileId }: PendingTake): string {
  return getAudioFilePath(projectId, audioFileId);
}

export function savePendingTake({ database }: EngineContext, pendingTake: PendingTake): void {
  runTransaction(database, (transaction) => upsertPendingTake(transaction, pendingTake));
}

export async function discardPendingTake(
  { database, services }: EngineContext,
  pendingTake: PendingTake,
): Promise<void> {
  runTransaction(database, (transaction) =>
    deletePendingTake(transaction, pendingTake.audioFileId),
  );
  await services.fileStore.deleteFile(resolveAudioFilePath(getPendingTakePath(pendingTake)));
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
