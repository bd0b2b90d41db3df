import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import { openAsDemoUser } from '@childcare/test-support/browser/scenarios.ts';
import path from 'node:path';

const PHOTO_PATHS = ['creek', 'paint-brushes', 'dandelions'].map((name) =>
  path.join(import.meta.dirname, `../../dev/demo/photos/${name}.jpg`),
);

defineScreenshots({
  async 'waiting-to-send'(scenario) {
    const { page } = scenario;
    await openAsDemoUser('educator', 'capture', 'Aarav')(scenario);
    // The first upload is refused, and the others never finish.
    await page.route('**/media/*', (route) => route.request().method() === 'PUT' || route.continue());
    await page.route('**/media/*', (route) => route.fulfill({ status: 400, json: { code: 'photo_unreadable' } }), {
      times: 1,
    });
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose from library' }).click();
    await (await fileChooser).setFiles(PHOTO_PATHS);
    await page.getByRole('radio', { name: /3 of 3/ }).waitFor();
    await page.getByRole('checkbox', { name: 'Tama' }).click();
    await page.getByRole('button', { name: /^Use for all/ }).click();
    await page.getByText('Tagged all 3').waitFor();
    await page.getByRole('button', { name: 'Save observation' }).click();
    await page.getByRole('button', { name: /^Retry/ }).waitFor();
    await page.getByLabel(/back$/i).filter({ visible: true }).click();
    await page
      .getByRole('button', { name: /couldn’t be sent/ })
      .filter({ visible: true })
      .click();
    await page.getByText('Everything here is saved on this device.').waitFor();
  },
  async 'error-offline'(scenario) {
    const { page } = scenario;
    await openAsDemoUser('educator', 'more', 'Notices')(scenario);
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Notices' }).click();
    await page.getByText('Couldn’t load').waitFor();
  },
  async 'loading-timeline'(scenario) {
    await scenario.page.route('**/timeline*', () => {});
    await openAsDemoUser('parent', './', 'Today')(scenario);
    await scenario.page.getByRole('progressbar').first().waitFor();
  },
});
