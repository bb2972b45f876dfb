import { MAX_BAR_COUNT } from '../../../../domain/limits';
import { dropClip } from '../../../../engine/editor/dropClip';
import { useEditorSession } from '../../session/useEditorSession';
import type { ClipBounds } from '../geometry/clipBounds';
import { findClipAtPoint, getMovedBounds } from '../geometry/dragTargets';
import type { GridLayout } from '../geometry/gridLayout';
import { useSnappingDrag, type SnappingDrag } from './useSnappingDrag';

/**
 * Moves one of `clips` across bars and tracks. The gesture belongs to the lanes and not to a clip,
 * whose view is unmounted when the drag scrolls it away.
 */
export function useClipDrag(clips: ClipBounds[], layout: GridLayout): SnappingDrag<ClipBounds> {
  const { editor } = useEditorSession();
  const { trackCount } = layout;

  return useSnappingDrag<ClipBounds, ClipBounds>({
    layout,
    reachableBars: { startBar: 0, endBar: MAX_BAR_COUNT },
    edgeScrollDelayMs: 200,
    canMoveVertically: true,
    findSource: (point) => {
      'worklet';
      return findClipAtPoint(clips, point);
    },
    getTarget: (clip, delta) => {
      'worklet';
      return getMovedBounds(clip, delta, trackCount);
    },
    onCommit: (target) => dropClip(editor, target.clipId, target),
  });
}
