import { createChild, createParent, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

test('lists one group for two guardians of the same twins', async () => {
  const { educator, room, ownChild, otherChild } = await createTwoFamilies(server);
  const twins = [await createChild(server, { room }), await createChild(server, { room })];
  await createParent(server, { children: twins });
  await createParent(server, { children: twins });

  const { groups } = await server.createApiClient(educator).listSiblingGroups({ roomId: room.id });

  expect(groups.toSorted()).toEqual([[ownChild.id], [otherChild.id], twins.map(({ id }) => id).toSorted()].toSorted());
});
