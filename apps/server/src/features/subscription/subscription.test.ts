import { buildChildInput, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createContext } from '../../context.ts';
import { createInvoiceBillingProvider } from '../../providers/invoiceBillingProvider.ts';
import { insertOrganisation } from '../accounts/insertOrganisation.ts';

const DAY_MS = 86_400_000;
const server = setUpTestServer();
const getDaysAgo = (dayCount) => new Date(server.clock.now() - dayCount * DAY_MS);
const getSubscription = async ({ admin }) => (await server.createApiClient(admin).getProfile({})).organisation;
const emitEvent = ({ organisation }, status, occurredAt?) =>
  server.billingProvider.emitEvent(organisation.id, status, occurredAt);

async function openCheckout({ admin }, changeLink = (link) => link) {
  const { link } = await server.createApiClient(admin).getCheckoutLink({});
  return fetch(server.url + (await changeLink(link)));
}

function runBillingCommand(...args) {
  return spawnSync(process.execPath, ['apps/server/src/billingCommand.ts', ...args], {
    env: { DATABASE_URL: server.databaseUrl },
    encoding: 'utf8',
  });
}

test('stays active when an older past_due arrives twice after active', async () => {
  const fixture = await createTwoFamilies(server);
  await emitEvent(fixture, 'active');

  await emitEvent(fixture, 'past_due', getDaysAgo(1));
  await emitEvent(fixture, 'past_due', getDaysAgo(1));

  expect(await getSubscription(fixture)).toMatchObject({ subscriptionStatus: 'active', subscriptionAccess: 'full' });
});

test.each([
  [6.9, 'read_only'],
  [7, 'blocked'],
])('gives %d days after a failed renewal the access %s', async (dayCount, expectedAccess) => {
  const fixture = await createTwoFamilies(server);

  await emitEvent(fixture, 'past_due', getDaysAgo(dayCount));

  expect((await getSubscription(fixture)).subscriptionAccess).toBe(expectedAccess);
});

test('does not restart the read-only days at a later cancellation', async () => {
  const fixture = await createTwoFamilies(server);
  await emitEvent(fixture, 'past_due', getDaysAgo(8));

  await emitEvent(fixture, 'canceled');

  expect((await getSubscription(fixture)).subscriptionAccess).toBe('blocked');
});

test.each([
  [-1, 'full'],
  [1, 'read_only'],
  [8, 'blocked'],
])('gives a trial that ended %d days ago the access %s', async (dayCount, expectedAccess) => {
  const fixture = await createTwoFamilies(server, {
    subscriptionStatus: 'trialing',
    subscriptionRenewsAt: getDaysAgo(dayCount),
  });

  expect((await getSubscription(fixture)).subscriptionAccess).toBe(expectedAccess);
});

test('accepts writes again after a renewal', async () => {
  const fixture = await createTwoFamilies(server);
  await emitEvent(fixture, 'past_due', getDaysAgo(8));

  await emitEvent(fixture, 'active');

  await expect(
    server.createApiClient(fixture.admin).saveChild(buildChildInput({ room: fixture.room })),
  ).resolves.toEqual({});
});

test('warns the admin by e-mail a week before the trial ends', async () => {
  const email = `${randomUUID()}@example.com`;
  const details = {
    name: 'Helen',
    password: 'a long password',
    organisationName: 'Wattle',
    serviceType: 'centre',
    timeZone: 'Australia/Perth',
  };
  await insertOrganisation(createContext(server.dependencies), { ...details, email });
  const listSubjectsAfter = async (dayCount) => {
    await server.advanceClock(dayCount * DAY_MS);
    await server.runJobs();
    return server.mails.filter((mail) => mail.to === email).map((mail) => mail.subject);
  };

  expect([await listSubjectsAfter(22), await listSubjectsAfter(2)]).toEqual([[], ['Your free trial ends in 7 days']]);
});

test('keeps the organisation’s name as text on the checkout page', async () => {
  const fixture = await createTwoFamilies(server, { name: '<script>alert(1)</script>' });

  expect(await (await openCheckout(fixture)).text()).toContain('<h1>&lt;script&gt;alert(1)&lt;/script&gt;</h1>');
});

test.each([
  ['an altered signature', (link) => `${link}x`],
  ['an age of 15 minutes', (link) => server.advanceClock(15 * 60_000).then(() => link)],
])('refuses a checkout link with %s', async (_description, changeLink) => {
  expect((await openCheckout(await createTwoFamilies(server), changeLink)).status).toBe(403);
});

test('records an invoice payment by the reference that the checkout shows', async () => {
  const fixture = await createTwoFamilies(server, {
    subscriptionStatus: 'canceled',
    subscriptionLapsedAt: getDaysAgo(30),
  });
  const { paragraphs } = await createInvoiceBillingProvider('BSB 000-000').createCheckout(
    fixture.organisation.id,
    null,
  );

  runBillingCommand('paid', paragraphs[1].replace('Payment reference: ', ''), '2098-06-30');

  expect(await getSubscription(fixture)).toMatchObject({
    subscriptionAccess: 'full',
    subscriptionRenewsAt: '2098-06-30T16:00:00.000Z',
  });
});

test('names an unknown payment reference', () => {
  expect(runBillingCommand('overdue', 'ABC')).toMatchObject({
    status: 1,
    stderr: 'REFERENCE ABC matches no organisation\n',
  });
});
