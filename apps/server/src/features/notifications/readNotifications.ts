import { idField, timestampField } from '@childcare/core/api/fields.ts';
import { getNotificationText } from '@childcare/core/notifications/notification.ts';
import { MAX_BADGE_COUNT } from '@childcare/core/notifications/routes.ts';
import { sql, type SqlBool } from 'kysely';
import { object } from 'yup';
import { createPage, decodeCursor, PAGE_SIZE } from '../../database/paging.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';
import { publishEvent } from '../../realtime/publishEvent.ts';
import { selectSubject } from './notificationTargets.ts';

const sortKeySchema = object({ createdAt: timestampField(), id: idField() });

export const listNotifications: Handler<'listNotifications'> = async ({ database, actor }, { cursor }) => {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const subject = selectSubject(actor);
  const rows = await database
    .selectFrom('notification')
    .leftJoin('appUser as sender', 'sender.id', 'notification.senderId')
    .select(['notification.id', 'kind', 'targetType', 'targetId', 'createdAt', 'readAt', 'sender.name as senderName'])
    .select(subject.$notNull().as('subject'))
    .where('userId', '=', actor.userId)
    .where(subject, 'is not', null)
    .$if(sortKey !== undefined, (query) =>
      query.where(sql<SqlBool>`(created_at, notification.id) < (${sortKey?.createdAt}, ${sortKey?.id})`),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('notification.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  const page = createPage(rows, ({ createdAt, id }) => ({ createdAt, id }));
  const items = page.items.map((row) => ({
    id: row.id,
    kind: row.kind,
    target: { type: row.targetType, id: row.targetId },
    text: getNotificationText(row.kind, row.senderName),
    subject: row.subject,
    createdAt: row.createdAt.toISOString(),
    isRead: row.readAt !== null,
  }));
  return { items, nextCursor: page.nextCursor };
};

export async function countUnreadNotifications({ database, actor }: ActorContext): Promise<number> {
  const rows = await database
    .selectFrom('notification')
    .select('id')
    .where('userId', '=', actor.userId)
    .where('readAt', 'is', null)
    .where(selectSubject(actor), 'is not', null)
    .limit(MAX_BADGE_COUNT)
    .execute();
  return rows.length;
}

/** Marks the caller's notifications about `targetId`, or all of them when it is null. */
export async function markNotificationsRead(
  { database, actor, now }: ActorContext,
  targetId: string | null,
): Promise<void> {
  const { numUpdatedRows } = await database
    .updateTable('notification')
    .set({ readAt: now })
    .where('userId', '=', actor.userId)
    .where('readAt', 'is', null)
    .$if(targetId !== null, (query) => query.where('targetId', '=', targetId))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    await publishEvent(database, { channel: `user:${actor.userId}`, name: 'notifications.changed' });
  }
}
