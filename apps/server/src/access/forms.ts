import { sql, type SqlBool } from 'kysely';
import type { ActorContext } from '../http/handler.ts';
import type { Viewer } from './actor.ts';
import { isChildVisible } from './children.ts';
import { requireVisibleRow, type Predicate } from './predicate.ts';

/** True for a `guardianship` row whose guardian gets forms about that child. */
export const isFormRecipient: Predicate = sql<SqlBool>`(
  not guardianship.restricted
  and exists (select from app_user where app_user.id = guardianship.parent_id and not app_user.archived)
  and exists (select from child where child.id = guardianship.child_id and not child.archived)
)`;

/** The assignment's guardian can still answer it. */
export const isAssignmentActive: Predicate = sql<SqlBool>`exists (
  select from guardianship
  where guardianship.parent_id = form_assignment.parent_id and guardianship.child_id = form_assignment.child_id
    and ${isFormRecipient}
)`;

/** A guardian sees only their own. Staff keep the answers of a guardian who has left. */
export function isAssignmentVisible(viewer: Viewer): Predicate {
  if (viewer.role === 'parent') {
    return sql<SqlBool>`(form_assignment.parent_id = ${viewer.userId} and ${isAssignmentActive})`;
  }
  return sql<SqlBool>`(
    exists (select from child where child.id = form_assignment.child_id and not child.archived and ${isChildVisible(viewer)})
    and (form_assignment.status = 'submitted' or ${isAssignmentActive})
  )`;
}

export function isFormAssignedTo(childPredicate: Predicate): Predicate {
  return sql<SqlBool>`form.id in (
    select form_id from form_assignment join child on child.id = form_assignment.child_id where ${childPredicate}
  )`;
}

/** For staff. A guardian reaches a form only through their assignment. */
export function isFormVisible(viewer: Viewer): Predicate {
  return viewer.role === 'admin'
    ? sql<SqlBool>`form.org_id = ${viewer.orgId}`
    : sql<SqlBool>`(form.author_id = ${viewer.userId} or ${isFormAssignedTo(isChildVisible(viewer))})`;
}

export function canEditForm(viewer: Viewer, authorId: string): boolean {
  return viewer.role === 'admin' || viewer.userId === authorId;
}

export async function requireForm({ database, actor }: ActorContext, formId: string): Promise<void> {
  const form = await database
    .selectFrom('form')
    .select((eb) => eb.parens(isFormVisible(actor)).as('isVisible'))
    .where('id', '=', formId)
    .where('orgId', '=', actor.orgId)
    .executeTakeFirst();
  requireVisibleRow('formId', formId, form);
}
