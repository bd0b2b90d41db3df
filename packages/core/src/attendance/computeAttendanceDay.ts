import { sortEvents, type AttendanceEvent } from './attendanceEvent.ts';

/** An arrival or a departure. */
export interface Handover {
  occurredAt: string;
  handoverName: string;
  recordedBy: string;
  /** The sign-ins or sign-outs that it merges, in written order. A correction can target any of them. */
  eventIds: string[];
}

export interface Visit {
  arrival: Handover;
  departure: Handover | null;
}

export interface Absence {
  reason: string;
  eventIds: string[];
}

export interface AttendanceDay {
  /** Empty while `absence` is set. Only the last visit can be open. */
  visits: Visit[];
  absence: Absence | null;
}

/** The `Attendance` row of a day: its first arrival and its last departure. */
export interface AttendanceRow {
  signInAt: string | null;
  signOutAt: string | null;
  absent: boolean;
  absentReason: string | null;
}

function isValidVisit({ arrival, departure }: Visit): boolean {
  return departure === null || Date.parse(departure.occurredAt) > Date.parse(arrival.occurredAt);
}

function mergeHandover(previous: Handover | null, event: AttendanceEvent, occurredAt: string): Handover {
  return {
    occurredAt,
    handoverName: event.handoverName ?? previous?.handoverName ?? '',
    recordedBy: event.recordedBy,
    eventIds: [...(previous?.eventIds ?? []), event.eventId],
  };
}

function applySignIn({ visits }: AttendanceDay, event: AttendanceEvent, occurredAt: string): AttendanceDay {
  const openVisit = visits.find((visit) => visit.departure === null);
  const visit = { arrival: mergeHandover(openVisit?.arrival ?? null, event, occurredAt), departure: null };
  return { visits: [...visits.filter((other) => other !== openVisit), visit], absence: null };
}

function applySignOut(day: AttendanceDay, event: AttendanceEvent, occurredAt: string): AttendanceDay {
  const lastVisit = day.visits.at(-1);
  const visit = lastVisit && { ...lastVisit, departure: mergeHandover(lastVisit.departure, event, occurredAt) };
  return visit && isValidVisit(visit) ? { visits: [...day.visits.slice(0, -1), visit], absence: null } : day;
}

function correctHandover(handover: Handover, { targetEventId, occurredAt, handoverName }: AttendanceEvent): Handover {
  if (targetEventId === null || !handover.eventIds.includes(targetEventId)) {
    return handover;
  }
  return {
    ...handover,
    occurredAt: occurredAt ?? handover.occurredAt,
    handoverName: handoverName ?? handover.handoverName,
  };
}

function applyCorrection(day: AttendanceDay, event: AttendanceEvent): AttendanceDay {
  const visits = day.visits.map(({ arrival, departure }) => ({
    arrival: correctHandover(arrival, event),
    departure: departure && correctHandover(departure, event),
  }));
  return visits.every(isValidVisit) ? { ...day, visits } : day;
}

function applyEvent(day: AttendanceDay, event: AttendanceEvent): AttendanceDay {
  switch (event.type) {
    case 'sign_in':
      return applySignIn(day, event, event.occurredAt ?? event.writtenAt);
    case 'sign_out':
      return applySignOut(day, event, event.occurredAt ?? event.writtenAt);
    case 'absent': {
      // The visits stay, so that a later sign-in or sign-out restores them.
      const eventIds = [...(day.absence?.eventIds ?? []), event.eventId];
      return { ...day, absence: { reason: event.absentReason ?? '', eventIds } };
    }
    case 'correction':
      return applyCorrection(day, event);
    case 'undo':
      return day;
  }
}

/**
 * The state of one child's day from its `events`, which can be in any order and can repeat.
 * An event has no effect if it is undone, lacks its visit, or would put a departure at or before its arrival.
 */
export function computeAttendanceDay(events: AttendanceEvent[]): AttendanceDay {
  const undoneEventIds = new Set(events.filter((event) => event.type === 'undo').map((event) => event.targetEventId));
  const day = sortEvents(events)
    .filter((event) => !undoneEventIds.has(event.eventId))
    .reduce(applyEvent, { visits: [], absence: null });
  return day.absence ? { ...day, visits: [] } : day;
}

export function getAttendanceRow({ visits, absence }: AttendanceDay): AttendanceRow {
  const sortTimes = (handovers: Handover[]): string[] =>
    handovers.map((handover) => handover.occurredAt).sort((first, second) => Date.parse(first) - Date.parse(second));
  const arrivalTimes = sortTimes(visits.map((visit) => visit.arrival));
  const departureTimes = sortTimes(visits.flatMap((visit) => visit.departure ?? []));
  return {
    signInAt: arrivalTimes[0] ?? null,
    signOutAt: departureTimes.length === visits.length ? (departureTimes.at(-1) ?? null) : null,
    absent: absence !== null,
    absentReason: absence?.reason ?? null,
  };
}
