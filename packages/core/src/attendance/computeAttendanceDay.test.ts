import { buildAttendanceEvent, getSydneyTimestamp } from '@childcare/test-support/factories/attendance.ts';
import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { formatTime } from '../dates/formatDate.ts';
import { ATTENDANCE_EVENT_TYPES, getNextWrittenAt } from './attendanceEvent.ts';
import { computeAttendanceDay, getAttendanceRow } from './computeAttendanceDay.ts';

const buildEvent = (type, time, values?) => buildAttendanceEvent({ id: 'child' }, type, time, values);
const buildCorrection = (target, writtenTime, time) =>
  buildEvent('correction', writtenTime, { targetEventId: target.eventId, occurredAt: getSydneyTimestamp(time) });

function formatVisits(events) {
  const formatHandover = (handover) => (handover ? formatTime(handover.occurredAt, 'Australia/Sydney', 'HH:mm') : '');
  return computeAttendanceDay(events).visits.map(
    ({ arrival, departure }) => `${formatHandover(arrival)}-${formatHandover(departure)}`,
  );
}

test.each([
  ['a second sign-in replaces the time of an open visit', 'sign_in 08:00, sign_in 08:05', ['08:05-']],
  ['a second sign-out replaces the departure', 'sign_in 08:00, sign_out 15:00, sign_out 15:10', ['08:00-15:10']],
  [
    'a sign-in after a sign-out starts a visit',
    'sign_in 07:00, sign_out 08:45, sign_in 15:15',
    ['07:00-08:45', '15:15-'],
  ],
  ['a sign-out without a sign-in has no effect', 'sign_out 15:00', []],
  ['a later absence wins over a sign-in', 'sign_in 08:00, absent 09:00', []],
  ['a later sign-in wins over an absence', 'absent 07:00, sign_in 08:00', ['08:00-']],
  ['a later sign-out wins over an absence', 'sign_in 08:00, absent 09:00, sign_out 15:00', ['08:00-15:00']],
])('%s', (_title, eventList, expectedVisits) => {
  const events = eventList.split(', ').map((event) => buildEvent(...event.split(' ')));

  expect(formatVisits(events)).toEqual(expectedVisits);
});

test('a correction applies to a visit whose time another device has replaced', () => {
  const signIn = buildEvent('sign_in', '08:00');

  expect(formatVisits([signIn, buildEvent('sign_in', '08:05'), buildCorrection(signIn, '09:00', '07:50')])).toEqual([
    '07:50-',
  ]);
});

test('corrections of the time and of the name both apply', () => {
  const signIn = buildEvent('sign_in', '08:00');
  const nameCorrection = buildEvent('correction', '09:30', { targetEventId: signIn.eventId, handoverName: 'Nan' });

  const { visits } = computeAttendanceDay([signIn, buildCorrection(signIn, '09:00', '07:50'), nameCorrection]);

  expect(visits[0].arrival).toMatchObject({ occurredAt: getSydneyTimestamp('07:50'), handoverName: 'Nan' });
});

test('a correction that puts the arrival after the departure has no effect', () => {
  const signIn = buildEvent('sign_in', '08:00');
  const events = [signIn, buildEvent('sign_out', '15:00'), buildCorrection(signIn, '17:00', '16:00')];

  expect(formatVisits(events)).toEqual(['08:00-15:00']);
});

test('an undo reopens the visit that its target closed', () => {
  const signOut = buildEvent('sign_out', '15:00');
  const undo = buildEvent('undo', '15:01', { targetEventId: signOut.eventId });

  expect(formatVisits([buildEvent('sign_in', '08:00'), signOut, undo])).toEqual(['08:00-']);
});

test('a write from a slow clock is ordered after the events that the device has seen', () => {
  const signIn = buildEvent('sign_in', '08:00');

  const writtenAt = getNextWrittenAt([signIn], new Date(getSydneyTimestamp('07:59')));

  expect(Date.parse(writtenAt)).toBe(Date.parse(signIn.writtenAt) + 1);
});

// Few distinct times, so that ties and departures before arrivals are common.
const timestampArbitrary = fc.integer({ min: 10, max: 17 }).map((hour) => getSydneyTimestamp(`${hour}:00`));
const eventsArbitrary = fc
  .array(
    fc.record({
      type: fc.constantFrom(...ATTENDANCE_EVENT_TYPES, 'sign_in', 'sign_out'),
      writtenAt: timestampArbitrary,
      occurredAt: timestampArbitrary,
      handoverName: fc.constantFrom(null, 'Dad', 'Nan'),
      absentReason: fc.constantFrom('Sick', 'Holiday'),
      targetEventId: fc.nat(11).map(String),
    }),
    { minLength: 1, maxLength: 12, size: 'max' },
  )
  .map((events) => events.map((event, index) => ({ ...event, eventId: String(index) })));
const PROPERTY_OPTIONS = { seed: 20270309, numRuns: 2000 };

test('any arrival order and any repetition gives the same day', () => {
  const deliveryArbitrary = eventsArbitrary.chain((events) =>
    fc
      .array(fc.constantFrom(...events))
      .map((repeats) => [...events, ...repeats])
      .chain((copies) => fc.shuffledSubarray(copies, { minLength: copies.length }))
      .map((deliveredEvents) => ({ events, deliveredEvents })),
  );

  fc.assert(
    fc.property(deliveryArbitrary, ({ events, deliveredEvents }) => {
      expect(computeAttendanceDay(deliveredEvents)).toEqual(computeAttendanceDay(events));
    }),
    PROPERTY_OPTIONS,
  );
});

test('any events give a row whose sign-out follows its sign-in, and that is not both absent and signed in', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const { signInAt, signOutAt, absent } = getAttendanceRow(computeAttendanceDay(events));

      expect(signOutAt === null || (signInAt !== null && signOutAt > signInAt)).toBe(true);
      expect(absent && signInAt !== null).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});
