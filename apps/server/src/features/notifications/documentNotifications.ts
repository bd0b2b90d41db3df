import { sql, type RawBuilder } from 'kysely';
import type { ActorContext } from '../../http/handler.ts';
import { notifyUsers } from './notifyUsers.ts';

interface NewComment {
  docId: string;
  commentId: string;
  threadId: string | null;
  familyUserId: string | null;
}

function selectFamilyIds(docId: string): RawBuilder<unknown> {
  return sql`
    select parent_id from document
    join document_child on document_child.doc_id = document.id join guardianship using (child_id)
    where document.id = ${docId} and document.status = 'published' and not document.staff_only`;
}

function selectAuthorId(docId: string): RawBuilder<unknown> {
  return sql`select author_id from document where id = ${docId}`;
}

/** Each guardian hears once, so a call after an edit reaches only the families that the edit added. */
export async function notifyDocumentPublished(context: ActorContext, docId: string): Promise<void> {
  const { authorId } = await context.database
    .selectFrom('document')
    .select('authorId')
    .where('id', '=', docId)
    .executeTakeFirstOrThrow();
  await notifyUsers(context, {
    kind: 'document',
    target: { type: 'document', id: docId },
    userIds: selectFamilyIds(docId),
    senderId: authorId,
    key: `document:${docId}`,
  });
}

export function notifyDocumentSubmitted(context: ActorContext, docId: string): Promise<void> {
  return notifyUsers(context, {
    kind: 'submitted',
    target: { type: 'document', id: docId },
    // A document without a child is filed, not reviewed.
    userIds: sql`
      select id from app_user where org_id = ${context.actor.orgId} and role = 'admin'
        and exists (select from document_child where doc_id = ${docId})`,
    senderId: context.actor.userId,
    key: `submitted:${docId}`,
    replacesEarlier: true,
  });
}

export function notifyDocumentReturned(context: ActorContext, docId: string): Promise<void> {
  return notifyUsers(context, {
    kind: 'returned',
    target: { type: 'document', id: docId },
    userIds: selectAuthorId(docId),
    senderId: context.actor.userId,
    key: `returned:${docId}`,
    replacesEarlier: true,
  });
}

/** Notifies the document's author, the staff in the thread, and the families who can read the comment. */
export function notifyCommentAdded(context: ActorContext, comment: NewComment): Promise<void> {
  const { docId, commentId, threadId, familyUserId } = comment;
  return notifyUsers(context, {
    kind: 'comment',
    target: { type: 'document', id: docId },
    userIds: sql`
      ${selectAuthorId(docId)}
      union select author_id from comment join app_user on app_user.id = author_id
        where doc_id = ${docId} and ${threadId}::uuid in (comment.id, parent_comment_id) and role <> 'parent'
      union ${familyUserId === null ? selectFamilyIds(docId) : sql`select ${familyUserId}::uuid`}`,
    senderId: context.actor.userId,
    key: `comment:${commentId}`,
  });
}

export async function removeCommentNotifications(
  { database }: ActorContext,
  docId: string,
  commentId: string,
): Promise<void> {
  await database
    .deleteFrom('notification')
    .where((eb) => eb.and({ targetId: docId, key: `comment:${commentId}` }))
    .execute();
}
