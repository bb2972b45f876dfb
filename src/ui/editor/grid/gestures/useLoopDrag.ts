import type { BarRange } from '../../../../domain/types';
import { loopBars } from '../../../../engine/rulerCommands';
import { useEditorSession } from '../../session/useEditorSession';
import {
  findEdgeAtBar,
  getRangeBetween,
  moveRangeEdge,
  type RangeEdge,
} from '../geometry/dragTargets';
import type { GridLayout } from '../geometry/gridLayout';
import { useSnappingDrag, type SnappingDrag } from './useSnappingDrag';

interface RulerTouch {
  bar: number;
  loopEdge: RangeEdge | null;
}

/** A drag from an end of the active `loop` moves that end. Any other drag sets a new range. */
export function useLoopDrag(loop: BarRange | null, layout: GridLayout): SnappingDrag<BarRange> {
  const { editor } = useEditorSession();
  const { barCount } = layout;
  const projectBars = { startBar: 0, endBar: barCount };

  return useSnappingDrag<RulerTouch, BarRange>({
    layout,
    reachableBars: projectBars,
    canMoveVertically: false,
    findSource: ({ bar }, barWidth) => {
      'worklet';
      return { bar, loopEdge: loop && findEdgeAtBar(loop, bar, barWidth) };
    },
    getTarget: ({ bar, loopEdge }, delta) => {
      'worklet';
      return loop && loopEdge
        ? moveRangeEdge(loop, loopEdge, delta.bar, projectBars)
        : getRangeBetween(bar, bar + delta.bar, barCount);
    },
    onCommit: (range) => loopBars(editor, range),
  });
}
