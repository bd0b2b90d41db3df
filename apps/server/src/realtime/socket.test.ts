import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { openTestSocket } from '@childcare/test-support/testSocket.ts';
import { expect, test } from '@jest/globals';
import { sql } from 'kysely';
import { publishEvent } from './publishEvent.ts';

const server = setUpTestServer();

async function createDocumentChannel() {
  const fixture = await createTwoFamilies(server);
  const document = await createPublishedDocument(server, { author: fixture.educator, children: [fixture.ownChild] });
  return { ...fixture, channel: `doc:${document.id}` };
}

test('delivers an event to a socket on another server process', async () => {
  const { parent, channel } = await createDocumentChannel();
  const secondaryServer = await server.startSecondaryServer();
  const socket = await openTestSocket(server, parent, secondaryServer.url);
  await socket.subscribe(channel);

  await publishEvent(server.database, { channel, name: 'like.changed' });

  expect(await socket.waitForMessage(({ type }) => type === 'event').finally(secondaryServer.stop)).toEqual({
    type: 'event',
    channel,
    name: 'like.changed',
  });
});

test('refuses the channel of another family’s document', async () => {
  const { otherParent, channel } = await createDocumentChannel();
  const socket = await openTestSocket(server, otherParent);

  expect(await socket.subscribe(channel)).toBe('refused');
});

test.each([
  ['a room’s channel', ({ room }) => `room:${room.id}`],
  ['another user’s channel', ({ otherParent }) => `user:${otherParent.id}`],
  ['a malformed channel', () => 'doc:1'],
])('refuses a parent %s', async (_description, getChannel) => {
  const fixture = await createTwoFamilies(server);
  const socket = await openTestSocket(server, fixture.parent);

  expect(await socket.subscribe(getChannel(fixture))).toBe('refused');
});

test('delivers no further event to a removed guardian', async () => {
  const { parent, channel } = await createDocumentChannel();
  const socket = await openTestSocket(server, parent);
  await socket.subscribe(channel);
  await server.database.deleteFrom('guardianship').where('parentId', '=', parent.id).execute();

  await publishEvent(server.database, { channel, name: 'comment.new' });
  await socket.flush();

  expect(socket.listEvents()).toEqual([]);
});

test('withholds an event that is meant for another parent', async () => {
  const { parent, otherParent, channel } = await createDocumentChannel();
  const socket = await openTestSocket(server, parent);
  await socket.subscribe(channel);

  await publishEvent(server.database, { channel, name: 'comment.new', parentId: otherParent.id });
  await socket.flush();

  expect(socket.listEvents()).toEqual([]);
});

test('closes the socket of an archived user at the next delivery', async () => {
  const { educator, channel } = await createDocumentChannel();
  const socket = await openTestSocket(server, educator);
  await socket.subscribe(channel);
  await updateRow(server, 'appUser', educator.id, { archived: true });

  await publishEvent(server.database, { channel, name: 'comment.new' });

  expect(await socket.closeCode).toBe(4401);
});

test('closes a socket that subscribes without a token', async () => {
  const { channel } = await createDocumentChannel();
  const socket = await openTestSocket(server, undefined);

  socket.send({ type: 'subscribe', channel });

  expect(await socket.closeCode).toBe(4401);
});

test('closes its sockets after losing the LISTEN connection, so that clients refetch', async () => {
  const { educator, channel } = await createDocumentChannel();
  const socket = await openTestSocket(server, educator);
  await socket.subscribe(channel);

  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen realtime_event'`.execute(server.database);

  expect(await socket.closeCode).toBe(1005);
});
