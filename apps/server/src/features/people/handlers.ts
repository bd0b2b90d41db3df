import type { peopleRoutes } from '@childcare/core/people/routes.ts';
import { effectivePhotoConsent } from '../../access/children.ts';
import { requireRoom } from '../../access/rooms.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Handlers } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { enqueueIndexingIfRenamed } from '../privacy/indexChildDocuments.ts';

export const peopleHandlers: Handlers<typeof peopleRoutes> = {
  async listRoomChildren(context, { roomId }) {
    await requireRoom(context, roomId);
    const children = await context.database
      .selectFrom('child')
      .select(['id', 'roomId', 'firstName', 'lastName', 'preferredName', 'birthDate', 'photoConsent'])
      .select(['bookedWeekdays', 'alertText', 'notes', 'archived', effectivePhotoConsent.as('effectivePhotoConsent')])
      .where('roomId', '=', roomId)
      .where('archived', '=', false)
      .orderBy('firstName')
      .orderBy('lastName')
      .execute();
    return { children };
  },

  async saveChild(context, { childId, ...details }) {
    const { database, actor } = context;
    await enqueueIndexingIfRenamed(context, childId, details);
    await database
      .insertInto('child')
      .values({ id: childId, orgId: actor.orgId, ...details })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(details).where('child.orgId', '=', actor.orgId))
      .returning('id')
      .executeTakeFirstOrThrow(() => new NotFoundError('childId', childId));
    await recordAuditEvent(context, 'child.saved', childId, {
      roomId: details.roomId,
      photoConsent: details.photoConsent,
    });
    return {};
  },
};
