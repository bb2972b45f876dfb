export const RULER_HEIGHT = 44;
export const EXPANDED_HEADER_WIDTH = 132;
/** Between the headers and bar 0, where it keeps the playhead and an edge handle whole. */
export const LANE_INSET = 5;
export const ADD_TRACK_ROW_HEIGHT = 60;

const COLLAPSED_HEADER_WIDTH = 48;
const EXPANDED_ROW_HEIGHT = 108;
const COLLAPSED_ROW_HEIGHT = 68;
/** The height of the lanes' bottom that the floating action bar can cover. */
export const ACTION_BAR_CLEARANCE = 76;

export interface Size {
  width: number;
  height: number;
}

/** Lengths are in points. Worklets capture this object, so it holds only primitives. */
export interface GridLayout {
  isCollapsed: boolean;
  headerWidth: number;
  rowHeight: number;
  /** The size of the area in which the lanes are visible. */
  viewportWidth: number;
  viewportHeight: number;
  /** The number of bars that can be scrolled to. */
  barCount: number;
  trackCount: number;
}

export function computeGridLayout(
  gridSize: Size,
  content: Pick<GridLayout, 'isCollapsed' | 'barCount' | 'trackCount'>,
): GridLayout {
  const headerWidth = content.isCollapsed ? COLLAPSED_HEADER_WIDTH : EXPANDED_HEADER_WIDTH;
  return {
    ...content,
    headerWidth,
    rowHeight: content.isCollapsed ? COLLAPSED_ROW_HEIGHT : EXPANDED_ROW_HEIGHT,
    viewportWidth: gridSize.width - headerWidth - LANE_INSET,
    viewportHeight: gridSize.height - RULER_HEIGHT,
  };
}

export function getMaxScrollX(layout: GridLayout, barWidth: number): number {
  'worklet';
  return Math.max(0, layout.barCount * barWidth + LANE_INSET - layout.viewportWidth);
}

export function getMaxScrollY(layout: GridLayout): number {
  'worklet';
  const contentHeight =
    layout.trackCount * layout.rowHeight + ADD_TRACK_ROW_HEIGHT + ACTION_BAR_CLEARANCE;
  return Math.max(0, contentHeight - layout.viewportHeight);
}
