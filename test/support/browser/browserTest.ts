import { test as baseTest, expect } from '@playwright/test';
import { TEST_PASSWORD } from '../factories/people.ts';
import { createRunningClock } from '../runningClock.ts';
import { startTestServer } from '../testServer.ts';
import { WEB_APP_DIRECTORY } from './buildWebApp.ts';

export { expect };

/** Playwright's `test`, with the real server serving the production web build. An uncaught page error fails the test. */
export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const clock = createRunningClock();
      const server = await startTestServer({ clock, webAppDirectory: WEB_APP_DIRECTORY });
      await provide(server);
      await clock.stop();
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(`${server.url}/app/`),
  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

export async function signIn(page, { email, password = TEST_PASSWORD }, appUrl = './') {
  await page.goto(appUrl);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('main')).toBeVisible();
}
