// These run on the demo centre, because it has data from every feature.
import { getDemo } from '@childcare/test-support/browser/demo.ts';
import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { beforeAll, expect, test } from '@jest/globals';
import { strFromU8, unzipSync } from 'fflate';
import { existsSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

const server = setUpTestServer();
let admin, otherOrganisation, files;

async function startExport(user) {
  const api = server.createApiClient(user);
  const { exportId, link } = await api.startOrganisationExport({});
  async function waitForEnd() {
    const { status } = await api.getOrganisationExport({ exportId });
    return status === 'running' ? delay(50).then(waitForEnd) : status;
  }
  return { waitForEnd, url: server.url + link };
}

async function downloadExport(user) {
  const response = await fetch((await startExport(user)).url);
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

const readJson = (tableName) => JSON.parse(strFromU8(files[`json/${tableName}.json`]));

beforeAll(async () => {
  const { profile } = await server.createApiClient().signIn((await getDemo(server)).admin);
  admin = { id: profile.userId, orgId: profile.organisation.id };
  otherOrganisation = await createTwoFamilies(server, { name: 'Other organisation' });
  await updateRow(server, 'organisation', admin.orgId, {
    subscriptionStatus: 'canceled',
    subscriptionLapsedAt: new Date(0),
  });
  files = await downloadExport(admin);
}, 300_000);

test.each([
  ['document', 'document'],
  ['attendance', 'attendance'],
  ['message', 'message'],
  ['form_assignment', 'formAssignment'],
  ['app_user', 'appUser'],
])('exports every row of %s while the subscription is lapsed', async (fileName, tableName) => {
  const storedRows = await server.database
    .selectFrom(tableName)
    .select('orgId')
    .where('orgId', '=', admin.orgId)
    .execute();

  expect(storedRows.length).toBeGreaterThan(0);
  expect(readJson(fileName)).toHaveLength(storedRows.length);
});

test('exports each media file at its stored size', () => {
  const media = readJson('media');

  expect(media.map(({ docId, id }) => files[`media/${docId}/${id}.jpg`].length)).toEqual(
    media.map(({ bytes }) => bytes),
  );
});

test('exports no credential and nothing of another organisation', () => {
  const text = Object.keys(files)
    .filter((name) => name.startsWith('json/'))
    .map((name) => strFromU8(files[name]))
    .join();

  expect(text).not.toMatch(new RegExp(`argon2|Hash"|[tT]oken"|${otherOrganisation.organisation.id}`));
});

test('keeps a formula in a name as text in the CSV', async () => {
  await updateRow(server, 'child', otherOrganisation.ownChild.id, { firstName: '=SUM(A1)' });

  const csv = strFromU8((await downloadExport(otherOrganisation.admin))['csv/child.csv']);

  expect(csv).toContain(`"'=SUM(A1)"`);
});

test('reports a finished download as done', async () => {
  const { url, waitForEnd } = await startExport(otherOrganisation.admin);

  await (await fetch(url)).arrayBuffer();

  expect(await waitForEnd()).toBe('done');
});

test('reports a cancelled download as interrupted', async () => {
  const { url, waitForEnd } = await startExport(admin);

  await (await fetch(url)).body.cancel();

  expect(await waitForEnd()).toBe('interrupted');
});

test('deletes an organisation with its accounts and files, and no other', async () => {
  await server.createApiClient(admin).deleteOrganisation({ confirmationName: 'Banksia Early Learning' });
  await server.runJobs();

  expect({
    organisations: await server.database.selectFrom('organisation').select('name').execute(),
    accountCount: (await server.database.selectFrom('account').select('id').execute()).length,
    hasFiles: existsSync(`${server.mediaDirectory}/org/${admin.orgId}`),
  }).toEqual({ organisations: [{ name: 'Other organisation' }], accountCount: 4, hasFiles: false });
});
