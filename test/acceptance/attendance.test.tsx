import { listAttendanceRows } from '@childcare/test-support/factories/attendance.ts';
import { createOrganisation } from '@childcare/test-support/factories/people.ts';
import { createRoomOnTuesday, findTile, setSydneyTime } from '@childcare/test-support/phone/attendance.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { pickDateTime } from '@childcare/test-support/phone/pickDateTime.ts';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

test('acceptance check 1: a new organisation’s first child appears in People and in Attendance', async () => {
  await setSydneyTime('09:41');
  const { admin } = await createOrganisation(server);
  const { phone } = await launchApp({ user: admin });

  await press(/Add a room/);
  await fill('Room name', 'Possums');
  await press('Save room');
  await press(/Add children/);
  await fill('First name', 'Mia');
  await fill('Last name', 'Walker');
  await pickDateTime('Date of birth', '2023-07-01T12:00');
  await press('Save child');
  await screen.findByText('Invite a guardian');

  await launchApp({ phone, path: 'people' });
  expect(await screen.findByRole('button', { name: /Mia Walker.*Possums/ })).toBeOnTheScreen();
  await launchApp({ phone });
  await press('Attendance');
  expect(await findTile('Mia Walker, Not in yet')).toBeOnTheScreen();
});

test('acceptance check 2: a sign-in made in airplane mode syncs, and its "Pending sync" badge clears', async () => {
  const { educator, mia } = await createRoomOnTuesday();
  const { phone } = await launchApp({ user: educator });
  await screen.findByText('2 not in yet');
  phone.network.setAirplaneMode(true);
  await launchApp({ phone });

  await press('Attendance');
  await press('Mia Walker, Not in yet');
  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  expect(await listAttendanceRows(server, mia)).toEqual([]);
  phone.network.setAirplaneMode(false);

  await findTile(/^Mia Walker, In 9:4\d$/);
  expect(screen.queryByText('Pending sync')).toBeNull();
  expect(await listAttendanceRows(server, mia)).toMatchObject([
    { date: '2027-03-09', signInAt: expect.anything(), signOutAt: null, recordedBy: educator.id },
  ]);
});
