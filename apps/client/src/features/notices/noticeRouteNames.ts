import type { RouteName } from '@childcare/core/api/routes.ts';

export const NOTICE_ROUTE_NAMES: RouteName[] = ['listNotices', 'getNotice', 'listTimeline'];
