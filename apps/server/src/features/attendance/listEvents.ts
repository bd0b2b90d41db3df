import type { AttendanceEvent } from '@childcare/core/attendance/attendanceEvent.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

export interface ChildDay {
  childId: string;
  date: string;
}

/** The events of `days`, in written order. */
export async function listEvents(database: Database, days: ChildDay[]): Promise<AttendanceEvent[]> {
  const childIds = days.map((day) => day.childId);
  const dates = days.map((day) => day.date);
  const rows = await database
    .selectFrom('attendanceEvent as event')
    .innerJoin('appUser', 'appUser.id', 'event.recordedBy')
    .select(['event.id as eventId', 'childId', 'date', 'type', 'writtenAt', 'occurredAt', 'handoverName'])
    .select(['absentReason', 'targetEventId', 'recordedBy', 'appUser.name as recordedByName'])
    .where(sql<boolean>`(child_id, date) in (select * from unnest(${childIds}::uuid[], ${dates}::date[]))`)
    .orderBy('writtenAt')
    .orderBy('event.id')
    .execute();
  return rows.map(({ writtenAt, occurredAt, ...event }) => ({
    ...event,
    writtenAt: writtenAt.toISOString(),
    occurredAt: occurredAt?.toISOString() ?? null,
  }));
}
