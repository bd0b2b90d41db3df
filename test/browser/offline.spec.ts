import { expect, signIn, test } from '@childcare/test-support/browser/browserTest.ts';
import { goOfflineAndReload } from '@childcare/test-support/browser/offline.ts';
import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';

test.use({ serviceWorkers: 'allow' });

async function writeDraft(page, title) {
  await page.getByRole('navigation').getByRole('button', { name: 'New document' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.getByText('1 change is saved on this device').filter({ visible: true }).waitFor();
}

function listTitles(server, author) {
  return server.database.selectFrom('document').select('title').where('authorId', '=', author.id).execute();
}

test('opens a recently read document after a reload without a network', async ({ page, server }) => {
  const { educator, parent, ownChild } = await createTwoFamilies(server);
  const document = await createPublishedDocument(server, { author: educator, children: [ownChild] });
  await signIn(page, parent, `documents/${document.id}`);
  await page.getByRole('button', { name: 'Export PDF' }).waitFor();

  await goOfflineAndReload(page);

  await expect(page.getByText('We followed a bee.').filter({ visible: true })).toBeVisible();
});

test('sends a draft that was written offline and outlived a reload', async ({ page, context, server }) => {
  const { educator } = await createTwoFamilies(server);
  await signIn(page, educator);
  await goOfflineAndReload(page);
  await writeDraft(page, 'Puddles');
  await page.reload();

  await context.setOffline(false);

  await expect.poll(() => listTitles(server, educator)).toEqual([{ title: 'Puddles' }]);
});

test('sends a second tab’s write once, from the first tab', async ({ page, context, server }) => {
  const { educator } = await createTwoFamilies(server);
  await signIn(page, educator);
  await goOfflineAndReload(page);
  const secondPage = await context.newPage();
  await secondPage.goto('./');
  await writeDraft(secondPage, 'Puddles');
  const senders = [];
  context.on(
    'request',
    (request) => request.method() === 'PUT' && senders.push(request.frame().page() === page ? 'first' : 'second'),
  );

  await context.setOffline(false);

  await expect.poll(() => listTitles(server, educator)).toEqual([{ title: 'Puddles' }]);
  expect(senders).toEqual(['first']);
});
