import { formatTime } from '@childcare/core/dates/formatDate.ts';
import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createMessage } from '@childcare/test-support/factories/messages.ts';
import { listMails, listPushes, registerPushToken } from '@childcare/test-support/factories/notifications.ts';
import { createParent, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, jest, test } from '@jest/globals';

const HOUR_MS = 3_600_000;
const server = setUpTestServer();

async function createRecipient({ hasDevice = true } = {}) {
  const fixture = await createTwoFamilies(server);
  const { educator, parent, ownChild } = fixture;
  return {
    ...fixture,
    api: server.createApiClient(parent),
    token: hasDevice ? await registerPushToken(server, parent) : null,
    sendMessage: () =>
      createMessage(server, { sender: educator, recipient: parent, child: ownChild, text: 'Mia has a rash' }),
  };
}

function countTokens(token) {
  return server.database
    .selectFrom('pushToken')
    .select('token')
    .where('token', '=', token)
    .execute()
    .then((rows) => rows.length);
}

function startQuietHours(api) {
  const timeZone = 'Australia/Brisbane';
  const getTime = (offsetMs) => formatTime(new Date(server.clock.now() + offsetMs), timeZone, 'HH:mm');
  return api.saveNotificationSettings({
    mutedKinds: [],
    quietHours: { startTime: getTime(-HOUR_MS), endTime: getTime(HOUR_MS), timeZone },
  });
}

test('pushes each message without its text, sends no e-mail, and lists the conversation once', async () => {
  const { api, parent, token, sendMessage } = await createRecipient();
  await sendMessage();
  await server.runJobs();
  await sendMessage();

  const pushes = await listPushes(server, token);

  expect(pushes).toHaveLength(2);
  expect(JSON.stringify(pushes)).not.toContain('rash');
  expect(await listMails(server, parent)).toEqual([]);
  expect((await api.listNotifications({})).items).toHaveLength(1);
});

test('e-mails a parent without a device a link and not the text', async () => {
  const { parent, sendMessage } = await createRecipient({ hasDevice: false });
  const conversationId = await sendMessage();

  const [mail] = await listMails(server, parent);

  expect(mail.subject).toBe('Priya Nair sent you a message');
  expect(mail.text).toContain(`/app/messages/${conversationId}`);
  expect(mail.text).not.toContain('rash');
});

test('e-mails again only once the earlier messages are read', async () => {
  const { api, parent, sendMessage } = await createRecipient({ hasDevice: false });
  const conversationId = await sendMessage();
  await server.runJobs();
  await sendMessage();
  expect(await listMails(server, parent)).toHaveLength(1);

  await api.markConversationRead({ conversationId, sequenceNumber: 2 });
  await sendMessage();

  expect(await listMails(server, parent)).toHaveLength(2);
});

test('sends no e-mail about a document', async () => {
  const { educator, parent, ownChild } = await createRecipient({ hasDevice: false });

  await createPublishedDocument(server, { author: educator, children: [ownChild] });

  expect(await listMails(server, parent)).toEqual([]);
});

test('clears an unregistered token and falls back on e-mail', async () => {
  const { parent, token, sendMessage } = await createRecipient();
  server.pushSender.unregisteredTokens.add(token);

  await sendMessage();

  expect(await listMails(server, parent)).toHaveLength(1);
  expect(await countTokens(token)).toBe(0);
});

test('clears a token that a later receipt reports as unregistered', async () => {
  const { token, sendMessage } = await createRecipient();
  await sendMessage();
  await server.runJobs();
  server.pushSender.unregisteredTokens.add(token);

  await server.advanceClock(HOUR_MS);
  await server.runJobs();

  expect(await countTokens(token)).toBe(0);
});

test('retries a failed push without repeating the accepted ones', async () => {
  const { educator, ownChild, token } = await createRecipient();
  const failingToken = await registerPushToken(server, await createParent(server, { children: [ownChild] }));
  server.pushSender.failingTokens.add(failingToken);
  await createPublishedDocument(server, { author: educator, children: [ownChild] });
  expect(await listPushes(server, failingToken)).toEqual([]);

  server.pushSender.failingTokens.clear();
  await server.advanceClock(60_000);

  expect(await listPushes(server, failingToken)).toHaveLength(1);
  expect(await listPushes(server, token)).toHaveLength(1);
});

test('lists a muted kind and does not push it', async () => {
  const { api, token, sendMessage } = await createRecipient();
  await api.saveNotificationSettings({ mutedKinds: ['message'], quietHours: null });

  await sendMessage();

  expect(await listPushes(server, token)).toEqual([]);
  expect(await api.getUnreadCounts({})).toEqual({ notificationCount: 1, messageCount: 1 });
});

test('defers messages to one push at the end of quiet hours', async () => {
  const { api, token, sendMessage } = await createRecipient();
  await startQuietHours(api);
  await sendMessage();
  await sendMessage();
  expect(await listPushes(server, token)).toEqual([]);

  await server.advanceClock(HOUR_MS);

  expect(await listPushes(server, token)).toHaveLength(1);
});

test('drops a deferred push once its message is read', async () => {
  const { api, token, sendMessage } = await createRecipient();
  await startQuietHours(api);
  const conversationId = await sendMessage();
  await server.runJobs();

  await api.markConversationRead({ conversationId, sequenceNumber: 1 });
  await server.advanceClock(HOUR_MS);

  expect(await listPushes(server, token)).toEqual([]);
});

test('takes the token from a user who is no longer signed in on the device', async () => {
  const { otherParent, token, sendMessage } = await createRecipient();
  await registerPushToken(server, otherParent, token);

  await sendMessage();

  expect(await listPushes(server, token)).toEqual([]);
});

test('delivers to 150 guardians in two batches', async () => {
  const { educator, otherChild } = await createTwoFamilies(server);
  const createDevice = async () => registerPushToken(server, await createParent(server, { children: [otherChild] }));
  await Promise.all(Array.from({ length: 150 }, createDevice));
  await server.runJobs();
  const send = jest.spyOn(server.pushSender, 'send');

  await createPublishedDocument(server, { author: educator, children: [otherChild] });
  await server.runJobs();

  expect(send).toHaveBeenCalledTimes(2);
  expect(send.mock.calls.flat()).toHaveLength(150);
});
