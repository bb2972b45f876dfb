import { useMemo } from 'react';
import type { GridScale } from '../geometry/dragTargets';
import type { GridLayout } from '../geometry/gridLayout';
import { computeMountedRegion, type MountedRegion } from '../geometry/mountedRegion';
import { getDefaultBarWidth, quantizeBarWidth } from '../geometry/zoom';
import { useGridViewport } from './useGridViewport';
import { useWorkletState } from './useWorkletState';

/** What React needs to know of the viewport. It changes in coarse steps, never per frame. */
export interface GridView {
  layout: GridLayout;
  region: MountedRegion;
  /** Decides the level of detail. Its `barWidth` is approximate during a pinch. */
  scale: GridScale;
}

export function useGridView(layout: GridLayout): GridView {
  const { scrollX, scrollY, barWidth, isPinching } = useGridViewport();
  const initialZoom = { scrollX: 0, barWidth: getDefaultBarWidth(layout) };
  // Track headers are slow to mount, so those below the viewport wait for the second render.
  const initialRegion = {
    ...computeMountedRegion(initialZoom, 0, layout),
    endTrackIndex: Math.ceil(layout.viewportHeight / layout.rowHeight),
  };

  const region = useWorkletState(initialRegion, () => {
    'worklet';
    const zoom = { scrollX: scrollX.get(), barWidth: barWidth.get() };
    return computeMountedRegion(zoom, scrollY.get(), layout);
  });

  const detail = useWorkletState({ barWidth: initialZoom.barWidth }, () => {
    'worklet';
    return { barWidth: isPinching.get() ? quantizeBarWidth(barWidth.get()) : barWidth.get() };
  });

  const { rowHeight } = layout;
  const scale = useMemo(() => ({ ...detail, rowHeight }), [detail, rowHeight]);
  return useMemo(() => ({ layout, region, scale }), [layout, region, scale]);
}
