import { routeNames } from '@childcare/core/api/routes.ts';
import { buildChildInput, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();

test('applies concurrent repeats of a mutationId once', async () => {
  const { admin, room } = await createTwoFamilies(server);
  const input = buildChildInput({ room });
  const options = { mutationId: randomUUID() };

  await Promise.all(Array.from({ length: 5 }, () => server.createApiClient(admin).saveChild(input, options)));

  expect(
    await server.database.selectFrom('auditEvent').select('id').where('targetId', '=', input.childId).execute(),
  ).toHaveLength(1);
});

test('accepts a mutationId again after its write was refused', async () => {
  const { admin, room } = await createTwoFamilies(server);
  const api = server.createApiClient(admin);
  const input = buildChildInput({ room });
  const options = { mutationId: randomUUID() };
  await api.saveChild({ ...input, roomId: randomUUID() }, options).catch(() => {});

  await api.saveChild(input, options);

  expect((await api.getChild({ childId: input.childId })).child.roomId).toBe(room.id);
});

test('answers a request that takes longer than 10 seconds with a timeout', async () => {
  const { admin, room, ownChild } = await createTwoFamilies(server);

  const error = await server.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('child').select('id').where('id', '=', ownChild.id).forUpdate().execute();
    return server
      .createApiClient(admin)
      .saveChild(buildChildInput({ room, childId: ownChild.id }))
      .catch((caught) => caught);
  });

  expect(error).toMatchObject({ status: 503, code: 'timeout' });
});

test.each([
  ['invalid JSON', '{', 400],
  ['null', 'null', 400],
  ['a NUL character', '{"email":"a@example.com","password":"\\u0000"}', 400],
  ['a constructor key', '{"email":"a@example.com","password":"x","constructor":1}', 400],
  ['an object in place of a string', '{"email":{},"password":[]}', 400],
  ['deep nesting', `{"email":${'['.repeat(5000)}${']'.repeat(5000)}}`, 400],
  ['more than 1 MB', JSON.stringify({ email: 'a'.repeat(1_100_000) }), 413],
])('refuses a body with %s', async (_description, body, expectedStatus) => {
  const response = await fetch(`${server.url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });

  expect(response.status).toBe(expectedStatus);
});

test('describes every route in the OpenAPI document', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();

  const operationIds = Object.values(paths).flatMap((operations) =>
    Object.values(operations).map(({ operationId }) => operationId),
  );

  expect(operationIds.toSorted()).toEqual(routeNames.toSorted());
});
