import { getFullName, getShortName } from '@childcare/core/people/child.ts';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../context.ts';
import type { Viewer } from './actor.ts';
import { isChildVisible } from './children.ts';
import { requireVisibleRow, type Predicate } from './predicate.ts';

export interface PortfolioSubject {
  childId: string;
  shortName: string;
  fullName: string;
  serviceName: string;
  /** The guardian whose view of each document the portfolio prints. */
  family: Viewer;
}

/** Matches a `child` row whose portfolio is on offer to `viewer` at `instant`. */
export function isPortfolioOffered(viewer: Viewer, instant: Date | Expression<Date>): Predicate {
  return sql<SqlBool>`child.id in (
    select child_id from guardianship join portfolio_offer using (child_id)
    where parent_id = ${viewer.userId} and expires_at > ${instant}
  )`;
}

/** Staff export as a guardian of this child alone, who has written no posts from home. */
export async function requirePortfolioSubject(
  { database, now }: Context,
  viewer: Viewer,
  childId: string,
): Promise<PortfolioSubject> {
  const row = await database
    .selectFrom('child')
    .innerJoin('room', 'room.id', 'child.roomId')
    .innerJoin('service', 'service.id', 'room.serviceId')
    .select(['firstName', 'lastName', 'preferredName', 'service.name as serviceName'])
    .select((eb) => eb.or([isChildVisible(viewer), isPortfolioOffered(viewer, now)]).as('isVisible'))
    .where('child.id', '=', childId)
    .where('child.orgId', '=', viewer.orgId)
    .executeTakeFirst();
  const child = requireVisibleRow('childId', childId, row);
  const { userId, orgId } = viewer;
  const childIds = viewer.role === 'parent' ? [...viewer.childIds, childId] : [childId];
  return {
    childId,
    shortName: getShortName(child),
    fullName: getFullName(child),
    serviceName: child.serviceName,
    family: { userId, orgId, role: 'parent', roomIds: [], childIds },
  };
}
