import { clampNumber } from '../../../../domain/clamp';
import { getMaxScrollX, type GridLayout } from './gridLayout';

const EXPANDED_VISIBLE_BAR_COUNT = 4;
const COLLAPSED_VISIBLE_BAR_COUNT = 8;
const MIN_VISIBLE_BAR_COUNT = 2;
const MAX_VISIBLE_BAR_COUNT = 32;
/** This much of the next bar stays visible, which shows that the grid continues. */
const NEXT_BAR_WIDTH = 9;
const MIN_CELL_WIDTH = 26;
const MAX_TILE_WIDTH = 256;

export interface Zoom {
  barWidth: number;
  scrollX: number;
}

interface Pinch {
  scale: number;
  /** In points from the viewport's left edge. */
  startFocalX: number;
  focalX: number;
}

function getBarWidth(layout: GridLayout, visibleBarCount: number): number {
  'worklet';
  return (layout.viewportWidth - NEXT_BAR_WIDTH) / visibleBarCount;
}

export function getDefaultBarWidth(layout: GridLayout): number {
  const barCount = layout.isCollapsed ? COLLAPSED_VISIBLE_BAR_COUNT : EXPANDED_VISIBLE_BAR_COUNT;
  return getBarWidth(layout, barCount);
}

/** Keeps the bar position that was at `startFocalX` under `focalX`. */
export function scaleZoom(startZoom: Zoom, pinch: Pinch, layout: GridLayout): Zoom {
  'worklet';
  const barWidth = clampNumber(
    startZoom.barWidth * pinch.scale,
    getBarWidth(layout, MAX_VISIBLE_BAR_COUNT),
    getBarWidth(layout, MIN_VISIBLE_BAR_COUNT),
  );
  const focalBar = (startZoom.scrollX + pinch.startFocalX) / startZoom.barWidth;
  const scrollX = focalBar * barWidth - pinch.focalX;
  return { barWidth, scrollX: clampNumber(scrollX, 0, getMaxScrollX(layout, barWidth)) };
}

function ceilToPowerOfTwo(value: number): number {
  'worklet';
  return Math.pow(2, Math.ceil(Math.log2(value)));
}

/** Returns one value for each doubling of `barWidth`: the middle of that interval. */
export function quantizeBarWidth(barWidth: number): number {
  'worklet';
  return 0.75 * ceilToPowerOfTwo(barWidth);
}

/** Bars that are too narrow to tap or to number share one cell and one ruler label. */
export function getBarsPerCell(barWidth: number): number {
  return Math.max(1, ceilToPowerOfTwo(MIN_CELL_WIDTH / barWidth));
}

/** A tile is the unit in which bars are mounted and waveforms are drawn. */
export function getBarsPerTile(barWidth: number): number {
  'worklet';
  return Math.max(1, MAX_TILE_WIDTH / ceilToPowerOfTwo(barWidth));
}
