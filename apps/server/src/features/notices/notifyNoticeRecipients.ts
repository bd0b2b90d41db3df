import type { NoticeContent } from '@childcare/core/notices/notice.ts';
import { isNoticeRecipient } from '../../access/notices.ts';
import type { ActorContext } from '../../http/handler.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';

/** The key includes the kind, so a notice that is later marked as important notifies once more. */
export function notifyNoticeRecipients(
  context: ActorContext,
  noticeId: string,
  { scopeId, isImportant }: NoticeContent,
): Promise<void> {
  const { database, actor } = context;
  const kind = isImportant ? 'important_notice' : 'notice';
  return notifyUsers(context, {
    kind,
    target: { type: 'notice', id: noticeId },
    userIds: database.selectFrom('appUser').select('appUser.id').where(isNoticeRecipient(actor.orgId, scopeId)),
    senderId: actor.userId,
    key: `${kind}:${noticeId}`,
  });
}
