import { EMPTY_EVENT_DETAILS } from '@childcare/core/attendance/attendanceEvent.ts';
import { getInstant } from '@childcare/core/dates/calendarDate.ts';
import { randomUUID } from 'node:crypto';

export const ATTENDANCE_DATE = '2027-03-09';

export function getSydneyTimestamp(time, date = ATTENDANCE_DATE) {
  return getInstant(date, time, 'Australia/Sydney').toISOString();
}

/** The input of `recordAttendanceEvent`, written at `time` in Sydney. A sign-in or sign-out also happens then. */
export function buildAttendanceEvent(child, type, time, { date = ATTENDANCE_DATE, ...values } = {}) {
  const writtenAt = getSydneyTimestamp(time, date);
  return {
    ...EMPTY_EVENT_DETAILS,
    eventId: randomUUID(),
    childId: child.id,
    date,
    type,
    writtenAt,
    occurredAt: type === 'sign_in' || type === 'sign_out' ? writtenAt : null,
    absentReason: type === 'absent' ? 'Sick' : null,
    ...values,
  };
}

export async function recordAttendanceEvents(server, user, events) {
  for (const event of events) {
    await server.createApiClient(user).recordAttendanceEvent(event);
  }
}

export function listAttendanceRows(server, child) {
  return server.database.selectFrom('attendance').selectAll().where('childId', '=', child.id).orderBy('date').execute();
}
