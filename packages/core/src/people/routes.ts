import { object } from 'yup';
import { emptySchema, idField, listField } from '../api/fields.ts';
import { ADMIN_ROLES, STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { childDetailsSchema, childSchema } from './child.ts';

export const peopleRoutes = {
  listRoomChildren: {
    summary: 'List the unarchived children of a room',
    method: 'GET',
    path: '/rooms/:roomId/children',
    roles: STAFF_ROLES,
    input: object({ roomId: idField() }),
    output: object({ children: listField(childSchema) }),
  },
  saveChild: {
    summary: 'Create or update a child',
    method: 'PUT',
    path: '/children/:childId',
    roles: ADMIN_ROLES,
    input: childDetailsSchema.shape({ childId: idField() }),
    output: emptySchema,
  },
} as const satisfies RouteTable;
