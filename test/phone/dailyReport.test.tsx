import {
  ATTENDANCE_DATE,
  buildAttendanceEvent,
  recordAttendanceEvents,
} from '@childcare/test-support/factories/attendance.ts';
import { buildCareEntry, recordCareEntries } from '@childcare/test-support/factories/care.ts';
import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createParent } from '@childcare/test-support/factories/people.ts';
import { createRoomOnTuesday, setSydneyTime } from '@childcare/test-support/phone/attendance.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

async function createAfternoon() {
  const fixture = await createRoomOnTuesday();
  const { educator, mia } = fixture;
  await setSydneyTime('15:00');
  await recordAttendanceEvents(server, educator, [buildAttendanceEvent(mia, 'sign_in', '08:44')]);
  await recordCareEntries(server, educator, [
    buildCareEntry(mia, 'meal', '11:45'),
    buildCareEntry(mia, 'sleep_start', '12:20'),
    buildCareEntry(mia, 'sleep_end', '13:30'),
  ]);
  return fixture;
}

test('a guardian’s Home shows the day so far, and opens a report that stays up to date', async () => {
  const { parent, educator, mia } = await createAfternoon();
  await launchApp({ user: parent });
  await screen.findByLabelText('Slept 1 h 10');
  await press('Lunch Ate all');
  await screen.findByText('Woke at 1:30 pm');

  await recordCareEntries(server, educator, [buildCareEntry(mia, 'sunscreen', '14:50')]);

  expect(await screen.findByText('Sunscreen · Applied')).toBeOnTheScreen();
});

test('the notification after sign-out opens the report with the day’s story', async () => {
  const { parent, educator, mia, noah } = await createAfternoon();
  const story = { author: educator, children: [mia, noah], occurredOn: ATTENDANCE_DATE, title: 'Mia helps Noah' };
  await createPublishedDocument(server, story);
  await recordAttendanceEvents(server, educator, [buildAttendanceEvent(mia, 'sign_out', '15:00')]);
  await setSydneyTime('15:16');
  await server.runJobs();
  await launchApp({ user: parent, path: 'notifications' });

  await press(/sent a daily report/);

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
  expect(await screen.findByText('Mia helps a friend')).toBeOnTheScreen();
});

test('a restricted guardian cannot open the report', async () => {
  const { mia } = await createAfternoon();
  const parent = await createParent(server, { children: [mia], guardianship: { restricted: true } });

  await launchApp({ user: parent, path: `children/${mia.id}/days/${ATTENDANCE_DATE}` });

  expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
});
