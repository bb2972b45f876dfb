import { getClipRange } from '../../domain/clip';
import { listOverlappingClips } from '../../domain/document';
import { placeClip } from '../../domain/edits/placement';
import { MIN_TAKE_SECONDS } from '../../domain/limits';
import { convertMsToFrames, truncateToBarLine } from '../../domain/timing';
import type {
  AudioFile,
  Clip,
  PendingTake,
  ProjectDocument,
  ProjectTiming,
} from '../../domain/types';
import { countStoredFrames } from '../../storage/audioFileFormat';
import { resolveAudioFilePath } from '../../storage/audioFilePaths';
import { writeAudioFileHeader } from '../../storage/audioFileWriter';
import { listPendingTakes } from '../../storage/pendingTakeRepository';
import type { EngineContext } from '../context';
import { openEditor } from '../editor/editor';
import { cleanUpFreeTake } from '../freeTake/recordFreeTake';
import { createProgressReporter } from '../longTask';
import { computePeaks } from '../waveform/computePeaks';
import {
  createTakeAudioFile,
  createTakeClip,
  discardPendingTake,
  getPendingTakePath,
} from './pendingTake';

/** Covers the post-roll, and the frames that a negative latency adds to the end of a file. */
const MAX_POST_ROLL_MS = 300;

export type TakeRecovery =
  /** `isPlaced` is false when the take's bars were occupied, so it is only in the Takes list. */
  | { status: 'recovered'; projectName: string; audioFile: AudioFile; isPlaced: boolean }
  /** Nothing was deleted, and the next launch tries again. */
  | { status: 'failed' };

/** The time of Stop is not stored, so a file that ends just after a bar line is taken to end at it. */
function estimateContentEndFrame(pendingTake: PendingTake, frames: number, timing: ProjectTiming) {
  const { downbeatFrame, recordedBpm } = pendingTake;
  if (recordedBpm === null) return frames;
  const maxPostRollFrames = convertMsToFrames(MAX_POST_ROLL_MS, timing.sampleRate);
  return downbeatFrame + truncateToBarLine(frames - downbeatFrame, maxPostRollFrames, timing);
}

function placeClipIfFree(draft: ProjectDocument, clip: Clip): boolean {
  const hasTrack = draft.tracks.some(({ id }) => id === clip.trackId);
  const isOccupied = listOverlappingClips(draft, clip.trackId, getClipRange(clip)).length > 0;
  if (!hasTrack || isOccupied) return false;
  placeClip(draft, clip);
  return true;
}

/** Returns null for a take that ended in its count-in. */
async function recoverTake(
  context: EngineContext,
  pendingTake: PendingTake,
): Promise<TakeRecovery | null> {
  const { fileStore } = context.services;
  const editor = openEditor(context, pendingTake.projectId);
  const { document } = editor.store.getState();
  const filePath = resolveAudioFilePath(getPendingTakePath(pendingTake));
  const frames = countStoredFrames((await fileStore.getByteCount(filePath)) ?? 0);
  if (frames - pendingTake.downbeatFrame < MIN_TAKE_SECONDS * document.project.sampleRate) {
    await discardPendingTake(context, pendingTake);
    return null;
  }

  const contentEndFrame = estimateContentEndFrame(pendingTake, frames, document.project);
  const audioFile = createTakeAudioFile(document, pendingTake, { frames, contentEndFrame });
  await writeAudioFileHeader(fileStore, audioFile, frames);
  const reportProgress = createProgressReporter(context.services.clock);
  const peaks = await computePeaks(fileStore, audioFile, reportProgress);
  const isPlaced = editor.applyEdit(
    (draft) => placeClipIfFree(draft, createTakeClip(draft, pendingTake, editor.createId)),
    { newAudio: { audioFile, peaks } },
  );
  return { status: 'recovered', projectName: document.project.name, audioFile, isPlaced };
}

/** Saves the takes that a kill or a failed save left pending. Call while no editor is open. */
export async function recoverPendingTakes(context: EngineContext): Promise<TakeRecovery[]> {
  const recoveries: TakeRecovery[] = [];
  for (const pendingTake of listPendingTakes(context.database)) {
    try {
      const recovery = await recoverTake(context, pendingTake);
      if (recovery) recoveries.push(recovery);
      if (pendingTake.recordedBpm === null) {
        await cleanUpFreeTake(context, pendingTake.projectId).catch(context.reportError);
      }
    } catch {
      recoveries.push({ status: 'failed' });
    }
  }
  return recoveries;
}
