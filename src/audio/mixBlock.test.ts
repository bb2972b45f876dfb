import { mixBlock } from './mixBlock';

it.each([0, 1, 3, 4, 5, 9])('sums %i sources with their gains, without clipping', (sourceCount) => {
  const sources = Array.from({ length: sourceCount }, (_, index) => ({
    samples: Int16Array.of(16_384),
    gain: 2 ** index,
  }));

  expect([...mixBlock(sources, 1)]).toEqual([0.5 * (2 ** sourceCount - 1)]);
});
