import { sql, type SqlBool } from 'kysely';
import type { ActorContext } from '../http/handler.ts';
import type { Viewer } from './actor.ts';
import { isAnyOf, requireVisibleRow, type Predicate } from './predicate.ts';

export interface VisibleRoom {
  id: string;
  serviceId: string;
  timeZone: string;
}

export function isRoomVisible(viewer: Viewer): Predicate {
  switch (viewer.role) {
    case 'admin':
      return sql<SqlBool>`room.org_id = ${viewer.orgId}`;
    case 'educator':
      return isAnyOf('room.id', viewer.roomIds);
    case 'parent':
      return sql<SqlBool>`room.id in (select room_id from child where ${isAnyOf('child.id', viewer.childIds)})`;
  }
}

export async function requireRoom({ database, actor }: ActorContext, roomId: string): Promise<VisibleRoom> {
  const room = await database
    .selectFrom('room')
    .innerJoin('service', 'service.id', 'room.serviceId')
    .select((eb) => ['room.id', 'room.serviceId', 'service.timeZone', eb.parens(isRoomVisible(actor)).as('isVisible')])
    .where('room.id', '=', roomId)
    .where('room.orgId', '=', actor.orgId)
    .executeTakeFirst();
  return requireVisibleRow('roomId', roomId, room);
}
