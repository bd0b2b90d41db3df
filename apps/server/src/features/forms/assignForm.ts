import type { FormScope } from '@childcare/core/forms/form.ts';
import { isChildVisible, requireChildren } from '../../access/children.ts';
import { isFormRecipient } from '../../access/forms.ts';
import { isAnyOf, requireVisibleRows } from '../../access/predicate.ts';
import { isRoomVisible } from '../../access/rooms.ts';
import { requireServices } from '../../access/services.ts';
import type { ActorContext } from '../../http/handler.ts';
import type { AssignmentRecipient } from './notifyGuardians.ts';

const SCOPE_COLUMNS: Record<FormScope, string> = { child: 'child.id', room: 'room.id', service: 'room.serviceId' };

async function requireRooms({ database, actor }: ActorContext, roomIds: readonly string[]): Promise<void> {
  const rooms = await database
    .selectFrom('room')
    .select((eb) => ['room.id', eb.parens(isRoomVisible(actor)).as('isVisible')])
    .where(isAnyOf('room.id', roomIds))
    .where('room.orgId', '=', actor.orgId)
    .execute();
  requireVisibleRows('roomId', roomIds, rooms);
}

const SCOPE_CHECKS = { child: requireChildren, room: requireRooms, service: requireServices };

export function requireFormScope(context: ActorContext, scope: FormScope, scopeIds: string[]): Promise<void> {
  return SCOPE_CHECKS[scope](context, scopeIds);
}

/** Assigns the form to each guardian of the caller's children in the scope, and returns the new assignments. */
export function assignForm(
  { database, actor, now }: ActorContext,
  formId: string,
  scope: FormScope,
  scopeIds: string[],
): Promise<AssignmentRecipient[]> {
  const recipients = database
    .selectFrom('guardianship')
    .innerJoin('child', 'child.id', 'guardianship.childId')
    .innerJoin('room', 'room.id', 'child.roomId')
    .select(['guardianship.orgId', 'guardianship.parentId', 'guardianship.childId'])
    .select((eb) => [eb.val(formId).as('formId'), eb.val(now).as('createdAt')])
    .where(isAnyOf(SCOPE_COLUMNS[scope], scopeIds))
    .where(isChildVisible(actor))
    .where(isFormRecipient);
  return database
    .insertInto('formAssignment')
    .columns(['orgId', 'parentId', 'childId', 'formId', 'createdAt'])
    .expression(recipients)
    .onConflict((conflict) => conflict.doNothing())
    .returning('parentId')
    .execute();
}
