import {
  ATTENDANCE_DATE,
  buildAttendanceEvent,
  getSydneyTimestamp,
  recordAttendanceEvents,
} from '@childcare/test-support/factories/attendance.ts';
import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

async function createRoomHistory() {
  await server.clock.setTime(Date.parse(getSydneyTimestamp('09:00')));
  const fixture = await createTwoFamilies(server);
  const { educator, ownChild, otherChild } = fixture;
  const events = {
    openSignIn: buildAttendanceEvent(ownChild, 'sign_in', '08:00', { date: '2027-03-05' }),
    closedSignIn: buildAttendanceEvent(otherChild, 'sign_in', '08:00', { date: '2027-03-08' }),
    closedSignOut: buildAttendanceEvent(otherChild, 'sign_out', '15:00', { date: '2027-03-08' }),
    todaySignIn: buildAttendanceEvent(ownChild, 'sign_in', '08:44', { handoverName: 'Nan' }),
  };
  await recordAttendanceEvents(server, educator, Object.values(events));
  return { ...fixture, ...events, api: server.createApiClient(educator) };
}

test('gives today’s events and those of earlier days left open, with who recorded them', async () => {
  const { api, room, openSignIn, todaySignIn } = await createRoomHistory();

  expect(await api.getRoomAttendance({ roomId: room.id })).toMatchObject({
    date: ATTENDANCE_DATE,
    events: [openSignIn, { ...todaySignIn, recordedByName: 'Priya Nair' }],
  });
});

test('gives only the events of a requested date', async () => {
  const { api, room, closedSignIn, closedSignOut } = await createRoomHistory();

  const { events } = await api.getRoomAttendance({ roomId: room.id, date: '2027-03-08' });

  expect(events).toMatchObject([closedSignIn, closedSignOut]);
});

test('omits an archived child’s events and guardians', async () => {
  const { api, room, ownChild } = await createRoomHistory();

  await updateRow(server, 'child', ownChild.id, { archived: true });

  expect((await api.getRoomAttendance({ roomId: room.id })).events).toEqual([]);
  expect((await api.listRoomGuardians({ roomId: room.id })).guardians).toMatchObject([{ name: 'Wei Chen' }]);
});
