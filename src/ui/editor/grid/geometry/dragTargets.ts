import { clampNumber } from '../../../../domain/clamp';
import type { BarRange } from '../../../../domain/types';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import type { ClipBounds, LaneRange } from './clipBounds';

const HANDLE_TOUCH_HEIGHT = 56;

/** A position or a distance in fractional bars and tracks. */
export interface GridPoint {
  bar: number;
  track: number;
}

/** The size of one bar on one track, in points. */
export interface GridScale {
  barWidth: number;
  rowHeight: number;
}

export type RangeEdge = keyof BarRange;

export function convertToGridPoint(x: number, y: number, scale: GridScale): GridPoint {
  'worklet';
  return { bar: x / scale.barWidth, track: y / scale.rowHeight };
}

/** The fractional bar `offsetX` points after the start of `range`, at least one point inside it. */
export function getBarAtOffset(range: BarRange, offsetX: number, barWidth: number): number {
  const rangeWidth = (range.endBar - range.startBar) * barWidth;
  return range.startBar + clampNumber(offsetX, 1, rangeWidth - 1) / barWidth;
}

export function findClipAtPoint(clips: ClipBounds[], point: GridPoint): ClipBounds | null {
  'worklet';
  const trackIndex = Math.floor(point.track);
  for (const clip of clips) {
    const isInRange = point.bar >= clip.startBar && point.bar < clip.endBar;
    if (isInRange && clip.trackIndex === trackIndex) return clip;
  }
  return null;
}

/** Not limited on the right, where the edit grows the project or is refused. */
export function getMovedBounds(clip: ClipBounds, delta: GridPoint, trackCount: number): ClipBounds {
  'worklet';
  const startBar = Math.max(0, clip.startBar + Math.round(delta.bar));
  return {
    clipId: clip.clipId,
    trackIndex: clampNumber(clip.trackIndex + Math.round(delta.track), 0, trackCount - 1),
    startBar,
    endBar: startBar + clip.endBar - clip.startBar,
  };
}

/** The touch areas of a narrow range move outwards, so that its middle half stays free. */
export function findEdgeAtBar(range: BarRange, bar: number, barWidth: number): RangeEdge | null {
  'worklet';
  const rangeWidth = (range.endBar - range.startBar) * barWidth;
  const innerWidth = Math.min(MIN_TOUCH_SIZE / 2, rangeWidth / 4);
  const edge = bar < (range.startBar + range.endBar) / 2 ? 'startBar' : 'endBar';
  const inwardDistance = (edge === 'startBar' ? 1 : -1) * (bar - range[edge]) * barWidth;
  const isOnEdge = inwardDistance <= innerWidth && inwardDistance >= innerWidth - MIN_TOUCH_SIZE;
  return isOnEdge ? edge : null;
}

export function findHandleAtPoint(
  clip: LaneRange,
  point: GridPoint,
  scale: GridScale,
): RangeEdge | null {
  'worklet';
  const centerDistance = Math.abs(point.track - (clip.trackIndex + 0.5)) * scale.rowHeight;
  if (centerDistance > HANDLE_TOUCH_HEIGHT / 2) return null;
  return findEdgeAtBar(clip, point.bar, scale.barWidth);
}

/** Moves one edge by whole bars within `limits`, and keeps at least one bar. */
export function moveRangeEdge(
  range: BarRange,
  edge: RangeEdge,
  barDelta: number,
  limits: BarRange,
): BarRange {
  'worklet';
  const { startBar, endBar } = range;
  const bar = range[edge] + Math.round(barDelta);
  return edge === 'startBar'
    ? { startBar: clampNumber(bar, limits.startBar, endBar - 1), endBar }
    : { startBar, endBar: clampNumber(bar, startBar + 1, limits.endBar) };
}

/** The bars between the lines nearest to two positions, or the one bar under their midpoint. */
export function getRangeBetween(firstBar: number, secondBar: number, barCount: number): BarRange {
  'worklet';
  const startBar = clampNumber(Math.round(Math.min(firstBar, secondBar)), 0, barCount);
  const endBar = clampNumber(Math.round(Math.max(firstBar, secondBar)), 0, barCount);
  if (endBar > startBar) return { startBar, endBar };
  const middleBar = clampNumber(Math.floor((firstBar + secondBar) / 2), 0, barCount - 1);
  return { startBar: middleBar, endBar: middleBar + 1 };
}
