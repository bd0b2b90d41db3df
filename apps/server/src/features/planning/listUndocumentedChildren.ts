import { addCalendarDays, getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { sql, type SqlBool } from 'kysely';
import { requireRoom } from '../../access/rooms.ts';
import type { Handler } from '../../http/handler.ts';

const RECENT_DAY_COUNT = 14;

/** A daily update tags the whole room and parent input is the family's, so neither shows that staff observed a child. */
export const listUndocumentedChildren: Handler<'listUndocumentedChildren'> = async (context, { roomId }) => {
  const { timeZone } = await requireRoom(context, roomId);
  const fromDate = addCalendarDays(getCalendarDate(context.now, timeZone), 1 - RECENT_DAY_COUNT);
  const hasAttended = sql<SqlBool>`exists (select from attendance where child_id = child.id and date >= ${fromDate} and not absent)`;
  const isDocumented = sql<SqlBool>`exists (
    select from document_child join document on document.id = doc_id
    where child_id = child.id and occurred_on >= ${fromDate} and status <> 'archived'
      and type in ('learning_story', 'observation', 'reflection')
  )`;
  const children = await context.database
    .selectFrom('child')
    .select('id')
    .where('roomId', '=', roomId)
    .where('archived', '=', false)
    .where(hasAttended)
    .where((eb) => eb.not(isDocumented))
    .execute();
  return { childIds: children.map(({ id }) => id) };
};
