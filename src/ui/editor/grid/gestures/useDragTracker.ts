import type { TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { convertToGridPoint, type GridPoint } from '../geometry/dragTargets';
import { useGridViewport } from '../viewport/useGridViewport';
import type { DragPointer } from './useEdgeScroll';

/** Converts a finger's position to bars and tracks. Every returned function is a worklet. */
export function useDragTracker(rowHeight: number, canMoveVertically: boolean) {
  const { scrollX, scrollY, barWidth } = useGridViewport();
  const pointer = useSharedValue<DragPointer>({ startX: 0, startY: 0, x: 0, y: 0 });
  const origin = useSharedValue({ absoluteX: 0, absoluteY: 0, bar: 0, track: 0 });

  const getPoint = (): GridPoint => {
    'worklet';
    const { x, y } = pointer.get();
    const scale = { barWidth: barWidth.get(), rowHeight };
    return convertToGridPoint(x + scrollX.get(), y + scrollY.get(), scale);
  };

  const startTracking = ({ x, y, absoluteX, absoluteY }: TouchData): GridPoint => {
    'worklet';
    pointer.set({ startX: x, startY: y, x, y });
    const point = getPoint();
    origin.set({ absoluteX, absoluteY, bar: point.bar, track: point.track });
    return point;
  };

  // A pan's translation omits the movement before its activation. Absolute positions include it.
  const movePointer = (absoluteX: number, absoluteY: number) => {
    'worklet';
    const { startX, startY } = pointer.get();
    const x = startX + absoluteX - origin.get().absoluteX;
    const y = canMoveVertically ? startY + absoluteY - origin.get().absoluteY : startY;
    pointer.set({ startX, startY, x, y });
  };

  /** The distance since `startTracking`, including what the grid has scrolled. */
  const getDelta = (): GridPoint => {
    'worklet';
    const point = getPoint();
    return { bar: point.bar - origin.get().bar, track: point.track - origin.get().track };
  };

  return { pointer, startTracking, movePointer, getDelta };
}
