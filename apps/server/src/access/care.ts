import { sql, type SqlBool } from 'kysely';
import type { ActorContext } from '../http/handler.ts';
import type { Viewer } from './actor.ts';
import { requireUnrestrictedGuardian } from './attendance.ts';
import { isChildVisible, requireChildren } from './children.ts';
import type { Predicate } from './predicate.ts';

/** Whether `viewer` is an unrestricted guardian of the `child` row. */
export function isUnrestrictedWard(viewer: Viewer): Predicate {
  return sql<SqlBool>`(${isChildVisible(viewer)} and exists (
    select from guardianship where child_id = child.id and parent_id = ${viewer.userId} and not restricted
  ))`;
}

export function requireDailyReport(context: ActorContext, childId: string): Promise<void> {
  return context.actor.role === 'parent'
    ? requireUnrestrictedGuardian(context, childId)
    : requireChildren(context, [childId]);
}
