import { expect, signIn, test } from '@childcare/test-support/browser/browserTest.ts';
import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';

test('reports the export as done once the browser has it', async ({ page, server }) => {
  await signIn(page, (await createTwoFamilies(server)).admin, 'settings/export');

  await page.getByRole('button', { name: 'Export everything' }).click();

  await expect(page.getByText('The ZIP is in your downloads')).toBeVisible();
});

test('deletes an archived child after their name is typed', async ({ page, server }) => {
  const { admin, ownChild } = await createTwoFamilies(server);
  await updateRow(server, 'child', ownChild.id, { archived: true });
  await signIn(page, admin, `children/${ownChild.id}`);

  await page.getByRole('button', { name: 'Delete Mia’s records' }).click();
  await page.getByLabel('Type “Mia Walker” to confirm').fill('Mia Walker');
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect
    .poll(() => server.database.selectFrom('child').select('id').where('id', '=', ownChild.id).execute())
    .toEqual([]);
});
