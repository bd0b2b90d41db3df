import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const DATE_FORMAT = 'yyyy-MM-dd';

/** The `yyyy-MM-dd` date on which `instant` falls in `timeZone`. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  return lightFormat(new TZDate(instant, timeZone), DATE_FORMAT);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), DATE_FORMAT);
}

/** The instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date`. */
export function getInstant(date: string, time: string, timeZone: string): Date {
  const day = parseISO(date);
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return new Date(new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), hour, minute, timeZone).getTime());
}
