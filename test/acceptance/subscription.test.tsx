import { createTwoFamilies, TEST_PASSWORD } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

const GATE_MESSAGE = "Your service's subscription is inactive";

async function createLapsedOrganisation(dayCount) {
  const fixture = await createTwoFamilies(server);
  await server.billingProvider.emitEvent(
    fixture.organisation.id,
    'canceled',
    new Date(server.clock.now() - dayCount * 86_400_000),
  );
  return fixture;
}

test('acceptance check 11: an educator meets the gate more than 7 days after a cancellation', async () => {
  const { educator } = await createLapsedOrganisation(8);
  await launchApp();

  await fill('E-mail', educator.email);
  await fill('Password', TEST_PASSWORD);
  await press('Sign in');

  expect(await screen.findByRole('heading', { name: GATE_MESSAGE })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Go to checkout' })).toBeNull();
});

test('lets an educator read under a banner during the read-only days', async () => {
  await launchApp({ user: (await createLapsedOrganisation(2)).educator, path: 'people' });

  await screen.findByText('Mia Walker');

  expect(screen.getByText(GATE_MESSAGE)).toBeOnTheScreen();
});

test('opens the app again after the admin has paid at the checkout', async () => {
  const { admin } = await createLapsedOrganisation(8);
  const { fetch } = globalThis.nodeHost;
  Linking.openURL.mockClear();
  await launchApp({ user: admin });

  await press('Go to checkout');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
  const checkoutPage = await (await fetch(Linking.openURL.mock.calls[0][0])).text();
  await fetch(server.url + checkoutPage.match(/href="([^"]+)">Pay</)[1]);
  await press('Check again');

  expect(await screen.findByRole('heading', { name: /, Helen$/ })).toBeOnTheScreen();
});
