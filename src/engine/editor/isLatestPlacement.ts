import type { Placement } from '../../domain/edits/placement';
import type { Editor } from './editor';

/** True when the next Undo would revert the edit that added `placement.clip`. */
export function isLatestPlacement(editor: Editor, { clip }: Placement): boolean {
  const undoPatches = editor.store.getState().history.undoSteps.at(-1)?.patches ?? [];
  return undoPatches.some(
    ({ op, path }) => op === 'remove' && path.join('.') === `clips.${clip.id}`,
  );
}
