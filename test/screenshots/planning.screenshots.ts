import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import { getDemo } from '@childcare/test-support/browser/demo.ts';

async function openDemoPath({ page, server, signIn }, path) {
  await signIn((await getDemo(server)).educator);
  await page.goto(path);
}

defineScreenshots({
  async 'planning-home'(context) {
    await openDemoPath(context, './');
    await context.page.getByText('Worth a closer look').waitFor();
  },
  async 'planning-program'(context) {
    await openDemoPath(context, 'program');
    await context.page.getByText('EYLF-2.4').waitFor();
  },
  async 'planning-sheet'(context) {
    await openDemoPath(context, 'program');
    await context.page.getByRole('button', { name: 'Edit Colour mixing with droppers' }).click();
    await context.page.getByText('Edit follow-up').waitFor();
  },
  async 'planning-document'(context) {
    await openDemoPath(context, 'program');
    await context.page.getByRole('button', { name: 'Documented' }).click();
    await context.page.getByText('Build a bee hotel').scrollIntoViewIfNeeded();
  },
});
