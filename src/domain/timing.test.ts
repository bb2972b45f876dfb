import { convertBarToFrame, countBarsToCover, countFramesInBars } from './timing';

const TIMING_120 = { bpm: 120, beatsPerBar: 4, sampleRate: 48_000 };
/** One bar is 90,708.66 frames. */
const TIMING_127 = { ...TIMING_120, bpm: 127 };

it.each([
  { barIndex: 16, bpm: 120, beatsPerBar: 4, sampleRate: 48_000, expectedFrame: 1_536_000 },
  { barIndex: 255, bpm: 127, beatsPerBar: 4, sampleRate: 48_000, expectedFrame: 23_130_709 },
  { barIndex: 100, bpm: 97.3, beatsPerBar: 7, sampleRate: 44_100, expectedFrame: 19_035_971 },
  { barIndex: -1, bpm: 67, beatsPerBar: 3, sampleRate: 44_100, expectedFrame: -118_478 },
])('puts bar $barIndex at $bpm BPM on frame $expectedFrame', (row) => {
  expect(convertBarToFrame(row.barIndex, row)).toBe(row.expectedFrame);
});

it('measures a bar as the difference of its absolute bar lines', () => {
  const frameCounts = [0, 1, 2].map((startBar) =>
    countFramesInBars({ startBar, endBar: startBar + 1 }, TIMING_127),
  );

  expect(frameCounts).toEqual([90_709, 90_708, 90_709]);
});

it.each([
  [0, 1],
  [96_000, 1],
  [96_001, 1],
  [96_002, 2],
  [168_000, 2],
])('covers %i frames with %i bars', (frameCount, expectedBarCount) => {
  expect(countBarsToCover(frameCount, TIMING_120)).toBe(expectedBarCount);
});
