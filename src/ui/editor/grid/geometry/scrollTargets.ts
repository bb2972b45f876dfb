import { clampNumber } from '../../../../domain/clamp';
import type { BarRange } from '../../../../domain/types';
import { ACTION_BAR_CLEARANCE, getMaxScrollX, getMaxScrollY, type GridLayout } from './gridLayout';
import type { Zoom } from './zoom';

/** The offset nearest to `offset` that shows `start` to `end`, or `start` if they do not fit. */
function getRevealOffset(offset: number, start: number, end: number, viewportSize: number): number {
  return Math.min(start, Math.max(offset, end - viewportSize));
}

export function getScrollXForBars(range: BarRange, zoom: Zoom, layout: GridLayout): number {
  const { scrollX, barWidth } = zoom;
  // Whole bars fit, so that the viewport's left edge comes to rest on a bar line.
  const alignedWidth = Math.floor(layout.viewportWidth / barWidth) * barWidth;
  const startX = range.startBar * barWidth;
  const endX = range.endBar * barWidth;
  const width = endX > scrollX + layout.viewportWidth ? alignedWidth : layout.viewportWidth;
  const offset = getRevealOffset(scrollX, startX, endX, width);
  return clampNumber(offset, 0, getMaxScrollX(layout, barWidth));
}

/** Shows the track above the action bar. */
export function getScrollYForTrack(
  trackIndex: number,
  scrollY: number,
  layout: GridLayout,
): number {
  const top = trackIndex * layout.rowHeight;
  const height = layout.viewportHeight - ACTION_BAR_CLEARANCE;
  const offset = getRevealOffset(scrollY, top, top + layout.rowHeight, height);
  return clampNumber(offset, 0, getMaxScrollY(layout));
}

export function isBarPositionVisible(barPosition: number, zoom: Zoom, layout: GridLayout): boolean {
  'worklet';
  const x = barPosition * zoom.barWidth - zoom.scrollX;
  return x >= 0 && x < layout.viewportWidth;
}

export function canFitBars(range: BarRange, barWidth: number, layout: GridLayout): boolean {
  'worklet';
  return (range.endBar - range.startBar) * barWidth <= layout.viewportWidth;
}

/**
 * Null while the playhead is visible. Otherwise the page starts at its bar, or at the start of a
 * loop that fits, so that later passes need no scrolling.
 */
export function getScrollXForPlayhead(
  playheadBar: number,
  loop: BarRange | null,
  zoom: Zoom,
  layout: GridLayout,
): number | null {
  'worklet';
  if (isBarPositionVisible(playheadBar, zoom, layout)) return null;
  const isInLoop = loop !== null && playheadBar >= loop.startBar && playheadBar < loop.endBar;
  const startBar =
    isInLoop && canFitBars(loop, zoom.barWidth, layout) ? loop.startBar : Math.floor(playheadBar);
  return Math.min(startBar * zoom.barWidth, getMaxScrollX(layout, zoom.barWidth));
}
