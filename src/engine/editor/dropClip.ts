import { clampNumber } from '../../domain/clamp';
import { moveClip } from '../../domain/edits/clipEdits';
import { applyPlacement } from './clipCommands';
import type { Editor } from './editor';
import { selectClip } from './selectionCommands';

/**
 * Moves a clip, with `trackIndex` clamped to the track list. A clip that is dropped at its own
 * position is selected instead, because that gesture was a slow tap.
 */
export function dropClip(
  editor: Editor,
  clipId: string,
  { trackIndex, startBar }: { trackIndex: number; startBar: number },
): void {
  const { tracks, clips } = editor.store.getState().document;
  const clip = clips[clipId];
  const trackId = tracks[clampNumber(trackIndex, 0, tracks.length - 1)].id;
  if (trackId === clip.trackId && startBar === clip.startBar) {
    selectClip(editor, clipId, clip.lengthBars / 2);
  } else {
    applyPlacement(editor, (draft) => moveClip(draft, clipId, { trackId, barIndex: startBar }));
  }
}
