import type { RouteTable } from '../api/route.ts';

export const readingRoutes = {} as const satisfies RouteTable;
