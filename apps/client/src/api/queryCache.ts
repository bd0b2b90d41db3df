import { ApiError } from '@childcare/core/api/errors.ts';
import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { KeyValueStorage } from '../device/keyValueStorage';
import { getStorageKey } from '../storage/storedCollection';

const STALE_TIME_MS = 15_000;
const MAX_STORED_QUERY_COUNT = 1000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** One user's server data. Every query with data is stored, and neither age nor a failed refetch removes it. */
export interface StoredQueryCache {
  queryClient: QueryClient;
  load(): Promise<void>;
  clear(): Promise<void>;
}

export function isAccessRefused(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

export function createStoredQueryCache(storage: KeyValueStorage, userId: string): StoredQueryCache {
  const keyPrefix = getStorageKey('user', userId, 'query/');
  const queryCache = new QueryCache({
    onError(error, query) {
      if (isAccessRefused(error)) {
        query.setState({ data: undefined });
        void storage.write([[keyPrefix + query.queryHash, null]]);
      }
    },
  });
  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      // A request made offline fails at once, so that a screen without cached data can say so.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  async function load(): Promise<void> {
    const storedQueries = (await storage.listEntries(keyPrefix))
      .map(([key, value]) => ({ key, ...(JSON.parse(value) as StoredQuery) }))
      .sort((first, second) => second.updatedAt - first.updatedAt);
    for (const { queryKey, data, updatedAt } of storedQueries.slice(0, MAX_STORED_QUERY_COUNT)) {
      queryClient.setQueryData(queryKey, data, { updatedAt });
    }
    await queryClient.invalidateQueries();
    await storage.write(storedQueries.slice(MAX_STORED_QUERY_COUNT).map(({ key }) => [key, null]));

    queryCache.subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') {
        const { queryKey, queryHash, state } = event.query;
        const storedQuery: StoredQuery = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
        void storage.write([[keyPrefix + queryHash, JSON.stringify(storedQuery)]]);
      }
    });
  }

  async function clear(): Promise<void> {
    await queryClient.cancelQueries();
    queryCache.getAll().forEach((query) => query.reset());
    await storage.write((await storage.listEntries(keyPrefix)).map(([key]) => [key, null]));
  }

  return { queryClient, load, clear };
}
