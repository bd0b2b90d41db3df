import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { startTestServer } from '@childcare/test-support/testServer.ts';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { TestClock } from 'pg-boss';
import Stripe from 'stripe';
import { createStripeBillingProvider } from './stripeBillingProvider.ts';

const WEBHOOK_SECRET = 'whsec_test';
const PERIOD_END = '2028-01-01T00:00:00.000Z';
const subscriptionsById = new Map();
const requests = [];
let server;

// Answers the three endpoints that the provider calls, in the shapes of the SDK's types.
const stripeApi = createServer(async (request, response) => {
  requests.push({ url: request.url, parameters: Object.fromEntries(new URLSearchParams(await text(request))) });
  const body =
    {
      '/v1/checkout/sessions': { id: 'cs_1', url: 'https://checkout.example.com/pay' },
      '/v1/billing_portal/sessions': { id: 'bps_1', url: 'https://billing.example.com/portal' },
    }[request.url] ?? subscriptionsById.get(request.url.replace('/v1/subscriptions/', ''));
  response.writeHead(body ? 200 : 404, { 'content-type': 'application/json', connection: 'close' });
  response.end(JSON.stringify(body ?? { error: { type: 'invalid_request_error', code: 'resource_missing' } }));
});

beforeAll(async () => {
  await once(stripeApi.listen(0, '127.0.0.1'), 'listening');
  const clock = new TestClock(Date.now());
  const address = { host: '127.0.0.1', port: stripeApi.address().port, protocol: 'http' };
  const settings = {
    secretKey: 'sk_test',
    webhookSecret: WEBHOOK_SECRET,
    priceId: 'price_1',
    returnUrl: 'http://localhost/app',
  };
  server = await startTestServer({
    clock,
    billingProvider: createStripeBillingProvider({ ...settings, clock, address }),
  });
});

afterAll(async () => {
  await server.stop();
  stripeApi.close();
});

function createSubscription({ organisation }, status) {
  const items = { data: [{ current_period_end: Date.parse(PERIOD_END) / 1000 }] };
  const subscription = {
    id: `sub_${randomUUID()}`,
    customer: 'cus_1',
    status,
    metadata: { orgId: organisation.id },
    items,
  };
  subscriptionsById.set(subscription.id, subscription);
  return subscription;
}

async function sendEvent(subscription, secret = WEBHOOK_SECRET) {
  const payload = JSON.stringify(
    { id: 'evt_1', object: 'event', type: 'customer.subscription.updated', data: { object: subscription } },
    null,
    2,
  );
  const headers = {
    'content-type': 'application/json',
    'stripe-signature': Stripe.webhooks.generateTestHeaderString({ payload, secret }),
  };
  return (await fetch(`${server.url}/billing/events`, { method: 'POST', headers, body: payload })).status;
}

async function createSubscriber() {
  const fixture = await createTwoFamilies(server, {
    subscriptionStatus: 'trialing',
    subscriptionRenewsAt: new Date(PERIOD_END),
  });
  const subscription = createSubscription(fixture, 'active');
  await sendEvent(subscription);
  return { ...fixture, subscription };
}

const getSubscription = async ({ admin }) => (await server.createApiClient(admin).getProfile({})).organisation;

async function getCheckoutPage({ admin }) {
  const { link } = await server.createApiClient(admin).getCheckoutLink({});
  return (await fetch(server.url + link)).text();
}

test.each([
  ['active', 'active'],
  ['trialing', 'trialing'],
  ['incomplete', 'past_due'],
  ['past_due', 'past_due'],
  ['unpaid', 'past_due'],
  ['paused', 'past_due'],
  ['incomplete_expired', 'canceled'],
  ['canceled', 'canceled'],
])('maps the status %s to %s', async (stripeStatus, subscriptionStatus) => {
  const subscriber = await createSubscriber();

  await sendEvent(Object.assign(subscriber.subscription, { status: stripeStatus }));

  expect(await getSubscription(subscriber)).toMatchObject({ subscriptionStatus, subscriptionRenewsAt: PERIOD_END });
});

test('stays active when an older past_due event arrives twice', async () => {
  const subscriber = await createSubscriber();
  const olderState = { ...subscriber.subscription, status: 'past_due' };

  const statuses = [await sendEvent(olderState), await sendEvent(olderState)];

  expect({ statuses, ...(await getSubscription(subscriber)) }).toMatchObject({
    statuses: [200, 200],
    subscriptionStatus: 'active',
  });
});

test('ignores the cancellation of a replaced subscription', async () => {
  const subscriber = await createSubscriber();
  await sendEvent(createSubscription(subscriber, 'active'));

  await sendEvent(Object.assign(subscriber.subscription, { status: 'canceled' }));

  expect((await getSubscription(subscriber)).subscriptionStatus).toBe('active');
});

test('refuses an event with another signing secret', async () => {
  const { subscription } = await createSubscriber();

  expect(await sendEvent(subscription, 'whsec_other')).toBe(400);
});

test('answers with an error when the refetch fails, so that Stripe repeats the event', async () => {
  expect(await sendEvent({ id: 'sub_missing' })).toBeGreaterThanOrEqual(400);
});

test('starts a checkout that names the organisation', async () => {
  const fixture = await createTwoFamilies(server);

  const page = await getCheckoutPage(fixture);

  expect({ page, ...requests.at(-1).parameters }).toMatchObject({
    page: expect.stringContaining('https://checkout.example.com/pay'),
    'line_items[0][price]': 'price_1',
    'subscription_data[metadata][orgId]': fixture.organisation.id,
  });
});

test('sends a subscriber to the portal instead of a second checkout', async () => {
  expect(await getCheckoutPage(await createSubscriber())).toContain('https://billing.example.com/portal');
});
