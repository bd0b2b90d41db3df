import type { Context } from '../../context.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';

export interface AssignmentRecipient {
  parentId: string;
}

type FormEvent = 'assigned' | 'due_soon' | 'due' | 'manual_reminder';

/** A guardian of several of the children gets one notification. */
export async function notifyGuardians(
  context: Context,
  formId: string,
  event: FormEvent,
  assignments: AssignmentRecipient[],
): Promise<void> {
  const { authorId } = await context.database
    .selectFrom('form')
    .select('authorId')
    .where('id', '=', formId)
    .executeTakeFirstOrThrow();
  await notifyUsers(context, {
    kind: event === 'assigned' ? 'form' : 'reminder',
    target: { type: 'form', id: formId },
    userIds: assignments.map((assignment) => assignment.parentId),
    senderId: authorId,
    key: `form:${event}:${formId}`,
    // These two can recur: a form is sent on to a sibling, or staff remind again.
    replacesEarlier: event === 'assigned' || event === 'manual_reminder',
  });
}
