import { createTwoFamilies, TEST_PASSWORD } from '@childcare/test-support/factories/people.ts';
import { getMailedCode } from '@childcare/test-support/mail.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

async function submitPassword(email, password) {
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
}

test('opens Home after a sign-in with a password', async () => {
  const { educator } = await createTwoFamilies(server);
  await launchApp();

  await submitPassword(educator.email, TEST_PASSWORD);

  expect(await screen.findByRole('heading', { name: /, Priya$/ })).toBeOnTheScreen();
});

test('says that it cannot sign in when the API is unreachable', async () => {
  const { phone } = await launchApp();
  phone.network.setAirplaneMode(true);

  await submitPassword('priya@example.com', TEST_PASSWORD);

  expect(await screen.findByText("Can't sign in, try again")).toBeOnTheScreen();
});

test('says when the password is wrong', async () => {
  await launchApp();

  await submitPassword('priya@example.com', 'wrong');

  expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
});

test('signs in with an e-mailed code', async () => {
  const { educator } = await createTwoFamilies(server);
  await launchApp();

  await press('E-mail me a sign-in code');
  await fill('Your e-mail', educator.email);
  await press('Send code');
  await screen.findByText('Check your e-mail');
  await fill('Code', await getMailedCode(server, educator.email));
  await press('Sign in with code');

  expect(await screen.findByRole('heading', { name: /, Priya$/ })).toBeOnTheScreen();
});

test('shows the set-up checklist to a new organisation', async () => {
  const email = `${randomUUID()}@example.com`;
  await launchApp();

  await press('Create an organisation');
  await fill('Service name', 'Wattle Kids');
  await fill('Your name', 'Helen Park');
  await fill('Your e-mail', email);
  await fill('Choose a password', TEST_PASSWORD);
  await press('Continue');
  await screen.findByText('Check your e-mail');
  await fill('Code', await getMailedCode(server, email));
  await press('Start my free trial');

  expect(await screen.findByText('Get set up')).toBeOnTheScreen();
});

test('asks a guardian who joins from the invite link for photo consent', async () => {
  const { admin, ownChild } = await createTwoFamilies(server);
  const email = `${randomUUID()}@example.com`;
  await server
    .createApiClient(admin)
    .inviteGuardian({ childId: ownChild.id, name: 'Jo Walker', email, phone: '', restricted: false });
  await launchApp({ path: `invite?code=${await getMailedCode(server, email)}` });

  await fill('Choose a password', TEST_PASSWORD);
  await press('Join');

  expect(await screen.findByText('Choose who can see photos of Mia')).toBeOnTheScreen();
});

test('opens a deep link at cold start', async () => {
  const { educator } = await createTwoFamilies(server);

  await launchApp({ user: educator, path: 'waiting-to-send' });

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});
