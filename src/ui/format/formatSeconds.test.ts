import { formatSeconds } from './formatSeconds';

it.each([
  [4.375, '4.38 s'],
  [59.999, '1:00.00'],
  [604.5, '10:04.50'],
])('formats %d seconds as "%s"', (seconds, expectedText) => {
  expect(formatSeconds(seconds, 2)).toBe(expectedText);
});
