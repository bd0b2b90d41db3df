import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import type { TimelineItem } from '@childcare/core/reading/documentView.ts';
import type { Today } from './useToday';

export type TimelineRow =
  { kind: 'day'; key: string; date: string } | { kind: 'document'; key: string; document: TimelineItem };

/** Puts a heading before each day's first item. Today has none, because it is the screen's title. */
export function createTimelineRows(documents: TimelineItem[], today: Today): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let previousDate = today.date;
  for (const document of documents) {
    const date = getCalendarDate(new Date(document.publishedAt), today.timeZone);
    if (date < previousDate) {
      rows.push({ kind: 'day', key: date, date });
      previousDate = date;
    }
    rows.push({ kind: 'document', key: document.id, document });
  }
  return rows;
}
