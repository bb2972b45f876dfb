import { buildWaveformPath } from './buildWaveformPath';

/** Leaves 100 for a full-scale column between its two round caps. */
const HEIGHT = 101.8;

function listColumns(geometry) {
  const path = buildWaveformPath({ height: HEIGHT, ...geometry });
  return Array.from(path.matchAll(/M([\d.]+) ([\d.]+)v([\d.]+)/g), ([, x, top, length]) => ({
    x: Number(x),
    top: Number(top),
    length: Number(length),
  }));
}

function listColumnLengths(geometry) {
  return listColumns(geometry).map((column) => column.length);
}

it('spaces the columns 3 apart', () => {
  expect(listColumns({ peaks: [1, 1, 1], width: 9 }).map((column) => column.x)).toEqual([
    1.5, 4.5, 7.5,
  ]);
});

it('centers a column vertically', () => {
  expect(listColumns({ peaks: [0.25], width: 3 })[0].top).toBe(25.9);
});

it('scales a column by the square root of its peak', () => {
  expect(listColumnLengths({ peaks: [0.01, 0.25, 1], width: 9 })).toEqual([10, 50, 100]);
});

it('draws the highest of the peaks that share a column', () => {
  expect(listColumnLengths({ peaks: [0.01, 0.25, 1, 0.04], width: 6 })).toEqual([50, 100]);
});

it('applies gain up to full scale', () => {
  expect(listColumnLengths({ peaks: [0.24, 0.9], gain: 1.5, width: 6 })).toEqual([60, 100]);
});

it('draws silence as a dot', () => {
  expect(listColumnLengths({ peaks: [0], width: 3 })).toEqual([0.2]);
});

it('repeats a peak that spans several columns of a fractional range', () => {
  const geometry = { peaks: [0.25, 1], startPeakIndex: 0.5, endPeakIndex: 2, width: 9 };

  expect(listColumnLengths(geometry)).toEqual([50, 100, 100]);
});

it('draws nothing where the range lies outside peaks', () => {
  const geometry = { peaks: [1], startPeakIndex: -2, endPeakIndex: 3, width: 15 };

  expect(listColumns(geometry).map((column) => column.x)).toEqual([7.5]);
});

it('returns an empty path when there are no peaks', () => {
  expect(buildWaveformPath({ peaks: [], width: 30, height: HEIGHT })).toBe('');
});
