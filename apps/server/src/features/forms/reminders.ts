import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import { subHours } from 'date-fns/subHours';
import type { UpdateQueryBuilder } from 'kysely';
import { isAssignmentActive, isAssignmentVisible, requireForm } from '../../access/forms.ts';
import type { Context } from '../../context.ts';
import type { Tables } from '../../database/database.ts';
import type { ActorContext } from '../../http/handler.ts';
import type { Job } from '../../jobs/jobQueue.ts';
import { lockForm } from './lockForm.ts';
import { notifyGuardians, type AssignmentRecipient } from './notifyGuardians.ts';

const ADVANCE_REMINDER_HOURS = 48;
const MIN_MANUAL_REMINDER_INTERVAL_HOURS = 1;

interface ReminderData {
  formId: string;
  /** The due time that the job was scheduled for. The job does nothing if the form now has another. */
  dueAt: string;
}

function markReminded(
  { database, now }: Context,
  formId: string,
): UpdateQueryBuilder<Tables, 'formAssignment', 'formAssignment', AssignmentRecipient> {
  return database
    .updateTable('formAssignment')
    .set({ remindedAt: now })
    .where('formId', '=', formId)
    .where('status', '<>', 'submitted')
    .where(isAssignmentActive)
    .returning('parentId');
}

/** Each reminder's flag and its notification commit together, so a repeated or concurrent job sends nothing. */
function createReminderJob(
  name: string,
  remind: (context: Context, formId: string, dueAt: Date) => Promise<void>,
): Job<ReminderData> {
  return {
    name,
    run: (context, { formId, dueAt }) =>
      context.database.transaction().execute(async (database) => {
        const form = await lockForm(database, formId);
        if (form?.dueAt.toISOString() === dueAt) {
          await remind({ ...context, database }, formId, form.dueAt);
        }
      }),
  };
}

export const sendAdvanceReminderJob = createReminderJob(
  'send-advance-form-reminder',
  async (context, formId, dueAt) => {
    // After an outage that lasted past dueAt, the due reminder is enough.
    if (context.now >= dueAt) {
      return;
    }
    const assignments = await markReminded(context, formId)
      .set({ hasAdvanceReminder: true })
      .where('hasAdvanceReminder', '=', false)
      .where('createdAt', '<=', subHours(dueAt, ADVANCE_REMINDER_HOURS))
      .execute();
    await notifyGuardians(context, formId, 'due_soon', assignments);
  },
);

export const markFormOverdueJob = createReminderJob('mark-form-overdue', async (context, formId) => {
  await context.database
    .updateTable('formAssignment')
    .set({ status: 'overdue' })
    .where('formId', '=', formId)
    .where('status', '=', 'pending')
    .execute();
  const assignments = await markReminded(context, formId)
    .set({ hasDueReminder: true })
    .where('hasDueReminder', '=', false)
    .execute();
  await notifyGuardians(context, formId, 'due', assignments);
});

export async function scheduleReminders(
  { database, jobQueue, now }: Context,
  formId: string,
  dueAt: Date,
): Promise<void> {
  const data = { formId, dueAt: dueAt.toISOString() };
  const advanceReminderAt = subHours(dueAt, ADVANCE_REMINDER_HOURS);
  if (advanceReminderAt >= now) {
    await jobQueue.enqueue(database, sendAdvanceReminderJob, data, advanceReminderAt);
  }
  await jobQueue.enqueue(database, markFormOverdueJob, data, dueAt);
}

export async function sendFormReminder(
  context: ActorContext,
  { formId }: RouteInput<'sendFormReminder'>,
): Promise<RouteOutput<'sendFormReminder'>> {
  await requireForm(context, formId);
  await lockForm(context.database, formId);
  const remindedBefore = subHours(context.now, MIN_MANUAL_REMINDER_INTERVAL_HOURS);
  const assignments = await markReminded(context, formId)
    .where(isAssignmentVisible(context.actor))
    .where((eb) => eb.or([eb('remindedAt', 'is', null), eb('remindedAt', '<=', remindedBefore)]))
    .execute();
  await notifyGuardians(context, formId, 'manual_reminder', assignments);
  return { remindedParentCount: new Set(assignments.map((assignment) => assignment.parentId)).size };
}
