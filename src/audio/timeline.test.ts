import { FRAMES_PER_BAR } from '../../test/builders';
import { getSongPosition, listPasses, type Timeline } from './timeline';

/** Starts in bar 1 and loops bars 2 and 3. */
const TIMELINE: Timeline = {
  timing: { bpm: 120, beatsPerBar: 4, sampleRate: 48_000 },
  startBar: 1,
  loop: { startBar: 2, endBar: 4, firstWrapBar: 4 },
};

it.each([
  [0.5, 1],
  [1.5, 1.5],
  [3.75, 3.75],
  [4, 2],
  [7.5, 3.5],
])('plays timeline bar %d from song bar %d', (timelineBar, expectedBar) => {
  expect(getSongPosition(TIMELINE, timelineBar * FRAMES_PER_BAR)).toBe(expectedBar);
});

it('lists both passes for a range that spans a wrap', () => {
  const wrapFrame = 4 * FRAMES_PER_BAR;

  expect(listPasses(TIMELINE, { startFrame: wrapFrame - 1, endFrame: wrapFrame + 1 })).toEqual([
    { startBar: 1, endBar: 4, barOffset: 0 },
    { startBar: 2, endBar: 4, barOffset: 2 },
  ]);
});

it('lists one endless pass without a loop', () => {
  const passes = listPasses({ ...TIMELINE, loop: null }, { startFrame: 0, endFrame: 1e9 });

  expect(passes).toEqual([{ startBar: 1, endBar: Infinity, barOffset: 0 }]);
});
