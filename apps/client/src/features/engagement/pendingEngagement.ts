// Each function applies one write to server data, and changes nothing if the data already includes that write.
import type { RouteInput } from '@childcare/core/api/routes.ts';
import type { Comment } from '@childcare/core/engagement/comment.ts';
import type { DocumentSummary, NamedEntity } from '@childcare/core/reading/documentView.ts';

export function applyLike<Document extends DocumentSummary>(document: Document, isLiked: boolean): Document {
  return { ...document, isLiked, likeCount: document.likeCount + Number(isLiked) - Number(document.isLiked) };
}

export function applyAddedComment(
  comments: Comment[],
  input: RouteInput<'addComment'>,
  author: NamedEntity,
  createdAt: string,
): Comment[] {
  if (comments.some((comment) => comment.id === input.commentId)) {
    return comments;
  }
  const target = comments.find((comment) => comment.id === input.parentCommentId);
  const parentCommentId = target?.parentCommentId ?? input.parentCommentId;
  const familyUser = target?.familyUser ?? null;
  return [
    ...comments,
    { id: input.commentId, parentCommentId, author, familyUser, text: input.text, deleted: false, createdAt },
  ];
}

export function applyDeletedComment(comments: Comment[], commentId: string): Comment[] {
  return comments.map((comment) => (comment.id === commentId ? { ...comment, text: '', deleted: true } : comment));
}
