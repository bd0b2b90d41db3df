import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import type { TimelineEntry } from '@childcare/core/reading/timelineEntry.ts';
import type { Today } from './useToday';

export type TimelineRow = { kind: 'day'; key: string; date: string } | (TimelineEntry & { key: string });

/** Puts a heading before each day's first item. Today has none, because it is the screen's title. */
export function createTimelineRows(entries: TimelineEntry[], today: Today): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let previousDate = today.date;
  for (const entry of entries) {
    const date = getCalendarDate(new Date(entry.publishedAt), today.timeZone);
    if (date < previousDate) {
      rows.push({ kind: 'day', key: date, date });
      previousDate = date;
    }
    rows.push({ ...entry, key: entry.id });
  }
  return rows;
}
