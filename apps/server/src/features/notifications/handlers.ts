import type { notificationRoutes } from '@childcare/core/notifications/routes.ts';
import type { Handlers } from '../../http/handler.ts';
import { countUnreadMessages } from '../messages/readMessages.ts';
import { setPushToken } from './pushTokens.ts';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './readNotifications.ts';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications,
  setPushToken,

  async getUnreadCounts(context) {
    return {
      notificationCount: await countUnreadNotifications(context),
      messageCount: await countUnreadMessages(context),
    };
  },
  async markNotificationsRead(context, { targetId }) {
    await markNotificationsRead(context, targetId);
    return {};
  },
  async getNotificationSettings({ database, actor }) {
    const settings = await database
      .selectFrom('notificationSetting')
      .select(['mutedKinds', 'quietHours'])
      .where('userId', '=', actor.userId)
      .executeTakeFirst();
    return settings ?? { mutedKinds: [], quietHours: null };
  },
  async saveNotificationSettings({ database, actor }, { mutedKinds, quietHours }) {
    const values = { mutedKinds, quietHours: quietHours && JSON.stringify(quietHours) };
    await database
      .insertInto('notificationSetting')
      .values({ orgId: actor.orgId, userId: actor.userId, ...values })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
      .execute();
    return {};
  },
};
