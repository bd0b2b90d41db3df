import { expect, signIn, test } from '../support/browser/browserTest.ts';
import { goOfflineAndReload } from '../support/browser/offline.ts';
import { listAttendanceRows } from '../support/factories/attendance.ts';
import { createTwoFamilies } from '../support/factories/people.ts';

test.use({ serviceWorkers: 'allow' });

test('acceptance check 2: a sign-in made without a network syncs, and its badge clears', async ({ page, server }) => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const tile = page.getByRole('button', { name: /^Mia Walker, / });
  await signIn(page, educator, 'attendance');
  await tile.waitFor();
  await goOfflineAndReload(page);

  await tile.click();
  await expect(tile).toContainText('Pending sync');
  await page.reload();
  await expect(tile).toContainText('Pending sync');
  expect(await listAttendanceRows(server, ownChild)).toEqual([]);
  await page.context().setOffline(false);

  await expect(tile).toContainText(/In \d/);
  await expect(page.getByText('Pending sync')).toHaveCount(0);
  expect(await listAttendanceRows(server, ownChild)).toMatchObject([{ signOutAt: null, recordedBy: educator.id }]);
});
