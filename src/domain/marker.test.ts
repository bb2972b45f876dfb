import { findAdjacentBeatFrame, snapMarkerFrame } from './marker';

const GRID = { originFrame: 300, framesPerBeat: 1000 };
const LIMITS = { minFrame: -1500, maxFrame: 4700 };

describe('snapMarkerFrame', () => {
  it.each([
    [1700, 1300],
    [1900, 2300],
    [-600, -700],
  ])('snaps frame %i to the nearest beat, at %i', (frame, expectedFrame) => {
    expect(snapMarkerFrame(frame, LIMITS, GRID, Infinity)).toEqual({
      frame: expectedFrame,
      isSnapped: true,
    });
  });

  it('snaps to a limit that lies between two beats', () => {
    expect(snapMarkerFrame(4600, LIMITS, GRID, Infinity).frame).toBe(4700);
  });

  it('stops at a limit', () => {
    expect(snapMarkerFrame(-9000, LIMITS, GRID, 0).frame).toBe(-1500);
  });

  it('only rounds a frame that is beyond the snap distance', () => {
    expect(snapMarkerFrame(1360.4, LIMITS, GRID, 50)).toEqual({ frame: 1360, isSnapped: false });
  });

  it('rounds a distant beat once at 97.3 BPM', () => {
    const grid = { originFrame: 0, framesPerBeat: (60 / 97.3) * 44_100 };
    const limits = { minFrame: 0, maxFrame: Infinity };

    // Beat 973 is at exactly 600 s.
    expect(snapMarkerFrame(26_461_000, limits, grid, Infinity).frame).toBe(600 * 44_100);
  });
});

describe('findAdjacentBeatFrame', () => {
  it.each([
    [1300, 1, 2300],
    [1300, -1, 300],
    [1700, -1, 1300],
    [1299, 1, 2300],
  ] as const)('steps from frame %i in direction %i to %i', (frame, direction, expectedFrame) => {
    expect(findAdjacentBeatFrame(frame, direction, GRID)).toBe(expectedFrame);
  });
});
