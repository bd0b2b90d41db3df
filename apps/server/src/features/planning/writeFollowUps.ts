import type { FollowUpInput } from '@childcare/core/planning/followUp.ts';
import { requireChildren } from '../../access/children.ts';
import { requireDocument } from '../../access/documents.ts';
import { requireFollowUp } from '../../access/followUps.ts';
import { isAnyOf } from '../../access/predicate.ts';
import { requireRoom } from '../../access/rooms.ts';
import { InvalidInputError } from '../../http/errors.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';
import { createProgramRedactor } from './programRedaction.ts';

/** Checks only the added children, so that a follow-up stays editable after one has moved rooms. */
async function replaceChildren(context: ActorContext, { followUpId, childIds }: FollowUpInput): Promise<void> {
  const { database, actor } = context;
  const removedRows = await database
    .deleteFrom('followUpChild')
    .where('followUpId', '=', followUpId)
    .returning('childId')
    .execute();
  await requireChildren(
    context,
    childIds.filter((childId) => !removedRows.some((row) => row.childId === childId)),
  );
  if (childIds.length > 0) {
    const rows = childIds.map((childId) => ({ orgId: actor.orgId, followUpId, childId }));
    await database.insertInto('followUpChild').values(rows).execute();
  }
}

/** Drops an outcome that an admin deleted while the educator was offline, so that the save still syncs. */
async function replaceOutcomes(
  { database, actor }: ActorContext,
  { followUpId, outcomeIds }: FollowUpInput,
): Promise<void> {
  await database.deleteFrom('followUpOutcome').where('followUpId', '=', followUpId).execute();
  const rows = database
    .selectFrom('outcome')
    .select((eb) => ['orgId', eb.cast(eb.val(followUpId), 'uuid').as('followUpId'), 'id'])
    .where('orgId', '=', actor.orgId)
    .where(isAnyOf('id', outcomeIds));
  await database.insertInto('followUpOutcome').columns(['orgId', 'followUpId', 'outcomeId']).expression(rows).execute();
}

export const saveFollowUp: Handler<'saveFollowUp'> = async (context, input) => {
  const { database, actor, now } = context;
  const { followUpId: id, plannedOn, title, notes } = input;
  const isStored = await database.selectFrom('followUp').select('id').where('id', '=', id).executeTakeFirst();
  if (!isStored) {
    await requireRoom(context, input.roomId);
    await requireDocument(context, input.sourceDocId);
  }
  const { roomId, sourceDocId } = isStored ? await requireFollowUp(context, id) : input;
  const redact = await createProgramRedactor(context, roomId, input.childIds);
  const details = { plannedOn, title, notes, redactedTitle: redact(title), redactedNotes: redact(notes) };
  if (isStored) {
    await database.updateTable('followUp').set(details).where('id', '=', id).execute();
  } else {
    const values = { ...details, id, orgId: actor.orgId, roomId, sourceDocId, createdAt: now };
    await database.insertInto('followUp').values(values).execute();
  }
  await replaceChildren(context, input);
  await replaceOutcomes(context, input);
  return {};
};

export const deleteFollowUp: Handler<'deleteFollowUp'> = async (context, { followUpId }) => {
  await requireFollowUp(context, followUpId);
  await context.database.deleteFrom('followUp').where('id', '=', followUpId).execute();
  return {};
};

export const linkFollowUpDocument: Handler<'linkFollowUpDocument'> = async (context, { followUpId, docId }) => {
  const { sourceDocId } = await requireFollowUp(context, followUpId);
  await requireDocument(context, docId);
  if (docId === sourceDocId) {
    throw new InvalidInputError('invalid_input', `docId ${docId} is the source of followUpId ${followUpId}`);
  }
  await context.database
    .insertInto('followUpDocument')
    .values({ orgId: context.actor.orgId, followUpId, docId })
    .onConflict((conflict) => conflict.column('docId').doUpdateSet({ followUpId }))
    .execute();
  return {};
};
