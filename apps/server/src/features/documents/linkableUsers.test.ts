import {
  createChild,
  createEducator,
  createParent,
  createRoom,
  createTwoFamilies,
} from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

test.each([
  ['every room for an admin', 'admin', () => ({}), ['Kim Lê', 'Priya Nair', 'Sam Walker', 'Tom Reid', 'Wei Chen']],
  ['their own rooms for an educator', 'educator', () => ({}), ['Priya Nair', 'Sam Walker', 'Wei Chen']],
  ['one room', 'admin', ({ room }) => ({ roomId: room.id }), ['Priya Nair', 'Sam Walker', 'Wei Chen']],
  ['one role', 'admin', () => ({ role: 'educator' }), ['Priya Nair', 'Tom Reid']],
  ['a search without accents', 'admin', () => ({ search: 'kim le' }), ['Kim Lê']],
])('lists %s', async (_name, callerName, createFilter, expectedNames) => {
  const fixture = await createTwoFamilies(server);
  const otherRoom = await createRoom(server, { service: fixture.service, name: 'Koalas' });
  await createEducator(server, { rooms: [otherRoom], name: 'Tom Reid' });
  await createParent(server, { children: [await createChild(server, { room: otherRoom })], name: 'Kim Lê' });

  const { items } = await server.createApiClient(fixture[callerName]).listLinkableUsers(createFilter(fixture));

  expect(items.map((user) => user.name)).toEqual(expectedNames);
});
