import type { GridLayout } from '../geometry/gridLayout';
import { scaleZoom } from '../geometry/zoom';
import type { GridViewport } from './useGridViewport';

/** Zooms at once, around the viewport's left edge. */
export function zoomGrid({ scrollX, barWidth }: GridViewport, scale: number, layout: GridLayout) {
  const startZoom = { scrollX: scrollX.get(), barWidth: barWidth.get() };
  const zoom = scaleZoom(startZoom, { scale, startFocalX: 0, focalX: 0 }, layout);
  barWidth.set(zoom.barWidth);
  scrollX.set(zoom.scrollX);
}
