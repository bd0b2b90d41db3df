import {
  EMPTY_EVENT_DETAILS,
  type AttendanceEvent,
  type AttendanceEventInput,
} from '@childcare/core/attendance/attendanceEvent.ts';
import { isBookedOn } from '@childcare/core/attendance/attendanceStatus.ts';
import { computeAttendanceDay, getAttendanceRow } from '@childcare/core/attendance/computeAttendanceDay.ts';
import { getInstant } from '@childcare/core/dates/calendarDate.ts';
import { randomUUID } from 'node:crypto';
import { DEMO_TIME_ZONE, type DemoContext } from './demoContext.ts';
import { DEMO_ADMIN_NAME, DEMO_CHILDREN, DEMO_EDUCATORS, type DemoChild, type DemoRoomName } from './demoPeople.ts';

const WORKDAY_COUNT = 30;
const MINUTE_MS = 60_000;
const LAST_MORNING_MINUTE = 9 * 60 + 30;
const ABSENT_REASONS = ['Sick', 'Holiday', 'Appointment'];

interface PlannedEvent extends Partial<AttendanceEventInput> {
  type: AttendanceEventInput['type'];
  /** Minutes after midnight. */
  minute: number;
}

/** The children whose morning today differs from a plain arrival. */
const TODAY_EXCEPTIONS: Record<string, PlannedEvent[]> = {
  'Isla Reid': [],
  'Tama Parata': [],
  'Leo Costa': [{ type: 'absent', minute: 7 * 60 + 40, absentReason: 'Sick' }],
  'Ruby Hughes': [
    { type: 'sign_in', minute: 7 * 60 + 35, handoverName: 'Kate Hughes' },
    { type: 'sign_out', minute: 9 * 60 + 20, handoverName: 'Kate Hughes' },
  ],
};

function planDay(child: DemoChild, childIndex: number, workdaysAgo: number): PlannedEvent[] {
  const variation = childIndex * 37 + workdaysAgo * 53;
  const signIn: PlannedEvent = {
    type: 'sign_in',
    minute: 7 * 60 + 30 + (variation % 89),
    handoverName: child.guardians[0],
  };
  if (workdaysAgo === 0) {
    return TODAY_EXCEPTIONS[child.name] ?? [signIn];
  }
  if (variation % 23 === 0) {
    return [{ type: 'absent', minute: signIn.minute, absentReason: ABSENT_REASONS[variation % ABSENT_REASONS.length] }];
  }
  if (workdaysAgo === 1 && child.name === 'Mateo Álvarez') {
    return [signIn];
  }
  return [signIn, { type: 'sign_out', minute: 15 * 60 + (variation % 149), handoverName: child.guardians.at(-1) }];
}

interface DemoDay {
  childId: string;
  roomId: string;
  date: string;
  recordedBy: string;
  events: AttendanceEvent[];
}

function createRoomDays(demo: DemoContext, roomName: DemoRoomName, workdaysAgo: number): DemoDay[] {
  const date = demo.getWorkday(workdaysAgo);
  const educatorNames = Object.keys(DEMO_EDUCATORS).filter((name) => DEMO_EDUCATORS[name]?.includes(roomName));
  const midnight = getInstant(date, '00:00', DEMO_TIME_ZONE).getTime();
  // Before 9:30, today's morning is compressed so that no event is in the future.
  const minuteMs = Math.min(MINUTE_MS, (demo.startedAt.getTime() - midnight) / LAST_MORNING_MINUTE);

  return DEMO_CHILDREN[roomName].flatMap((child, childIndex) => {
    const isAttending = workdaysAgo === 0 || !child.bookedWeekdays || isBookedOn(child.bookedWeekdays, date);
    const recordedByName = educatorNames[(childIndex + workdaysAgo) % educatorNames.length] ?? '';
    const childId = demo.getId(child.preferredName ?? child.name.split(' ')[0] ?? '');
    const dayFields = { childId, date, recordedBy: demo.getId(recordedByName) };
    const events = planDay(child, childIndex, workdaysAgo).map(({ minute, ...details }) => {
      const writtenAt = new Date(midnight + minute * minuteMs).toISOString();
      const occurredAt = details.type === 'absent' ? null : writtenAt;
      return {
        ...EMPTY_EVENT_DETAILS,
        ...dayFields,
        eventId: randomUUID(),
        recordedByName,
        writtenAt,
        occurredAt,
        ...details,
      };
    });
    return isAttending && events.length > 0 ? [{ ...dayFields, roomId: demo.getId(roomName), events }] : [];
  });
}

/** Inserts the rows directly: one request for each of some 1,700 events would slow the first start by seconds. */
export async function seedAttendance(demo: DemoContext): Promise<void> {
  const { database } = demo.getServerContext();
  const orgId = (await demo.getApi(DEMO_ADMIN_NAME).getProfile({})).organisation.id;
  const days = (Object.keys(DEMO_CHILDREN) as DemoRoomName[]).flatMap((roomName) =>
    Array.from({ length: WORKDAY_COUNT + 1 }, (_, workdaysAgo) => createRoomDays(demo, roomName, workdaysAgo)).flat(),
  );
  const eventRows = days
    .flatMap((day) => day.events)
    .map(({ eventId, recordedByName: _name, ...event }) => ({
      ...event,
      id: eventId,
      orgId,
      receivedAt: new Date(event.writtenAt),
    }));
  const attendanceRows = days.map(({ events, ...dayFields }) => {
    const day = computeAttendanceDay(events);
    return { ...dayFields, ...getAttendanceRow(day), orgId, visits: JSON.stringify(day.visits) };
  });
  await database.insertInto('attendanceEvent').values(eventRows).execute();
  await database.insertInto('attendance').values(attendanceRows).execute();
}
