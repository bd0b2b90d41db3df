import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import { openAsDemoUser } from '@childcare/test-support/browser/scenarios.ts';

const openSharedDevice = openAsDemoUser('educator', 'settings/shared-device', 'Share this device');

async function lockDevice(scenario) {
  const { page } = scenario;
  await openSharedDevice(scenario);
  await page.getByRole('button', { name: 'Choose my PIN' }).click();
  await page.getByText('Choose a PIN').waitFor();
  await page.keyboard.type('12341234', { delay: 30 });
  await page.getByRole('button', { name: /^Lock or switch/ }).click();
  await page.getByText('Who’s here?').waitFor();
}

defineScreenshots({
  'shared-device': openSharedDevice,
  'lock-screen': lockDevice,
  async 'lock-screen-wrong-pin'(scenario) {
    await lockDevice(scenario);
    await scenario.page.getByRole('button', { name: /Priya Nair/ }).click();
    await scenario.page.keyboard.type('000012', { delay: 30 });
    await scenario.page.getByText('Wrong PIN').waitFor();
  },
});
