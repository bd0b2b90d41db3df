import path from 'node:path';
import { expect, signIn, test } from './browserTest.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../artifacts/screenshots');
const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  computer: { width: 1440, height: 900 },
};

const NETWORK_IDLE_MS = 700;

/** Images are fetched by script, so the page's own load state does not cover them. */
function watchRequests(page) {
  let lastActivityAt = 0;
  const recordActivity = (request) => request.method() === 'GET' && (lastActivityAt = Date.now());
  page.on('request', recordActivity).on('requestfinished', recordActivity);
  return () => Date.now() - lastActivityAt > NETWORK_IDLE_MS;
}

/**
 * Saves `<name>.<viewport>.<light|dark>.png` for each scenario. A scenario is
 * `async ({ page, server, signIn }) => {}`, and ends by waiting for what the picture must show.
 */
export function defineScreenshots(scenarios) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    test.describe(`@${viewportName}`, () => {
      test.use({
        viewport,
        deviceScaleFactor: viewport.width < 768 ? 1.5 : 1,
        contextOptions: { reducedMotion: 'reduce' },
      });
      for (const [name, openScenario] of Object.entries(scenarios)) {
        test(name, async ({ page, server }) => {
          const isNetworkIdle = watchRequests(page);
          await openScenario({ page, server, signIn: (user) => signIn(page, user) });
          await expect.poll(isNetworkIdle).toBe(true);
          await expect
            .poll(() =>
              page.evaluate(() => [...document.images].every((image) => image.complete || image.loading === 'lazy')),
            )
            .toBe(true);
          for (const colorScheme of ['light', 'dark']) {
            await page.emulateMedia({ colorScheme });
            await page.evaluate(
              () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
            );
            await page.screenshot({
              path: path.join(OUTPUT_DIRECTORY, `${name}.${viewportName}.${colorScheme}.png`),
              animations: 'disabled',
            });
          }
        });
      }
    });
  }
}
