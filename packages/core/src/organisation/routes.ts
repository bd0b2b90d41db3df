import { emptySchema, idField } from '../api/fields.ts';
import { ADMIN_ROLES, type RouteTable } from '../api/route.ts';
import { roomDetailsSchema, serviceDetailsSchema } from './organisation.ts';

export const organisationRoutes = {
  saveService: {
    summary: 'Create or update a service',
    method: 'PUT',
    path: '/services/:serviceId',
    roles: ADMIN_ROLES,
    input: serviceDetailsSchema.shape({ serviceId: idField() }),
    output: emptySchema,
  },
  saveRoom: {
    summary: 'Create or update a room',
    method: 'PUT',
    path: '/rooms/:roomId',
    roles: ADMIN_ROLES,
    input: roomDetailsSchema.shape({ roomId: idField() }),
    output: emptySchema,
  },
} as const satisfies RouteTable;
