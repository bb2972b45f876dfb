import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { formatCount } from './formatCount';

/** "Just now", "5 min ago", "3 hours ago", "Yesterday", "Tuesday", "28 Dec" or "28 Dec 2026". */
export function formatRelativeDate(date: Date, currentDate: Date): string {
  const ageMinutes = differenceInMinutes(currentDate, date);
  const ageDays = differenceInCalendarDays(currentDate, date);
  // The age is negative after the phone's clock has been set back.
  if (ageMinutes < 0 || ageDays >= 7) {
    return format(date, isSameYear(date, currentDate) ? 'd MMM' : 'd MMM yyyy');
  }
  if (ageMinutes === 0) return 'Just now';
  if (ageMinutes < 60) return `${ageMinutes} min ago`;
  if (ageDays === 0) return `${formatCount(Math.floor(ageMinutes / 60), 'hour')} ago`;
  return ageDays === 1 ? 'Yesterday' : format(date, 'EEEE');
}
