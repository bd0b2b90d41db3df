import { emptySchema } from '../api/fields.ts';
import { ROLES, type RouteTable } from '../api/route.ts';
import { profileSchema } from './profile.ts';

export const accountRoutes = {
  getProfile: {
    summary: 'Get the caller’s profile, rooms and children',
    method: 'GET',
    path: '/me',
    roles: ROLES,
    ignoresSubscription: true,
    input: emptySchema,
    output: profileSchema,
  },
} as const satisfies RouteTable;
