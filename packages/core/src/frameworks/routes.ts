import { object } from 'yup';
import { booleanField, emptySchema, idField, listField } from '../api/fields.ts';
import { ADMIN_ROLES, STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { frameworkDetailsSchema, frameworkSchema, outcomeDetailsSchema } from './framework.ts';

export const frameworkRoutes = {
  listFrameworks: {
    summary: 'List the organisation’s frameworks with their outcomes, and the caller’s recent choices',
    method: 'GET',
    path: '/frameworks',
    roles: STAFF_ROLES,
    input: emptySchema,
    output: object({ frameworks: listField(frameworkSchema), recentOutcomeIds: listField(idField()) }),
  },
  saveFramework: {
    summary: 'Create, update, archive or restore a framework',
    method: 'PUT',
    path: '/frameworks/:frameworkId',
    roles: ADMIN_ROLES,
    input: frameworkDetailsSchema.shape({ frameworkId: idField() }),
    output: emptySchema,
  },
  saveOutcome: {
    summary: 'Create, update or restore an outcome; its framework and parent are fixed at creation',
    method: 'PUT',
    path: '/frameworks/:frameworkId/outcomes/:outcomeId',
    roles: ADMIN_ROLES,
    input: outcomeDetailsSchema.shape({ frameworkId: idField(), outcomeId: idField() }),
    output: emptySchema,
  },
  removeOutcome: {
    summary: 'Delete an outcome, or archive it if a document or another outcome refers to it',
    method: 'DELETE',
    path: '/outcomes/:outcomeId',
    roles: ADMIN_ROLES,
    input: object({ outcomeId: idField() }),
    output: object({ archived: booleanField() }),
  },
} as const satisfies RouteTable;
