import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import { getDemo } from '@childcare/test-support/browser/demo.ts';

async function openReports({ page, server, signIn }) {
  await signIn((await getDemo(server)).educator);
  await page.goto('reports');
  await page.getByText('Outcome coverage').waitFor();
}

defineScreenshots({
  'reports-summary': openReports,
  async 'reports-quality-areas'(context) {
    await openReports(context);
    await context.page.getByText('Governance and leadership').scrollIntoViewIfNeeded();
  },
});
