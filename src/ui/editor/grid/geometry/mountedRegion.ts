import { MAX_BAR_COUNT } from '../../../../domain/limits';
import type { BarRange } from '../../../../domain/types';
import type { GridLayout } from './gridLayout';
import { getBarsPerTile, type Zoom } from './zoom';

const TRACKS_PER_STEP = 2;

/** The visible bars and tracks, with a margin. It may extend past the project's end. */
export interface MountedRegion extends BarRange {
  startTrackIndex: number;
  endTrackIndex: number;
}

/** Widens a fractional range to whole steps, and then by one step on each side. */
function expandToSteps(start: number, end: number, step: number): [number, number] {
  'worklet';
  return [Math.max(0, (Math.floor(start / step) - 1) * step), (Math.ceil(end / step) + 1) * step];
}

/** Changes only when the viewport crosses a tile or a pair of tracks. */
export function computeMountedRegion(
  { scrollX, barWidth }: Zoom,
  scrollY: number,
  { viewportWidth, viewportHeight, rowHeight }: GridLayout,
): MountedRegion {
  'worklet';
  const [startBar, endBar] = expandToSteps(
    scrollX / barWidth,
    (scrollX + viewportWidth) / barWidth,
    getBarsPerTile(barWidth),
  );
  const [startTrackIndex, endTrackIndex] = expandToSteps(
    scrollY / rowHeight,
    (scrollY + viewportHeight) / rowHeight,
    TRACKS_PER_STEP,
  );
  return { startBar, endBar: Math.min(endBar, MAX_BAR_COUNT), startTrackIndex, endTrackIndex };
}
