import type { organisationRoutes } from '@childcare/core/organisation/routes.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Handlers } from '../../http/handler.ts';

export const organisationHandlers: Handlers<typeof organisationRoutes> = {
  async saveService({ database, actor }, { serviceId, ...details }) {
    await database
      .insertInto('service')
      .values({ id: serviceId, orgId: actor.orgId, ...details })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(details).where('service.orgId', '=', actor.orgId))
      .returning('id')
      .executeTakeFirstOrThrow(() => new NotFoundError('serviceId', serviceId));
    return {};
  },

  async saveRoom({ database, actor }, { roomId, ...details }) {
    await database
      .insertInto('room')
      .values({ id: roomId, orgId: actor.orgId, ...details })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(details).where('room.orgId', '=', actor.orgId))
      .returning('id')
      .executeTakeFirstOrThrow(() => new NotFoundError('roomId', roomId));
    return {};
  },
};
