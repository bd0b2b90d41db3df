import { signIn } from './browserTest.ts';
import { getDemo } from './demo.ts';

function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function openSignedOut(path, expectedText) {
  return async ({ page }) => {
    await page.goto(path);
    await waitForText(page, expectedText);
  };
}

export function openAsDemoUser(role, path, expectedText) {
  return async ({ page, server }) => {
    await signIn(page, (await getDemo(server))[role], path);
    await waitForText(page, expectedText);
  };
}
