import { formatRelativeDate } from './formatRelativeDate';

/** A date without a zone is local, as the labels are. */
const FRIDAY_MORNING = new Date('2027-01-08T09:41');

it.each([
  ['2027-01-08T09:40:01', 'Just now'],
  ['2027-01-08T09:40', '1 min ago'],
  ['2027-01-08T08:42', '59 min ago'],
  ['2027-01-08T08:41', '1 hour ago'],
  ['2027-01-08T00:00', '9 hours ago'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-05T12:00', 'Tuesday'],
  ['2027-01-02T00:00', 'Saturday'],
  ['2027-01-01T23:59', '1 Jan'],
  ['2026-12-28T12:00', '28 Dec 2026'],
])('formats %s as "%s"', (dateText, expectedLabel) => {
  expect(formatRelativeDate(new Date(dateText), FRIDAY_MORNING)).toBe(expectedLabel);
});

it('counts minutes across midnight', () => {
  const label = formatRelativeDate(new Date('2027-01-07T23:58'), new Date('2027-01-08T00:03'));

  expect(label).toBe('5 min ago');
});

it('shows a future date as a date', () => {
  expect(formatRelativeDate(new Date('2027-01-10T12:00'), FRIDAY_MORNING)).toBe('10 Jan');
});
