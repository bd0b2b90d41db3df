import {
  buildAttendanceEvent,
  getSydneyTimestamp,
  listAttendanceRows,
  recordAttendanceEvents,
} from '@childcare/test-support/factories/attendance.ts';
import { createEducator, updateRow } from '@childcare/test-support/factories/people.ts';
import { createRoomOnTuesday, findTile, setSydneyTime, waitForRows } from '@childcare/test-support/phone/attendance.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { loadServices } from '@childcare/test-support/phone/startServices.ts';
import { waitUntilSent } from '@childcare/test-support/phone/syncingPhone.ts';
import { createTestPhone, server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

const MINUTE_MS = 60_000;

async function openAttendance(options) {
  const app = await launchApp({ ...options, path: 'attendance' });
  await findTile(/^Noah Chen, /);
  return app;
}

async function signInMiaOffline(educator) {
  const app = await openAttendance({ user: educator });
  app.phone.network.setAirplaneMode(true);
  await press('Mia Walker, Not in yet');
  await screen.findByText('Pending sync');
  return app;
}

test('a child stays signed in when the response is lost and the write is retried', async () => {
  const { educator, mia } = await createRoomOnTuesday();
  const { phone, services } = await openAttendance({ user: educator });
  let attemptCount = 0;
  phone.network.intercept = async (request, forward) => {
    const response = await forward();
    if (request.path.includes('attendance-events') && ++attemptCount === 1) {
      throw new TypeError('Network request failed');
    }
    return response;
  };

  await press('Mia Walker, Not in yet');

  await waitFor(() => expect(attemptCount).toBe(2));
  await waitUntilSent(services, educator);
  expect(await findTile(/^Mia Walker, In 9:4\d$/)).toBeOnTheScreen();
  await waitForRows(mia, [{ visits: [{ arrival: { eventIds: [expect.any(String)] }, departure: null }] }]);
});

test('a tablet one hour fast and a correct device both record the right time', async () => {
  const { educator, admin, mia } = await createRoomOnTuesday();
  await setSydneyTime('08:00');
  const fastTablet = Object.assign(createTestPhone(), { clockSkewMs: 60 * MINUTE_MS });
  await openAttendance({ phone: fastTablet, user: educator });
  await press('Mia Walker, Not in yet');
  await findTile('Mia Walker, In 8:00');

  await setSydneyTime('08:30');
  await openAttendance({ user: admin });
  await press('Mia Walker, In 8:00');

  await findTile('Mia Walker, Out 8:30');
  const [{ signInAt, signOutAt }] = await listAttendanceRows(server, mia);
  expect(Math.abs(signInAt - Date.parse(getSydneyTimestamp('08:00')))).toBeLessThan(MINUTE_MS);
  expect(Math.abs(signOutAt - Date.parse(getSydneyTimestamp('08:30')))).toBeLessThan(MINUTE_MS);
});

test('a sign-in that syncs a day later keeps the service’s date', async () => {
  const { educator, service, mia } = await createRoomOnTuesday();
  await updateRow(server, 'service', service.id, { timeZone: 'Australia/Perth' });
  await server.clock.setTime('2027-03-01T20:30:05Z');
  const { phone } = await signInMiaOffline(educator);
  await findTile('Mia Walker, In 4:30, Pending sync');

  await server.advanceClock(24 * 60 * MINUTE_MS);
  phone.network.setAirplaneMode(false);

  await waitForRows(mia, [{ date: '2027-03-02' }]);
});

test('a cold start offline on a day never fetched shows the roll and yesterday’s open record', async () => {
  const { educator, noah } = await createRoomOnTuesday();
  await recordAttendanceEvents(server, educator, [buildAttendanceEvent(noah, 'sign_in', '08:00')]);
  const { phone } = await openAttendance({ user: educator });
  phone.network.setAirplaneMode(true);
  await setSydneyTime('07:30', '2027-03-10');

  await openAttendance({ phone });
  await press('Mia Walker, Not in yet');

  expect(await findTile('Mia Walker, In 7:30, Pending sync')).toBeOnTheScreen();
  expect(screen.getByText('Noah Chen wasn’t signed out yesterday.')).toBeOnTheScreen();
});

test('does not flag a day that another device closed while this one was off', async () => {
  const { educator, mia } = await createRoomOnTuesday();
  const { phone } = await openAttendance({ user: educator });
  await press('Mia Walker, Not in yet');
  await findTile(/^Mia Walker, In 9:4\d$/);
  phone.killApp();
  await setSydneyTime('07:30', '2027-03-10');
  await recordAttendanceEvents(server, educator, [
    buildAttendanceEvent(mia, 'sign_out', '15:00'),
    buildAttendanceEvent(mia, 'sign_in', '07:20', { date: '2027-03-10' }),
  ]);

  await openAttendance({ phone });

  await findTile('Mia Walker, In 7:20');
  expect(screen.queryByText(/wasn’t signed out/)).toBeNull();
});

test('a child signed in offline by an educator who has signed out is on the next educator’s roll', async () => {
  const { educator, admin, mia } = await createRoomOnTuesday();
  const { phone, services } = await signInMiaOffline(educator);
  await services.sessions.signOut(educator.id);
  phone.network.setAirplaneMode(false);

  await openAttendance({ phone, user: admin });

  expect(await findTile(/^Mia Walker, In 9:4\d, Pending sync$/)).toBeOnTheScreen();
  expect(await listAttendanceRows(server, mia)).toEqual([]);
});

test('a colleague’s acknowledged sign-in is on the roll offline, also after their sign-out', async () => {
  const { educator: priya, room } = await createRoomOnTuesday();
  const tom = await createEducator(server, { rooms: [room], name: 'Tom Becker' });
  const { phone } = await openAttendance({ user: tom });
  const { services } = await openAttendance({ phone, user: priya });
  phone.network.intercept = (request, forward) =>
    request.path.endsWith('/attendance') ? new Response('{}', { status: 500 }) : forward();
  await press('Mia Walker, Not in yet');
  await findTile(/^Mia Walker, In 9:4\d$/);
  await waitUntilSent(services, priya);
  phone.network.setAirplaneMode(true);
  await services.sessions.signOut(priya.id);
  await (await loadServices(phone)).settings.set({ activeUserId: tom.id, isLocked: false });

  await openAttendance({ phone });

  expect(await findTile(/^Mia Walker, In 9:4\d$/)).toBeOnTheScreen();
});

test('the last sign-out removes the synced attendance from the device', async () => {
  const { educator, mia } = await createRoomOnTuesday();
  const signIn = buildAttendanceEvent(mia, 'sign_in', '08:00');
  await recordAttendanceEvents(server, educator, [signIn]);
  const { phone, services } = await openAttendance({ user: educator });
  const listStoredKeys = () => [...phone.storageEntries.keys()].filter((key) => key.includes(signIn.eventId));
  await waitFor(() => expect(listStoredKeys()).toHaveLength(1));

  await services.sessions.signOut(educator.id);

  expect(listStoredKeys()).toEqual([]);
});

test('the roll call lists who is present with phone numbers, from a cold start offline', async () => {
  const { educator, parent } = await createRoomOnTuesday();
  await updateRow(server, 'appUser', parent.id, { phone: '0491 570 156' });
  const { phone } = await signInMiaOffline(educator);

  await openAttendance({ phone });
  await press('Roll call');
  await press('Mia Walker', 'checkbox');

  expect(screen.getByRole('button', { name: 'Sam Walker · 0491 570 156' })).toBeOnTheScreen();
  expect(screen.getByText('1 of 1 counted')).toBeOnTheScreen();
});
