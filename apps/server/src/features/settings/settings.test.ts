import { createTwoFamilies, TEST_PASSWORD } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();
const signIn = ({ email }, password = TEST_PASSWORD) => server.createApiClient().signIn({ email, password });
const NEW_PASSWORD = 'another long password';

test('keeps only the current device signed in after a password change', async () => {
  const { parent } = await createTwoFamilies(server);
  const api = server.createApiClient(parent);
  await signIn(parent);

  await api.changePassword({ currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD });

  expect((await api.listSessions({})).sessions).toMatchObject([{ isCurrent: true }]);
});

test('limits guesses of the current password', async () => {
  const { parent } = await createTwoFamilies(server);
  const changePassword = (currentPassword) =>
    server.createApiClient(parent).changePassword({ currentPassword, newPassword: NEW_PASSWORD });
  await Promise.allSettled(Array.from({ length: 10 }, () => changePassword('wrong')));

  await expect(changePassword(TEST_PASSWORD)).rejects.toMatchObject({ status: 429 });
});

test('ends a revoked device’s session', async () => {
  const { parent } = await createTwoFamilies(server);
  const api = server.createApiClient(parent);
  const { refreshToken } = await signIn(parent);

  await api.revokeSession({
    sessionId: (await api.listSessions({})).sessions.find((session) => !session.isCurrent).id,
  });

  await expect(server.createApiClient().refreshSession({ userId: parent.id, refreshToken })).rejects.toMatchObject({
    status: 401,
  });
});

test('erases the address of a closed account', async () => {
  const { parent, admin } = await createTwoFamilies(server);

  await server.createApiClient(parent).closeAccount({ currentPassword: TEST_PASSWORD });

  expect(await server.createApiClient(admin).getPerson({ userId: parent.id })).toMatchObject({
    archived: true,
    email: expect.stringMatching(/@closed.invalid$/),
  });
});

test('refuses to close the last admin’s account', async () => {
  const { admin } = await createTwoFamilies(server);

  await expect(server.createApiClient(admin).closeAccount({ currentPassword: TEST_PASSWORD })).rejects.toMatchObject({
    code: 'last_admin',
  });
});

test('lists an access change in the audit log with who made it', async () => {
  const { admin, parent, ownChild } = await createTwoFamilies(server);
  const api = server.createApiClient(admin);

  await api.removeGuardian({ childId: ownChild.id, userId: parent.id });

  expect((await api.listAuditEvents({})).items).toMatchObject([
    { action: 'guardian.unlinked', actorName: 'Helen Park', targetName: 'Sam Walker' },
  ]);
});
