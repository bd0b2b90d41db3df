import { createDraft } from '@childcare/test-support/factories/documents.ts';
import { createPhoto } from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { createTestPhone, server } from '@childcare/test-support/phone/testPhone.ts';
import { beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

let fixture, phone, document, photos;

beforeEach(async () => {
  fixture = await createTwoFamilies(server);
  const { educator, ownChild, otherChild } = fixture;
  document = await createDraft(server, { author: educator, children: [ownChild, otherChild] });
  photos = [await createPhoto(server, { document, children: [ownChild] }), await createPhoto(server, { document })];
  phone = createTestPhone();
  await launchApp({ phone, user: educator, path: `editor/${document.id}` });
});

function waitForDocument(expectedValues) {
  return waitFor(async () => {
    const api = server.createApiClient(fixture.educator);
    expect(await api.getEditableDocument({ docId: document.id })).toMatchObject(expectedValues);
  });
}

async function addFile(buttonName, values?) {
  phone.picker.results.push([phone.picker.createFile(values)]);
  await press('Add media');
  await press(buttonName);
}

test('tags, captions and moves a photo', async () => {
  await press('Photo 2 of 2: not tagged');

  await press('Noah', 'checkbox');
  await fill('Caption', 'By the fence');
  await press('Move earlier');

  const movedPhoto = { id: photos[1].id, caption: 'By the fence', childIds: [fixture.otherChild.id] };
  await waitForDocument({ content: { media: [movedPhoto, { id: photos[0].id }] } });
});

test('removes a photo after a confirmation', async () => {
  await press('Photo 1 of 2: Mia');

  await press('Remove');
  await press('Remove photo');

  await waitForDocument({ content: { media: [{ id: photos[1].id }] } });
});

test('attaches a file', async () => {
  await addFile(/Attach a file/, { kind: 'file', name: 'Bee song.txt', content: Buffer.from('Buzz') });

  await waitForDocument({ uploadedMedia: [{}, {}, { kind: 'file', fileName: 'Bee song.txt', bytes: 4 }] });
});

test('says why the server refused an upload', async () => {
  await addFile('Choose photos and videos', { content: Buffer.from('not a photo') });
  await screen.findByRole('button', { name: 'Retry Photo 3 of 3' });

  await press('Photo 3 of 3: not tagged');

  expect(screen.getByText(/This photo can’t be read/)).toBeOnTheScreen();
});

test('uploads a failed photo on Retry', async () => {
  const refusal = { status: 409, text: async () => JSON.stringify({ code: 'document_status_conflict' }) };
  phone.network.intercept = (request, forward) =>
    request.method === 'PUT' && request.path.startsWith('/media/') ? refusal : forward();
  await addFile('Choose photos and videos');
  await screen.findByRole('button', { name: 'Retry Photo 3 of 3' });
  phone.network.intercept = (_request, forward) => forward();

  await press('Retry Photo 3 of 3');

  await waitForDocument({ uploadedMedia: [{}, {}, { width: 40 }] });
});
