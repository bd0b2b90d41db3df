import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { ActorContext } from '../http/handler.ts';
import type { Viewer } from './actor.ts';
import { requireVisibleRow, type Predicate } from './predicate.ts';
import { isRoomVisible } from './rooms.ts';

/** The ids of the matching rooms, of their services and of their organisation: every scope that reaches them. */
export function selectScopeIds(roomPredicate: Predicate): RawBuilder<string[]> {
  return sql<string[]>`array(
    select distinct unnest(array[room.id, room.service_id, room.org_id]) from room where ${roomPredicate}
  )`;
}

export function reachesRooms(roomPredicate: Predicate): Predicate {
  return sql<SqlBool>`notice.scope_id = any(${selectScopeIds(roomPredicate)})`;
}

export function isNoticeVisible(viewer: Viewer): Predicate {
  const isInOrganisation = sql`notice.org_id = ${viewer.orgId}`;
  const reachesOwnRooms = reachesRooms(isRoomVisible(viewer));
  switch (viewer.role) {
    case 'admin':
      return sql<SqlBool>`${isInOrganisation}`;
    case 'educator':
      return sql<SqlBool>`(${isInOrganisation} and (notice.scope = 'org' or ${reachesOwnRooms}))`;
    case 'parent':
      return sql<SqlBool>`(${isInOrganisation} and notice.withdrawn_at is null and ${reachesOwnRooms})`;
  }
}

/** True for an `app_user` row that can read a notice posted to `scopeId`. */
export function isNoticeRecipient(orgId: string, scopeId: string): Predicate {
  return sql<SqlBool>`(not app_user.archived and app_user.id in (
    select guardianship.parent_id from room
    join child on child.room_id = room.id and not child.archived
    join guardianship on guardianship.child_id = child.id
    where room.org_id = ${orgId} and ${scopeId} in (room.id, room.service_id, room.org_id)
  ))`;
}

export function canEditNotice(viewer: Viewer, authorId: string): boolean {
  return viewer.role === 'admin' || viewer.userId === authorId;
}

export async function requireNotice(
  { database, actor }: ActorContext,
  noticeId: string,
): Promise<{ authorId: string }> {
  const notice = await database
    .selectFrom('notice')
    .select((eb) => ['authorId', eb.parens(isNoticeVisible(actor)).as('isVisible')])
    .where('id', '=', noticeId)
    .where('orgId', '=', actor.orgId)
    .executeTakeFirst();
  return requireVisibleRow('noticeId', noticeId, notice);
}
