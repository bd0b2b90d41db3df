import { object, type InferType } from 'yup';
import { booleanField, idField, requiredTextField, stringField, timestampField } from '../api/fields.ts';
import type { Role } from '../api/route.ts';
import { namedEntitySchema } from '../reading/documentView.ts';

export const commentTextField = requiredTextField(1000, 'Write a comment first');

export const commentSchema = object({
  id: idField(),
  /** The first comment of the thread; null for that comment itself. */
  parentCommentId: idField().nullable(),
  author: namedEntitySchema,
  /** The one parent who can read the comment besides staff; null when every family of the document can. */
  familyUser: namedEntitySchema.nullable(),
  /** Empty when `deleted`. */
  text: stringField(),
  deleted: booleanField(),
  createdAt: timestampField(),
});

export type Comment = InferType<typeof commentSchema>;

export function canDeleteComment(user: { userId: string; role: Role }, commentAuthorId: string): boolean {
  return user.role === 'admin' || user.userId === commentAuthorId;
}

/** Puts each reply after its thread's first comment. `comments` is in the order of creation. */
export function orderByThread<Item extends Pick<Comment, 'id' | 'parentCommentId'>>(comments: readonly Item[]): Item[] {
  const threads = new Map<string, Item[]>();
  for (const comment of comments) {
    const threadId = comment.parentCommentId ?? comment.id;
    const thread = threads.get(threadId) ?? [];
    threads.set(threadId, comment.parentCommentId === null ? [comment, ...thread] : [...thread, comment]);
  }
  return [...threads.values()].flat();
}
