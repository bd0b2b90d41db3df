import { sql, type SqlBool } from 'kysely';
import type { ActorContext } from '../http/handler.ts';
import type { Viewer } from './actor.ts';
import { requireVisibleRow, type Predicate } from './predicate.ts';
import { isRoomVisible } from './rooms.ts';

/** For staff, who share the follow-ups of their rooms. */
export function isFollowUpVisible(viewer: Viewer): Predicate {
  return sql<SqlBool>`exists (select from room where room.id = follow_up.room_id and ${isRoomVisible(viewer)})`;
}

/** Also locks the row, so that concurrent writes apply one after the other. */
export async function requireFollowUp(
  { database, actor }: ActorContext,
  followUpId: string,
): Promise<{ roomId: string; sourceDocId: string }> {
  const followUp = await database
    .selectFrom('followUp')
    .select((eb) => ['roomId', 'sourceDocId', eb.parens(isFollowUpVisible(actor)).as('isVisible')])
    .where('id', '=', followUpId)
    .where('orgId', '=', actor.orgId)
    .forUpdate()
    .executeTakeFirst();
  return requireVisibleRow('followUpId', followUpId, followUp);
}
