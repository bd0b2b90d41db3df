import { formatDate } from '@childcare/core/dates/formatDate.ts';
import { getRetentionEnd, isSameName } from '@childcare/core/ownership/deletion.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import { requireChildren } from '../../access/children.ts';
import { requireDocument } from '../../access/documents.ts';
import { ConflictError, InvalidInputError } from '../../http/errors.ts';
import type { Handler } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { deleteDocument } from '../documents/deleteDocument.ts';
import { deleteChildJob } from './deleteChildJob.ts';
import { deleteOrganisationJob } from './deleteOrganisationJob.ts';

function requireConfirmation(confirmationName: string, name: string): void {
  if (!isSameName(confirmationName, name)) {
    throw new InvalidInputError('invalid_input', 'confirmationName does not match', {
      confirmationName: 'That doesn’t match the name',
    });
  }
}

export const getChildRetention = (async (context, { childId }) => {
  await requireChildren(context, [childId]);
  const lastDay = await context.database
    .selectFrom('attendance')
    .select('date')
    .where('childId', '=', childId)
    .where('signInAt', 'is not', null)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  const retainUntil = lastDay && getRetentionEnd(lastDay.date);
  return { retainUntil: retainUntil && context.now < new Date(retainUntil) ? retainUntil : null };
}) satisfies Handler<'getChildRetention'>;

export const deleteChild: Handler<'deleteChild'> = async (context, { childId, confirmationName, reason }) => {
  const { retainUntil } = await getChildRetention(context, { childId });
  const child = await context.database
    .selectFrom('child')
    .selectAll()
    .where('id', '=', childId)
    .executeTakeFirstOrThrow();
  if (!child.archived) {
    throw new ConflictError('not_archived', `childId ${childId} is not archived`);
  }
  requireConfirmation(confirmationName, getFullName(child));
  if (retainUntil !== null && reason === '') {
    throw new InvalidInputError('invalid_input', `reason is required before ${retainUntil}`, {
      reason: `Give a reason for deleting before ${formatDate(retainUntil)}`,
    });
  }
  await recordAuditEvent(context, 'child.deleted', childId, { retainUntil, reason });
  await context.jobQueue.enqueue(context.database, deleteChildJob, { childId });
  return {};
};

export const deleteArchivedDocument: Handler<'deleteArchivedDocument'> = async (context, { docId }) => {
  if ((await requireDocument(context, docId)).status !== 'archived') {
    throw new ConflictError('not_archived', `docId ${docId} is not archived`);
  }
  await deleteDocument(context, docId);
  return {};
};

export const deleteOrganisation: Handler<'deleteOrganisation'> = async (
  { database, jobQueue, actor: { orgId } },
  { confirmationName },
) => {
  const organisation = await database
    .selectFrom('organisation')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  requireConfirmation(confirmationName, organisation.name);
  if (organisation.billingReference !== null && organisation.subscriptionStatus !== 'canceled') {
    throw new ConflictError(
      'subscription_not_canceled',
      `subscriptionStatus ${organisation.subscriptionStatus} would still be billed`,
    );
  }
  await database.updateTable('appUser').set({ archived: true }).where('orgId', '=', orgId).execute();
  await jobQueue.enqueue(database, deleteOrganisationJob, { orgId });
  return {};
};
