import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import { openAsDemoUser } from '@childcare/test-support/browser/scenarios.ts';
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

function openLapsed(role, dayCount) {
  return async ({ page, server, signIn }) => {
    const fixture = await createTwoFamilies(server);
    await signIn(fixture[role]);
    await server.billingProvider.emitEvent(
      fixture.organisation.id,
      'past_due',
      new Date(Date.now() - dayCount * 86_400_000),
    );
    await page.reload();
    await page.getByText('subscription is inactive').waitFor();
  };
}

defineScreenshots({
  profile: openAsDemoUser('parent', 'settings/profile', 'Save profile'),
  password: openAsDemoUser('parent', 'settings/password', 'Current password'),
  sessions: openAsDemoUser('parent', 'settings/devices', 'This device'),
  'close-account': openAsDemoUser('parent', 'settings/close-account', 'Your password'),
  'audit-log': openAsDemoUser('admin', 'settings/audit-log', 'Priya Nair'),
  billing: openAsDemoUser('admin', 'settings/billing', 'Your subscription renews'),
  'read-only': openLapsed('admin', 2),
  gate: openLapsed('admin', 8),
});
