import { createEducator, createTwoFamilies, TEST_PASSWORD } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { loadServices, signIn } from '@childcare/test-support/phone/startServices.ts';
import { createTestPhone, server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

const IDLE_LOCK_MS = 5 * 60_000;

async function enterPin(pin) {
  for (const digit of pin) {
    await press(digit);
  }
}

/** Tom (PIN 2222) and then Priya (PIN 1111) have signed in. */
async function createSharedTablet() {
  const { educator: priya, room } = await createTwoFamilies(server);
  const tom = await createEducator(server, { rooms: [room], name: 'Tom Becker' });
  const phone = createTestPhone();
  const services = await loadServices(phone);
  for (const [user, pin] of [
    [tom, '2222'],
    [priya, '1111'],
  ]) {
    await signIn(services, user);
    await services.deviceLock.setPin(user.id, pin);
  }
  return { phone, priya, tom, room };
}

test('switches to another educator by PIN without a network', async () => {
  const { phone } = await createSharedTablet();
  phone.network.setAirplaneMode(true);
  await launchApp({ phone });

  await press('Switch from Priya Nair');
  await press(/Tom Becker/);
  await enterPin('2222');

  expect(await screen.findByRole('heading', { name: /, Tom$/ })).toBeOnTheScreen();
});

test('hides the app after five idle minutes', async () => {
  const { phone } = await createSharedTablet();
  await launchApp({ phone });
  await screen.findByRole('heading', { name: /, Priya$/ });

  phone.clockSkewMs += IDLE_LOCK_MS;

  await screen.findByText('Who’s here?');
  expect(screen.queryByRole('heading', { name: /, Priya$/ })).toBeNull();
});

test('keeps typed text through an idle lock', async () => {
  const { phone } = await createSharedTablet();
  await launchApp({ phone, path: 'people' });
  await fill('Search by name', 'Mia');
  phone.clockSkewMs += IDLE_LOCK_MS;

  await screen.findByText('Who’s here?');
  await press(/Priya Nair/);
  await enterPin('1111');

  expect(await screen.findByDisplayValue('Mia')).toBeOnTheScreen();
});

test('starts locked after being closed for five minutes', async () => {
  const { phone } = await createSharedTablet();
  phone.clockSkewMs += IDLE_LOCK_MS;

  const services = await loadServices(phone);

  expect(services.settings.store.getState().isLocked).toBe(true);
});

test('refuses another educator’s PIN', async () => {
  const { phone } = await createSharedTablet();
  await launchApp({ phone });

  await press('Switch from Priya Nair');
  await press(/Tom Becker/);
  await enterPin('1111');

  expect(await screen.findByText(/^Wrong PIN. 4 tries left/)).toBeOnTheScreen();
});

test('signs an educator out after five wrong PINs, also across restarts', async () => {
  const { phone, tom } = await createSharedTablet();

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await (await loadServices(phone)).deviceLock.unlock(tom.id, '0000');
  }

  expect((await loadServices(phone)).sessions.getProfile(tom.id)).toBeNull();
});

test('has a newly added educator choose a PIN before their Home', async () => {
  const { phone, room } = await createSharedTablet();
  const mele = await createEducator(server, { rooms: [room], name: 'Mele Fonua' });
  await launchApp({ phone });
  await press('Switch from Priya Nair');
  await press('Sign in someone else');
  await fill('E-mail', mele.email);
  await fill('Password', TEST_PASSWORD);
  await press('Sign in');

  await enterPin('3333');
  await enterPin('3333');

  expect(await screen.findByRole('heading', { name: /, Mele$/ })).toBeOnTheScreen();
});

test('shows the lock screen when one of several educators signs out', async () => {
  const { phone } = await createSharedTablet();
  await launchApp({ phone, path: 'settings' });

  await press('Sign out');
  await press('Yes, sign out');

  expect(await screen.findByRole('button', { name: /Tom Becker/ })).toBeOnTheScreen();
});
