import { formatTime } from '@childcare/core/dates/formatDate.ts';
import {
  buildAttendanceEvent,
  getSydneyTimestamp,
  listAttendanceRows,
  recordAttendanceEvents,
} from '@childcare/test-support/factories/attendance.ts';
import { createParent, createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { openTestSocket } from '@childcare/test-support/testSocket.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();
const getSydneyInstant = (time, date?) => new Date(getSydneyTimestamp(time, date));

test.each([
  ['Australia/Sydney', '7:30 am'],
  ['Australia/Brisbane', '6:30 am'],
  ['Australia/Adelaide', '7:00 am'],
  ['Australia/Perth', '4:30 am'],
])('in %s, a sign-in at 20:30 UTC that syncs a day later is at %s on the next date', async (timeZone, expectedTime) => {
  const { service, educator, ownChild } = await createTwoFamilies(server);
  await updateRow(server, 'service', service.id, { timeZone });
  await server.clock.setTime(Date.parse('2027-03-02T20:30:00Z'));
  const signIn = buildAttendanceEvent(ownChild, 'sign_in', '07:30', { date: '2027-03-02' });

  await recordAttendanceEvents(server, educator, [signIn]);

  const [row] = await listAttendanceRows(server, ownChild);
  expect(row).toMatchObject({ date: '2027-03-02', signInAt: new Date('2027-03-01T20:30:00Z') });
  expect(formatTime(row.signInAt, timeZone)).toBe(expectedTime);
});

test('keeps two visits and counts them as one day', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);

  await recordAttendanceEvents(server, educator, [
    buildAttendanceEvent(ownChild, 'sign_in', '07:00'),
    buildAttendanceEvent(ownChild, 'sign_out', '08:45'),
    buildAttendanceEvent(ownChild, 'sign_in', '15:15'),
    buildAttendanceEvent(ownChild, 'sign_out', '17:30'),
  ]);

  expect(await listAttendanceRows(server, ownChild)).toMatchObject([
    {
      signInAt: getSydneyInstant('07:00'),
      signOutAt: getSydneyInstant('17:30'),
      visits: [
        { departure: { occurredAt: getSydneyTimestamp('08:45') } },
        { arrival: { occurredAt: getSydneyTimestamp('15:15') } },
      ],
    },
  ]);
});

test('files an overnight visit under its sign-in date', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const signOut = buildAttendanceEvent(ownChild, 'sign_out', '06:00', { date: '2027-03-10' });

  await recordAttendanceEvents(server, educator, [
    buildAttendanceEvent(ownChild, 'sign_in', '22:00'),
    { ...signOut, date: '2027-03-09' },
  ]);

  expect(await listAttendanceRows(server, ownChild)).toMatchObject([
    { date: '2027-03-09', signOutAt: getSydneyInstant('06:00', '2027-03-10') },
  ]);
});

test('applies a sign-out and a correction that arrive before their sign-in', async () => {
  const { admin, educator, ownChild } = await createTwoFamilies(server);
  const signIn = buildAttendanceEvent(ownChild, 'sign_in', '08:00');
  const correction = { targetEventId: signIn.eventId, occurredAt: getSydneyTimestamp('07:45') };
  await recordAttendanceEvents(server, admin, [
    buildAttendanceEvent(ownChild, 'sign_out', '15:00'),
    buildAttendanceEvent(ownChild, 'correction', '09:00', correction),
  ]);

  await recordAttendanceEvents(server, educator, [signIn]);

  expect(await listAttendanceRows(server, ownChild)).toMatchObject([
    { signInAt: getSydneyInstant('07:45'), signOutAt: getSydneyInstant('15:00'), recordedBy: admin.id },
  ]);
});

test('includes both of two concurrent events', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const api = server.createApiClient(educator);
  const dates = Array.from({ length: 20 }, (_, index) => `2027-01-${index + 10}`);

  for (const date of dates) {
    await Promise.all([
      api.recordAttendanceEvent(buildAttendanceEvent(ownChild, 'sign_in', '08:00', { date })),
      api.recordAttendanceEvent(buildAttendanceEvent(ownChild, 'sign_out', '15:00', { date })),
    ]);
  }

  const rows = await listAttendanceRows(server, ownChild);
  expect(rows.map((row) => row.signOutAt)).toEqual(dates.map((date) => getSydneyInstant('15:00', date)));
});

test('a repeated sign-in does not reopen its visit', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const signIn = buildAttendanceEvent(ownChild, 'sign_in', '08:00');

  await recordAttendanceEvents(server, educator, [signIn, buildAttendanceEvent(ownChild, 'sign_out', '15:00'), signIn]);

  expect(await listAttendanceRows(server, ownChild)).toMatchObject([{ signOutAt: getSydneyInstant('15:00') }]);
});

test('removes the row when its only sign-in is undone', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const signIn = buildAttendanceEvent(ownChild, 'sign_in', '08:00');
  const undo = buildAttendanceEvent(ownChild, 'undo', '08:01', { targetEventId: signIn.eventId });

  await recordAttendanceEvents(server, educator, [signIn, undo]);

  expect(await listAttendanceRows(server, ownChild)).toEqual([]);
});

test.each([
  ['a sign-in without a time', 'sign_in', { occurredAt: null }],
  ['a sign-in outside its date', 'sign_in', { occurredAt: getSydneyTimestamp('08:00', '2027-03-10') }],
  ['an absence with a blank reason', 'absent', { absentReason: '  ' }],
  ['an undo without a target', 'undo', {}],
])('refuses %s', async (_title, type, values) => {
  const { educator, ownChild } = await createTwoFamilies(server);

  const request = recordAttendanceEvents(server, educator, [buildAttendanceEvent(ownChild, type, '08:00', values)]);

  await expect(request).rejects.toMatchObject({ status: 400 });
});

test.each([
  ['attendance', { signOutAt: getSydneyInstant('08:00') }, 'sign_out_after_sign_in'],
  ['attendance', { absent: true }, 'absent_or_signed_in'],
  ['attendanceEvent', { handoverName: 'Nan' }, 'append-only'],
])('the database refuses to update %s with %j', async (table, values, expectedMessage) => {
  const { educator, ownChild } = await createTwoFamilies(server);
  await recordAttendanceEvents(server, educator, [buildAttendanceEvent(ownChild, 'sign_in', '08:00')]);

  const update = server.database.updateTable(table).set(values).where('childId', '=', ownChild.id).execute();

  await expect(update).rejects.toThrow(expectedMessage);
});

test('announces a change to the room and to unrestricted guardians only', async () => {
  const { room, educator, ownChild, parent, otherParent } = await createTwoFamilies(server);
  const restrictedParent = await createParent(server, { children: [ownChild], guardianship: { restricted: true } });
  const sockets = [];
  for (const user of [educator, parent, otherParent, restrictedParent]) {
    sockets.push(await openTestSocket(server, user));
    await sockets.at(-1).subscribe(user === educator ? `room:${room.id}` : `user:${user.id}`);
  }

  await recordAttendanceEvents(server, educator, [buildAttendanceEvent(ownChild, 'sign_in', '08:00')]);

  await Promise.all(sockets.map((socket) => socket.flush()));
  expect(sockets.map((socket) => socket.listEvents().length)).toEqual([1, 1, 0, 0]);
});
