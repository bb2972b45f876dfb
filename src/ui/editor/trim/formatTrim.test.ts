import { formatBarsAndBeats, formatBeatLabel } from './formatTrim';

it.each([
  [7, 4, '1 bar 3\u00a0beats'],
  [7, 7, '1 bar'],
  [7.99996, 4, '2 bars'],
  [1, 4, '1 beat'],
  [9.34, 4, '2 bars 1.3\u00a0beats'],
  [0.02, 4, '< 0.1 beat'],
])('formats %d beats in %i/4 as "%s"', (beatCount, beatsPerBar, expectedText) => {
  expect(formatBarsAndBeats(beatCount, beatsPerBar)).toBe(expectedText);
});

it.each([
  [0, '1.1'],
  [5, '2.3'],
  [-1, '0.3'],
])('labels beat %i in 3/4 as "%s"', (beatIndex, expectedText) => {
  expect(formatBeatLabel(beatIndex, 3)).toBe(expectedText);
});
