import {
  ATTENDANCE_DATE,
  buildAttendanceEvent,
  getSydneyTimestamp,
  recordAttendanceEvents,
} from '@childcare/test-support/factories/attendance.ts';
import { getDailyReport } from '@childcare/test-support/factories/care.ts';
import { createDraft, createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createPhoto } from '@childcare/test-support/factories/media.ts';
import { createParent, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

async function listDocuments(user, child) {
  const input = { childId: child.id, date: ATTENDANCE_DATE };
  return (await server.createApiClient(user).listDailyDocuments(input)).documents;
}

test('gives a guardian the times, without who delivered or collected the child', async () => {
  const { educator, parent, ownChild } = await createTwoFamilies(server);
  await recordAttendanceEvents(server, educator, [
    buildAttendanceEvent(ownChild, 'sign_in', '08:00', { handoverName: 'Dad' }),
    buildAttendanceEvent(ownChild, 'sign_out', '15:00'),
  ]);

  const { visits } = await getDailyReport(server, parent, ownChild);

  expect(visits).toEqual([{ signInAt: getSydneyTimestamp('08:00'), signOutAt: getSydneyTimestamp('15:00') }]);
});

test('refuses a restricted guardian', async () => {
  const { ownChild } = await createTwoFamilies(server);
  const parent = await createParent(server, { children: [ownChild], guardianship: { restricted: true } });

  await expect(getDailyReport(server, parent, ownChild)).rejects.toMatchObject({ status: 403 });
});

test.each(['parent', 'educator'])('gives the %s the family’s version of the day’s documents', async (role) => {
  await server.clock.setTime(getSydneyTimestamp('15:00'));
  const fixture = await createTwoFamilies(server);
  const { educator: author, ownChild, otherChild } = fixture;
  const values = { author, children: [ownChild, otherChild], occurredOn: ATTENDANCE_DATE };
  const document = await createPublishedDocument(server, { ...values, title: 'Mia helps Noah' });
  const ownPhoto = await createPhoto(server, { document, children: [ownChild] });
  await createPhoto(server, { document, children: [otherChild] });
  await createDraft(server, values);
  await createPublishedDocument(server, { ...values, occurredOn: '2027-03-08' });
  await createPublishedDocument(server, { ...values, children: [otherChild] });

  const documents = await listDocuments(fixture[role], ownChild);

  expect(documents).toMatchObject([{ title: 'Mia helps a friend', media: [{ id: ownPhoto.id }] }]);
});
