import type { AttendanceEvent, AttendanceEventType } from '@childcare/core/attendance/attendanceEvent.ts';
import { listHandovers, type AttendanceStatus } from '@childcare/core/attendance/attendanceStatus.ts';
import { formatTime } from '@childcare/core/dates/formatDate.ts';
import type { Tone } from '../../ui/tokens';
import type { RollEntry } from './roll';

export const EVENT_LABELS: Record<AttendanceEventType, string> = {
  sign_in: 'signed in',
  sign_out: 'signed out',
  absent: 'marked absent',
  correction: 'record corrected',
  undo: 'change undone',
};

const TARGET_NAMES: Partial<Record<AttendanceEventType, string>> = {
  sign_in: 'Sign-in',
  sign_out: 'Sign-out',
  absent: 'Absence',
};

export const STATUS_TONES: Record<AttendanceStatus, Tone> = {
  present: 'green',
  expected: 'neutral',
  signed_out: 'blue',
  absent: 'rose',
  not_booked: 'neutral',
};

/** "In 8:10", "Absent · Sick" */
export function formatStatus({ status, day, timeZone }: RollEntry, isToday: boolean): string {
  const lastHandover = listHandovers(day).at(-1);
  const time = lastHandover && formatTime(lastHandover.occurredAt, timeZone, 'h:mm');
  return {
    present: isToday ? `In ${time}` : 'No sign-out',
    expected: isToday ? 'Not in yet' : 'No record',
    signed_out: `Out ${time}`,
    absent: `Absent · ${day.absence?.reason}`,
    not_booked: 'Not booked',
  }[status];
}

/** A line of the day's history, such as "Signed in · 8:10 am · with Dad". */
export function describeEvent(event: AttendanceEvent, { events, timeZone }: RollEntry): string {
  const targetType = events.find(({ eventId }) => eventId === event.targetEventId)?.type;
  const targetName = targetType && TARGET_NAMES[targetType];
  const title = {
    sign_in: 'Signed in',
    sign_out: 'Signed out',
    absent: 'Marked absent',
    correction: `${targetName ?? 'Record'} corrected`,
    undo: `${targetName ?? 'Change'} removed`,
  }[event.type];
  const time = event.occurredAt && formatTime(event.occurredAt, timeZone);
  const handover = event.handoverName && `with ${event.handoverName}`;
  return [title, time, handover, event.absentReason].filter(Boolean).join(' · ');
}
