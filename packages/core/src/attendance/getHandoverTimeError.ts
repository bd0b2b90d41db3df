import { listHandovers } from './attendanceStatus.ts';
import type { AttendanceDay } from './computeAttendanceDay.ts';

/** Why `time` does not fit at `index` of the day's handovers, in the user's words; undefined if it fits. */
export function getHandoverTimeError(day: AttendanceDay, index: number, time: Date, now: Date): string | undefined {
  const handovers = listHandovers(day);
  const previous = handovers[index - 1];
  const next = handovers[index + 1];
  const isArrival = index % 2 === 0;
  if (time > now) {
    return 'That time hasn’t happened yet';
  }
  if (previous && time <= new Date(previous.occurredAt)) {
    return isArrival ? 'Choose a time after the earlier sign-out' : 'Sign-out must be later than sign-in';
  }
  if (next && time >= new Date(next.occurredAt)) {
    return isArrival ? 'Sign-in must be earlier than sign-out' : 'Choose a time before the next sign-in';
  }
  return undefined;
}
