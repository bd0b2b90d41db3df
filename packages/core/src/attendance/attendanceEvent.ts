import { object, type InferType } from 'yup';
import { dateField, enumField, idField, stringField, textField, timestampField } from '../api/fields.ts';

export const ATTENDANCE_EVENT_TYPES = ['sign_in', 'sign_out', 'absent', 'correction', 'undo'] as const;
export type AttendanceEventType = (typeof ATTENDANCE_EVENT_TYPES)[number];

export const absentReasonField = textField(200).trim();
export const handoverNameField = textField(120).trim();

export const attendanceEventInputSchema = object({
  eventId: idField(),
  childId: idField(),
  /** The day that the event changes. A sign-out after midnight has the date of its sign-in. */
  date: dateField(),
  type: enumField(ATTENDANCE_EVENT_TYPES),
  /** When the device wrote the event, in server time. Events apply in this order. */
  writtenAt: timestampField(),
  /** When the child arrived or left. Null in a correction keeps the target's time. */
  occurredAt: timestampField()
    .nullable()
    .when('type', { is: (type: string) => type === 'sign_in' || type === 'sign_out', then: timestampField }),
  /** Who delivered or collected the child. Null keeps the name that is already recorded. */
  handoverName: handoverNameField.nullable(),
  absentReason: absentReasonField
    .nullable()
    .when('type', { is: 'absent', then: (field) => field.required('Give a reason') }),
  targetEventId: idField()
    .nullable()
    .when('type', { is: (type: string) => type === 'correction' || type === 'undo', then: () => idField() }),
});

export const attendanceEventSchema = attendanceEventInputSchema.shape({
  recordedBy: idField(),
  /** Empty on a device that has not yet fetched the event. */
  recordedByName: stringField(),
});

export type AttendanceEventInput = InferType<typeof attendanceEventInputSchema>;
export type AttendanceEvent = InferType<typeof attendanceEventSchema>;

/** The fields that only some event types use. */
export const EMPTY_EVENT_DETAILS = { occurredAt: null, handoverName: null, absentReason: null, targetEventId: null };

/** Removes repeats and sorts by `writtenAt`, then by `eventId`. Of two copies, the later in `events` is kept. */
export function sortEvents<Event extends AttendanceEventInput>(events: Event[]): Event[] {
  return [...new Map(events.map((event) => [event.eventId, event])).values()].sort(
    (first, second) =>
      Date.parse(first.writtenAt) - Date.parse(second.writtenAt) || (first.eventId < second.eventId ? -1 : 1),
  );
}

/** `now`, or just after the latest of `knownEvents`, so that a slow clock cannot order a write before one it has seen. */
export function getNextWrittenAt(knownEvents: AttendanceEventInput[], now: Date): string {
  const minTimes = knownEvents.map((event) => Date.parse(event.writtenAt) + 1);
  return new Date(Math.max(now.getTime(), ...minTimes)).toISOString();
}
