import type { RouteInput } from '@childcare/core/api/routes.ts';
import type { NoticeContent } from '@childcare/core/notices/notice.ts';
import { canEditNotice, requireNotice } from '../../access/notices.ts';
import { requireRoom } from '../../access/rooms.ts';
import { requireServices } from '../../access/services.ts';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { markNotificationsRead } from '../notifications/readNotifications.ts';
import { notifyNoticeRecipients } from './notifyNoticeRecipients.ts';

async function requireNoticeScope(context: ActorContext, { scope, scopeId }: NoticeContent): Promise<void> {
  if (scope === 'room') {
    await requireRoom(context, scopeId);
  } else if (scope === 'service') {
    await requireServices(context, [scopeId]);
  } else if (scopeId !== context.actor.orgId) {
    throw new NotFoundError('scopeId', scopeId);
  }
}

async function requireEditableNotice(context: ActorContext, noticeId: string): Promise<void> {
  const { authorId } = await requireNotice(context, noticeId);
  if (!canEditNotice(context.actor, authorId)) {
    throw new ForbiddenError(`only the author or an admin may change noticeId ${noticeId}`);
  }
}

async function updateNotice(context: ActorContext, noticeId: string, content: NoticeContent): Promise<void> {
  const { database, now } = context;
  const { title, body, isImportant, scopeId } = content;
  await requireEditableNotice(context, noticeId);
  const notice = await database
    .selectFrom('notice')
    .select(['scopeId', 'title', 'body', 'isImportant', 'editedAt', 'withdrawnAt'])
    .where('id', '=', noticeId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (notice.withdrawnAt !== null) {
    throw new ConflictError('notice_withdrawn', `noticeId ${noticeId} is withdrawn`);
  }
  if (notice.scopeId !== scopeId) {
    throw new ConflictError(
      'notice_scope_frozen',
      `scopeId ${scopeId} does not match stored scopeId ${notice.scopeId}`,
    );
  }
  const editedAt = notice.title === title && notice.body === body ? notice.editedAt : now;
  await database.updateTable('notice').set({ title, body, isImportant, editedAt }).where('id', '=', noticeId).execute();
  if (isImportant && !notice.isImportant) {
    await notifyNoticeRecipients(context, noticeId, content);
  }
}

export async function saveNotice(
  context: ActorContext,
  { noticeId, ...content }: RouteInput<'saveNotice'>,
): Promise<object> {
  const { database, actor, now } = context;
  await requireNoticeScope(context, content);
  const insertedRow = await database
    .insertInto('notice')
    .values({ ...content, id: noticeId, orgId: actor.orgId, authorId: actor.userId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  await (insertedRow ? notifyNoticeRecipients(context, noticeId, content) : updateNotice(context, noticeId, content));
  return {};
}

export async function withdrawNotice(
  context: ActorContext,
  { noticeId }: RouteInput<'withdrawNotice'>,
): Promise<object> {
  await requireEditableNotice(context, noticeId);
  const withdrawnRow = await context.database
    .updateTable('notice')
    .set({ withdrawnAt: context.now })
    .where('id', '=', noticeId)
    .where('withdrawnAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (withdrawnRow) {
    await recordAuditEvent(context, 'notice.withdrawn', noticeId);
  }
  return {};
}

export async function markNoticeRead(
  context: ActorContext,
  { noticeId }: RouteInput<'markNoticeRead'>,
): Promise<object> {
  const { database, actor, now } = context;
  await requireNotice(context, noticeId);
  const insertedRow = await database
    .insertInto('noticeRead')
    .values({ orgId: actor.orgId, noticeId, userId: actor.userId, readAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('noticeId')
    .executeTakeFirst();
  if (insertedRow) {
    await database
      .updateTable('notice')
      .set((eb) => ({ readCount: eb('readCount', '+', 1) }))
      .where('id', '=', noticeId)
      .execute();
  }
  await markNotificationsRead(context, noticeId);
  return {};
}
