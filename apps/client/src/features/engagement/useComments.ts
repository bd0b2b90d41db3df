import { orderByThread, type Comment } from '@childcare/core/engagement/comment.ts';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile, useUserScope } from '../../app/contexts';
import { isUnsent, type OutboxEntry } from '../../sync/outboxEntry';
import { useEnqueue, useOutboxEntries } from '../../sync/useOutbox';
import { deleteCommentWrite } from './engagementWrites';
import { applyAddedComment, applyDeletedComment } from './pendingEngagement';

export interface ThreadComment extends Comment {
  /** Set until the server has acknowledged the comment. */
  unsentEntry: OutboxEntry | undefined;
}

export interface Comments {
  query: UseInfiniteQueryResult<Comment[]>;
  /** In reading order, with the user's queued writes applied. */
  comments: ThreadComment[];
  deleteComment(comment: ThreadComment): Promise<void>;
}

export function useComments(docId: string): Comments {
  const scope = useUserScope();
  const { userId, name } = useProfile();
  const query = usePagedRouteQuery('listComments', { docId });
  const additions = useOutboxEntries('addComment').filter((entry) => entry.input.docId === docId);
  const deletions = useOutboxEntries('deleteComment').filter((entry) => entry.status !== 'failed');
  const enqueueDeletion = useEnqueue(deleteCommentWrite);

  const withAdditions = additions.reduce(
    (list, { input, createdAt }) => applyAddedComment(list, input, { id: userId, name }, createdAt),
    query.data ?? [],
  );
  const withDeletions = deletions.reduce(
    (list, { input }) => applyDeletedComment(list, input.commentId),
    withAdditions,
  );
  const comments = orderByThread(withDeletions).map((comment) => ({
    ...comment,
    unsentEntry: additions.find((entry) => entry.input.commentId === comment.id && isUnsent(entry)),
  }));

  function deleteComment({ id, unsentEntry }: ThreadComment): Promise<void> {
    if (unsentEntry && !unsentEntry.mayBeApplied) {
      return scope.outbox.discard(unsentEntry, scope);
    }
    return enqueueDeletion({ docId, commentId: id }, { label: 'Delete a comment' });
  }

  return { query, comments, deleteComment };
}
