import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { getWeekStart, type FollowUp } from '@childcare/core/planning/followUp.ts';
import { sql, type SqlBool } from 'kysely';
import { isDocumentVisible, requireDocument } from '../../access/documents.ts';
import { isFollowUpVisible } from '../../access/followUps.ts';
import type { Predicate } from '../../access/predicate.ts';
import { requireRoom } from '../../access/rooms.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';

export function isInProgram(roomId: string, date: string): Predicate {
  const weekStart = getWeekStart(date);
  return sql<SqlBool>`(follow_up.room_id = ${roomId} and planned_on between ${weekStart} and ${addCalendarDays(weekStart, 6)})`;
}

/** Lists leave these follow-ups out. A follow-up for the whole room is not one of them. */
export const isForArchivedChildrenOnly: Predicate = sql<SqlBool>`(
  select coalesce(bool_and(child.archived), false)
  from follow_up_child join child on child.id = child_id where follow_up_id = follow_up.id
)`;

function listFollowUps({ database, actor }: ActorContext, predicate: Predicate): Promise<FollowUp[]> {
  const childIds = sql<string[]>`array(select child_id from follow_up_child where follow_up_id = follow_up.id)`;
  const outcomeIds = sql<string[]>`array(select outcome_id from follow_up_outcome where follow_up_id = follow_up.id)`;
  const sourceTitle = sql<string | null>`(
    select document.title from document where document.id = follow_up.source_doc_id and ${isDocumentVisible(actor)}
  )`;
  const docIds = sql<string[]>`array(
    select document.id from follow_up_document join document on document.id = doc_id
    where follow_up_id = follow_up.id and ${isDocumentVisible(actor)} order by document.created_at, document.id
  )`;
  return database
    .selectFrom('followUp')
    .select(['id as followUpId', 'roomId', 'sourceDocId', 'plannedOn', 'title', 'notes'])
    .select([childIds.as('childIds'), outcomeIds.as('outcomeIds'), sourceTitle.as('sourceTitle'), docIds.as('docIds')])
    .where(predicate)
    .where(isFollowUpVisible(actor))
    .where((eb) => eb.not(isForArchivedChildrenOnly))
    .orderBy(sql`planned_on, created_at, id`)
    .execute();
}

export const getProgram: Handler<'getProgram'> = async (context, { roomId, date }) => {
  await requireRoom(context, roomId);
  return { followUps: await listFollowUps(context, isInProgram(roomId, date)) };
};

export const listDocumentFollowUps: Handler<'listDocumentFollowUps'> = async (context, { docId }) => {
  await requireDocument(context, docId);
  const isRelated = sql<SqlBool>`(
    source_doc_id = ${docId} or follow_up.id = (select follow_up_id from follow_up_document where doc_id = ${docId})
  )`;
  return { followUps: await listFollowUps(context, isRelated) };
};
