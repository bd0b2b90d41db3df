import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import { isDeepStrictEqual } from 'node:util';
import { canEditForm, requireForm } from '../../access/forms.ts';
import { ConflictError, ForbiddenError, InvalidInputError, NotFoundError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { assignForm, requireFormScope } from './assignForm.ts';
import { hasAnswers, lockForm, type StoredForm } from './lockForm.ts';
import { notifyGuardians } from './notifyGuardians.ts';
import { scheduleReminders } from './reminders.ts';

type SaveInput = RouteInput<'saveForm'>;

function requireFutureDueAt({ now }: ActorContext, dueAt: Date): void {
  if (dueAt <= now) {
    throw new InvalidInputError('invalid_input', `dueAt ${dueAt.toISOString()} is not in the future`, {
      dueAt: 'Choose a due time in the future',
    });
  }
}

async function lockEditableForm(context: ActorContext, formId: string): Promise<StoredForm> {
  await requireForm(context, formId);
  const form = await lockForm(context.database, formId);
  if (!form) {
    throw new NotFoundError('formId', formId);
  }
  if (!canEditForm(context.actor, form.authorId)) {
    throw new ForbiddenError(`only the author or an admin may change formId ${formId}`);
  }
  return form;
}

async function requireNoAnswers({ database }: ActorContext, formId: string): Promise<void> {
  if (await hasAnswers(database, formId)) {
    throw new ConflictError('form_frozen', `formId ${formId} has submitted answers`);
  }
}

/** Returns false when `formId` exists. */
async function insertForm(context: ActorContext, { formId, title, fields, dueAt }: SaveInput): Promise<boolean> {
  const { database, actor, now } = context;
  const values = { id: formId, orgId: actor.orgId, authorId: actor.userId, title, createdAt: now };
  const insertedRow = await database
    .insertInto('form')
    .values({ ...values, fields: JSON.stringify(fields), dueAt: new Date(dueAt) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

async function updateForm(context: ActorContext, { formId, title, fields, ...input }: SaveInput): Promise<void> {
  const { database } = context;
  const form = await lockEditableForm(context, formId);
  const dueAt = new Date(input.dueAt);
  const hasNewFields = !isDeepStrictEqual(form.fields, fields);
  if (hasNewFields) {
    await requireNoAnswers(context, formId);
  }
  await database
    .updateTable('form')
    .set({ title, dueAt, fields: JSON.stringify(fields), fieldsVersion: form.fieldsVersion + (hasNewFields ? 1 : 0) })
    .where('id', '=', formId)
    .execute();
  if (dueAt.getTime() !== form.dueAt.getTime()) {
    requireFutureDueAt(context, dueAt);
    await database
      .updateTable('formAssignment')
      .set({ status: 'pending' })
      .where('formId', '=', formId)
      .where('status', '=', 'overdue')
      .execute();
    await scheduleReminders(context, formId, dueAt);
  }
}

export async function saveForm(context: ActorContext, input: SaveInput): Promise<RouteOutput<'saveForm'>> {
  const { formId, scope, scopeIds } = input;
  const dueAt = new Date(input.dueAt);
  await requireFormScope(context, scope, scopeIds);
  const isNew = await insertForm(context, input);
  await (isNew ? scheduleReminders(context, formId, dueAt) : updateForm(context, input));

  const assignments = await assignForm(context, formId, scope, scopeIds);
  if (isNew && assignments.length === 0) {
    throw new InvalidInputError('invalid_input', 'scopeIds contain no guardian who can answer', {
      scopeIds: 'No guardian is linked to these children yet',
    });
  }
  if (assignments.length > 0) {
    requireFutureDueAt(context, dueAt);
    await notifyGuardians(context, formId, 'assigned', assignments);
  }
  return { addedAssignmentCount: assignments.length };
}

export async function deleteForm(context: ActorContext, { formId }: RouteInput<'deleteForm'>): Promise<object> {
  await lockEditableForm(context, formId);
  await requireNoAnswers(context, formId);
  await context.database.deleteFrom('form').where('id', '=', formId).execute();
  await recordAuditEvent(context, 'form.deleted', formId);
  return {};
}
