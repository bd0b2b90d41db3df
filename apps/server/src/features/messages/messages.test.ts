import { createMessage } from '@childcare/test-support/factories/messages.ts';
import {
  createEducator,
  createParent,
  createRoom,
  createTwoFamilies,
  updateRow,
} from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { openTestSocket } from '@childcare/test-support/testSocket.ts';
import { expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();

/** The parent has sent the educator "Hello" about Mia. */
async function createConversation() {
  const fixture = await createTwoFamilies(server);
  const { parent, educator, ownChild } = fixture;
  const conversationId = await createMessage(server, { sender: parent, recipient: educator, child: ownChild });
  const parentApi = server.createApiClient(parent);
  const send = (text, messageId = randomUUID()) => parentApi.sendMessage({ conversationId, messageId, text });
  return { ...fixture, conversationId, parentApi, educatorApi: server.createApiClient(educator), send };
}

async function moveChild({ service, ownChild }) {
  await updateRow(server, 'child', ownChild.id, { roomId: (await createRoom(server, { service, name: 'Koalas' })).id });
}

test('gives both sides the same conversation', async () => {
  const { educatorApi, parent, ownChild, conversationId } = await createConversation();

  expect(await educatorApi.startConversation({ userId: parent.id, childId: ownChild.id })).toEqual({ conversationId });
});

test('offers a parent the admins and the educators of their child’s room', async () => {
  const { parentApi, service } = await createConversation();
  await createEducator(server, { rooms: [await createRoom(server, { service, name: 'Koalas' })], name: 'Tom Becker' });

  const { items } = await parentApi.listContacts({});

  expect(items.map(({ user, child }) => `${user.name}/${child.name}`)).toEqual(['Helen Park/Mia', 'Priya Nair/Mia']);
});

test.each([
  ['parent', 'otherParent'],
  ['educator', 'otherParent'],
  ['educator', 'admin'],
])('refuses a conversation about Mia between %s and %s', async (caller, contact) => {
  const fixture = await createTwoFamilies(server);
  const input = { userId: fixture[contact].id, childId: fixture.ownChild.id };

  await expect(server.createApiClient(fixture[caller]).startConversation(input)).rejects.toMatchObject({ status: 403 });
});

test('refuses the admin, a colleague and the other guardian', async () => {
  const { admin, room, ownChild, conversationId } = await createConversation();
  const colleague = await createEducator(server, { rooms: [room] });
  const otherGuardian = await createParent(server, { children: [ownChild] });

  for (const user of [admin, colleague, otherGuardian]) {
    await expect(server.createApiClient(user).listMessages({ conversationId })).rejects.toMatchObject({ status: 403 });
    expect(await (await openTestSocket(server, user)).subscribe(`conversation:${conversationId}`)).toBe('refused');
  }
});

test('stores one message when it is sent twice at once', async () => {
  const { send, educatorApi } = await createConversation();
  const messageId = randomUUID();

  await Promise.all([send('Again', messageId), send('Again', messageId)]);

  expect(await educatorApi.getUnreadCounts({})).toMatchObject({ messageCount: 2 });
});

test.each([' \n ', 'a'.repeat(4001)])('refuses text that is blank or too long (%#)', async (text) => {
  const { send } = await createConversation();

  await expect(send(text)).rejects.toMatchObject({ status: 400 });
});

test('pages 45 messages of one millisecond, each once and in order', async () => {
  const { send, parentApi, conversationId } = await createConversation();
  await Promise.all(Array.from({ length: 44 }, (_, index) => send(`Note ${index}`)));

  const firstPage = await parentApi.listMessages({ conversationId });
  const lastPage = await parentApi.listMessages({ conversationId, cursor: firstPage.nextCursor });

  const sequenceNumbers = [...firstPage.items, ...lastPage.items].map((message) => message.sequenceNumber);
  expect(sequenceNumbers).toEqual(Array.from({ length: 45 }, (_, index) => 45 - index));
});

test('leaves unread a message that arrived after the reader’s last one', async () => {
  const { send, educatorApi, conversationId } = await createConversation();
  await send('One more thing');

  await educatorApi.markConversationRead({ conversationId, sequenceNumber: 1 });

  expect(await educatorApi.getUnreadCounts({})).toEqual({ messageCount: 1, notificationCount: 1 });
});

test('clears both counts when the conversation is read', async () => {
  const { educatorApi, conversationId } = await createConversation();

  await educatorApi.markConversationRead({ conversationId, sequenceNumber: 1 });

  expect(await educatorApi.getUnreadCounts({})).toEqual({ messageCount: 0, notificationCount: 0 });
});

test('keeps the conversation read-only for the parent once the educator is not in the child’s room', async () => {
  const fixture = await createConversation();
  const { parentApi, educatorApi, conversationId, send } = fixture;

  await moveChild(fixture);

  expect(await parentApi.getConversation({ conversationId })).toMatchObject({ isWritable: false });
  await expect(send('Still there?')).rejects.toMatchObject({ code: 'conversation_read_only' });
  await expect(educatorApi.listMessages({ conversationId })).rejects.toMatchObject({ status: 403 });
});

test('ends the subscription of a participant who loses access', async () => {
  const { parent, educatorApi, conversationId } = await createConversation();
  const socket = await openTestSocket(server, parent);
  await socket.subscribe(`conversation:${conversationId}`);
  await server.database.deleteFrom('guardianship').where('parentId', '=', parent.id).execute();

  await educatorApi.markConversationRead({ conversationId, sequenceNumber: 1 });

  await socket.flush();
  expect(socket.listEvents()).toEqual([]);
});

test.each([
  [{}, ['Wei Chen', 'Sam Walker']],
  [{ sort: 'oldest' }, ['Sam Walker', 'Wei Chen']],
  [{ sort: 'name' }, ['Sam Walker', 'Wei Chen']],
  [{ unreadOnly: true }, ['Sam Walker']],
  [{ search: 'mia' }, ['Sam Walker']],
  [{ search: 'SUN hat' }, ['Wei Chen']],
  [{ search: '%' }, []],
])('lists conversations with %j', async (input, expectedNames) => {
  const { educator, educatorApi, otherParent, otherChild } = await createConversation();
  await server.advanceClock(1000);
  await createMessage(server, {
    sender: educator,
    recipient: otherParent,
    child: otherChild,
    text: 'We found the sun hat',
  });

  const { items } = await educatorApi.listConversations(input);

  expect(items.map(({ user }) => user.name)).toEqual(expectedNames);
});

test.each(['newest', 'oldest', 'name'])('pages 25 equal conversations sorted by %s, each once', async (sort) => {
  const { educator, educatorApi, ownChild } = await createConversation();
  for (let index = 0; index < 24; index += 1) {
    await createMessage(server, {
      sender: educator,
      recipient: await createParent(server, { children: [ownChild] }),
      child: ownChild,
    });
  }

  const firstPage = await educatorApi.listConversations({ sort });
  const lastPage = await educatorApi.listConversations({ sort, cursor: firstPage.nextCursor });

  expect(lastPage.items).toHaveLength(5);
  expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(25);
});
