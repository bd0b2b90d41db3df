import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import { isUnrestrictedWard, requireDailyReport } from '../../access/care.ts';
import { requireVisibleRow } from '../../access/predicate.ts';
import { requireRoom } from '../../access/rooms.ts';
import type { Handler } from '../../http/handler.ts';
import { getChildDetails } from './getChildDetails.ts';

const ENTRY_COLUMNS = [
  'careEntry.id as entryId',
  'type',
  'occurredAt',
  'meal',
  'mealAmount',
  'volumeMl',
  'toiletingResult',
] as const;

export const getRoomCare: Handler<'getRoomCare'> = async (context, { roomId }) => {
  const { timeZone } = await requireRoom(context, roomId);
  const date = getCalendarDate(context.now, timeZone);
  const rows = await context.database
    .selectFrom('child')
    .innerJoin('careEntry', 'careEntry.childId', 'child.id')
    .innerJoin('appUser', 'appUser.id', 'careEntry.recordedBy')
    .select([...ENTRY_COLUMNS, 'childId', 'date', 'note', 'careEntry.removedAt', 'appUser.name as recordedByName'])
    .where('child.roomId', '=', roomId)
    .where('child.archived', '=', false)
    .where('date', '=', date)
    .orderBy('occurredAt')
    .execute();
  const entries = rows.map(({ occurredAt, removedAt, ...entry }) => ({
    ...entry,
    occurredAt: occurredAt.toISOString(),
    isRemoved: removedAt !== null,
  }));
  return { date, entries };
};

export const getDailyReport: Handler<'getDailyReport'> = async (context, { childId, date }) => {
  const { database } = context;
  await requireDailyReport(context, childId);
  const child = await getChildDetails(database, childId);
  const attendance = await database
    .selectFrom('attendance')
    .select(['absent', 'visits'])
    .where('childId', '=', childId)
    .where('date', '=', date)
    .executeTakeFirst();
  const entries = await database
    .selectFrom('careEntry')
    .select([...ENTRY_COLUMNS, 'familyNote as note'])
    .where('childId', '=', childId)
    .where('date', '=', date)
    .where('removedAt', 'is', null)
    .orderBy('occurredAt')
    .orderBy('id')
    .execute();
  return {
    childName: getShortName(child),
    timeZone: child.timeZone,
    absent: attendance?.absent ?? false,
    visits: (attendance?.visits ?? []).map(({ arrival, departure }) => ({
      signInAt: arrival.occurredAt,
      signOutAt: departure?.occurredAt ?? null,
    })),
    entries: entries.map((entry) => ({ ...entry, occurredAt: entry.occurredAt.toISOString() })),
  };
};

export const getAttendanceDay: Handler<'getAttendanceDay'> = async ({ database, actor }, { attendanceId }) => {
  const row = await database
    .selectFrom('attendance')
    .innerJoin('child', 'child.id', 'attendance.childId')
    .select((eb) => ['childId', 'date', eb.parens(isUnrestrictedWard(actor)).as('isVisible')])
    .where('attendance.id', '=', attendanceId)
    .where('attendance.orgId', '=', actor.orgId)
    .executeTakeFirst();
  const { childId, date } = requireVisibleRow('attendanceId', attendanceId, row);
  return { childId, date };
};
