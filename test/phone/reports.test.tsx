import { buildAttendanceEvent, recordAttendanceEvents } from '@childcare/test-support/factories/attendance.ts';
import {
  createFramework,
  createOutcome,
  createPublishedDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { readPdf } from '@childcare/test-support/readPdf.ts';
import { addCalendarDays, getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

async function launchReports() {
  const { organisation, educator: author, ownChild, otherChild } = await createTwoFamilies(server);
  const framework = await createFramework(server, { organisation });
  const identity = await createOutcome(server, { framework, code: 'EYLF-1' });
  const outcomes = [await createOutcome(server, { framework, parentOutcomeId: identity.id })];
  const today = getCalendarDate(server.getNow(), 'Australia/Sydney');
  const date = addCalendarDays(today, -1);
  const story = { author, occurredOn: date, children: [ownChild] };
  await createPublishedDocument(server, { ...story, outcomes, title: 'Settling in' });
  await createPublishedDocument(server, { ...story, title: 'Without outcomes' });
  await createPublishedDocument(server, { ...story, children: [otherChild], occurredOn: addCalendarDays(today, -10) });
  await recordAttendanceEvents(server, author, [buildAttendanceEvent(ownChild, 'sign_in', '08:00', { date })]);
  const app = await launchApp({ user: author, path: 'reports' });
  await screen.findByRole('button', { name: 'Learning stories: 3' });
  return app;
}

async function waitForSharedFile(phone) {
  await waitFor(() => expect(phone.sharing.sharedFiles).toHaveLength(1));
  return Buffer.from(phone.sharing.sharedFiles[0].bytes);
}

test('opens the documents of a coverage cell', async () => {
  await launchReports();

  await press('Mia Walker, 1 Identity: 1');

  expect(await screen.findByText('Settling in')).toBeOnTheScreen();
  expect(screen.queryByText('Without outcomes')).toBeNull();
});

test('narrows the report to the chosen dates', async () => {
  await launchReports();

  await press(/^Dates:/);
  await press('Last 7 days');

  expect(await screen.findByRole('button', { name: 'Learning stories: 2' })).toBeOnTheScreen();
  expect(screen.getByText('1 day attended')).toBeOnTheScreen();
});

test('shares the PDF of one child’s report', async () => {
  const { phone } = await launchReports();
  await press('Child');
  await press('Noah Chen', 'radio');
  await screen.findByRole('button', { name: 'Learning stories: 1' });

  await press('Export PDF');

  const { text } = readPdf(await waitForSharedFile(phone));
  expect(text).toMatch(/Noah Chen.*1 Learning stories/);
  expect(text).not.toContain('Mia');
});

test('shares the attendance register as CSV', async () => {
  const { phone } = await launchReports();

  await press('Export the register as CSV');

  expect((await waitForSharedFile(phone)).toString()).toContain('"Mia Walker","Possums","8:00 am",,"Priya Nair"');
});
