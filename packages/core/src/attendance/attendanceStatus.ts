import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { AttendanceDay, Handover } from './computeAttendanceDay.ts';

export type AttendanceStatus = 'present' | 'expected' | 'signed_out' | 'absent' | 'not_booked';
export type StatusCounts = Record<AttendanceStatus, number>;

export function isBookedOn(bookedWeekdays: number[], date: string): boolean {
  return bookedWeekdays.includes(getISODay(parseISO(date)));
}

/** The day's arrivals and departures, in order. */
export function listHandovers({ visits }: AttendanceDay): Handover[] {
  return visits.flatMap(({ arrival, departure }) => (departure ? [arrival, departure] : [arrival]));
}

export function getAttendanceStatus({ visits, absence }: AttendanceDay, isBooked: boolean): AttendanceStatus {
  const lastVisit = visits.at(-1);
  if (absence) {
    return 'absent';
  }
  if (lastVisit) {
    return lastVisit.departure ? 'signed_out' : 'present';
  }
  return isBooked ? 'expected' : 'not_booked';
}

export function countStatuses(entries: { status: AttendanceStatus }[]): StatusCounts {
  const counts = { present: 0, expected: 0, signed_out: 0, absent: 0, not_booked: 0 };
  for (const { status } of entries) {
    counts[status] += 1;
  }
  return counts;
}
