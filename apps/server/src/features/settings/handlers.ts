import type { settingsRoutes } from '@childcare/core/settings/routes.ts';
import { ForbiddenError, NotFoundError } from '../../http/errors.ts';
import type { Handlers } from '../../http/handler.ts';
import { setPassword } from '../accounts/accounts.ts';
import { listAuditEvents } from '../audit/listAuditEvents.ts';
import { closeAccount } from './closeAccount.ts';
import { runWithCurrentPassword } from './runWithCurrentPassword.ts';

export const settingsHandlers: Handlers<typeof settingsRoutes> = {
  listAuditEvents,

  closeAccount: (context, { currentPassword }) => runWithCurrentPassword(context, currentPassword, closeAccount),

  async updateProfile({ database, actor }, { name, phone }) {
    await database.updateTable('appUser').set({ name, phone }).where('id', '=', actor.userId).execute();
    return {};
  },

  changePassword: (outerContext, { currentPassword, newPassword }) =>
    runWithCurrentPassword(outerContext, currentPassword, (context) =>
      setPassword(context, context.actor.accountId, newPassword, context.actor.sessionId),
    ),

  async listSessions({ database, actor }) {
    const sessions = await database
      .selectFrom('session')
      .innerJoin('appUser', 'appUser.id', 'session.userId')
      .select(['session.id', 'deviceName', 'refreshedAt'])
      .where('accountId', '=', actor.accountId)
      .orderBy('refreshedAt', 'desc')
      .execute();
    return {
      sessions: sessions.map(({ id, deviceName, refreshedAt }) => ({
        id,
        deviceName,
        lastUsedAt: refreshedAt.toISOString(),
        isCurrent: id === actor.sessionId,
      })),
    };
  },

  async revokeSession({ database, actor }, { sessionId }) {
    const session = await database
      .selectFrom('session')
      .innerJoin('appUser', 'appUser.id', 'session.userId')
      .select(['accountId', 'appUser.orgId'])
      .where('session.id', '=', sessionId)
      .executeTakeFirst();
    if (session?.accountId !== actor.accountId) {
      throw session?.orgId === actor.orgId
        ? new ForbiddenError(`sessionId ${sessionId} belongs to another account`)
        : new NotFoundError('sessionId', sessionId);
    }
    await database.deleteFrom('session').where('id', '=', sessionId).execute();
    return {};
  },
};
