import { object } from 'yup';
import { idField, listField } from '../api/fields.ts';
import { STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { serviceChildNameSchema } from './nameCandidates.ts';

export const privacyRoutes = {
  listNameCandidates: {
    summary: 'List the names of the children in a room’s service, for previewing a family’s version offline',
    method: 'GET',
    path: '/rooms/:roomId/name-candidates',
    roles: STAFF_ROLES,
    input: object({ roomId: idField() }),
    output: object({ children: listField(serviceChildNameSchema) }),
  },
} as const satisfies RouteTable;
