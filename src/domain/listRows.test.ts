import { listRows } from './listRows';

it('returns the same array for a frozen record', () => {
  const rowsById = Object.freeze({ first: 1 });

  expect(listRows(rowsById)).toBe(listRows(rowsById));
});

it('lists a row that was added to a mutable record after an earlier call', () => {
  const rowsById = { first: 1 };
  listRows(rowsById);

  Object.assign(rowsById, { second: 2 });

  expect(listRows(rowsById)).toEqual([1, 2]);
});
