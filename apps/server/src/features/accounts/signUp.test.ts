import { getMailedCode } from '@childcare/test-support/mail.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, jest, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();

async function signUp(values = {}) {
  const api = server.createApiClient();
  const email = `${randomUUID()}@example.com`;
  await api.requestEmailCode({ email, purpose: 'sign_up' });
  const details = {
    name: 'Helen Park',
    password: 'a long password',
    organisationName: 'Wattle',
    serviceType: 'centre',
    timeZone: 'Australia/Perth',
  };
  return api.createOrganisation({ ...details, email, code: await getMailedCode(server, email), ...values });
}

test('starts a 30-day trial', async () => {
  const { organisation } = (await signUp()).profile;

  expect(Math.round((Date.parse(organisation.subscriptionRenewsAt) - server.clock.now()) / 86_400_000)).toBe(30);
});

test.each([
  ['centre', 0],
  ['family_day_care', 1],
])('starts a %s with %i rooms', async (serviceType, roomCount) => {
  expect((await signUp({ serviceType })).profile.rooms).toHaveLength(roomCount);
});

test('refuses a sign-up without the e-mailed code', async () => {
  await expect(signUp({ code: 'wrong' })).rejects.toMatchObject({ code: 'invalid_code' });
});

test('refuses a sign-up when the operator has turned it off', async () => {
  const allowsSignUp = jest.replaceProperty(server.dependencies.settings, 'allowsSignUp', false);

  await expect(signUp().finally(allowsSignUp.restore)).rejects.toMatchObject({ code: 'sign_up_disabled' });
});
