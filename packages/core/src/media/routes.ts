import type { RouteTable } from '../api/route.ts';

export const mediaRoutes = {} as const satisfies RouteTable;
