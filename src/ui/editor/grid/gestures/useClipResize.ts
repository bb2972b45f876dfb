import { getResizeLimits, resizeClip } from '../../../../domain/edits/trimEdits';
import type { BarRange } from '../../../../domain/types';
import { useEditorSession } from '../../session/useEditorSession';
import { getClipBounds, type ClipBounds } from '../geometry/clipBounds';
import { findHandleAtPoint, moveRangeEdge, type RangeEdge } from '../geometry/dragTargets';
import type { GridLayout } from '../geometry/gridLayout';
import { useDerivedEditorState } from '../useDerivedEditorState';
import { useSnappingDrag, type SnappingDrag } from './useSnappingDrag';

interface Handle {
  bounds: ClipBounds;
  limits: BarRange;
  edge: RangeEdge;
}

/** Drags an edge handle of the selected clip. Each snap is previewed, so it is drawn and heard. */
export function useClipResize(clipId: string | null, layout: GridLayout): SnappingDrag<ClipBounds> {
  const { editor } = useEditorSession();
  const { rowHeight } = layout;

  const selection = useDerivedEditorState(({ document }) => {
    // The selector runs with the previous `clipId` directly after the clip's deletion.
    if (clipId === null || !(clipId in document.clips)) return null;
    const clip = document.clips[clipId];
    return {
      bounds: getClipBounds(clip, document.tracks),
      limits: getResizeLimits(document, clip),
    };
  });

  return useSnappingDrag<Handle, ClipBounds>({
    layout,
    reachableBars: selection?.limits ?? { startBar: 0, endBar: layout.barCount },
    canMoveVertically: false,
    findSource: (point, barWidth) => {
      'worklet';
      if (!selection) return null;
      const edge = findHandleAtPoint(selection.bounds, point, { barWidth, rowHeight });
      return edge && { ...selection, edge };
    },
    getTarget: ({ bounds, limits, edge }, delta) => {
      'worklet';
      return { ...bounds, ...moveRangeEdge(bounds, edge, delta.bar, limits) };
    },
    onSnap: (target) => editor.previewEdit((draft) => resizeClip(draft, target.clipId, target)),
    onCommit: (target) => editor.applyEdit((draft) => resizeClip(draft, target.clipId, target)),
    onCancel: editor.discardPreview,
  });
}
