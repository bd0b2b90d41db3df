import type { RouteInput } from '@childcare/core/api/routes.ts';
import { canDeleteComment } from '@childcare/core/engagement/comment.ts';
import { requireComment } from '../../access/comments.ts';
import { ConflictError, ForbiddenError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';
import { publishEvent } from '../../realtime/publishEvent.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { lockDocument } from '../documents/lockDocument.ts';
import { notifyCommentAdded, removeCommentNotifications } from '../notifications/documentNotifications.ts';
import { storeChildMentions } from '../privacy/storeChildMentions.ts';
import { lockPublishedDocument, updateEngagementCounts } from './engagementCounts.ts';

async function requireOwnEarlierComment(
  { database, actor }: ActorContext,
  docId: string,
  commentId: string,
): Promise<void> {
  await database
    .selectFrom('comment')
    .select('id')
    .where((eb) => eb.and({ id: commentId, docId, authorId: actor.userId }))
    .executeTakeFirstOrThrow(() => new ConflictError('id_in_use', `commentId ${commentId} belongs to another comment`));
}

export async function addComment(context: ActorContext, input: RouteInput<'addComment'>): Promise<void> {
  const { database, actor, now } = context;
  const { docId, commentId, text } = input;
  await lockPublishedDocument(context, docId);
  const target = input.parentCommentId === null ? null : await requireComment(context, docId, input.parentCommentId);
  // A staff reply has the audience of the comment that it answers.
  const familyUserId = actor.role === 'parent' ? actor.userId : (target?.familyUserId ?? null);
  // Threads have one level.
  const threadId = target && (target.parentCommentId ?? target.id);
  const insertedRow = await database
    .insertInto('comment')
    .values({
      id: commentId,
      orgId: actor.orgId,
      docId,
      authorId: actor.userId,
      parentCommentId: threadId,
      familyUserId,
      text,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) {
    return requireOwnEarlierComment(context, docId, commentId);
  }
  if (actor.role !== 'parent') {
    await storeChildMentions(database, { orgId: actor.orgId, docId, commentId }, [text]);
  }
  await updateEngagementCounts(database, docId);
  await publishEvent(database, { channel: `doc:${docId}`, name: 'comment.new', parentId: familyUserId ?? undefined });
  await notifyCommentAdded(context, { docId, commentId, threadId, familyUserId });
}

export async function deleteComment(
  context: ActorContext,
  { docId, commentId }: RouteInput<'deleteComment'>,
): Promise<void> {
  const { database, actor } = context;
  await lockDocument(context, docId);
  const { authorId, familyUserId } = await requireComment(context, docId, commentId);
  if (!canDeleteComment(actor, authorId)) {
    throw new ForbiddenError(`the caller is neither an admin nor the author of commentId ${commentId}`);
  }
  await database.updateTable('comment').set({ deleted: true, text: '' }).where('id', '=', commentId).execute();
  await database.deleteFrom('childMention').where('docId', '=', docId).where('commentId', '=', commentId).execute();
  await updateEngagementCounts(database, docId);
  await publishEvent(database, {
    channel: `doc:${docId}`,
    name: 'comment.deleted',
    parentId: familyUserId ?? undefined,
  });
  await removeCommentNotifications(context, docId, commentId);
  await recordAuditEvent(context, 'comment.deleted', commentId, { docId });
}
