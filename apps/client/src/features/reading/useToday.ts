import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { useProfile } from '../../app/contexts';
import { useNow } from '../../app/useNow';
import { getTimeZone } from '../rooms/serviceDetails';

export interface Today {
  /** `yyyy-MM-dd` in `timeZone`. */
  date: string;
  timeZone: string;
}

export function useToday(): Today {
  const timeZone = getTimeZone(useProfile());
  return { date: getCalendarDate(useNow(), timeZone), timeZone };
}
