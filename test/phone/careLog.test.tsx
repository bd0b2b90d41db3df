import { buildAttendanceEvent, recordAttendanceEvents } from '@childcare/test-support/factories/attendance.ts';
import { buildCareEntry, getDailyReport, recordCareEntries } from '@childcare/test-support/factories/care.ts';
import { createEducator } from '@childcare/test-support/factories/people.ts';
import { createRoomOnTuesday, setSydneyTime } from '@childcare/test-support/phone/attendance.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { loadServices } from '@childcare/test-support/phone/startServices.ts';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

async function createRoomAtLunch() {
  const fixture = await createRoomOnTuesday();
  await setSydneyTime('11:45');
  const signIns = [fixture.mia, fixture.noah].map((child) => buildAttendanceEvent(child, 'sign_in', '08:00'));
  await recordAttendanceEvents(server, fixture.educator, signIns);
  return fixture;
}

async function openCareLog(options) {
  const app = await launchApp({ ...options, path: 'care-log' });
  await screen.findByText('2 children here');
  return app;
}

function waitForEntries({ admin }, child, expectedEntries) {
  return waitFor(async () =>
    expect((await getDailyReport(server, admin, child)).entries).toMatchObject(expectedEntries),
  );
}

test('records lunch for a whole room in at most 4 taps from Home', async () => {
  const fixture = await createRoomAtLunch();
  await launchApp({ user: fixture.educator });
  const tappedButtonNames = ['Care log', 'Everyone ate all', 'Save for 2 children'];

  for (const name of tappedButtonNames) {
    await press(name);
  }

  await waitForEntries(fixture, fixture.mia, [{ meal: 'lunch', mealAmount: 'all' }]);
  await waitForEntries(fixture, fixture.noah, [{ meal: 'lunch', mealAmount: 'all' }]);
});

test('replaces a saved meal’s amount and keeps its note', async () => {
  const fixture = await createRoomAtLunch();
  await recordCareEntries(server, fixture.educator, [buildCareEntry(fixture.mia, 'meal', '11:30', { note: 'Pasta' })]);
  await openCareLog({ user: fixture.educator });

  await press('Mia: Some', 'checkbox');
  await press('Save for 1 child');

  await waitForEntries(fixture, fixture.mia, [{ mealAmount: 'some', note: 'Pasta' }]);
});

test('applies the chosen meal and its note to every child', async () => {
  const fixture = await createRoomAtLunch();
  await openCareLog({ user: fixture.educator });

  await press(/Lunch · Now/);
  await press('Morning tea', 'radio');
  await fill('What was served', 'Muffins for Noah');
  await press('Done');
  await screen.findByText('Morning tea · Now');
  await press('Everyone ate all');
  await press('Save for 2 children');

  await waitForEntries(fixture, fixture.mia, [{ meal: 'morning_tea', note: 'Muffins for a friend' }]);
  await waitForEntries(fixture, fixture.noah, [{ meal: 'morning_tea', note: 'Muffins for Noah' }]);
});

test('removes a wrong entry', async () => {
  const fixture = await createRoomAtLunch();
  await recordCareEntries(server, fixture.educator, [buildCareEntry(fixture.mia, 'meal', '11:30')]);
  await openCareLog({ user: fixture.educator });

  await press('Remove Mia · Lunch · Ate all');
  await press('Remove');

  await waitForEntries(fixture, fixture.mia, []);
  expect(screen.queryByText('Mia · Lunch · Ate all')).toBeNull();
});

test('warns of an overdue sleep check until it is recorded', async () => {
  const fixture = await createRoomAtLunch();
  await recordCareEntries(server, fixture.educator, [buildCareEntry(fixture.mia, 'sleep_start', '11:30')]);
  await openCareLog({ user: fixture.educator });

  await press('Sleep check due: Mia');
  await press('Checked everyone');
  await press('Save for 1 child');

  await waitForEntries(fixture, fixture.mia, [{ type: 'sleep_start' }, { type: 'sleep_check' }]);
  expect(screen.queryByText('Sleep check due: Mia')).toBeNull();
});

test('saves a bottle only once its volume is valid', async () => {
  const fixture = await createRoomAtLunch();
  await openCareLog({ user: fixture.educator });
  await press('Bottle', 'radio');

  await fill('Mia: millilitres', '900');
  await press('Save for 1 child');
  await screen.findByText('Enter 1 to 500 mL');
  await fill('Mia: millilitres', '90');
  await press('Save for 1 child');

  await waitForEntries(fixture, fixture.mia, [{ volumeMl: 90 }]);
});

test('shows an offline entry to a colleague after a restart, and sends it under its author’s name', async () => {
  const { educator: priya, room } = await createRoomAtLunch();
  const tom = await createEducator(server, { rooms: [room], name: 'Tom Becker' });
  const { phone } = await openCareLog({ user: tom });
  await openCareLog({ phone, user: priya });
  phone.network.setAirplaneMode(true);
  await press('Mia: Some', 'checkbox');
  await press('Save for 1 child');
  await screen.findByText('Pending sync');
  await (await loadServices(phone)).settings.set({ activeUserId: tom.id, isLocked: false });

  await openCareLog({ phone });

  expect(await screen.findByText('Mia · Lunch · Ate some')).toBeOnTheScreen();
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  phone.network.setAirplaneMode(false);
  expect(await screen.findByText(/^11:4\d am · Priya Nair$/)).toBeOnTheScreen();
});
