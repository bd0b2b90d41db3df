import type { RouteOutput } from '@childcare/core/api/routes.ts';
import { useRouteQuery } from '../../api/useRouteQuery';

export function useUnreadCounts(): RouteOutput<'getUnreadCounts'> {
  return useRouteQuery('getUnreadCounts', {}).data ?? { notificationCount: 0, messageCount: 0 };
}
