import { startExpoPushServer } from '@childcare/test-support/expoPushServer.ts';
import { afterAll, beforeEach, expect, jest, test } from '@jest/globals';

const expoServer = await startExpoPushServer({ accessToken: 'project-token' });
// The SDK reads its address once, on import. The spy makes sure that no request can leave this machine.
process.env.EXPO_BASE_URL = expoServer.url;
const nodeFetch = fetch;
jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
  expect(new URL(url).origin).toBe(expoServer.url);
  return nodeFetch(url, options);
});
const { createExpoPushSender } = await import('./createExpoPushSender.ts');

const onError = jest.fn();
const sender = createExpoPushSender({ accessToken: 'project-token', onError });

function buildMessages(count) {
  return Array.from({ length: count }, (_, index) => ({
    to: `ExponentPushToken[device-${index}]`,
    title: 'Banksia Early Learning',
    body: 'Priya Nair shared an update',
    data: { docId: 'document-id' },
  }));
}

beforeEach(() => {
  expoServer.reset();
  onError.mockClear();
});
afterAll(() => expoServer.close());

test('sends the title, body and data on the app’s Android channel', async () => {
  const [message] = buildMessages(1);

  expect(await sender.send(message)).toEqual([{ status: 'accepted', receiptId: expect.any(String) }]);
  expect(expoServer.messages).toEqual([{ ...message, sound: 'default', priority: 'high', channelId: 'updates' }]);
});

test('stays within 100 messages a request, and returns the results in order', async () => {
  expoServer.ticketErrors.set('ExponentPushToken[device-142]', 'DeviceNotRegistered');

  const results = await sender.send(...buildMessages(250));

  expect(results.findIndex(({ status }) => status === 'unregistered')).toBe(142);
  expect(expoServer.messages).toHaveLength(249);
});

test('waits and repeats a rate-limited request', async () => {
  expoServer.requestErrors.push([429, 'TOO_MANY_REQUESTS']);

  expect(await sender.send(...buildMessages(1))).toMatchObject([{ status: 'accepted' }]);
});

test('fails only the messages of the request that got a server error', async () => {
  expoServer.requestErrors.push([500, 'INTERNAL_SERVER_ERROR']);

  const results = await sender.send(...buildMessages(200));

  expect(results.filter(({ status }) => status === 'failed')).toHaveLength(100);
  expect(expoServer.messages).toHaveLength(100);
});

test('reports a refused access token', async () => {
  const results = await createExpoPushSender({ accessToken: 'revoked', onError }).send(...buildMessages(1));

  expect(results).toEqual([{ status: 'failed', errorCode: 'UNAUTHORIZED' }]);
  expect(onError.mock.calls).toEqual([['UNAUTHORIZED']]);
});

test('maps receipts, and omits one that is not ready', async () => {
  expoServer.receiptErrors.set('ExponentPushToken[device-1]', 'DeviceNotRegistered');
  expoServer.receiptErrors.set('ExponentPushToken[device-2]', 'InvalidCredentials');
  const receiptIds = (await sender.send(...buildMessages(3))).map(({ receiptId }) => receiptId);

  const receipts = await sender.getReceipts([...receiptIds, 'not-ready']);

  expect([...receipts.values()]).toEqual([
    { status: 'delivered' },
    { status: 'unregistered' },
    { status: 'failed', errorCode: 'InvalidCredentials' },
  ]);
  expect(onError.mock.calls).toEqual([['InvalidCredentials']]);
});

test('stays within 1,000 receipts a request', async () => {
  const receiptIds = (await sender.send(...buildMessages(1100))).map(({ receiptId }) => receiptId);

  expect((await sender.getReceipts(receiptIds)).size).toBe(1100);
});
