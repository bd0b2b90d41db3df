import {
  createFramework,
  createOutcome,
  createPublishedDocument,
  createTemplate,
  editDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import {
  getStoredDocument,
  openDraft,
  waitForStoredDocument,
  waitForToast,
} from '@childcare/test-support/phone/editorPage.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { webViewControls } from '@childcare/test-support/phone/TestWebView.tsx';
import { afterEach, describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

afterEach(() => {
  Object.assign(webViewControls, { isAnswering: true, reportsChanges: true });
});

test('autosaves a new document with its children and outcomes', async () => {
  const { organisation, educator, ownChild } = await createTwoFamilies(server);
  const outcome = await createOutcome(server, { framework: await createFramework(server, { organisation }) });
  await launchApp({ user: educator, path: 'editor' });

  await fill('Title', 'Mud pies');
  await press('Tag children');
  await press('Mia Walker', 'checkbox');
  await press('Done');
  await press(/^Outcomes/);
  await fill('Search outcomes', 'safe');
  await press(outcome.title, 'checkbox');

  await waitFor(async () =>
    expect((await server.createApiClient(educator).listOwnDrafts({})).latestDrafts).toMatchObject([
      { content: { title: 'Mud pies', childIds: [ownChild.id], outcomeIds: [outcome.id] } },
    ]),
  );
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('stores text that was typed just before Save', async () => {
  const { document } = await openDraft();
  webViewControls.reportsChanges = false;

  await fill('Text', 'The last words');
  await press('Save draft');

  await waitForStoredDocument(document, { text: 'The last words' });
});

test('shows an error and keeps the body when the WebView never answers', async () => {
  const { document } = await openDraft();
  webViewControls.isAnswering = false;

  await fill('Title', 'A new title');
  await press('Save draft');

  expect(await screen.findByText('Couldn’t read the text. Try again.')).toBeOnTheScreen();
  await waitForStoredDocument(document, { title: 'A new title', text: 'We followed a bee.' });
  expect(screen.getByRole('button', { name: 'Save draft' })).toBeEnabled();
});

test('keeps the text when the template changes', async () => {
  const bodySkeleton = [{ heading: 'Setting', prompt: '' }];
  const { document } = await openDraft({
    getValues: async ({ organisation }) =>
      void (await createTemplate(server, { organisation, name: 'Jotting', docType: 'observation', bodySkeleton })),
  });

  await press(/^Template/);
  await press('Jotting', 'radio');

  await waitForStoredDocument(document, { type: 'observation', text: 'Setting\nWe followed a bee.' });
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Setting\nWe followed a bee.');
});

test('keeps a title over the limit on the device, beside its error', async () => {
  const { phone, path } = await openDraft();
  await fill('Title', 'a'.repeat(201));
  await screen.findByText('Edited');

  await launchApp({ phone, path });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('a'.repeat(201));
  expect(screen.getByText('Use 200 characters at most')).toBeOnTheScreen();
});

test('keeps offline edits across a restart, and sends them as one save', async () => {
  const { document, phone, path } = await openDraft();
  phone.network.setAirplaneMode(true);
  await fill('Text', 'Written in the garden');
  await screen.findByText('Pending sync');
  await launchApp({ phone, path });
  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Written in the garden');
  await fill('Title', 'Garden');
  await press('Save draft');
  await waitForToast(phone, 'Draft saved');

  phone.network.setAirplaneMode(false);

  await waitForStoredDocument(document, { title: 'Garden', text: 'Written in the garden', version: 2 });
});

test('saves again without a conflict after a response was lost', async () => {
  const { document, phone } = await openDraft();
  phone.network.intercept = async (request, forward) => {
    const response = await forward();
    return request.method === 'PUT' ? Promise.reject(new TypeError('Network request failed')) : response;
  };
  await fill('Title', 'First');
  await waitForStoredDocument(document, { title: 'First' });
  await fill('Title', 'Second');
  await press('Save draft');

  phone.network.intercept = (_request, forward) => forward();

  await waitForStoredDocument(document, { title: 'Second', version: 3 });
});

test('keeps edits to a published document on the device until Save changes', async () => {
  const { document } = await openDraft({ createDocument: createPublishedDocument });
  await fill('Text', 'A correction');
  await press('More actions');
  await screen.findByText('Discard my edits');
  await press('Close');
  expect(await getStoredDocument(document)).toMatchObject({ text: 'We followed a bee.' });

  await press('Save changes');

  await waitForStoredDocument(document, { text: 'A correction', status: 'published' });
});

test('deletes a draft', async () => {
  const { document } = await openDraft();

  await press('More actions');
  await press('Delete draft');
  await press('Delete');

  await waitFor(async () => expect(await getStoredDocument(document)).toBeUndefined());
});

test('recovers offline text whose draft was deleted on another device', async () => {
  const { document, admin, phone } = await openDraft();
  phone.network.setAirplaneMode(true);
  await fill('Text', 'Still needed');
  await screen.findByText('Pending sync');
  await server.createApiClient(admin).deleteDraft({ docId: document.id });
  phone.network.setAirplaneMode(false);

  await press(/deleted on another device/);

  await waitForStoredDocument(document, { text: 'Still needed', status: 'draft' });
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

describe('a draft edited on an offline tablet and on a computer', () => {
  async function openConflict() {
    const { document, educator, phone } = await openDraft();
    phone.network.setAirplaneMode(true);
    await fill('Text', 'From the tablet');
    await screen.findByText('Pending sync');
    await editDocument(server, { document, editor: educator, body: 'From the computer' });
    phone.network.setAirplaneMode(false);
    await press(/also changed on another device/);
    return document;
  }

  test('shows both texts', async () => {
    await openConflict();

    expect(await screen.findByText('From the computer')).toBeOnTheScreen();
    expect(screen.getByText('From the tablet')).toBeOnTheScreen();
  });

  test.each([
    ['Keep both', 'From the computer\nFrom the tablet'],
    ['Keep only this device’s version', 'From the tablet'],
    ['Keep only the other version', 'From the computer'],
  ])('ends with one text after "%s"', async (choice, expectedText) => {
    const document = await openConflict();

    await press(choice);

    await screen.findByText('Saved');
    await waitForStoredDocument(document, { text: expectedText });
    expect(screen.getByLabelText('Text')).toHaveDisplayValue(expectedText);
  });
});
