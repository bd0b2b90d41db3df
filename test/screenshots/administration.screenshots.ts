import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { openAsDemoUser } from '@childcare/test-support/browser/scenarios.ts';

const HEADER = 'First name,Surname,DOB,Room,Parent name,Email,Status\n';
const openRosterImport = openAsDemoUser('admin', 'import-roster', 'Bring your roster across');

function previewRoster(rows, expectedText) {
  return async (scenario) => {
    const { page } = scenario;
    await openRosterImport(scenario);
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a file' }).click();
    await (
      await fileChooser
    ).setFiles({ name: 'Enrolments.csv', mimeType: 'text/csv', buffer: Buffer.from(HEADER + rows) });
    await page.getByText(expectedText).waitFor();
  };
}

defineScreenshots({
  'roster-empty': openRosterImport,
  'roster-preview': previewRoster(
    'Ava,Lee,3/4/23,Koalas,Kim Lee,kim@example.com,Active\nTed,Gray,9/9/20,Possums,,,Inactive',
    '1 new child',
  ),
  'roster-errors': previewRoster('Ava,Lee,12/25/2023,Koalas,Kim Lee,kim.example.com,Active', 'to fix first'),
  'move-children': openAsDemoUser('admin', 'move-children', 'Archie Bell'),
  'service-devices': openAsDemoUser('admin', 'settings/service-devices', 'Excursion phone'),
  async 'home-post'({ page, server, signIn }) {
    const { parent, ownChild } = await createTwoFamilies(server);
    await signIn(parent);
    await page.goto(`children/${ownChild.id}/share`);
    await page.getByText('What has Mia been up to?').waitFor();
  },
  ownership: openAsDemoUser('admin', 'settings/export', 'Export everything'),
});
