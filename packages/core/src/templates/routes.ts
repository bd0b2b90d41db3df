import type { RouteTable } from '../api/route.ts';

export const templateRoutes = {} as const satisfies RouteTable;
