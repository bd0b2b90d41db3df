import { object } from 'yup';
import { booleanField, dateField, emptySchema, idField, listField, stringField } from '../api/fields.ts';
import { STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { attendanceEventInputSchema, attendanceEventSchema } from './attendanceEvent.ts';

const guardianContactSchema = object({
  childId: idField(),
  userId: idField(),
  name: stringField(),
  phone: stringField(),
  restricted: booleanField(),
});

export const attendanceRoutes = {
  recordAttendanceEvent: {
    summary: 'Append an event to a child’s day, and recompute that day’s attendance',
    method: 'PUT',
    path: '/children/:childId/attendance-events/:eventId',
    roles: STAFF_ROLES,
    input: attendanceEventInputSchema,
    output: emptySchema,
  },
  getRoomAttendance: {
    summary: 'Get the events of a room’s children on date; without date, of today and of earlier days left open',
    method: 'GET',
    path: '/rooms/:roomId/attendance',
    roles: STAFF_ROLES,
    input: object({ roomId: idField(), date: dateField().optional() }),
    output: object({ date: dateField(), events: listField(attendanceEventSchema) }),
  },
  listRoomGuardians: {
    summary: 'List the guardians of a room’s children, with their phone numbers',
    method: 'GET',
    path: '/rooms/:roomId/guardians',
    roles: STAFF_ROLES,
    input: object({ roomId: idField() }),
    output: object({ guardians: listField(guardianContactSchema) }),
  },
} as const satisfies RouteTable;
