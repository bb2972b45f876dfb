import { useEffect, useEffectEvent } from 'react';
import { getMaxScrollX, getMaxScrollY, type GridLayout } from '../geometry/gridLayout';
import { constrainScroll } from './scrollAnimations';
import { useGridViewport } from './useGridViewport';

/** Scrolls back when the project shrinks. A change on one axis does not interrupt the other. */
export function useScrollLimits(layout: GridLayout): void {
  const { scrollX, scrollY, barWidth } = useGridViewport();

  const constrainScrollX = useEffectEvent(() => {
    constrainScroll(scrollX, getMaxScrollX(layout, barWidth.get()));
  });
  const constrainScrollY = useEffectEvent(() => {
    constrainScroll(scrollY, getMaxScrollY(layout));
  });

  useEffect(() => constrainScrollX(), [layout.barCount]);
  useEffect(() => constrainScrollY(), [layout.trackCount, layout.viewportHeight]);
}
