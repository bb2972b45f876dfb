import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { clampNumber } from '../../../../domain/clamp';
import type { BarRange } from '../../../../domain/types';
import { getMaxScrollY, LANE_INSET, type GridLayout } from '../geometry/gridLayout';
import { getEdgeScrollVelocity } from '../geometry/scrollPhysics';
import { useFrameLoop } from '../viewport/useFrameLoop';
import { useGridViewport } from '../viewport/useGridViewport';

/** In points from the viewport's top left corner. */
export interface DragPointer {
  startX: number;
  startY: number;
  x: number;
  y: number;
}

interface EdgeScrollOptions {
  layout: GridLayout;
  /** Horizontal scrolling stops where this range ends. */
  reachableBars: BarRange;
  /** Scrolling starts after this time at an edge, and takes as long again to reach full speed. */
  delayMs: number;
  pointer: SharedValue<DragPointer>;
  isDragging: SharedValue<boolean>;
  /** A worklet, called after each step. */
  onScroll: () => void;
}

/** Scrolls the grid while a drag rests near an edge of the viewport. */
export function useEdgeScroll({
  layout,
  reachableBars,
  delayMs,
  pointer,
  isDragging,
  onScroll,
}: EdgeScrollOptions): void {
  const { scrollX, scrollY, barWidth } = useGridViewport();
  const timeAtEdgeMs = useSharedValue(0);

  useFrameLoop(isDragging, (elapsedMs) => {
    'worklet';
    const { startX, startY, x, y } = pointer.get();
    const velocityX = getEdgeScrollVelocity(startX, x, layout.viewportWidth);
    const velocityY = getEdgeScrollVelocity(startY, y, layout.viewportHeight);
    timeAtEdgeMs.set(velocityX === 0 && velocityY === 0 ? 0 : timeAtEdgeMs.get() + elapsedMs);
    if (timeAtEdgeMs.get() < delayMs) return;

    const rampFactor = Math.min(timeAtEdgeMs.get() / delayMs - 1, 1);
    const nextScrollX = scrollX.get() + (rampFactor * velocityX * elapsedMs) / 1000;
    const nextScrollY = scrollY.get() + (rampFactor * velocityY * elapsedMs) / 1000;
    const minScrollX = Math.min(scrollX.get(), reachableBars.startBar * barWidth.get());
    const endX = reachableBars.endBar * barWidth.get() + LANE_INSET;
    const maxScrollX = Math.max(scrollX.get(), endX - layout.viewportWidth);
    scrollX.set(clampNumber(nextScrollX, minScrollX, maxScrollX));
    scrollY.set(clampNumber(nextScrollY, 0, getMaxScrollY(layout)));
    onScroll();
  });

  useAnimatedReaction(
    () => isDragging.get(),
    (isStarted) => {
      if (!isStarted) timeAtEdgeMs.set(0);
    },
  );
}
