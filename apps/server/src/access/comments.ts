import { sql, type SqlBool } from 'kysely';
import type { ActorContext } from '../http/handler.ts';
import type { Viewer } from './actor.ts';
import { requireVisibleRow, type Predicate } from './predicate.ts';

export interface VisibleComment {
  id: string;
  authorId: string;
  parentCommentId: string | null;
  familyUserId: string | null;
}

/** Applies to the comments of a document that `viewer` can read. */
export function isCommentVisible(viewer: Viewer): Predicate {
  return viewer.role === 'parent'
    ? sql<SqlBool>`(comment.family_user_id is null or comment.family_user_id = ${viewer.userId})`
    : sql<SqlBool>`true`;
}

/** The caller has checked access to `docId`. */
export async function requireComment(
  { database, actor }: ActorContext,
  docId: string,
  commentId: string,
): Promise<VisibleComment> {
  const comment = await database
    .selectFrom('comment')
    .select(['id', 'authorId', 'parentCommentId', 'familyUserId'])
    .select((eb) => eb.parens(isCommentVisible(actor)).as('isVisible'))
    .where('docId', '=', docId)
    .where('id', '=', commentId)
    .executeTakeFirst();
  return requireVisibleRow('commentId', commentId, comment);
}
