import { createTwoFamilies, TEST_PASSWORD } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();

async function createSession() {
  const { parent } = await createTwoFamilies(server);
  const api = server.createApiClient();
  const session = await api.signIn({ email: parent.email, password: TEST_PASSWORD });
  return {
    ...session,
    api,
    userId: parent.id,
    refresh: (refreshToken) => api.refreshSession({ userId: parent.id, refreshToken }),
  };
}

async function getProfileStatus(accessToken) {
  return (await fetch(`${server.url}/me`, { headers: { authorization: `Bearer ${accessToken}` } })).status;
}

test('refuses an access token after 15 minutes', async () => {
  const { accessToken } = await createSession();

  await server.advanceClock(15 * 60_000);

  expect(await getProfileStatus(accessToken)).toBe(401);
});

test('returns a working access token from a refresh', async () => {
  const { refresh, refreshToken } = await createSession();

  expect(await getProfileStatus((await refresh(refreshToken)).accessToken)).toBe(200);
});

test('gives ten concurrent refreshes the same next token', async () => {
  const { refresh, refreshToken } = await createSession();

  const responses = await Promise.all(Array.from({ length: 10 }, () => refresh(refreshToken)));

  expect(new Set(responses.map((response) => response.refreshToken)).size).toBe(1);
});

test('refuses a refresh token once its successor has been used', async () => {
  const { refresh, refreshToken } = await createSession();
  await refresh((await refresh(refreshToken)).refreshToken);

  await expect(refresh(refreshToken)).rejects.toMatchObject({ code: 'session_ended' });
});

test('refuses the access token after a sign-out', async () => {
  const { api, userId, accessToken, refreshToken } = await createSession();

  await api.signOut({ userId, refreshToken });

  expect(await getProfileStatus(accessToken)).toBe(401);
});

test('ignores a sign-out without the refresh token', async () => {
  const { api, userId, accessToken } = await createSession();

  await api.signOut({ userId, refreshToken: null });

  expect(await getProfileStatus(accessToken)).toBe(200);
});

test('gives a browser its refresh token only in an HttpOnly cookie', async () => {
  const { parent } = await createTwoFamilies(server);
  const device = { id: randomUUID(), name: 'Computer', refreshTransport: 'cookie' };

  const response = await fetch(`${server.url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: parent.email, password: TEST_PASSWORD, device }),
  });

  expect({ cookie: response.headers.get('set-cookie'), ...(await response.json()) }).toMatchObject({
    cookie: expect.stringContaining('HttpOnly; SameSite=Strict'),
    refreshToken: null,
  });
});
