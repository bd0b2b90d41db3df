import { object, string } from 'yup';
import { booleanField, countField, enumField, idField, listField, stringField } from '../api/fields.ts';
import { ADMIN_ROLES, type RouteTable } from '../api/route.ts';
import { ROSTER_FIELDS } from './columns.ts';

export const MAX_ROSTER_BYTES = 5 * 1024 * 1024;
export const MAX_ROSTER_ROW_COUNT = 10_000;

const rosterInputSchema = object({
  serviceId: idField(),
  /** One roster field per column, joined by commas. Without it the headers decide. */
  fields: string()
    .optional()
    .test(
      'fields',
      'Choose what each column holds',
      (value) => value?.split(',').every((field) => ROSTER_FIELDS.some((known) => known === field)) ?? true,
    ),
});
const rowMessagesSchema = listField(object({ rowNumber: countField().nullable(), message: stringField() }));

export const rosterRoutes = {
  previewRoster: {
    summary: 'Read a CSV or XLSX roster and say what importing it would do',
    method: 'PUT',
    path: '/services/:serviceId/roster-preview',
    roles: ADMIN_ROLES,
    isUpload: true,
    input: rosterInputSchema,
    output: object({
      columns: listField(object({ header: stringField(), field: enumField(ROSTER_FIELDS) })),
      newChildren: listField(
        object({
          name: stringField(),
          birthDate: stringField(),
          roomName: stringField(),
          guardianEmails: listField(stringField()),
        }),
      ),
      newRoomNames: listField(stringField()),
      skippedRows: rowMessagesSchema,
      errors: rowMessagesSchema,
    }),
  },
  importRoster: {
    summary: 'Import every new child of a roster, or nothing if any row has an error',
    method: 'PUT',
    path: '/services/:serviceId/roster',
    roles: ADMIN_ROLES,
    isUpload: true,
    input: rosterInputSchema.shape({ sendsInvites: booleanField() }),
    output: object({ childCount: countField(), inviteCount: countField() }),
  },
} as const satisfies RouteTable;
