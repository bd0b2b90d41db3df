import type { PhotoConsent } from '@childcare/core/people/child.ts';
import { sql, type SqlBool } from 'kysely';
import type { ActorContext } from '../http/handler.ts';
import type { Viewer } from './actor.ts';
import { isAnyOf, requireVisibleRows, type Predicate } from './predicate.ts';

/** The strictest choice among the child's guardians. The enrolment form stands in for one who has not chosen. */
export const effectivePhotoConsent = sql<PhotoConsent>`coalesce(
  (select min(coalesce(guardianship.photo_consent, child.photo_consent)) from guardianship
   where guardianship.child_id = child.id and not guardianship.restricted),
  child.photo_consent
)`;

export function isChildVisible(viewer: Viewer): Predicate {
  switch (viewer.role) {
    case 'admin':
      return sql<SqlBool>`child.org_id = ${viewer.orgId}`;
    case 'educator':
      return sql<SqlBool>`(${isAnyOf('child.roomId', viewer.roomIds)} and not child.archived)`;
    case 'parent':
      return isAnyOf('child.id', viewer.childIds);
  }
}

export async function requireChildren({ database, actor }: ActorContext, childIds: readonly string[]): Promise<void> {
  const children = await database
    .selectFrom('child')
    .select((eb) => ['child.id', eb.parens(isChildVisible(actor)).as('isVisible')])
    .where(isAnyOf('child.id', childIds))
    .where('child.orgId', '=', actor.orgId)
    .execute();
  requireVisibleRows('childId', childIds, children);
}
