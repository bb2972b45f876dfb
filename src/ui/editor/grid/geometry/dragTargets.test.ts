import {
  convertToGridPoint,
  findClipAtPoint,
  findEdgeAtBar,
  findHandleAtPoint,
  getBarAtOffset,
  getMovedBounds,
  getRangeBetween,
  moveRangeEdge,
} from './dragTargets';

const scale = { barWidth: 50, rowHeight: 100 };
const clip = { clipId: 'clip-1', trackIndex: 1, startBar: 2, endBar: 6 };

it('converts points to fractional bars and tracks', () => {
  expect(convertToGridPoint(125, 150, scale)).toEqual({ bar: 2.5, track: 1.5 });
});

it.each([
  [75, 3],
  [-5, 2],
  [200, 5],
])('maps a press %d points into bars 2 to 6 to bar %d', (offsetX, expectedBar) => {
  expect(Math.floor(getBarAtOffset(clip, offsetX, 50))).toBe(expectedBar);
});

describe('findClipAtPoint', () => {
  it('includes the start of a clip', () => {
    expect(findClipAtPoint([clip], { bar: 2, track: 1.9 })).toBe(clip);
  });

  it('excludes the end of a clip', () => {
    expect(findClipAtPoint([clip], { bar: 6, track: 1.5 })).toBeNull();
  });

  it('ignores a clip on another track', () => {
    expect(findClipAtPoint([clip], { bar: 3, track: 0.9 })).toBeNull();
  });
});

describe('getMovedBounds', () => {
  it('snaps to the nearest bar and track', () => {
    const bounds = getMovedBounds(clip, { bar: 2.6, track: 1.4 }, 4);

    expect(bounds).toEqual({ clipId: 'clip-1', trackIndex: 2, startBar: 5, endBar: 9 });
  });

  it('stops at the first bar and the first track', () => {
    const bounds = getMovedBounds(clip, { bar: -9, track: -9 }, 4);

    expect(bounds).toMatchObject({ trackIndex: 0, startBar: 0, endBar: 4 });
  });

  it('stops at the last track', () => {
    expect(getMovedBounds(clip, { bar: 0, track: 9 }, 4).trackIndex).toBe(3);
  });
});

describe('findEdgeAtBar', () => {
  it.each([
    [1.5, null],
    [1.6, 'startBar'],
    [2.4, 'startBar'],
    [2.5, null],
    [5.6, 'endBar'],
    [6.4, 'endBar'],
    [6.5, null],
  ])('centers 44 points on each edge: bar %d gives %s', (bar, expectedEdge) => {
    expect(findEdgeAtBar(clip, bar, 50)).toBe(expectedEdge);
  });

  it('leaves the middle of a narrow range free', () => {
    expect(findEdgeAtBar(clip, 4.5, 8)).toBeNull();
  });

  it('moves the touch area of a narrow range outwards', () => {
    expect(findEdgeAtBar(clip, 10, 8)).toBe('endBar');
  });
});

it('finds no handle in the corner of a clip', () => {
  expect(findHandleAtPoint(clip, { bar: 2, track: 1.1 }, scale)).toBeNull();
});

it.each([
  ['startBar', -0.6, 1, 6],
  ['startBar', -9, 1, 6],
  ['startBar', 9, 5, 6],
  ['endBar', 1.4, 2, 7],
  ['endBar', 9, 2, 8],
  ['endBar', -9, 2, 3],
] as const)('moves %s by %d within bars 1 to 8', (edge, barDelta, startBar, endBar) => {
  const range = moveRangeEdge(clip, edge, barDelta, { startBar: 1, endBar: 8 });

  expect(range).toEqual({ startBar, endBar });
});

it.each([
  [2.1, 3.9, 2, 4],
  [3.9, 2.1, 2, 4],
  [2.6, 2.9, 2, 3],
  [1, -3, 0, 1],
  [14, 40, 14, 16],
  [20, 30, 15, 16],
])('turns a ruler drag from %d to %d into bars %d to %d', (first, second, startBar, endBar) => {
  expect(getRangeBetween(first, second, 16)).toEqual({ startBar, endBar });
});
