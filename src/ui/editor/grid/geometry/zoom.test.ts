import { computeGridLayout } from './gridLayout';
import { getBarsPerCell, getDefaultBarWidth, quantizeBarWidth, scaleZoom } from './zoom';

const size = { width: 390, height: 560 };
const content = { isCollapsed: false, barCount: 64, trackCount: 2 };
const layout = computeGridLayout(size, content);
const zoom = { barWidth: 50, scrollX: 400 };

it.each([
  [false, 4],
  [true, 8],
])('with isCollapsed %s, shows %d whole bars by default', (isCollapsed, expectedBarCount) => {
  const headerLayout = computeGridLayout(size, { ...content, isCollapsed });

  const barCount = Math.floor(headerLayout.viewportWidth / getDefaultBarWidth(headerLayout));

  expect(barCount).toBe(expectedBarCount);
});

it('keeps the bar under the focal point', () => {
  const result = scaleZoom(zoom, { scale: 2, startFocalX: 100, focalX: 100 }, layout);

  expect(result).toEqual({ barWidth: 100, scrollX: 10 * 100 - 100 });
});

it('scrolls with a moving focal point', () => {
  expect(scaleZoom(zoom, { scale: 1, startFocalX: 100, focalX: 130 }, layout).scrollX).toBe(370);
});

it.each([
  [100, 2],
  [0.01, 33],
])('limits a scale of %d to %d whole bars across', (scale, expectedBarCount) => {
  const { barWidth } = scaleZoom(zoom, { scale, startFocalX: 0, focalX: 0 }, layout);

  expect(Math.floor(layout.viewportWidth / barWidth)).toBe(expectedBarCount);
});

it('does not zoom out to a position before the first bar', () => {
  expect(scaleZoom(zoom, { scale: 0.2, startFocalX: 200, focalX: 200 }, layout).scrollX).toBe(0);
});

it('has five levels of detail over the whole zoom range', () => {
  const barWidths = Array.from({ length: 115 }, (_, index) => 7.6 + index);

  expect(new Set(barWidths.map(quantizeBarWidth)).size).toBe(5);
});

it.each([
  [61, 1],
  [30, 1],
  [15, 2],
  [7.6, 4],
  [6.7, 4],
])('groups bars of %d points in cells of %d', (barWidth, expectedBarCount) => {
  expect(getBarsPerCell(barWidth)).toBe(expectedBarCount);
});
