import type { Role } from '@childcare/core/api/route.ts';
import type { NotificationKind, NotificationTargetType } from '@childcare/core/notifications/notification.ts';
import type { QuietHours } from '@childcare/core/notifications/quietHours.ts';
import { sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { listViewers } from '../../access/actor.ts';
import { isAnyOf } from '../../access/predicate.ts';
import type { Context } from '../../context.ts';
import { NOTIFICATION_TARGETS } from './notificationTargets.ts';

export interface DeliveryBatch {
  notificationIds: string[];
  targetType: NotificationTargetType;
}

export interface Delivery {
  id: string;
  kind: NotificationKind;
  targetType: NotificationTargetType;
  targetId: string;
  emailedAt: Date | null;
  userId: string;
  userName: string;
  role: Role;
  email: string;
  senderName: string | null;
  organisationName: string;
  quietHours: QuietHours | null;
  devices: { sessionId: string; token: string }[];
}

/** The notifications of the batch that are unread, unmuted, not yet pushed, and whose target the user can still open. */
export async function listDeliveries(
  context: Context,
  { notificationIds, targetType }: DeliveryBatch,
): Promise<Delivery[]> {
  const pendingNotifications = context.database
    .selectFrom('notification')
    .where(isAnyOf('notification.id', notificationIds))
    .where('readAt', 'is', null)
    .where('pushedAt', 'is', null);
  const recipients = await pendingNotifications.select('userId').execute();
  const viewers = await listViewers(
    context,
    recipients.map((recipient) => recipient.userId),
  );
  const { selectSubject } = NOTIFICATION_TARGETS[targetType];
  const accessChecks = viewers.map(
    (viewer) => sql<SqlBool>`(notification.user_id = ${viewer.userId} and (${selectSubject(viewer)}) is not null)`,
  );

  return pendingNotifications
    .innerJoin('appUser as recipient', 'recipient.id', 'notification.userId')
    .innerJoin('account', 'account.id', 'recipient.accountId')
    .innerJoin('organisation', 'organisation.id', 'notification.orgId')
    .leftJoin('appUser as sender', 'sender.id', 'notification.senderId')
    .leftJoin('notificationSetting', 'notificationSetting.userId', 'notification.userId')
    .select(['notification.id', 'kind', 'targetType', 'targetId', 'emailedAt', 'notification.userId'])
    .select(['recipient.name as userName', 'recipient.role', 'email', 'quietHours'])
    .select(['sender.name as senderName', 'organisation.name as organisationName'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('pushToken')
          .innerJoin('session', 'session.id', 'pushToken.sessionId')
          .select(['sessionId', 'token'])
          .distinctOn('token')
          .whereRef('session.userId', '=', 'notification.userId'),
      ).as('devices'),
    )
    .where('recipient.joinedAt', 'is not', null)
    .where(sql<SqlBool>`not notification.kind = any(coalesce(muted_kinds, '{}'))`)
    .where((eb) => eb.or(accessChecks))
    .execute();
}
