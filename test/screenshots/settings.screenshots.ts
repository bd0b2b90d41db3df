import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';

defineScreenshots({
  async 'sign-out'({ page, server, signIn }) {
    await signIn((await createTwoFamilies(server)).educator);
    await page.goto('settings');
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByText('Sign out?').waitFor();
  },
  async 'waiting-to-send-empty'({ page, server, signIn }) {
    await signIn((await createTwoFamilies(server)).educator);
    await page.goto('waiting-to-send');
    await page.getByText('Everything has been sent').waitFor();
  },
});
