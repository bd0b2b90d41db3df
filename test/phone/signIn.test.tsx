import { createTwoFamilies, TEST_PASSWORD } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

test('opens Home after a sign-in with a password', async () => {
  const { educator } = await createTwoFamilies(server);
  await launchApp();

  await fill('E-mail', educator.email);
  await fill('Password', TEST_PASSWORD);
  await press('Sign in');

  expect(await screen.findByRole('heading', { name: /, Priya$/ })).toBeOnTheScreen();
});

test('opens a deep link at cold start', async () => {
  const { educator } = await createTwoFamilies(server);

  await launchApp({ user: educator, path: 'waiting-to-send' });

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});
