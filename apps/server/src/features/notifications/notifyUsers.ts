import type { NotificationKind, NotificationTarget } from '@childcare/core/notifications/notification.ts';
import { sql, type Expression } from 'kysely';
import { isAnyOf } from '../../access/predicate.ts';
import type { Context } from '../../context.ts';
import { publishEvents } from '../../realtime/publishEvent.ts';
import { deliverNotificationsJob } from './deliverNotifications.ts';

const DELIVERY_BATCH_SIZE = 100;

export interface NotificationRequest {
  kind: NotificationKind;
  target: NotificationTarget;
  /** Ids, or a query that selects one column of ids. Duplicates, archived users and the sender are left out. */
  userIds: string[] | Expression<unknown>;
  /** Named in the text. When null, the text says "Your service". */
  senderId: string | null;
  /** A user is notified at most once per key. */
  key: string;
  /** A repeated key notifies again, in place of the earlier notification. No second e-mail goes out while that is unread. */
  replacesEarlier?: boolean;
}

/** Call this inside the transaction of the write that it announces. */
export async function notifyUsers({ database, jobQueue, now }: Context, request: NotificationRequest): Promise<void> {
  const { kind, target, userIds, senderId, key, replacesEarlier } = request;
  const conflictAction = replacesEarlier
    ? sql`update set created_at = excluded.created_at, sender_id = excluded.sender_id, read_at = null, pushed_at = null,
        emailed_at = case when notification.read_at is null then notification.emailed_at end`
    : sql`nothing`;
  const { rows } = await sql<{ id: string; userId: string }>`
    insert into notification (org_id, user_id, key, kind, target_type, target_id, sender_id, created_at)
    select org_id, id, ${key}, ${kind}, ${target.type}, ${target.id}, ${senderId}::uuid, ${now} from app_user
    where ${Array.isArray(userIds) ? isAnyOf('appUser.id', userIds) : sql`app_user.id in (${userIds})`}
      and not archived and id is distinct from ${senderId}::uuid
    on conflict (user_id, key) do ${conflictAction}
    returning id, user_id
  `.execute(database);

  await publishEvents(
    database,
    rows.map(({ userId }) => ({ channel: `user:${userId}`, name: 'notifications.changed' })),
  );
  for (let offset = 0; offset < rows.length; offset += DELIVERY_BATCH_SIZE) {
    const notificationIds = rows.slice(offset, offset + DELIVERY_BATCH_SIZE).map((row) => row.id);
    await jobQueue.enqueue(database, deliverNotificationsJob, { notificationIds, targetType: target.type });
  }
}
