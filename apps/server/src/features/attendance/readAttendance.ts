import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { sql } from 'kysely';
import { isAnyOf } from '../../access/predicate.ts';
import { requireRoom } from '../../access/rooms.ts';
import type { Database } from '../../database/database.ts';
import type { Handler } from '../../http/handler.ts';
import { listEvents, type ChildDay } from './listEvents.ts';

const MAX_OPEN_DAY_COUNT = 120;

/** The most recent days before `date` on which a child was not signed out. */
function listOpenDays(database: Database, childIds: string[], date: string): Promise<ChildDay[]> {
  return database
    .selectFrom('attendance')
    .select(['childId', 'date'])
    .where(isAnyOf('childId', childIds))
    .where('date', '<', date)
    .where(sql<boolean>`sign_out_at is null and not absent`)
    .orderBy('date', 'desc')
    .limit(MAX_OPEN_DAY_COUNT)
    .execute();
}

export const getRoomAttendance: Handler<'getRoomAttendance'> = async (context, input) => {
  const { database, now } = context;
  const { timeZone } = await requireRoom(context, input.roomId);
  const date = input.date ?? getCalendarDate(now, timeZone);
  const children = await database
    .selectFrom('child')
    .select('id')
    .where('roomId', '=', input.roomId)
    .where('archived', '=', false)
    .execute();
  const childIds = children.map((child) => child.id);
  const openDays = input.date === undefined ? await listOpenDays(database, childIds, date) : [];
  const events = await listEvents(database, [...openDays, ...childIds.map((childId) => ({ childId, date }))]);
  return { date, events };
};

export const listRoomGuardians: Handler<'listRoomGuardians'> = async (context, { roomId }) => {
  await requireRoom(context, roomId);
  const guardians = await context.database
    .selectFrom('child')
    .innerJoin('guardianship', 'guardianship.childId', 'child.id')
    .innerJoin('appUser', 'appUser.id', 'guardianship.parentId')
    .select(['childId', 'appUser.id as userId', 'appUser.name', 'appUser.phone', 'restricted'])
    .where('child.roomId', '=', roomId)
    .where('child.archived', '=', false)
    .where('appUser.archived', '=', false)
    .orderBy('restricted')
    .orderBy('appUser.name')
    .execute();
  return { guardians };
};
