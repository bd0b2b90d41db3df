import { addCalendarDays, getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { buildAttendanceEvent, recordAttendanceEvents } from '@childcare/test-support/factories/attendance.ts';
import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { createFollowUp } from '@childcare/test-support/factories/planning.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { readPdf } from '@childcare/test-support/readPdf.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

const getToday = () => getCalendarDate(server.getNow(), 'Australia/Sydney');

async function listFollowUps(user, docId) {
  return (await server.createApiClient(user).listDocumentFollowUps({ docId })).followUps;
}

async function launchProgram(values = {}) {
  const fixture = await createTwoFamilies(server);
  const followUp = await createFollowUp(server, fixture, { plannedOn: getToday(), ...values });
  const app = await launchApp({ user: fixture.educator, path: 'program' });
  await screen.findByText('Follows on from “A feather”');
  return { ...app, ...fixture, followUp };
}

test('plans and documents a follow-up offline, and syncs both with their link', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const source = await createPublishedDocument(server, { author: educator, children: [ownChild], title: 'A feather' });
  const { phone } = await launchApp({ user: educator, path: `documents/${source.id}` });
  await press(/Plan a follow-up/);
  phone.network.setAirplaneMode(true);

  await fill('Experience', 'Bird watching');
  await press('Add to program');
  await screen.findByText('Pending sync');
  await press('Document it');
  await screen.findByRole('button', { name: /Follows on from.*A feather/ });
  phone.network.setAirplaneMode(false);

  await waitFor(async () => expect((await listFollowUps(educator, source.id))[0]?.docIds).toHaveLength(1));
  const [followUp] = await listFollowUps(educator, source.id);
  const draft = await server.createApiClient(educator).getEditableDocument({ docId: followUp.docIds[0] });
  expect(followUp).toMatchObject({ plannedOn: addCalendarDays(getToday(), 1), childIds: [ownChild.id] });
  expect(draft.content).toMatchObject({ title: 'Bird watching', childIds: [ownChild.id] });
});

test('keeps the sheet open and says what is missing from an unnamed follow-up', async () => {
  await launchProgram();
  await press('Edit Bird watching');

  await fill('Experience', ' ');
  await press('Save changes');

  expect(await screen.findByText('Name the experience')).toBeOnTheScreen();
});

test('removes a follow-up from the program', async () => {
  const { educator, followUp } = await launchProgram();

  await press('Edit Bird watching');
  await press('Remove from program');
  await press('Remove');

  expect(await screen.findByText('Nothing planned for this week')).toBeOnTheScreen();
  await waitFor(async () => expect(await listFollowUps(educator, followUp.sourceDocId)).toEqual([]));
});

test('shares the weekly program without children’s names', async () => {
  const { phone } = await launchProgram({ title: 'Bird watching with Mia' });

  await press('Print');

  await waitFor(() => expect(phone.sharing.sharedFiles).toHaveLength(1));
  const { text } = readPdf(phone.sharing.sharedFiles[0].bytes);
  expect(text).toContain('Bird watching with a friend');
  expect(text).not.toContain('Mia');
});

test('starts a capture for a child who is worth a closer look', async () => {
  const { educator, ownChild, otherChild } = await createTwoFamilies(server);
  const date = addCalendarDays(getToday(), -1);
  await recordAttendanceEvents(
    server,
    educator,
    [ownChild, otherChild].map((child) => buildAttendanceEvent(child, 'sign_in', '08:00', { date })),
  );
  await createPublishedDocument(server, { author: educator, children: [ownChild], occurredOn: date });
  await launchApp({ user: educator });
  await screen.findByText('Worth a closer look');
  expect(screen.queryByRole('button', { name: 'Mia' })).toBeNull();

  await press('Noah');

  expect(await screen.findByRole('checkbox', { name: 'Noah' })).toBeChecked();
});
