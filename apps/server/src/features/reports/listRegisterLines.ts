import type { AttendanceEvent } from '@childcare/core/attendance/attendanceEvent.ts';
import { computeAttendanceDay, type Handover } from '@childcare/core/attendance/computeAttendanceDay.ts';
import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatTime } from '@childcare/core/dates/formatDate.ts';
import type { DateRange } from '@childcare/core/reports/report.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { listEvents } from '../attendance/listEvents.ts';
import type { ReportSubject } from './reportSubject.ts';

interface RegisterHandover {
  time: string;
  handoverName: string;
  /** The educator who recorded it, then anyone who corrected it. */
  recordedBy: string;
}

/** One visit or one absence. */
export interface RegisterLine {
  date: string;
  childName: string;
  roomName: string;
  arrival: RegisterHandover | null;
  departure: RegisterHandover | null;
  absence: { reason: string; recordedBy: string } | null;
}

type RegisterDay = Pick<RegisterLine, 'date' | 'childName' | 'roomName'> & { timeZone: string };

/** The last of `eventIds` is the one that applies. */
function describeRecorders(eventIds: string[], events: AttendanceEvent[]): string {
  const undoneEventIds = events.filter(({ type }) => type === 'undo').map((event) => event.targetEventId);
  const recorderName = events.find(({ eventId }) => eventId === eventIds.at(-1))?.recordedByName ?? '';
  const correctorNames = events
    .filter(({ type, eventId }) => type === 'correction' && !undoneEventIds.includes(eventId))
    .filter(({ targetEventId }) => targetEventId !== null && eventIds.includes(targetEventId))
    .map((event) => event.recordedByName);
  return correctorNames.length === 0
    ? recorderName
    : `${recorderName}, corrected by ${[...new Set(correctorNames)].join(' and ')}`;
}

function listDayLines({ date, childName, roomName, timeZone }: RegisterDay, events: AttendanceEvent[]): RegisterLine[] {
  function mapHandover({ occurredAt, handoverName, eventIds }: Handover): RegisterHandover {
    const isSameDay = getCalendarDate(new Date(occurredAt), timeZone) === date;
    const time = formatTime(occurredAt, timeZone, isSameDay ? 'h:mm aaa' : "h:mm aaa 'on' d MMM");
    return { time, handoverName, recordedBy: describeRecorders(eventIds, events) };
  }

  const { visits, absence } = computeAttendanceDay(events);
  const emptyLine = { date, childName, roomName, arrival: null, departure: null, absence: null };
  if (absence) {
    return [
      { ...emptyLine, absence: { reason: absence.reason, recordedBy: describeRecorders(absence.eventIds, events) } },
    ];
  }
  return visits.map(({ arrival, departure }) => ({
    ...emptyLine,
    arrival: mapHandover(arrival),
    departure: departure && mapHandover(departure),
  }));
}

/** By date, then by enrolled name. A room's register lists who was in it on each day, wherever they are now. */
export async function listRegisterLines(
  database: Database,
  subject: ReportSubject,
  { fromDate, toDate }: DateRange,
): Promise<RegisterLine[]> {
  const days = await database
    .selectFrom('attendance')
    .innerJoin('child', 'child.id', 'attendance.childId')
    .innerJoin('room', 'room.id', 'attendance.roomId')
    .innerJoin('service', 'service.id', 'room.serviceId')
    .select(['childId', 'date', 'room.name as roomName', 'timeZone'])
    .select(sql<string>`concat_ws(' ', first_name, nullif(last_name, ''))`.as('childName'))
    .where(subject.kind === 'room' ? 'attendance.roomId' : 'attendance.childId', '=', subject.id)
    .where((eb) => eb.between('date', fromDate, toDate))
    .where('child.archived', '=', false)
    .orderBy(sql`date, lower(first_name), lower(last_name), child_id`)
    .execute();
  const eventsByDay = Map.groupBy(await listEvents(database, days), (event) => `${event.childId} ${event.date}`);
  return days.flatMap((day) => listDayLines(day, eventsByDay.get(`${day.childId} ${day.date}`) ?? []));
}
