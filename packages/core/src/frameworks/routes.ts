import type { RouteTable } from '../api/route.ts';

export const frameworkRoutes = {} as const satisfies RouteTable;
