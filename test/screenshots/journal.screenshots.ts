import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import { getDemo } from '@childcare/test-support/browser/demo.ts';

async function openJournal({ page, server, signIn }, tabName) {
  await signIn((await getDemo(server)).parent);
  await page.goto('journal');
  await page.getByRole('radio', { name: tabName }).click();
  await page.getByRole('heading', { level: 2 }).nth(1).waitFor();
}

defineScreenshots({
  'journal-stories': (context) => openJournal(context, 'Stories'),
  'journal-photos': (context) => openJournal(context, 'Photos'),
  'journal-days': (context) => openJournal(context, 'Days'),
  async portfolio(context) {
    const { page } = context;
    await openJournal(context, 'Stories');
    await page.getByRole('button', { name: 'Portfolio' }).click();
    await page.getByRole('button', { name: 'Make portfolio' }).click();
    await page.getByText('Ready to download').waitFor({ timeout: 60_000 });
  },
});
