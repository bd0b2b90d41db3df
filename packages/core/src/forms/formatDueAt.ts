import { addCalendarDays, getCalendarDate } from '../dates/calendarDate.ts';
import { formatRelativeDate, formatTime } from '../dates/formatDate.ts';

/** "today 5:00 pm", "tomorrow 5:00 pm", "Friday 5:00 pm" in the coming week, and otherwise "5 Mar 5:00 pm". */
export function formatDueAt(dueAt: string, today: string, timeZone: string): string {
  const date = getCalendarDate(new Date(dueAt), timeZone);
  const time = formatTime(dueAt, timeZone);
  if (date === addCalendarDays(today, 1)) {
    return `tomorrow ${time}`;
  }
  if (date > today && date < addCalendarDays(today, 7)) {
    return `${formatTime(dueAt, timeZone, 'EEEE')} ${time}`;
  }
  const day = formatRelativeDate(date, today);
  return `${/^\d/.test(day) ? day : day.toLowerCase()} ${time}`;
}
