import { placeClip, type Placement } from '../../domain/edits/placement';
import { addTrack } from '../../domain/edits/trackEdits';
import { MIN_TAKE_SECONDS } from '../../domain/limits';
import type { PendingTake } from '../../domain/types';
import type { Editor } from '../editor/editor';
import { createTakeAudioFile, createTakeClip } from './pendingTake';
import type { TakeCapture } from './takeCapture';

export type TakeResult =
  | { status: 'saved'; placement: Placement }
  | { status: 'discarded' }
  /**
   * The audio is on disk. Without a successful retry, the next launch recovers it. A second call
   * of `retrySave` returns the result of the first, which has its own `retrySave` if it failed.
   */
  | { status: 'saveFailed'; retrySave(): Promise<TakeResult> };

interface StoppedTake {
  capture: TakeCapture;
  pendingTake: PendingTake;
  /** From the take's bar line to its end, in transport time. */
  frameCount: number;
}

/** Returns null when the take, or the part of it that reached the file, is too short to keep. */
async function placeTake(editor: Editor, take: StoppedTake): Promise<Placement | null> {
  const { capture, pendingTake, frameCount } = take;
  const minimumFrameCount = MIN_TAKE_SECONDS * editor.store.getState().document.project.sampleRate;
  if (frameCount < minimumFrameCount) return null;
  const frames = await capture.writer.finishFile();
  if (frames - pendingTake.downbeatFrame < minimumFrameCount) return null;

  const contentEndFrame = Math.min(frames, pendingTake.downbeatFrame + frameCount);
  const { document } = editor.store.getState();
  const audioFile = createTakeAudioFile(document, pendingTake, { frames, contentEndFrame });
  // The track can be deleted between a failed save and its retry.
  const hasTrack = document.tracks.some(({ id }) => id === pendingTake.trackId);
  return editor.applyEdit(
    (draft) => {
      const trackId = hasTrack ? pendingTake.trackId : addTrack(draft, editor.createId);
      return placeClip(draft, createTakeClip(draft, { ...pendingTake, trackId }, editor.createId));
    },
    { newAudio: { audioFile, peaks: capture.writer.peaks } },
  );
}

/** Never rejects. */
export async function saveTake(editor: Editor, take: StoppedTake): Promise<TakeResult> {
  try {
    const placement = await placeTake(editor, take);
    if (placement) return { status: 'saved', placement };
  } catch {
    let retry: Promise<TakeResult> | null = null;
    return { status: 'saveFailed', retrySave: () => (retry ??= saveTake(editor, take)) };
  }
  await take.capture.discardCapture();
  return { status: 'discarded' };
}
