import type { AttendanceEventInput } from '@childcare/core/attendance/attendanceEvent.ts';
import { computeAttendanceDay, getAttendanceRow } from '@childcare/core/attendance/computeAttendanceDay.ts';
import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { listUnrestrictedGuardianIds } from '../../access/attendance.ts';
import { requireChildren } from '../../access/children.ts';
import { requireRoom } from '../../access/rooms.ts';
import type { Database } from '../../database/database.ts';
import { InvalidInputError } from '../../http/errors.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';
import { publishEvent } from '../../realtime/publishEvent.ts';
import { scheduleDailyReport } from '../care/sendDailyReport.ts';
import { listEvents, type ChildDay } from './listEvents.ts';

/** Serialises the writes of one child, so that each recomputation reads every earlier event. */
function lockChild(database: Database, childId: string): Promise<{ roomId: string }> {
  return database
    .selectFrom('child')
    .select('roomId')
    .where('id', '=', childId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

function requireSignInOnDate({ type, occurredAt, date }: AttendanceEventInput, timeZone: string): void {
  if (type === 'sign_in' && occurredAt !== null && getCalendarDate(new Date(occurredAt), timeZone) !== date) {
    throw new InvalidInputError('invalid_input', `occurredAt ${occurredAt} is not on date ${date} in ${timeZone}`);
  }
}

async function updateAttendanceRow(
  { database, actor }: ActorContext,
  { childId, date }: ChildDay,
  roomId: string,
): Promise<void> {
  const events = await listEvents(database, [{ childId, date }]);
  const day = computeAttendanceDay(events);
  if (day.visits.length === 0 && day.absence === null) {
    await database.deleteFrom('attendance').where('childId', '=', childId).where('date', '=', date).execute();
    return;
  }
  const values = {
    ...getAttendanceRow(day),
    visits: JSON.stringify(day.visits),
    recordedBy: events.at(-1)?.recordedBy ?? actor.userId,
  };
  await database
    .insertInto('attendance')
    .values({ orgId: actor.orgId, childId, date, roomId, ...values })
    .onConflict((conflict) => conflict.columns(['childId', 'date']).doUpdateSet(values))
    .execute();
}

async function publishChange(database: Database, childId: string, roomId: string): Promise<void> {
  await publishEvent(database, { channel: `room:${roomId}`, name: 'attendance.changed' });
  for (const guardianId of await listUnrestrictedGuardianIds(database, childId)) {
    await publishEvent(database, { channel: `user:${guardianId}`, name: 'attendance.changed' });
  }
}

export const recordAttendanceEvent: Handler<'recordAttendanceEvent'> = async (context, input) => {
  const { database, actor, now } = context;
  const { eventId, ...event } = input;
  await requireChildren(context, [event.childId]);
  const { roomId } = await lockChild(database, event.childId);
  requireSignInOnDate(input, (await requireRoom(context, roomId)).timeZone);

  await database
    .insertInto('attendanceEvent')
    .values({ ...event, id: eventId, orgId: actor.orgId, recordedBy: actor.userId, receivedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await updateAttendanceRow(context, event, roomId);
  await scheduleDailyReport(context, { childId: event.childId, date: event.date });
  await publishChange(database, event.childId, roomId);
  return {};
};
