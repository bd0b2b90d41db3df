import type { RouteOutput } from '@childcare/core/api/routes.ts';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { useOutboxEntries } from '../../sync/useOutbox';

type QueueItems = RouteOutput<'listReviewQueue'>['items'];

/** `documents` leaves out those with a queued Publish, and is empty for anyone but an admin. */
export function useReviewQueue(): { query: UseInfiniteQueryResult<QueueItems>; documents: QueueItems } {
  const query = usePagedRouteQuery('listReviewQueue', {}, { enabled: useProfile().role === 'admin' });
  const publishes = useOutboxEntries('publishDocument').filter((entry) => entry.status !== 'failed');
  return {
    query,
    documents: (query.data ?? []).filter(({ id }) => !publishes.some(({ input }) => input.docId === id)),
  };
}
