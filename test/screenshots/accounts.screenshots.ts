import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import { createOrganisation, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { openAsDemoUser, openSignedOut } from '@childcare/test-support/browser/scenarios.ts';

defineScreenshots({
  'sign-in': openSignedOut('./', 'Welcome back'),
  'sign-up': openSignedOut('sign-up', 'Set up your service'),
  'sign-in-code': openSignedOut('sign-in-code', 'No password needed'),
  'accept-invite': openSignedOut('invite?code=WRONG', 'That code is wrong'),
  home: openAsDemoUser('educator', './', '2 drafts'),
  'home-admin': openAsDemoUser('admin', './', '1 to review'),
  more: openAsDemoUser('educator', 'more', 'Settings'),
  settings: openAsDemoUser('admin', 'settings', 'Services and rooms'),
  services: openAsDemoUser('admin', 'settings/services', 'Add a service'),
  'service-form': openAsDemoUser('admin', 'settings/service', 'Save service'),
  'room-form': openAsDemoUser('admin', 'settings/room', 'Save room'),
  people: openAsDemoUser('admin', 'people', 'Aarav Shah'),
  'child-form': openAsDemoUser('admin', 'child-details', 'Save child'),
  'invite-staff': openAsDemoUser('admin', 'invite-staff', 'Send invite'),
  'photo-consent': openAsDemoUser('parent', 'photo-consent', 'Photos of Mia'),
  async child(scenario) {
    await openAsDemoUser('admin', 'people', 'Evie Moore')(scenario);
    await scenario.page.getByText('Evie Moore').click();
    await scenario.page.getByText('Peanut allergy').waitFor();
  },
  async person({ page, server, signIn }) {
    const { admin, educator } = await createTwoFamilies(server);
    await signIn(admin);
    await page.goto(`people/${educator.id}`);
    await page.getByText('Archive Priya Nair').waitFor();
  },
  async 'home-set-up'({ page, server, signIn }) {
    await signIn((await createOrganisation(server)).admin);
    await page.getByText('Get set up').waitFor();
  },
});
