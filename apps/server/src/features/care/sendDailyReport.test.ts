import {
  buildAttendanceEvent,
  getSydneyTimestamp,
  recordAttendanceEvents,
} from '@childcare/test-support/factories/attendance.ts';
import { listPushes, registerPushToken } from '@childcare/test-support/factories/notifications.ts';
import { createParent, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

/** Mia is signed out at 15:00, which is the current time. */
async function signOutMia() {
  await server.clock.setTime(getSydneyTimestamp('15:00'));
  const fixture = await createTwoFamilies(server);
  async function recordEvent(type, time, values = {}) {
    const event = buildAttendanceEvent(fixture.ownChild, type, time, values);
    await recordAttendanceEvents(server, fixture.educator, [event]);
    return event;
  }
  await recordEvent('sign_in', '08:00');
  const signOut = await recordEvent('sign_out', '15:00');
  return { ...fixture, recordEvent, signOut, token: await registerPushToken(server, fixture.parent) };
}

async function listPushesAt(time, token) {
  await server.clock.setTime(getSydneyTimestamp(time));
  return listPushes(server, token);
}

test('notifies the family 15 minutes after sign-out', async () => {
  const { token } = await signOutMia();

  expect(await listPushesAt('15:14', token)).toEqual([]);
  expect(await listPushesAt('15:15', token)).toMatchObject([{ body: 'Your service sent a daily report' }]);
});

test('sends nothing when the sign-out was undone', async () => {
  const { token, recordEvent, signOut } = await signOutMia();

  await recordEvent('undo', '15:01', { targetEventId: signOut.eventId });

  expect(await listPushesAt('15:30', token)).toEqual([]);
});

test('sends nothing while the child is back', async () => {
  const { token, recordEvent } = await signOutMia();

  await recordEvent('sign_in', '15:05');

  expect(await listPushesAt('15:30', token)).toEqual([]);
});

test('counts the 15 minutes from the last sign-out', async () => {
  const { token, recordEvent } = await signOutMia();

  await recordEvent('sign_in', '15:05');
  await recordEvent('sign_out', '15:10');

  expect(await listPushesAt('15:20', token)).toEqual([]);
  expect(await listPushesAt('15:25', token)).toHaveLength(1);
});

test('notifies once per child and day', async () => {
  const { token, recordEvent } = await signOutMia();
  await listPushesAt('15:15', token);

  await recordEvent('sign_in', '16:00');
  await recordEvent('sign_out', '17:00');

  expect(await listPushesAt('17:30', token)).toHaveLength(1);
});

test('does not notify a restricted guardian', async () => {
  const { ownChild } = await signOutMia();
  const parent = await createParent(server, { children: [ownChild], guardianship: { restricted: true } });

  expect(await listPushesAt('15:15', await registerPushToken(server, parent))).toEqual([]);
});
