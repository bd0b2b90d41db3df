import type { Role } from '@childcare/core/api/route.ts';
import { sql, type SqlBool } from 'kysely';
import type { ActorContext } from '../http/handler.ts';
import type { Viewer } from './actor.ts';
import { isAnyOf, requireVisibleRow, type Predicate } from './predicate.ts';

/** An educator assigned to one of the rooms, or a guardian of an unarchived child in one. */
export function isPersonInRooms(roomIds: string[]): Predicate {
  return sql<SqlBool>`app_user.id in (
    select educator_id from educator_room where ${isAnyOf('educatorRoom.roomId', roomIds)}
    union all
    select parent_id from guardianship join child on child.id = guardianship.child_id
    where ${isAnyOf('child.roomId', roomIds)} and not child.archived
  )`;
}

export function isPersonVisible(viewer: Viewer): Predicate {
  switch (viewer.role) {
    case 'admin':
      return sql<SqlBool>`app_user.org_id = ${viewer.orgId}`;
    case 'educator':
      return sql<SqlBool>`(
        app_user.org_id = ${viewer.orgId} and not app_user.archived
        and (app_user.role = 'admin' or ${isPersonInRooms(viewer.roomIds)})
      )`;
    case 'parent':
      return sql<SqlBool>`app_user.id = ${viewer.userId}`;
  }
}

export async function requirePerson({ database, actor }: ActorContext, userId: string): Promise<{ role: Role }> {
  const person = await database
    .selectFrom('appUser')
    .select((eb) => ['role', eb.parens(isPersonVisible(actor)).as('isVisible')])
    .where((eb) => eb.and({ id: userId, orgId: actor.orgId }))
    .executeTakeFirst();
  return requireVisibleRow('userId', userId, person);
}
