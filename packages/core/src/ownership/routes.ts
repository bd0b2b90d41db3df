import { number, object } from 'yup';
import { countField, dateField, emptySchema, enumField, idField, stringField } from '../api/fields.ts';
import { ADMIN_ROLES, type RouteTable } from '../api/route.ts';
import { childDeletionSchema, confirmationSchema } from './deletion.ts';

const ADMIN_IN_EVERY_STATE = { roles: ADMIN_ROLES, ignoresSubscription: true } as const;
const exportIdSchema = object({ exportId: idField() });

export const ownershipRoutes = {
  startOrganisationExport: {
    ...ADMIN_IN_EVERY_STATE,
    summary: 'Record an export of the whole organisation, and get the signed link that streams it',
    method: 'POST',
    path: '/organisation/exports',
    carriesImages: true,
    input: emptySchema,
    output: exportIdSchema.shape({ link: stringField() }),
  },
  getOrganisationExport: {
    ...ADMIN_IN_EVERY_STATE,
    summary: 'Get the progress of an export',
    method: 'GET',
    path: '/organisation/exports/:exportId',
    input: exportIdSchema,
    output: object({
      status: enumField(['waiting', 'running', 'done', 'interrupted']),
      completedCount: countField(),
      totalCount: countField(),
    }),
  },
  downloadOrganisationExport: {
    summary: 'Stream the export as a ZIP of JSON, CSV and media',
    method: 'GET',
    path: '/organisation/exports/:exportId/file',
    roles: 'public',
    input: exportIdSchema.shape({
      sessionId: idField(),
      expiresAt: number().required().integer(),
      signature: stringField(),
    }),
    output: 'file',
  },
  getChildRetention: {
    ...ADMIN_IN_EVERY_STATE,
    summary:
      'Get the date until which a child’s records must be kept; null once it has passed or if they never attended',
    method: 'GET',
    path: '/children/:childId/retention',
    input: object({ childId: idField() }),
    output: object({ retainUntil: dateField().nullable() }),
  },
  deleteChild: {
    ...ADMIN_IN_EVERY_STATE,
    summary: 'Queue the deletion of an archived child, their records and all media that shows them',
    method: 'POST',
    path: '/children/:childId/deletion',
    input: childDeletionSchema.shape({ childId: idField() }),
    output: emptySchema,
  },
  deleteArchivedDocument: {
    ...ADMIN_IN_EVERY_STATE,
    summary: 'Delete an archived document and its files',
    method: 'POST',
    path: '/documents/:docId/deletion',
    input: object({ docId: idField() }),
    output: emptySchema,
  },
  deleteOrganisation: {
    ...ADMIN_IN_EVERY_STATE,
    summary: 'Sign everyone out, and queue the deletion of the organisation with all its records and files',
    method: 'POST',
    path: '/organisation/deletion',
    input: confirmationSchema,
    output: emptySchema,
  },
} as const satisfies RouteTable;
