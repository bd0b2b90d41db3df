import type { RouteTable } from '../api/route.ts';

export const documentRoutes = {} as const satisfies RouteTable;
