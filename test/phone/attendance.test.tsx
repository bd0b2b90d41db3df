import {
  buildAttendanceEvent,
  getSydneyTimestamp,
  recordAttendanceEvents,
} from '@childcare/test-support/factories/attendance.ts';
import { createChild, createEducator, createRoom, updateRow } from '@childcare/test-support/factories/people.ts';
import { createRoomOnTuesday, findTile, waitForRows } from '@childcare/test-support/phone/attendance.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { pickDateTime } from '@childcare/test-support/phone/pickDateTime.ts';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import * as avatarModule from '../../apps/client/src/ui/Avatar.tsx';

const openAttendance = (user) => launchApp({ user, path: 'attendance' });
const listTileLabels = () =>
  screen.getAllByRole('button', { name: /^\w+ \w+, / }).map((tile) => tile.props.accessibilityLabel);

function recordVisit({ educator, mia }, signInTime, signOutTime?, values?) {
  return recordAttendanceEvents(server, educator, [
    buildAttendanceEvent(mia, 'sign_in', signInTime, values),
    ...(signOutTime ? [buildAttendanceEvent(mia, 'sign_out', signOutTime, values)] : []),
  ]);
}

test('one tap signs in, the next signs out, and Undo reverses it', async () => {
  const { educator, mia } = await createRoomOnTuesday();
  await openAttendance(educator);

  await press('Mia Walker, Not in yet');
  await press(/^Mia Walker, In/);
  await waitForRows(mia, [{ signOutAt: expect.anything() }]);
  await press('Undo');

  await waitForRows(mia, [{ signInAt: expect.anything(), signOutAt: null }]);
  expect(await findTile(/^Mia Walker, In/)).toBeOnTheScreen();
});

test('a tap re-renders only its own tile', async () => {
  const { educator } = await createRoomOnTuesday();
  await openAttendance(educator);
  await findTile('Noah Chen, Not in yet');
  const avatarSpy = jest.spyOn(avatarModule, 'Avatar');

  await press('Mia Walker, Not in yet');
  await findTile(/^Mia Walker, In 9:4\d$/);

  expect(new Set(avatarSpy.mock.calls.map(([props]) => props.name))).toEqual(new Set(['Mia Walker']));
  avatarSpy.mockRestore();
});

test('Absent asks for a reason', async () => {
  const { educator, noah } = await createRoomOnTuesday();
  await openAttendance(educator);

  await press('Absent');
  await press('Noah Chen', 'checkbox');
  await press('Save absence');
  await screen.findByText('Give a reason');
  await press('Sick', 'radio');
  await press('Save absence');

  expect(await findTile('Noah Chen, Absent · Sick')).toBeOnTheScreen();
  await waitForRows(noah, [{ absent: true, absentReason: 'Sick' }]);
});

test('lists booked children first, and filters by status', async () => {
  const fixture = await createRoomOnTuesday();
  await createChild(server, { room: fixture.room, firstName: 'Aarav', lastName: 'Shah', bookedWeekdays: [1] });
  await recordVisit(fixture, '08:00');
  await openAttendance(fixture.educator);

  await findTile(/^Mia Walker/);
  expect(listTileLabels()).toEqual(['Mia Walker, In 8:00', 'Noah Chen, Not in yet', 'Aarav Shah, Not booked']);
  await press('Not in 1', 'radio');

  expect(listTileLabels()).toEqual(['Noah Chen, Not in yet']);
});

test('shows the alert text before a sign-out', async () => {
  const fixture = await createRoomOnTuesday();
  await updateRow(server, 'child', fixture.mia.id, { alertText: 'Only Sam may collect.' });
  await recordVisit(fixture, '08:00');
  const { services } = await openAttendance(fixture.educator);

  await press(/^Mia Walker, In 8:00/);
  expect(await screen.findByText('Only Sam may collect.')).toBeOnTheScreen();
  expect(services.outbox.listEntries(fixture.educator.id)).toEqual([]);
  await press('Sign out Mia');

  await waitForRows(fixture.mia, [{ signOutAt: expect.anything() }]);
});

test('warns when the room is over capacity, and still signs the child in', async () => {
  const fixture = await createRoomOnTuesday();
  await updateRow(server, 'room', fixture.room.id, { capacity: 1 });
  await recordVisit(fixture, '08:00');
  await openAttendance(fixture.educator);

  await press('Noah Chen, Not in yet');

  expect(await screen.findByText('Possums is over capacity: 2 of 1.')).toBeOnTheScreen();
  await waitForRows(fixture.noah, [{ signInAt: expect.anything() }]);
});

test('a signed-out child’s tile opens their day, which starts a second visit', async () => {
  const fixture = await createRoomOnTuesday();
  await recordVisit(fixture, '07:00', '08:45');
  await openAttendance(fixture.educator);

  await press('Mia Walker, Out 8:45');
  await press('Sign in Mia again');

  await waitForRows(fixture.mia, [{ visits: [{ departure: expect.anything() }, { departure: null }] }]);
});

test('a correction sets the time and who delivered, and the history keeps the original', async () => {
  const fixture = await createRoomOnTuesday();
  await recordVisit(fixture, '08:00');
  await openAttendance(fixture.educator);

  await press('Open Mia Walker’s day');
  await press('Edit In 8:00 am');
  await pickDateTime(/^Time/, '2027-03-09T07:45');
  await press('Sam Walker', 'radio');
  await press('Save sign-in');

  expect(await screen.findByText('With Sam Walker · by Priya Nair')).toBeOnTheScreen();
  expect(screen.getByText('Signed in · 8:00 am')).toBeOnTheScreen();
  await waitForRows(fixture.mia, [{ signInAt: new Date(getSydneyTimestamp('07:45')) }]);
});

test.each([
  ['Edit Out 8:45 am', '06:30', 'Sign-out must be later than sign-in'],
  ['Edit In 7:00 am', '09:00', 'Sign-in must be earlier than sign-out'],
  ['Edit Out 8:45 am', '15:00', 'That time hasn’t happened yet'],
])('%s to %s is refused with "%s"', async (buttonName, time, expectedMessage) => {
  const fixture = await createRoomOnTuesday();
  await recordVisit(fixture, '07:00', '08:45');
  await openAttendance(fixture.educator);

  await press('Open Mia Walker’s day');
  await press(buttonName);
  await pickDateTime(/^Time/, `2027-03-09T${time}`);
  await press(/^Save sign-/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('flags yesterday’s open record, and closes it with a time on the next day', async () => {
  const fixture = await createRoomOnTuesday();
  await recordVisit(fixture, '22:00', undefined, { date: '2027-03-08' });
  await openAttendance(fixture.educator);

  await press('Mia Walker wasn’t signed out yesterday.');
  await press('Add sign-out');
  await pickDateTime(/^Time/, '2027-03-09T06:00');
  await press('Next day', 'radio');
  await fill('Collected by', 'Nan');
  await press('Save sign-out');

  await waitForRows(fixture.mia, [{ date: '2027-03-08', signOutAt: new Date(getSydneyTimestamp('06:00')) }]);
  expect(screen.queryByText(/wasn’t signed out/)).toBeNull();
});

test('shows a past day', async () => {
  const fixture = await createRoomOnTuesday();
  await recordVisit(fixture, '08:00', '15:10', { date: '2027-03-08' });
  await openAttendance(fixture.educator);

  await press('Previous day');

  await findTile('Mia Walker, Out 3:10');
  expect(listTileLabels()).toEqual(['Mia Walker, Out 3:10', 'Noah Chen, No record']);
});

test('"All my rooms" lists the children of each room', async () => {
  const { service, room } = await createRoomOnTuesday();
  const otherRoom = await createRoom(server, { service, name: 'Wombats' });
  await createChild(server, { room: otherRoom, firstName: 'Zara', lastName: 'Khan' });
  await openAttendance(await createEducator(server, { rooms: [room, otherRoom] }));

  await press(/^Room/);
  await press('All my rooms', 'radio');

  expect(await findTile('Zara Khan, Not in yet')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'All 3' })).toBeOnTheScreen();
});

test('shows a sign-in from another device live', async () => {
  const fixture = await createRoomOnTuesday();
  await openAttendance(fixture.educator);
  await findTile('Mia Walker, Not in yet');

  await recordVisit(fixture, '09:40');

  expect(await findTile('Mia Walker, In 9:40')).toBeOnTheScreen();
});

test('a guardian’s Home shows the arrival, and then the departure live', async () => {
  const fixture = await createRoomOnTuesday();
  await recordVisit(fixture, '08:44');
  await launchApp({ user: fixture.parent });
  await screen.findByLabelText('Mia in 8:44 am');

  await recordAttendanceEvents(server, fixture.educator, [buildAttendanceEvent(fixture.mia, 'sign_out', '09:40')]);

  expect(await screen.findByLabelText('Mia out 9:40 am')).toBeOnTheScreen();
});
