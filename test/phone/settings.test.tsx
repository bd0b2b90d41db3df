import { createParent, createTwoFamilies, TEST_PASSWORD, updateRow } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

test('shows the new name after the profile is saved', async () => {
  await launchApp({ user: (await createTwoFamilies(server)).parent, path: 'settings' });

  await press(/Sam Walker/);
  await fill('Name', 'Sam Lee');
  await press('Save profile');

  expect(await screen.findByRole('button', { name: /Sam Lee/ })).toBeOnTheScreen();
});

test('shows a wrong current password beside its field', async () => {
  await launchApp({ user: (await createTwoFamilies(server)).parent, path: 'settings/password' });

  await fill('Current password', 'wrong');
  await fill('New password', 'another long password');
  await press('Change password');

  expect(await screen.findByText('That isn’t your password')).toBeOnTheScreen();
});

test('switches an educator to their parent role', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  await updateRow(server, 'appUser', (await createParent(server, { children: [ownChild] })).id, {
    accountId: educator.accountId,
  });
  await launchApp({ user: educator, path: 'settings' });

  await press(/^Parent/);

  expect(await screen.findByRole('button', { name: 'Photo consent' })).toBeOnTheScreen();
});

test('returns to the sign-in after the account is closed', async () => {
  await launchApp({ user: (await createTwoFamilies(server)).parent, path: 'settings/close-account' });

  await fill('Your password', TEST_PASSWORD);
  await press('Close my account for good');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});
