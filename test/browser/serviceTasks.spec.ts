import { expect, signIn, test } from '@childcare/test-support/browser/browserTest.ts';
import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { readPdf } from '@childcare/test-support/readPdf.ts';
import { readFile } from 'node:fs/promises';

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function openAsUser({ browser, baseURL }, user, path?) {
  const page = await browser.newPage({ baseURL });
  await signIn(page, user, path);
  return page;
}

test('takes a form from the builder to a parent and back as parent input', async ({
  page,
  browser,
  baseURL,
  server,
}) => {
  const { educator, parent } = await createTwoFamilies(server);
  await signIn(page, educator, 'form-builder');
  await page.getByLabel('Title', { exact: true }).fill('Excursion');
  await page.getByLabel('Question 1', { exact: true }).fill('Anything we should know?');
  await page.getByRole('checkbox', { name: 'Possums' }).click();
  await page.getByRole('button', { name: 'Send form' }).click();
  const parentPage = await openAsUser({ browser, baseURL }, parent, 'forms');

  await parentPage.getByRole('button', { name: /Excursion/ }).click();
  await parentPage.getByLabel('Anything we should know?').fill('She gets carsick.');
  await parentPage.getByRole('button', { name: 'Send answers' }).click();

  const listParentInput = async () =>
    (await server.createApiClient(educator).listDocuments({ type: 'parent_input' })).items;
  await expect.poll(listParentInput).toHaveLength(1);
  await page.goto(`documents/${(await listParentInput())[0].id}`);
  await expect(getVisibleText(page, 'She gets carsick.')).toBeVisible();
});

test('shows a posted notice on a parent’s timeline', async ({ page, browser, baseURL, server }) => {
  const { educator, parent } = await createTwoFamilies(server);
  await signIn(page, educator, 'notices');
  await page.getByRole('button', { name: 'Post a notice' }).first().click();
  await page.getByLabel('Title', { exact: true }).fill('Picnic');
  await page.getByLabel('Message', { exact: true }).fill('Bring a rug.');

  await page.getByRole('button', { name: 'Post notice' }).click();

  await expect(getVisibleText(await openAsUser({ browser, baseURL }, parent), 'Picnic')).toBeVisible();
});

test('downloads a room’s report as a PDF', async ({ page, server }) => {
  const { educator, ownChild } = await createTwoFamilies(server);
  await createPublishedDocument(server, { author: educator, children: [ownChild] });
  await signIn(page, educator, 'reports');
  await getVisibleText(page, 'Learning stor').waitFor();
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export PDF' }).click();

  expect(JSON.stringify(await readPdf(await readFile(await (await downloadEvent).path())))).toContain('Mia Walker');
});
