import type { DocumentSummary } from '@childcare/core/reading/documentView.ts';
import { useDevice } from '../../app/contexts';
import { sortEntries } from '../../sync/outboxEntry';
import { useEnqueue, useOutboxEntries } from '../../sync/useOutbox';
import { likeWrite, unlikeWrite } from './engagementWrites';
import { applyLike } from './pendingEngagement';

export interface Like {
  isLiked: boolean;
  likeCount: number;
  toggleLike(): Promise<void>;
}

/** A document's like with the user's queued writes applied. */
export function useLike(document: DocumentSummary): Like {
  const { feedback } = useDevice();
  const enqueueLike = useEnqueue(likeWrite);
  const enqueueUnlike = useEnqueue(unlikeWrite);
  const entries = sortEntries([...useOutboxEntries('likeDocument'), ...useOutboxEntries('unlikeDocument')]);
  const lastEntry = entries.filter((entry) => entry.input.docId === document.id && entry.status !== 'failed').at(-1);
  const { isLiked, likeCount } = lastEntry ? applyLike(document, lastEntry.routeName === 'likeDocument') : document;

  function toggleLike(): Promise<void> {
    feedback.playHaptic('tap');
    const input = { docId: document.id };
    return isLiked
      ? enqueueUnlike(input, { label: `Remove like from “${document.title}”` })
      : enqueueLike(input, { label: `Like “${document.title}”` });
  }

  return { isLiked, likeCount, toggleLike };
}
