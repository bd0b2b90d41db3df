import type { RouteInput, RouteName, RouteOutput } from '@childcare/core/api/routes.ts';
import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useUserScope } from '../app/contexts';
import type { UserScope } from '../app/userScope';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PagedRouteName = { [Name in RouteName]: RouteOutput<Name> extends Page<unknown> ? Name : never }[RouteName];
type PageItem<Name extends RouteName> = RouteOutput<Name> extends Page<infer Item> ? Item : never;

interface QueryOptions {
  enabled?: boolean;
  /** Keeps showing the last result while a changed search or filter loads. */
  keepsPreviousData?: boolean;
}

export function getRouteQueryOptions<Name extends RouteName>(
  { api }: UserScope,
  routeName: Name,
  input: RouteInput<Name>,
): UseQueryOptions<RouteOutput<Name>> {
  return queryOptions<RouteOutput<Name>>({ queryKey: [routeName, input], queryFn: () => api.call(routeName, input) });
}

/** A GET route's response, cached on the device under the key `[routeName, input]`. */
export function useRouteQuery<Name extends RouteName>(
  routeName: Name,
  input: RouteInput<Name>,
  { enabled = true, keepsPreviousData }: QueryOptions = {},
): UseQueryResult<RouteOutput<Name>> {
  const options = getRouteQueryOptions(useUserScope(), routeName, input);
  return useQuery({ ...options, enabled, ...(keepsPreviousData && { placeholderData: keepPreviousData }) });
}

/** The items of a paged route, cached under the key `[routeName, input, 'pages']`. */
export function usePagedRouteQuery<Name extends PagedRouteName>(
  routeName: Name,
  input: RouteInput<Name>,
  { enabled = true, keepsPreviousData }: QueryOptions = {},
): UseInfiniteQueryResult<PageItem<Name>[]> {
  const { api } = useUserScope();
  return useInfiniteQuery({
    queryKey: [routeName, input, 'pages'],
    queryFn: ({ pageParam }) =>
      api.call(routeName, { ...input, cursor: pageParam ?? undefined }) as Promise<Page<PageItem<Name>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled,
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
  });
}
