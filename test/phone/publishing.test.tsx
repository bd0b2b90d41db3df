import {
  createDraft,
  createPublishedDocument,
  createSubmittedDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createPhoto } from '@childcare/test-support/factories/media.ts';
import { createChild, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import {
  getStoredDocument,
  openDraft,
  waitForStoredDocument,
  waitForToast,
} from '@childcare/test-support/phone/editorPage.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

test('previews each family’s text and says why a photo is hidden', async () => {
  await openDraft({
    getValues: ({ ownChild, otherChild }) => ({ children: [ownChild, otherChild], body: 'Mia called Noah over.' }),
    async createDocument(_server, values) {
      const document = await createDraft(server, values);
      await createPhoto(server, { document, children: values.children });
      return document;
    },
  });

  await press('Publish');

  expect(await screen.findByText('Mia called a friend over.')).toBeOnTheScreen();
  expect(screen.getByText('No group photo consent for Noah')).toBeOnTheScreen();
  await press('Noah’s family', 'radio');
  expect(screen.getByText('A friend called Noah over.')).toBeOnTheScreen();
});

test('publishes an exempted phrase as written', async () => {
  const { document, parent } = await openDraft({
    async getValues({ room }) {
      await createChild(server, { room, firstName: 'Jack' });
      return { title: 'We read Jack and the Beanstalk' };
    },
  });
  await press('Publish');

  await userEvent.press(await screen.findByText('a friend'));
  await press('Keep as written');
  await screen.findByText('Kept as written for every family');
  await press('Publish to 1 family');

  await waitForStoredDocument(document, { status: 'published', exemptPhrases: ['Jack and the Beanstalk'] });
  expect(await server.createApiClient(parent).getDocument({ docId: document.id })).toMatchObject({
    title: 'We read Jack and the Beanstalk',
  });
});

test('queues an edit and Publish offline', async () => {
  const { document, phone } = await openDraft();
  phone.network.setAirplaneMode(true);
  await fill('Text', 'Written offline');
  await press('Publish');
  await press('Publish to 1 family');
  await waitForToast(phone, 'Will publish when you’re online');
  expect(await getStoredDocument(document)).toMatchObject({ status: 'draft' });

  phone.network.setAirplaneMode(false);

  await waitForStoredDocument(document, { status: 'published', text: 'Written offline' });
});

test('offers only Submit without self-publish', async () => {
  const { document } = await openDraft({ organisation: { allowSelfPublish: false } });
  expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();

  await press('Submit');

  await waitForStoredDocument(document, { status: 'submitted' });
});

test('files a staff-only document without a child', async () => {
  const { document, phone } = await openDraft({ getValues: ({ room }) => ({ room, children: [], staffOnly: true }) });

  await press('Submit');

  await waitForToast(phone, 'Filed for staff');
  await waitForStoredDocument(document, { status: 'submitted' });
});

test('returns a document from the review queue, and shows its author the note', async () => {
  const { admin, educator, ownChild } = await createTwoFamilies(server);
  const document = await createSubmittedDocument(server, { author: educator, children: [ownChild] });
  await launchApp({ user: admin, path: 'review' });

  await press(/Where do the bees go/);
  await press('More actions');
  await press('Return with a note');
  await fill('What needs to change?', 'Add an outcome');
  await press('Return');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  await launchApp({ user: educator, path: `editor/${document.id}` });
  expect(await screen.findByText('Returned with a note: Add an outcome')).toBeOnTheScreen();
});

test('archives and restores a published document', async () => {
  const { document, admin, path } = await openDraft({ createDocument: createPublishedDocument, userName: 'admin' });
  await press('More actions');
  await press('Archive');
  await press('Archive');
  await waitForStoredDocument(document, { status: 'archived' });
  await launchApp({ user: admin, path });

  await press('Document actions');
  await press('Restore');
  await press('Restore');

  await waitForStoredDocument(document, { status: 'published' });
});

test('turns self-publish off in Settings', async () => {
  const { admin, educator } = await createTwoFamilies(server);
  await launchApp({ user: admin, path: 'settings' });

  await fireEvent(await screen.findByLabelText('Educators can publish'), 'valueChange', false);

  await waitFor(async () =>
    expect((await server.createApiClient(educator).getProfile({})).organisation.allowSelfPublish).toBe(false),
  );
});

async function publishWithNewPhoto() {
  await press('Add media');
  await press('Choose photos and videos');
  await screen.findByRole('button', { name: /^Photo 1/ });
  await press('Publish');
  await press('Publish to 1 family');
}

test('publishes only after the upload has finished', async () => {
  const { document, phone } = await openDraft();
  const uploadGate = Promise.withResolvers();
  phone.network.intercept = (request, forward) =>
    request.path.startsWith('/media/') ? uploadGate.promise.then(forward) : forward();
  phone.picker.results.push([phone.picker.createFile()]);
  await publishWithNewPhoto();
  await waitForToast(phone, 'Will publish once uploads finish');
  await waitForStoredDocument(document, { status: 'draft', version: 2 });

  uploadGate.resolve();

  await waitForStoredDocument(document, { status: 'published' });
});

test('cancels a queued Publish when an upload fails, and tells the author', async () => {
  const { document, phone, path } = await openDraft();
  phone.network.setAirplaneMode(true);
  phone.picker.results.push([phone.picker.createFile()]);
  await publishWithNewPhoto();
  await waitForToast(phone, 'Will publish when you’re online');
  phone.files.documents.forEach((_bytes, filePath) => phone.files.documents.set(filePath, Buffer.from('not a photo')));

  phone.network.setAirplaneMode(false);

  await waitForToast(phone, 'Not published: an upload failed');
  await launchApp({ phone, path });
  expect(await screen.findByText(/Not published, because an upload/)).toBeOnTheScreen();
  expect(await getStoredDocument(document)).toMatchObject({ status: 'draft' });
});
