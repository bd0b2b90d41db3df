import { object } from 'yup';
import {
  booleanField,
  dateField,
  emptySchema,
  idField,
  listField,
  stringField,
  timestampField,
} from '../api/fields.ts';
import { PARENT_ROLES, ROLES, STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { timelineItemSchema } from '../reading/documentView.ts';
import { careEntryInputSchema, careEntrySchema, roomCareEntrySchema } from './careEntry.ts';

const childDaySchema = object({ childId: idField(), date: dateField() });

export const careRoutes = {
  recordCareEntry: {
    summary: 'Add a care entry to a child’s day, or remove it when isRemoved is true',
    method: 'PUT',
    path: '/children/:childId/care-entries/:entryId',
    roles: STAFF_ROLES,
    input: careEntryInputSchema,
    output: emptySchema,
  },
  getRoomCare: {
    summary: 'Get today’s care entries of a room’s children, including removed entries',
    method: 'GET',
    path: '/rooms/:roomId/care-entries',
    roles: STAFF_ROLES,
    input: object({ roomId: idField() }),
    output: object({ date: dateField(), entries: listField(roomCareEntrySchema) }),
  },
  getDailyReport: {
    summary: 'Get a child’s visits and care entries on date, as the family reads them',
    method: 'GET',
    path: '/children/:childId/days/:date',
    roles: ROLES,
    input: childDaySchema,
    output: object({
      childName: stringField(),
      timeZone: stringField(),
      absent: booleanField(),
      visits: listField(object({ signInAt: timestampField(), signOutAt: timestampField().nullable() })),
      entries: listField(careEntrySchema),
    }),
  },
  listDailyDocuments: {
    summary: 'List the published documents about a child on date, as the family reads them',
    method: 'GET',
    path: '/children/:childId/days/:date/documents',
    roles: ROLES,
    carriesImages: true,
    input: childDaySchema,
    output: object({ documents: listField(timelineItemSchema) }),
  },
  getAttendanceDay: {
    summary: 'Get the childId and date of the attendance row that a daily report notification targets',
    method: 'GET',
    path: '/attendance-days/:attendanceId',
    roles: PARENT_ROLES,
    input: object({ attendanceId: idField() }),
    output: childDaySchema,
  },
} as const satisfies RouteTable;
