import path from 'node:path';
import { expect, signIn, test } from './browserTest.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../artifacts/screenshots');
const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  computer: { width: 1440, height: 900 },
};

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
          await openScenario({ page, server, signIn: (user) => signIn(page, user) });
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
