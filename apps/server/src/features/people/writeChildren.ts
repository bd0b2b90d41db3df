import { requireChildren } from '../../access/children.ts';
import { isAnyOf } from '../../access/predicate.ts';
import { requireRoom } from '../../access/rooms.ts';
import { requireSubscription } from '../../access/routePolicy.ts';
import { ForbiddenError, NotFoundError } from '../../http/errors.ts';
import type { Handler } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { setPortfolioOffer } from '../portfolio/portfolioOffers.ts';
import { enqueueIndexingIfRenamed } from '../privacy/indexChildDocuments.ts';

export const saveChild: Handler<'saveChild'> = async (context, { childId, ...input }) => {
  const { database, actor } = context;
  const details = { ...input, preferredName: input.preferredName || null };
  await enqueueIndexingIfRenamed(context, childId, details);
  const previous = await database
    .selectFrom('child')
    .select('photoConsent')
    .where('id', '=', childId)
    .forUpdate()
    .executeTakeFirst();
  await database
    .insertInto('child')
    .values({ id: childId, orgId: actor.orgId, ...details })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(details).where('child.orgId', '=', actor.orgId))
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('childId', childId));

  if (previous && previous.photoConsent !== details.photoConsent) {
    // A newly recorded form overrides guardians' more permissive choices, and they are asked again.
    await database
      .updateTable('guardianship')
      .set({ photoConsent: null })
      .where('childId', '=', childId)
      .where('photoConsent', '>', details.photoConsent)
      .execute();
  }
  await recordAuditEvent(context, 'child.saved', childId, {
    roomId: details.roomId,
    photoConsent: details.photoConsent,
  });
  return {};
};

export const setChildArchived: Handler<'setChildArchived'> = async (
  context,
  { childId, archived, offersPortfolio },
) => {
  if (!archived) {
    requireSubscription(context.actor, 'write');
  }
  await requireChildren(context, [childId]);
  await context.database.updateTable('child').set({ archived }).where('id', '=', childId).execute();
  await setPortfolioOffer(context, childId, archived && offersPortfolio === true);
  await recordAuditEvent(context, archived ? 'child.archived' : 'child.restored', childId);
  return {};
};

export const setPhotoConsent: Handler<'setPhotoConsent'> = async (context, { childId, photoConsent }) => {
  await requireChildren(context, [childId]);
  await context.database
    .updateTable('guardianship')
    .set({ photoConsent })
    .where((eb) => eb.and({ childId, parentId: context.actor.userId, restricted: false }))
    .returning('childId')
    .executeTakeFirstOrThrow(() => new ForbiddenError(`the caller is a restricted guardian of childId ${childId}`));
  await recordAuditEvent(context, 'consent.changed', childId, { photoConsent });
  return {};
};

export const moveChildren: Handler<'moveChildren'> = async (context, { roomId, childIds }) => {
  await requireRoom(context, roomId);
  await requireChildren(context, childIds);
  await context.database.updateTable('child').set({ roomId }).where(isAnyOf('id', childIds)).execute();
  for (const childId of childIds) {
    await recordAuditEvent(context, 'child.moved', childId, { roomId });
  }
  return {};
};
