import { object, string, type InferType } from 'yup';
import { enumField } from '../api/fields.ts';
import { addCalendarDays, getCalendarDate, getInstant } from '../dates/calendarDate.ts';
import { TIME_ZONES } from '../organisation/organisation.ts';

const timeOfDayField = string()
  .required('Choose a time')
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time');

export const quietHoursSchema = object({
  startTime: timeOfDayField,
  endTime: timeOfDayField.test(
    'differsFromStartTime',
    'Choose different start and end times',
    (endTime, { parent }) => endTime !== (parent as { startTime?: string }).startTime,
  ),
  timeZone: enumField(TIME_ZONES),
});
export type QuietHours = InferType<typeof quietHoursSchema>;

/** The end of the quiet period that contains `now`, or null outside quiet hours. */
export function getQuietHoursEnd({ startTime, endTime, timeZone }: QuietHours, now: Date): Date | null {
  const today = getCalendarDate(now, timeZone);
  for (const startDate of [addCalendarDays(today, -1), today]) {
    const endDate = endTime > startTime ? startDate : addCalendarDays(startDate, 1);
    const end = getInstant(endDate, endTime, timeZone);
    if (getInstant(startDate, startTime, timeZone) <= now && now < end) {
      return end;
    }
  }
  return null;
}
