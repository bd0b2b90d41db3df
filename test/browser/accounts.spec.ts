import { expect, signIn, test } from '@childcare/test-support/browser/browserTest.ts';
import { createTwoFamilies, TEST_PASSWORD } from '@childcare/test-support/factories/people.ts';
import { getMailedCode } from '@childcare/test-support/mail.ts';
import { randomUUID } from 'node:crypto';

test('keeps the session across a reload', async ({ page, server }) => {
  await signIn(page, (await createTwoFamilies(server)).educator);

  await page.goto('people');

  await expect(page.getByText('Mia Walker')).toBeVisible();
});

test('opens the requested link after the sign-in', async ({ page, server }) => {
  const { educator, ownChild } = await createTwoFamilies(server);

  await signIn(page, educator, `children/${ownChild.id}`);

  await expect(page.getByRole('heading', { name: 'Mia Walker' })).toBeVisible();
});

test('does not restore the user on a reload after an offline sign-out', async ({ page, context, server }) => {
  await signIn(page, (await createTwoFamilies(server)).educator);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await page.getByText('Welcome back').waitFor();
  await context.setOffline(false);

  await page.reload();

  await expect(page.getByText('Welcome back')).toBeVisible();
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('takes a guardian from the admin’s invite to their child’s timeline', async ({
  page,
  browser,
  baseURL,
  server,
}) => {
  const { admin, ownChild } = await createTwoFamilies(server);
  const email = `${randomUUID()}@example.com`;
  await signIn(page, admin, `children/${ownChild.id}`);
  await page.getByRole('button', { name: 'Invite a guardian' }).click();
  await page.getByLabel('Name').fill('Jo Walker');
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send invite' }).click();
  await page.getByText('Not joined').waitFor();
  const guardianPage = await browser.newPage({ baseURL });

  await guardianPage.goto(`invite?code=${await getMailedCode(server, email)}`);
  await guardianPage.getByLabel('Choose a password').fill(TEST_PASSWORD);
  await guardianPage.getByRole('button', { name: 'Join' }).click();

  await expect(guardianPage.getByText('Choose who can see photos of Mia')).toBeVisible();
});

test('asks before leaving a form with unsaved input', async ({ page, server }) => {
  await signIn(page, (await createTwoFamilies(server)).admin, 'child-details');
  await page.getByLabel('First name').fill('Ava');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('First name')).toBeVisible();
});
