import { expect } from '@playwright/test';

/** Cuts the browser's network once the app is stored, and reloads. The test needs `serviceWorkers: 'allow'`. */
export async function goOfflineAndReload(page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), { timeout: 60_000 })
    .toBe(true);
  await page.context().setOffline(true);
  await page.reload();
  await page
    .getByText(/^Offline\./)
    .filter({ visible: true })
    .waitFor();
}
