import { object } from 'yup';
import { emptySchema, idField, listField } from '../api/fields.ts';
import { ADMIN_ROLES, STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { templateDetailsSchema, templateSchema } from './template.ts';

export const templateRoutes = {
  listTemplates: {
    summary: 'List the organisation’s templates, archived ones included',
    method: 'GET',
    path: '/templates',
    roles: STAFF_ROLES,
    input: emptySchema,
    output: object({ templates: listField(templateSchema) }),
  },
  saveTemplate: {
    summary: 'Create, update, archive or restore a template',
    method: 'PUT',
    path: '/templates/:templateId',
    roles: ADMIN_ROLES,
    input: templateDetailsSchema.shape({ templateId: idField() }),
    output: emptySchema,
  },
} as const satisfies RouteTable;
