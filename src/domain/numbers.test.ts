import { parseDecimal } from './numbers';

it.each([
  ['-12', -12],
  ['−12', -12],
  ['+12,5 ms', 12.5],
  ['12.', 12],
  ['.5', 0.5],
  ['１２．５', 12.5],
  ['٩٧٫٥', 97.5],
  ['۱۲۰', 120],
])('reads "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text, 'ms')).toBe(expectedValue);
});

it.each(['', '-', '1e2', '0x10', '1.2.3', '1 2', '12 bpm'])('reads "%s" as NaN', (text) => {
  expect(parseDecimal(text, 'ms')).toBeNaN();
});
