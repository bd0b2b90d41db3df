import { createTwoFamilies, TEST_PASSWORD } from '@childcare/test-support/factories/people.ts';
import { getMailedCode } from '@childcare/test-support/mail.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();
const acceptInvite = (code) => server.createApiClient().acceptInvite({ code, password: 'a long password' });

async function inviteGuardian(getEmail = () => `${randomUUID()}@example.com`) {
  const fixture = await createTwoFamilies(server);
  const email = getEmail(fixture);
  const adminApi = server.createApiClient(fixture.admin);
  const { userId } = await adminApi.inviteGuardian({
    childId: fixture.ownChild.id,
    name: 'Jo Singh',
    email,
    phone: '',
    restricted: false,
  });
  return { ...fixture, adminApi, userId, email, code: await getMailedCode(server, email) };
}

test('links an invited guardian to their child', async () => {
  const { code, ownChild } = await inviteGuardian();

  const { profile } = await acceptInvite(code.toLowerCase());

  expect(profile.wards.map((ward) => ward.id)).toEqual([ownChild.id]);
});

test('assigns an invited educator to their rooms', async () => {
  const { admin, room } = await createTwoFamilies(server);
  const email = `${randomUUID()}@example.com`;
  await server
    .createApiClient(admin)
    .inviteStaff({ role: 'educator', roomIds: [room.id], name: 'Tom Becker', email, phone: '' });

  const { profile } = await acceptInvite(await getMailedCode(server, email));

  expect(profile).toMatchObject({ role: 'educator', rooms: [{ id: room.id }] });
});

test('leaves the password of an existing account alone', async () => {
  const { code, email } = await inviteGuardian(({ educator }) => educator.email);
  await acceptInvite(code);

  await expect(server.createApiClient().signIn({ email, password: TEST_PASSWORD })).resolves.toHaveProperty(
    'accessToken',
  );
});

test('links a sibling’s guardian without another invite', async () => {
  const { code, userId, otherParent } = await inviteGuardian((fixture) => fixture.otherParent.email);

  expect({ code, userId }).toEqual({ code: undefined, userId: otherParent.id });
});

test.each([
  ['once it has been accepted', ({ code }) => acceptInvite(code)],
  ['after 7 days', () => server.advanceClock(7 * 86_400_000)],
  ['after a resend', ({ adminApi, userId }) => adminApi.resendInvite({ userId }).then(server.runJobs)],
  ['after the invitee is archived', ({ adminApi, userId }) => adminApi.setPersonArchived({ userId, archived: true })],
])('refuses an invite code %s', async (_description, invalidateCode) => {
  const invite = await inviteGuardian();

  await invalidateCode(invite);

  await expect(acceptInvite(invite.code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('records the new guardian in the audit log', async () => {
  const { admin, userId } = await inviteGuardian();

  const events = await server.database
    .selectFrom('auditEvent')
    .select(['actorId', 'action'])
    .where('targetId', '=', userId)
    .execute();

  expect(events).toEqual([{ actorId: admin.id, action: 'guardian.linked' }]);
});

test('refuses to archive the last admin', async () => {
  const { admin } = await createTwoFamilies(server);

  await expect(
    server.createApiClient(admin).setPersonArchived({ userId: admin.id, archived: true }),
  ).rejects.toMatchObject({ code: 'last_admin' });
});
