import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { loadServices, signIn } from '@childcare/test-support/phone/startServices.ts';
import { createTestPhone, server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

async function createSignedInPhone() {
  const { educator } = await createTwoFamilies(server);
  const phone = createTestPhone();
  const services = await loadServices(phone);
  await signIn(services, educator);
  return { educator, phone, services, ...(await services.getUserScope(educator.id)) };
}

function listSessions(user) {
  return server.database.selectFrom('session').select('id').where('userId', '=', user.id).execute();
}

test('refreshes once when ten requests meet an expired token', async () => {
  const { api, phone } = await createSignedInPhone();
  await server.advanceClock(ACCESS_TOKEN_LIFETIME_MS);

  await Promise.all(Array.from({ length: 10 }, () => api.getProfile({})));

  expect(phone.network.requestLog.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
});

test('stays signed in when a refresh response is lost', async () => {
  const { api, phone, educator } = await createSignedInPhone();
  await server.advanceClock(ACCESS_TOKEN_LIFETIME_MS);
  phone.network.intercept = ({ path }, forward) =>
    path === '/auth/refresh' ? forward().then(() => Promise.reject(new TypeError('lost'))) : forward();
  await expect(api.getProfile({})).rejects.toThrow('no response');

  phone.network.intercept = (_request, forward) => forward();

  expect((await api.getProfile({})).userId).toBe(educator.id);
});

test('stays signed in when the keychain is locked', async () => {
  const { api, phone, educator } = await createSignedInPhone();
  await server.advanceClock(ACCESS_TOKEN_LIFETIME_MS);
  phone.isKeychainLocked = true;
  await expect(api.getProfile({})).rejects.toThrow('locked');

  phone.isKeychainLocked = false;

  expect((await api.getProfile({})).userId).toBe(educator.id);
});

test('starts signed out after a reinstall that left the keychain behind', async () => {
  const { phone } = await createSignedInPhone();
  phone.storageEntries.clear();

  const services = await loadServices(phone);

  expect(services.sessions.store.getState()).toEqual({});
});

test('signs out a user whom the server has archived', async () => {
  const { api, services, educator } = await createSignedInPhone();
  await updateRow(server, 'appUser', educator.id, { archived: true });

  await expect(api.getProfile({})).rejects.toMatchObject({ code: 'session_ended' });

  expect(services.settings.store.getState().activeUserId).toBeNull();
});

test('sends an offline sign-out before the next user signs in', async () => {
  const { phone, services, educator } = await createSignedInPhone();
  const { parent } = await createTwoFamilies(server);
  phone.network.setAirplaneMode(true);
  await services.sessions.signOut(educator.id);
  const restartedServices = await loadServices(phone);
  phone.network.setAirplaneMode(false);

  await signIn(restartedServices, parent);

  expect(await listSessions(educator)).toEqual([]);
});

test('removes the user’s cached data on sign-out', async () => {
  const { phone, services, educator, queryClient } = await createSignedInPhone();
  queryClient.setQueryData(['listChildren', {}], { name: 'Mia' });

  await services.sessions.signOut(educator.id);

  expect([...phone.storageEntries.values()].join()).not.toMatch(/Mia|Priya/);
});
