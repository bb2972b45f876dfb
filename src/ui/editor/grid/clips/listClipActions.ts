import { getClipEndBar } from '../../../../domain/clip';
import { resizeClip } from '../../../../domain/edits/trimEdits';
import type { Clip } from '../../../../domain/types';
import { dropClip } from '../../../../engine/editor/dropClip';
import type { Editor } from '../../../../engine/editor/editor';
import { selectClip } from '../../../../engine/editor/selectionCommands';
import type { AccessibilityAction } from '../../../accessibility/accessibilityProps';

/** The steps of a drag and of the edge handles. */
export function listClipActions(
  editor: Editor,
  clip: Clip,
  trackIndex: number,
): AccessibilityAction[] {
  function moveClipBy(barDelta: number, trackDelta: number) {
    const target = { startBar: clip.startBar + barDelta, trackIndex: trackIndex + trackDelta };
    dropClip(editor, clip.id, target);
    // The grid scrolls to a newly selected clip, which keeps it within the screen reader's reach.
    selectClip(editor, clip.id, 0);
  }

  function moveEdgesBy(startDelta: number, endDelta: number) {
    const range = { startBar: clip.startBar + startDelta, endBar: getClipEndBar(clip) + endDelta };
    editor.applyEdit((draft) => resizeClip(draft, clip.id, range));
  }

  return [
    { name: 'moveEarlier', label: 'Move earlier', onPerform: () => moveClipBy(-1, 0) },
    { name: 'moveLater', label: 'Move later', onPerform: () => moveClipBy(1, 0) },
    { name: 'moveUp', label: 'Move up', onPerform: () => moveClipBy(0, -1) },
    { name: 'moveDown', label: 'Move down', onPerform: () => moveClipBy(0, 1) },
    { name: 'startEarlier', label: 'Start a bar earlier', onPerform: () => moveEdgesBy(-1, 0) },
    { name: 'startLater', label: 'Start a bar later', onPerform: () => moveEdgesBy(1, 0) },
    { name: 'endEarlier', label: 'End a bar earlier', onPerform: () => moveEdgesBy(0, -1) },
    { name: 'endLater', label: 'End a bar later', onPerform: () => moveEdgesBy(0, 1) },
  ];
}
