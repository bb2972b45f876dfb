import { findSoundStartFrame } from './soundStart';

/** Each part is `[durationSeconds, level]`. Its peaks vary between half of the level and all of it. */
function findStartSeconds(...parts: [number, number][]): number {
  const peaks = parts.flatMap(([durationSeconds, level]) =>
    Array.from({ length: durationSeconds * 100 }, (_, index) => level * (1 - (index % 3) / 4)),
  );
  return findSoundStartFrame(peaks, 44_100) / 44_100;
}

it('skips room noise', () => {
  expect(findStartSeconds([2, 0.004], [5, 0.5])).toBe(2);
});

it('skips loud room noise before a quiet performance', () => {
  expect(findStartSeconds([2, 0.02], [5, 0.1])).toBe(2);
});

it('skips room noise that follows digital silence', () => {
  expect(findStartSeconds([0.5, 0], [1.5, 0.004], [5, 0.5])).toBe(2);
});

it('skips a click of 20 ms', () => {
  expect(findStartSeconds([1, 0.004], [0.02, 0.3], [1, 0.004], [5, 0.5])).toBe(2.02);
});

it('finds a pickup that is 20 dB below the rest', () => {
  expect(findStartSeconds([1, 0.004], [0.25, 0.05], [5, 0.5])).toBe(1);
});

it('returns 0 for a take with no pause', () => {
  expect(findStartSeconds([2, 0.3], [5, 0.5])).toBe(0);
});

it('returns 0 for silence', () => {
  expect(findStartSeconds([2, 0])).toBe(0);
});
