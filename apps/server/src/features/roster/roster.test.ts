import { createOrganisation, createRoom } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import writeExcelFile from 'write-excel-file/node';

const server = setUpTestServer();
const HEADER = 'First name,Last name,Birthday,Room,Parent 1 name,Parent 1 email';
const ROW = 'Renée,D’Arcy,03/04/2023,Possums,Kim D’Arcy,kim@example.com';
const ROSTER = `${HEADER}\n${ROW}\n`;
const EXPECTED_CHILD = {
  name: 'Renée D’Arcy',
  birthDate: '2023-04-03',
  roomName: 'Possums',
  guardianEmails: ['kim@example.com'],
};

async function createImporter() {
  const { admin, service } = await createOrganisation(server);
  const send = (routeName, body, input) => server.upload(admin, routeName, { serviceId: service.id, ...input }, body);
  return {
    service,
    api: server.createApiClient(admin),
    preview: (body, input = {}) => send('previewRoster', body, input),
    importFile: (body, sendsInvites = false) => send('importRoster', body, { sendsInvites }),
  };
}

const preview = async (body, input?) => (await createImporter()).preview(body, input);

test.each([
  ['commas', ROSTER],
  ['semicolons, a byte order mark and CRLF', `\uFEFF${ROSTER.replaceAll(',', ';').replaceAll('\n', '\r\n')}`],
  ['tabs and CR', ROSTER.replaceAll(',', '\t').replaceAll('\n', '\r')],
  ['title rows and empty rows', `Enrolments, printed today\n\n${HEADER}\n,,,,,\n${ROW}\n\n`],
  [
    'upper-case headers and padded cells',
    `${HEADER.toUpperCase()}\n${ROW.replaceAll(',', ' , ').replace('kim@', 'KIM@')}`,
  ],
  ['decomposed accents', ROSTER.normalize('NFD')],
  [
    'a full name as Last, First',
    'Child name,DOB,Room,Guardian,Email\n"D’Arcy, Renée",3/4/23,Possums,Kim D’Arcy,kim@example.com',
  ],
  ['a repeated row', `${ROSTER}${ROW}`],
])('reads a roster with %s', async (_description, body) => {
  expect(await preview(body)).toMatchObject({ newChildren: [EXPECTED_CHILD], errors: [] });
});

test.each([
  '3/4/23',
  '3.4.2023',
  '2023-04-03',
  '03-Apr-2023',
  '3rd April 2023',
  'April 3 2023',
  '03/04/2023 0:00',
  '2023-04-03T00:00:00',
])('reads the date %s as 3 April', async (date) => {
  expect((await preview(ROSTER.replace('03/04/2023', date))).newChildren).toEqual([EXPECTED_CHILD]);
});

test('reads a workbook with a real date cell', async () => {
  const cells = ROW.split(',').with(2, { value: new Date('2023-04-03'), type: Date, format: 'dd/mm/yyyy' });

  const { newChildren } = await preview(await writeExcelFile([HEADER.split(','), cells]).toBuffer());

  expect(newChildren).toEqual([EXPECTED_CHILD]);
});

test.each([
  ['03/04/2023', '30/02/2023', 'There is no such date as “30/02/2023”.'],
  ['03/04/2023', '12/25/2024', '“12/25/2024” has the month first. Dates must be day first, such as 25/12/2024.'],
  ['03/04/2023', '03/04/2071', '“03/04/2071” can’t be a child’s date of birth.'],
  ['kim@', 'kim.', 'Check the e-mail address: “kim.example.com”.'],
  ['Possums', '', 'Enter the room’s name.'],
])('names the row when %s becomes "%s"', async (cell, badCell, message) => {
  expect((await preview(`Title\n\n${HEADER}\n${ROW.replace(cell, badCell)}`)).errors).toEqual([
    { rowNumber: 4, message },
  ]);
});

test('joins the guardians of a child who has one row each', async () => {
  const { newChildren } = await preview(`${ROSTER}${ROW.replace('kim@', 'lee@')}`);

  expect(newChildren).toMatchObject([{ guardianEmails: ['kim@example.com', 'lee@example.com'] }]);
});

test('lists an inactive child as skipped', async () => {
  expect(await preview(`${HEADER},Status\n${ROW},Inactive`)).toMatchObject({
    newChildren: [],
    skippedRows: [{ rowNumber: 2 }],
  });
});

test('asks for a column that it does not recognise', async () => {
  expect((await preview(ROSTER.replace('Birthday', 'Born'))).errors).toEqual([
    { rowNumber: null, message: 'Choose the column for “Date of birth”.' },
  ]);
});

test('uses the columns that the admin chose', async () => {
  const fields = 'firstName,lastName,birthDate,room,guardian1Name,guardian1Email';

  expect((await preview(`A,B,C,D,E,F\n${ROW}`, { fields })).newChildren).toEqual([EXPECTED_CHILD]);
});

test.each([
  ['is not UTF-8', Buffer.from(ROSTER, 'latin1'), 'roster_not_utf8'],
  ['has an unclosed quotation mark', `${ROSTER}"Ava`, 'roster_unreadable'],
  ['is a damaged workbook', Buffer.from('PK\x03\x04broken'), 'roster_unreadable'],
  ['has 10,001 rows', HEADER + `\n${ROW}`.repeat(10_001), 'roster_too_large'],
  ['is over 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), 'roster_too_large'],
])('refuses a file that %s', async (_description, body, code) => {
  await expect(preview(body)).rejects.toMatchObject({ code });
});

test('puts a child in the existing room whatever its letter case', async () => {
  const { importFile, api, service } = await createImporter();
  const room = await createRoom(server, { service, name: 'POSSUMS' });

  await importFile(ROSTER);

  expect((await api.listChildren({})).items).toMatchObject([{ roomId: room.id, photoConsent: 'own_family' }]);
});

test('imports nothing when one row has an error', async () => {
  const { importFile, api } = await createImporter();

  await expect(importFile(`${ROSTER}Ava,Lee,30/02/2023,Possums,,`)).rejects.toMatchObject({
    code: 'roster_has_errors',
  });

  expect((await api.listChildren({})).items).toEqual([]);
});

test('creates no duplicate when a file is imported twice at once', async () => {
  const { importFile, api } = await createImporter();

  await Promise.all([importFile(ROSTER), importFile(ROSTER)]);

  expect((await api.listPeople({ group: 'parents' })).items).toMatchObject([{ children: [{ name: 'Renée D’Arcy' }] }]);
});

test.each([
  [false, 0],
  [true, 1],
])('with sendsInvites %s mails %i invites', async (sendsInvites, mailCount) => {
  const { importFile, service } = await createImporter();
  const email = `${service.id}@example.com`;

  await importFile(ROSTER.replace('kim@example.com', email), sendsInvites);
  await server.runJobs();

  expect(server.mails.filter((mail) => mail.to === email)).toHaveLength(mailCount);
});
