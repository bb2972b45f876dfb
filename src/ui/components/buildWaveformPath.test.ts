import { buildWaveformPath } from './buildWaveformPath';

/** Leaves 100 for a full-scale bar between its two round caps. */
const HEIGHT = 101.8;

function listBars(geometry) {
  const path = buildWaveformPath({ height: HEIGHT, ...geometry });
  return Array.from(path.matchAll(/M([\d.]+) ([\d.]+)v([\d.]+)/g), ([, x, top, length]) => ({
    x: Number(x),
    top: Number(top),
    length: Number(length),
  }));
}

function listBarLengths(geometry) {
  return listBars(geometry).map((bar) => bar.length);
}

it('spaces the bars 3 apart', () => {
  expect(listBars({ peaks: [1, 1, 1], width: 9 }).map((bar) => bar.x)).toEqual([1.5, 4.5, 7.5]);
});

it('centers a bar vertically', () => {
  expect(listBars({ peaks: [0.25], width: 3 })[0].top).toBe(25.9);
});

it('scales a bar by the square root of its peak', () => {
  expect(listBarLengths({ peaks: [0.01, 0.25, 1], width: 9 })).toEqual([10, 50, 100]);
});

it('draws the highest of the peaks that share a bar', () => {
  expect(listBarLengths({ peaks: [0.01, 0.25, 1, 0.04], width: 6 })).toEqual([50, 100]);
});

it('applies gain up to full scale', () => {
  expect(listBarLengths({ peaks: [0.24, 0.9], gain: 1.5, width: 6 })).toEqual([60, 100]);
});

it('draws silence as a dot', () => {
  expect(listBarLengths({ peaks: [0], width: 3 })).toEqual([0.2]);
});

it('repeats a peak that spans several bars of a fractional range', () => {
  const geometry = { peaks: [0.25, 1], startPeakIndex: 0.5, endPeakIndex: 2, width: 9 };

  expect(listBarLengths(geometry)).toEqual([50, 100, 100]);
});

it('draws nothing where the range lies outside peaks', () => {
  const geometry = { peaks: [1], startPeakIndex: -2, endPeakIndex: 3, width: 15 };

  expect(listBars(geometry).map((bar) => bar.x)).toEqual([7.5]);
});

it('returns an empty path when there are no peaks', () => {
  expect(buildWaveformPath({ peaks: [], width: 30, height: HEIGHT })).toBe('');
});
