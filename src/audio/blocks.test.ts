import { listBlocks } from './blocks';

it('covers a range with consecutive blocks, of which the last is shorter', () => {
  expect(listBlocks({ startFrame: 5, endFrame: 20 }, 10)).toEqual([
    { startFrame: 5, endFrame: 15 },
    { startFrame: 15, endFrame: 20 },
  ]);
});

it('lists no block for an empty range', () => {
  expect(listBlocks({ startFrame: 5, endFrame: 5 }, 10)).toEqual([]);
});
