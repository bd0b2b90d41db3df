import { TZDate } from '@date-fns/tz';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatCount } from '../text/formatCount.ts';
import { addCalendarDays, getCalendarDate } from './calendarDate.ts';

// Dates are `yyyy-MM-dd` strings. Instants are shown in the service's time zone, not the device's.

/** "9 March 2027" */
export function formatDate(date: string): string {
  return format(parseISO(date), 'd MMMM yyyy');
}

/** "Tuesday 9 March" */
export function formatDay(date: string): string {
  return format(parseISO(date), 'EEEE d MMMM');
}

/** "Today", "Yesterday", then "5 Mar" (`short`) or "Friday 5 March" (`long`), with the year if it is not this one. */
export function formatRelativeDate(date: string, today: string, length: 'short' | 'long' = 'short'): string {
  if (date === today) {
    return 'Today';
  }
  if (date === addCalendarDays(today, -1)) {
    return 'Yesterday';
  }
  const yearPattern = date.slice(0, 4) === today.slice(0, 4) ? '' : ' yyyy';
  return format(parseISO(date), (length === 'short' ? 'd MMM' : 'EEEE d MMMM') + yearPattern);
}

/** "9:41 am" by default; `pattern` is a date-fns pattern. */
export function formatTime(instant: string | Date, timeZone: string, pattern = 'h:mm aaa'): string {
  return format(new TZDate(new Date(instant), timeZone), pattern);
}

/** "9:41 am" for an instant of today, otherwise "Yesterday" or "5 Mar". */
export function formatTimeOrDate(instant: string, today: string, timeZone: string): string {
  const date = getCalendarDate(new Date(instant), timeZone);
  return date === today ? formatTime(instant, timeZone) : formatRelativeDate(date, today);
}

/** "9:41 am" from "09:41". */
export function formatClockTime(time: string): string {
  return formatTime(`2000-01-01T${time}Z`, 'UTC');
}

/** "3 years 8 months" */
export function formatAge(birthDate: string, today: string): string {
  const monthCount = Math.max(0, differenceInMonths(parseISO(today), parseISO(birthDate)));
  const years = formatCount(Math.floor(monthCount / 12), 'year');
  const months = formatCount(monthCount % 12, 'month');
  if (monthCount < 12) {
    return months;
  }
  return monthCount % 12 === 0 ? years : `${years} ${months}`;
}

export function getGreeting(now: Date, timeZone: string): string {
  const hour = new TZDate(now, timeZone).getHours();
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}
