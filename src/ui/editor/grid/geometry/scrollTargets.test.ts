import { getScrollXForBars, getScrollXForPlayhead, getScrollYForTrack } from './scrollTargets';

const layout = {
  isCollapsed: false,
  headerWidth: 132,
  rowHeight: 100,
  viewportWidth: 210,
  viewportHeight: 476,
  barCount: 32,
  trackCount: 10,
};
/** Bars 8 to 12 are visible. */
const zoom = { barWidth: 50, scrollX: 400 };

it.each([
  ['keeps the offset for visible bars', 9, 12, 400],
  ['puts earlier bars at the left edge', 3, 4, 150],
  ['puts later bars at the right edge', 12, 14, 500],
  ['shows the start of a range that does not fit', 14, 24, 700],
])('getScrollXForBars %s', (_description, startBar, endBar, expectedScrollX) => {
  expect(getScrollXForBars({ startBar, endBar }, zoom, layout)).toBe(expectedScrollX);
});

it.each([
  ['keeps the offset for a visible track', 3, 200],
  ['puts an earlier track at the top', 1, 100],
  ['puts a later track above the action bar', 7, 400],
])('getScrollYForTrack %s', (_description, trackIndex, expectedScrollY) => {
  expect(getScrollYForTrack(trackIndex, 200, layout)).toBe(expectedScrollY);
});

it.each([
  ['is null for a visible playhead', 12.1, null, null],
  ["starts the next page at the playhead's bar", 12.3, null, 600],
  ['shows the whole of a loop that fits', 12.3, { startBar: 10, endBar: 14 }, 500],
  ['pages through a loop that does not fit', 12.3, { startBar: 6, endBar: 14 }, 600],
  ["stops at the project's end", 31.5, null, 1395],
])('getScrollXForPlayhead %s', (_description, playheadBar, loop, expectedScrollX) => {
  expect(getScrollXForPlayhead(playheadBar, loop, zoom, layout)).toBe(expectedScrollX);
});
