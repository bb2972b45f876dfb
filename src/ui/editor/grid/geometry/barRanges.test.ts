import { intersectRanges, splitRange, subtractRanges } from './barRanges';

const buildRange = (startBar: number, endBar: number) => ({ startBar, endBar });

it('intersects separate ranges to an empty one', () => {
  expect(intersectRanges(buildRange(0, 2), buildRange(5, 8))).toEqual(buildRange(5, 5));
});

it('splits a range at multiples of the step', () => {
  const expectedRanges = [buildRange(3, 4), buildRange(4, 8), buildRange(8, 10)];

  expect(splitRange(buildRange(3, 10), 4)).toEqual(expectedRanges);
});

it('subtracts ranges that are adjacent or extend beyond the range', () => {
  const occupiedRanges = [buildRange(0, 5), buildRange(6, 8), buildRange(8, 9), buildRange(11, 20)];

  const freeRanges = subtractRanges(buildRange(4, 12), occupiedRanges);

  expect(freeRanges).toEqual([buildRange(5, 6), buildRange(9, 11)]);
});
