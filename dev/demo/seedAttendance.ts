import { EMPTY_EVENT_DETAILS, type AttendanceEventInput } from '@childcare/core/attendance/attendanceEvent.ts';
import { isBookedOn } from '@childcare/core/attendance/attendanceStatus.ts';
import { getInstant } from '@childcare/core/dates/calendarDate.ts';
import { randomUUID } from 'node:crypto';
import { DEMO_TIME_ZONE, type DemoContext } from './demoContext.ts';
import { DEMO_CHILDREN, DEMO_EDUCATORS, type DemoChild, type DemoRoomName } from './demoPeople.ts';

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

async function seedRoomDay(demo: DemoContext, roomName: DemoRoomName, workdaysAgo: number): Promise<void> {
  const date = demo.getWorkday(workdaysAgo);
  const educatorNames = Object.keys(DEMO_EDUCATORS).filter((name) => DEMO_EDUCATORS[name]?.includes(roomName));
  const midnight = getInstant(date, '00:00', DEMO_TIME_ZONE).getTime();
  // Before 9:30, today's morning is compressed so that no event is in the future.
  const minuteMs =
    workdaysAgo === 0 ? Math.min(MINUTE_MS, (demo.startedAt.getTime() - midnight) / LAST_MORNING_MINUTE) : MINUTE_MS;

  for (const [childIndex, child] of DEMO_CHILDREN[roomName].entries()) {
    if (workdaysAgo > 0 && child.bookedWeekdays && !isBookedOn(child.bookedWeekdays, date)) {
      continue;
    }
    const api = demo.getApi(educatorNames[(childIndex + workdaysAgo) % educatorNames.length] ?? '');
    const childId = demo.getId(child.preferredName ?? child.name.split(' ')[0] ?? '');
    for (const { minute, ...details } of planDay(child, childIndex, workdaysAgo)) {
      const writtenAt = new Date(midnight + minute * minuteMs).toISOString();
      const occurredAt = details.type === 'absent' ? null : writtenAt;
      await api.recordAttendanceEvent({
        ...EMPTY_EVENT_DETAILS,
        eventId: randomUUID(),
        childId,
        date,
        writtenAt,
        occurredAt,
        ...details,
      });
    }
  }
}

export async function seedAttendance(demo: DemoContext): Promise<void> {
  const roomNames = Object.keys(DEMO_CHILDREN) as DemoRoomName[];
  for (let workdaysAgo = WORKDAY_COUNT; workdaysAgo >= 0; workdaysAgo -= 1) {
    demo.setTime(demo.getWorkday(workdaysAgo), '18:00');
    await Promise.all(roomNames.map((roomName) => seedRoomDay(demo, roomName, workdaysAgo)));
  }
}
