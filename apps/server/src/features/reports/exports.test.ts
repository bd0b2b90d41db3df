import { getAttachmentFileName } from '@childcare/core/media/attachmentHeader.ts';
import {
  buildAttendanceEvent,
  getSydneyTimestamp,
  recordAttendanceEvents,
} from '@childcare/test-support/factories/attendance.ts';
import {
  createFramework,
  createOutcome,
  createPublishedDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { readPdf } from '@childcare/test-support/readPdf.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { beforeEach, expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';

const date = '2027-04-04';
const server = setUpTestServer();
let fixture;

beforeEach(async () => {
  await server.clock.setTime(Date.parse('2027-04-06T00:00:00Z'));
  fixture = await createTwoFamilies(server);
  const { educator, admin, ownChild, otherChild } = fixture;
  const signOut = buildAttendanceEvent(ownChild, 'sign_out', '12:00', { date, handoverName: 'Nan' });
  await updateRow(server, 'appUser', admin.id, { name: 'Helen Park' });
  await recordAttendanceEvents(server, educator, [
    buildAttendanceEvent(ownChild, 'sign_in', '01:30', { date, handoverName: 'Sam Walker' }),
    signOut,
    buildAttendanceEvent(ownChild, 'sign_in', '23:30', { date }),
    buildAttendanceEvent(otherChild, 'absent', '08:00', { date }),
  ]);
  const correction = { date, targetEventId: signOut.eventId, occurredAt: getSydneyTimestamp('11:45', date) };
  await recordAttendanceEvents(server, admin, [buildAttendanceEvent(ownChild, 'correction', '13:00', correction)]);
});

function requestExport(routeName) {
  return server
    .createApiClient(fixture.educator)
    .call(routeName, { roomId: fixture.room.id, fromDate: date, toDate: date });
}

async function readPdfText(routeName) {
  return readPdf(Buffer.from(await (await requestExport(routeName)).arrayBuffer())).text;
}

async function readCsvLines() {
  return (await (await requestExport('exportRegisterCsv')).text()).trim().split('\r\n').slice(1);
}

test('prints the report’s counts, coverage, attendance days and quality areas', async () => {
  const { organisation, educator: author, ownChild } = fixture;
  const framework = await createFramework(server, { organisation });
  const standard = await createFramework(server, { organisation, code: 'NQS', sortIndex: 1 });
  const outcomes = [
    await createOutcome(server, { framework, code: 'EYLF-1' }),
    await createOutcome(server, { framework: standard, code: 'NQS-3', title: 'Physical environment' }),
  ];
  await createPublishedDocument(server, { author, children: [ownChild], outcomes, occurredOn: date });

  expect(await readPdfText('exportReportPdf')).toMatch(
    /Possums 4 April 2027.*1 Learning stories 0 Observations.*1 Identity.*Mia Walker 1 1 Noah Chen None yet 0.*NQS-3 Physical environment 1/,
  );
});

test('has a CSV line for each visit and absence, with local times and who recorded them', async () => {
  expect(await readCsvLines()).toEqual([
    '"2027-04-04","Mia Walker","Possums","1:30 am","Sam Walker","Priya Nair","11:45 am","Nan","Priya Nair, corrected by Helen Park",,',
    '"2027-04-04","Mia Walker","Possums","11:30 pm",,"Priya Nair",,,,,',
    '"2027-04-04","Noah Chen","Possums",,,,,,,"Sick","Priya Nair"',
  ]);
});

test('prints the register, with a visit that has no sign-out', async () => {
  expect(await readPdfText('exportRegisterPdf')).toMatch(
    /Sunday 4 April Mia Walker 1:30 am Delivered by Sam Walker Priya Nair 11:45 am.*11:30 pm Priya Nair Not signed out Noah Chen Absent: Sick Priya Nair/,
  );
});

test('refuses a register PDF of more than 3,000 lines', async () => {
  const { ownChild, educator } = fixture;
  const dayStart = Date.parse(getSydneyTimestamp('13:00', date));
  const events = Array.from({ length: 6000 }, (_, index) => {
    const time = new Date(dayStart + index * 1000);
    const times = { date, writtenAt: time, receivedAt: time, occurredAt: time };
    const type = index % 2 === 0 ? 'sign_in' : 'sign_out';
    return { ...times, id: randomUUID(), orgId: ownChild.orgId, childId: ownChild.id, type, recordedBy: educator.id };
  });
  await server.database.insertInto('attendanceEvent').values(events).execute();

  await expect(requestExport('exportRegisterPdf')).rejects.toMatchObject({ code: 'register_too_long' });
});

test('leaves an archived child out of the register', async () => {
  await updateRow(server, 'child', fixture.ownChild.id, { archived: true });

  expect(await readCsvLines()).toEqual([expect.stringContaining('Noah Chen')]);
});

test.each(['exportReportPdf', 'exportRegisterPdf'])('keeps markup in names as text in %s', async (routeName) => {
  await updateRow(server, 'child', fixture.otherChild.id, {
    firstName: '#set page(…)',
    lastName: '<script>\n=SUM(A1)',
  });

  expect(await readPdfText(routeName)).toMatch(/#set page\(…\) <script> =SUM\(A1\)/);
});

test('keeps a formula and a line break in a name as text in the CSV', async () => {
  await updateRow(server, 'child', fixture.otherChild.id, { firstName: '=SUM(A1)', lastName: 'Chen\n<script>' });

  expect((await readCsvLines()).join()).toContain(`"'=SUM(A1) Chen\n<script>"`);
});

test('keeps a line break in a room’s name out of the file name', async () => {
  await updateRow(server, 'room', fixture.room.id, { name: 'Possums\r\nNorth' });

  expect(getAttachmentFileName(await requestExport('exportRegisterCsv'))).toBe(
    'Attendance register Possums North 2027-04-04 to 2027-04-04.csv',
  );
});
