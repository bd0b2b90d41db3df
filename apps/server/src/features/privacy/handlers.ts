import type { privacyRoutes } from '@childcare/core/privacy/routes.ts';
import { requireRoom } from '../../access/rooms.ts';
import type { Handlers } from '../../http/handler.ts';
import { listServiceChildNames } from './listServiceChildNames.ts';

export const privacyHandlers: Handlers<typeof privacyRoutes> = {
  async listNameCandidates(context, { roomId }) {
    await requireRoom(context, roomId);
    return { children: await listServiceChildNames(context.database, context.actor.orgId, [roomId]) };
  },
};
