import { expect, signIn, test } from '@childcare/test-support/browser/browserTest.ts';
import { createDraft, createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { randomUUID } from 'node:crypto';

test('keeps a documentation filter through a reload', async ({ page, server }) => {
  const { educator, ownChild } = await createTwoFamilies(server);
  await createPublishedDocument(server, { author: educator, children: [ownChild], title: 'Clay' });
  await createDraft(server, { author: educator, children: [ownChild], title: 'Sand' });
  await signIn(page, educator);
  await page.goto('documents');
  await page.getByRole('button', { name: 'Status' }).click();
  await page.getByRole('radio', { name: 'Published' }).click();
  await expect(page).toHaveURL(/status=published/);

  await page.reload();

  await expect(page.getByRole('button', { name: /Clay/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Sand/ })).toHaveCount(0);
});

test('shows a parent an educator’s new comment, redacted, without a reload', async ({ page, server }) => {
  const { educator, parent, ownChild } = await createTwoFamilies(server);
  const { id: docId, title } = await createPublishedDocument(server, { author: educator, children: [ownChild] });
  await signIn(page, parent);
  const commentsResponse = page.waitForResponse(/\/comments$/);
  await page.getByRole('button', { name: title }).click();
  await commentsResponse;

  const comment = { docId, commentId: randomUUID(), text: 'Noah joined in.', parentCommentId: null };
  await server.createApiClient(educator).addComment(comment);

  await expect(page.getByText('A friend joined in.')).toBeVisible();
});
