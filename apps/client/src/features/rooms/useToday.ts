import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { useProfile } from '../../app/contexts';
import { useNow } from '../../app/useNow';
import { getTimeZone } from './serviceDetails';

/** Today's date at the room's service. */
export function useToday(roomId?: string | null): string {
  return getCalendarDate(useNow(), getTimeZone(useProfile(), roomId));
}
