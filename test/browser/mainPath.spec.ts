import { expect, signIn, test } from '@childcare/test-support/browser/browserTest.ts';
import { createDraft } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import sharp from 'sharp';

async function createLargePhoto(background) {
  const buffer = await sharp({ create: { width: 4000, height: 3000, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { name: `${background}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Captures one photo for each name, and ends in the Editor. */
async function capturePhotos(page, childNames, note) {
  await page.getByRole('button', { name: 'Capture' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (
    await fileChooser
  ).setFiles(await Promise.all(['red', 'green', 'blue'].slice(0, childNames.length).map(createLargePhoto)));
  for (const [index, name] of childNames.entries()) {
    await page.getByRole('radio', { name: new RegExp(`${index + 1} of ${childNames.length}`) }).click();
    await page
      .getByRole('radio', { name: new RegExp(`${index + 1} of ${childNames.length}`), checked: true })
      .waitFor();
    await page.getByRole('checkbox', { name }).click();
    await page.getByRole('checkbox', { name, checked: true }).waitFor();
  }
  await page.getByLabel('Note').fill(note);
  await page.getByRole('button', { name: 'Save observation' }).click();
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
}

function listMedia(server, { organisation }) {
  return server.database
    .selectFrom('media')
    .selectAll()
    .where('orgId', '=', organisation.id)
    .orderBy('sortIndex')
    .execute();
}

test('saves three captured photos in a draft, at 2048 px', async ({ page, server }) => {
  const fixture = await createTwoFamilies(server);
  await signIn(page, fixture.educator);

  await capturePhotos(page, ['Mia', 'Mia', 'Mia'], 'Mud pies');

  await expect
    .poll(() => listMedia(server, fixture))
    .toMatchObject(Array(3).fill({ uploadState: 'done', width: 2048, height: 1536 }));
});

test('blocks Publish until a child is tagged', async ({ page, server }) => {
  const { educator, room } = await createTwoFamilies(server);
  const draft = await createDraft(server, { author: educator, room });
  await signIn(page, educator, `editor/${draft.id}`);

  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect(page.getByRole('main').getByText('Tag at least one child')).toBeVisible();
});

test('leaves a draft out of the parent’s timeline', async ({ page, server }) => {
  const { educator, parent, ownChild } = await createTwoFamilies(server);
  const draft = await createDraft(server, { author: educator, children: [ownChild] });

  await signIn(page, parent);

  await page.getByText('No documentation yet').waitFor();
  await expect(page.getByText(draft.title)).toHaveCount(0);
});

test('shows a parent only their own child’s part of a captured story', async ({ page, browser, baseURL, server }) => {
  const fixture = await createTwoFamilies(server);
  await signIn(page, fixture.educator);
  await capturePhotos(page, ['Mia', 'Noah'], 'Mia showed Noah the bee.');
  await page.getByRole('textbox', { name: 'Title' }).fill('Bee watching');
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.getByRole('button', { name: 'Publish to 2 families' }).click();
  await expect.poll(async () => (await server.createApiClient(fixture.parent).listTimeline({})).items).toHaveLength(1);
  const [ownPhoto, otherPhoto] = await listMedia(server, fixture);
  const parentPage = await browser.newPage({ baseURL });

  await signIn(parentPage, fixture.parent);
  await parentPage.getByRole('button', { name: 'Bee watching' }).click();

  await parentPage.getByRole('button', { name: 'Export PDF' }).waitFor();
  await expect(parentPage.getByText('Mia showed a friend the bee.').filter({ visible: true })).toBeVisible();
  await expect(parentPage.getByTestId(`image-${ownPhoto.id}`).filter({ visible: true }).first()).toBeVisible();
  expect(await parentPage.content()).not.toMatch(new RegExp(`Noah|${otherPhoto.id}`));
});
