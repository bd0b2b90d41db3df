import { sql, type SqlBool } from 'kysely';
import type { ActorContext } from '../http/handler.ts';
import type { Viewer } from './actor.ts';
import { isAnyOf, requireVisibleRows, type Predicate } from './predicate.ts';
import { isRoomVisible } from './rooms.ts';

function isServiceVisible(viewer: Viewer): Predicate {
  return viewer.role === 'admin'
    ? sql<SqlBool>`service.org_id = ${viewer.orgId}`
    : sql<SqlBool>`service.id in (select service_id from room where ${isRoomVisible(viewer)})`;
}

export async function requireServices({ database, actor }: ActorContext, serviceIds: readonly string[]): Promise<void> {
  const services = await database
    .selectFrom('service')
    .select((eb) => ['service.id', eb.parens(isServiceVisible(actor)).as('isVisible')])
    .where(isAnyOf('service.id', serviceIds))
    .where('service.orgId', '=', actor.orgId)
    .execute();
  requireVisibleRows('serviceId', serviceIds, services);
}
