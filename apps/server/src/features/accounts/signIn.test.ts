import { createTwoFamilies, TEST_PASSWORD, updateRow } from '@childcare/test-support/factories/people.ts';
import { getMailedCode } from '@childcare/test-support/mail.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';

const MINUTE_MS = 60_000;
const server = setUpTestServer();
const signIn = (email, password = TEST_PASSWORD) => server.createApiClient().signIn({ email, password });
const signInWithCode = (input) => server.createApiClient().signInWithCode(input);

async function createParentWithCode() {
  const { parent } = await createTwoFamilies(server);
  await server.createApiClient().requestEmailCode({ email: parent.email, purpose: 'sign_in' });
  return { parent, email: parent.email, code: await getMailedCode(server, parent.email) };
}

test('ignores case and surrounding spaces in the address', async () => {
  const { parent } = await createTwoFamilies(server);

  const { profile } = await signIn(` ${parent.email.toUpperCase()} `);

  expect(profile.userId).toBe(parent.id);
});

test('answers a wrong password and an unknown address alike', async () => {
  const { parent } = await createTwoFamilies(server);

  const errors = await Promise.all(
    [signIn(parent.email, 'wrong'), signIn('nobody@example.com')].map((attempt) => attempt.catch((error) => error)),
  );

  expect(errors.map(({ status, code }) => `${status} ${code}`)).toEqual([
    '401 invalid_credentials',
    '401 invalid_credentials',
  ]);
});

test('refuses an archived user', async () => {
  const { parent } = await createTwoFamilies(server);
  await updateRow(server, 'appUser', parent.id, { archived: true });

  await expect(signIn(parent.email)).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test('refuses the right password after ten wrong ones', async () => {
  const { parent } = await createTwoFamilies(server);
  await Promise.allSettled(Array.from({ length: 10 }, () => signIn(parent.email, 'wrong')));

  await expect(signIn(parent.email)).rejects.toMatchObject({ status: 429 });
});

test('accepts the password again 15 minutes after the limit was reached', async () => {
  const { parent } = await createTwoFamilies(server);
  await Promise.allSettled(Array.from({ length: 11 }, () => signIn(parent.email, 'wrong')));
  await server.advanceClock(15 * MINUTE_MS);

  expect((await signIn(parent.email)).profile.userId).toBe(parent.id);
});

test('signs in with an e-mailed code', async () => {
  const { parent, email, code } = await createParentWithCode();

  expect((await signInWithCode({ email, code })).profile.userId).toBe(parent.id);
});

test('mails no sign-in code to an address without an account', async () => {
  await server.createApiClient().requestEmailCode({ email: 'stranger@example.com', purpose: 'sign_in' });

  expect(await getMailedCode(server, 'stranger@example.com')).toBeUndefined();
});

test('accepts a code only once', async () => {
  const { email, code } = await createParentWithCode();
  await signInWithCode({ email, code });

  await expect(signInWithCode({ email, code })).rejects.toMatchObject({ code: 'invalid_code' });
});

test('refuses a code after 10 minutes', async () => {
  const { email, code } = await createParentWithCode();
  await server.advanceClock(10 * MINUTE_MS);

  await expect(signInWithCode({ email, code })).rejects.toMatchObject({ code: 'invalid_code' });
});

test('refuses the right code after five wrong ones', async () => {
  const { email, code } = await createParentWithCode();
  await Promise.allSettled(Array.from({ length: 5 }, () => signInWithCode({ email, code: 'wrong' })));

  await expect(signInWithCode({ email, code })).rejects.toMatchObject({ code: 'invalid_code' });
});

test('sets a new password with a code', async () => {
  const { parent, email, code } = await createParentWithCode();

  await signInWithCode({ email, code, newPassword: 'a brand new password' });

  expect((await signIn(email, 'a brand new password')).profile.userId).toBe(parent.id);
});

test('ends the other sessions when the password changes', async () => {
  const { parent, email, code } = await createParentWithCode();
  const { refreshToken } = await signIn(email);

  await signInWithCode({ email, code, newPassword: 'a brand new password' });

  await expect(server.createApiClient().refreshSession({ userId: parent.id, refreshToken })).rejects.toMatchObject({
    status: 401,
  });
});
