import type { Child } from '@childcare/core/people/child.ts';
import { useQueries } from '@tanstack/react-query';
import type { QueryState } from '../../api/QueryBoundary';
import { getRouteQueryOptions } from '../../api/useRouteQuery';
import { useUserScope } from '../../app/contexts';

/** The unarchived children of the rooms, cached room by room so that any selection works offline. */
export function useRoomChildren(roomIds: string[]): QueryState<Child[]> {
  const scope = useUserScope();
  return useQueries({
    queries: roomIds.map((roomId) => getRouteQueryOptions(scope, 'listRoomChildren', { roomId })),
    combine: (results) => ({
      data: results.every((result) => result.data)
        ? results.flatMap((result) => result.data?.children ?? [])
        : undefined,
      error: results.find((result) => result.error)?.error ?? null,
      isFetching: results.some((result) => result.isFetching),
      refetch: () => Promise.all(results.map((result) => result.refetch())),
    }),
  });
}
