import { getPlainText } from '@childcare/core/richText/richText.ts';
import { expect, signIn, test } from '@childcare/test-support/browser/browserTest.ts';
import { createDraft, createTemplate } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';

const getBodyField = (page) => page.getByRole('textbox', { name: 'Text', exact: true });

async function openDraft(page, server, values = {}) {
  const fixture = await createTwoFamilies(server);
  const draft = await createDraft(server, { author: fixture.educator, children: [fixture.ownChild], ...values });
  await signIn(page, fixture.educator);
  await page.goto(`editor/${draft.id}`);
  await getBodyField(page).click();
  const getStoredDraft = () => server.createApiClient(fixture.educator).getEditableDocument({ docId: draft.id });
  return { ...fixture, draft, getStoredDraft };
}

test('writes a story in a template and publishes it without the empty section', async ({ page, server }) => {
  const { organisation, educator, parent } = await createTwoFamilies(server);
  const bodySkeleton = ['What happened', 'Where to next?'].map((heading) => ({
    heading,
    prompt: 'Say "more" </style>',
  }));
  await createTemplate(server, { organisation, name: 'Our story', bodySkeleton });
  await signIn(page, educator);
  await page.getByRole('button', { name: 'New document' }).first().click();

  await page.getByRole('textbox', { name: 'Title' }).fill('Mud pies');
  await page.getByRole('button', { name: /^Template/ }).click();
  await page.getByRole('radio', { name: 'Our story' }).click();
  await getBodyField(page).locator('p').first().click();
  await page.keyboard.type('Mia stirred ');
  await page.getByRole('checkbox', { name: 'Bold' }).click();
  await expect(getBodyField(page)).toBeFocused();
  await page.keyboard.type('slowly');
  await page.getByRole('button', { name: 'Tag children' }).click();
  await page.getByRole('checkbox', { name: 'Mia Walker' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.getByRole('button', { name: 'Publish to 1 family' }).click();

  const api = server.createApiClient(parent);
  await expect.poll(async () => (await api.listTimeline({})).items).toHaveLength(1);
  const { body } = await api.getDocument({ docId: (await api.listTimeline({})).items[0].id });
  expect(getPlainText(body)).toBe('What happened\nMia stirred slowly');
  expect(body.content[1].content[1]).toEqual({ type: 'text', text: 'slowly', marks: [{ type: 'bold' }] });
});

test('keeps a new document after a reload', async ({ page, server }) => {
  await signIn(page, (await createTwoFamilies(server)).educator);
  await page.goto('editor');
  await getBodyField(page).click();
  await page.keyboard.type('Typed without a pause, across several autosaves.', { delay: 50 });
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.reload();

  await expect(getBodyField(page)).toHaveText('Typed without a pause, across several autosaves.');
});

test('keeps the words of pasted formatting that a body cannot hold', async ({ page, server }) => {
  const { getStoredDraft } = await openDraft(page, server, { body: '' });

  await getBodyField(page).evaluate((element) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', '<pre>one</pre><hr><p><u>two</u> <a href="tel:0255501234">three</a></p>');
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  });

  await expect.poll(async () => getPlainText((await getStoredDraft()).content.body)).toBe('one\ntwo three');
});

test('links the selected words', async ({ page, server }) => {
  const { getStoredDraft } = await openDraft(page, server);
  await page.keyboard.press('ControlOrMeta+a');

  await page.getByRole('button', { name: 'Web link' }).click();
  await page.getByRole('textbox', { name: 'Web or e-mail address' }).fill('example.com/bees');
  await page.getByRole('button', { name: 'Save link' }).click();

  await expect
    .poll(async () => (await getStoredDraft()).content.body.content[0].content[0].marks)
    .toEqual([{ type: 'link', attrs: { href: 'https://example.com/bees' } }]);
});

test('shows in one tab what was typed in another', async ({ page, context, server }) => {
  const { draft } = await openDraft(page, server);
  const otherPage = await context.newPage();
  await otherPage.goto(`editor/${draft.id}`);

  await getBodyField(otherPage).fill('From the other tab');

  await expect(getBodyField(page)).toHaveText('From the other tab');
});
