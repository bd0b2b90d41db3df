import { sortEvents, type AttendanceEvent } from '@childcare/core/attendance/attendanceEvent.ts';
import { getAttendanceStatus, isBookedOn, type AttendanceStatus } from '@childcare/core/attendance/attendanceStatus.ts';
import { computeAttendanceDay, type AttendanceDay } from '@childcare/core/attendance/computeAttendanceDay.ts';
import type { Child } from '@childcare/core/people/child.ts';
import { isUnsent, type OutboxEntry } from '../../sync/outboxEntry';
import { mapLocalEvent } from './attendanceWrite';

export type SyncStatus = 'synced' | 'pending' | 'failed';

/** One child's day, with the device's queued events applied. */
export interface RollEntry {
  child: Child;
  date: string;
  timeZone: string;
  events: AttendanceEvent[];
  day: AttendanceDay;
  isBooked: boolean;
  status: AttendanceStatus;
  syncStatus: SyncStatus;
}

export interface DayRecord {
  events: AttendanceEvent[];
  syncStatus: SyncStatus;
  /** The day is in a response that the screen uses. */
  isFetched: boolean;
}

/** Records by childId, then by date. */
export type DayIndex = Map<string, Map<string, DayRecord>>;

interface EventSources {
  fetchedEvents: AttendanceEvent[];
  storedEvents: AttendanceEvent[];
  queuedEntries: OutboxEntry<'recordAttendanceEvent'>[];
}

/** Events never change, so the union of every source is right however old each source is. */
export function createDayIndex({ fetchedEvents, storedEvents, queuedEntries }: EventSources): DayIndex {
  const index: DayIndex = new Map();

  function addEvent(event: AttendanceEvent): DayRecord {
    const recordsByDate = index.get(event.childId) ?? new Map<string, DayRecord>();
    const record = recordsByDate.get(event.date) ?? { events: [], syncStatus: 'synced', isFetched: false };
    index.set(event.childId, recordsByDate.set(event.date, record));
    record.events.push(event);
    return record;
  }

  for (const entry of queuedEntries) {
    const record = addEvent(mapLocalEvent(entry.input, entry.userId));
    if (isUnsent(entry) && record.syncStatus !== 'failed') {
      record.syncStatus = entry.status === 'failed' ? 'failed' : 'pending';
    }
  }
  storedEvents.forEach(addEvent);
  for (const event of fetchedEvents) {
    addEvent(event).isFetched = true;
  }
  return index;
}

export function createRollEntry(index: DayIndex, child: Child, date: string, timeZone: string): RollEntry {
  const record = index.get(child.id)?.get(date);
  const events = sortEvents(record?.events ?? []);
  const day = computeAttendanceDay(events);
  const isBooked = isBookedOn(child.bookedWeekdays, date);
  const status = getAttendanceStatus(day, isBooked);
  return { child, date, timeZone, events, day, isBooked, status, syncStatus: record?.syncStatus ?? 'synced' };
}

/** The child's days before `entry.date` that have no sign-out. `fetchedDate` is the date of the room's last response. */
export function listOpenEntries(index: DayIndex, entry: RollEntry, fetchedDate = ''): RollEntry[] {
  const { child, timeZone } = entry;
  return (
    [...(index.get(child.id) ?? [])]
      .filter(([date]) => date < entry.date)
      // The response holds every earlier day that is open, so a day that it omits was closed on another device.
      .filter(([date, record]) => date >= fetchedDate || record.isFetched || record.syncStatus !== 'synced')
      .map(([date]) => createRollEntry(index, child, date, timeZone))
      .filter(({ status }) => status === 'present')
  );
}
