import type { AttendanceEvent, AttendanceEventInput } from '@childcare/core/attendance/attendanceEvent.ts';
import type { UserScope } from '../../app/userScope';
import type { UserCollectionDefinition } from '../../storage/userCollection';
import type { WriteDefinition } from '../../sync/writeDefinition';

const RETENTION_MS = 4 * 24 * 60 * 60 * 1000;

/** Recent events that the server has, by eventId. Whoever uses the device next sees them without a network. */
export const attendanceEventCollection: UserCollectionDefinition<AttendanceEvent> = {
  name: 'attendanceEvents',
  isUnsentWork: false,
  isShared: true,
};

export function mapLocalEvent(input: AttendanceEventInput, userId: string): AttendanceEvent {
  return { ...input, recordedBy: userId, recordedByName: '' };
}

export function storeEvents({ getCollection, device }: UserScope, events: AttendanceEvent[]): Promise<void> {
  const minWrittenTime = device.getTime() - RETENTION_MS;
  return getCollection(attendanceEventCollection).update((records) => {
    const newEvents = events.filter((event) => !records[event.eventId]?.recordedByName);
    const keptEvents = [...Object.values(records), ...newEvents].filter(
      (event) => Date.parse(event.writtenAt) > minWrittenTime,
    );
    return Object.fromEntries(keptEvents.map((event) => [event.eventId, event]));
  });
}

export const attendanceWrite: WriteDefinition<'recordAttendanceEvent'> = {
  routeName: 'recordAttendanceEvent',
  getEntityKey: ({ childId, date }) => `attendance:${childId}:${date}`,
  invalidates: ['getRoomAttendance'],
  onAcknowledged: (input, _, scope) => storeEvents(scope, [mapLocalEvent(input, scope.userId)]),
};
