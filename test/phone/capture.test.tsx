import { readFixture } from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { createTestPhone, server } from '@childcare/test-support/phone/testPhone.ts';
import { beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

let fixture, phone;

beforeEach(async () => {
  fixture = await createTwoFamilies(server);
  phone = createTestPhone();
});

function createPhotos(count) {
  return Array.from({ length: count }, () => phone.picker.createFile());
}

async function captureFromLibrary(files) {
  phone.picker.results.push(files);
  await launchApp({ phone, user: fixture.educator, path: 'capture' });
  await press('Choose from library');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save observation' })).toBeEnabled());
}

async function tagChild(name) {
  await press(name, 'checkbox');
  await screen.findByRole('checkbox', { name, checked: true });
}

function listMediaRows() {
  return server.database
    .selectFrom('media')
    .selectAll()
    .where('orgId', '=', fixture.organisation.id)
    .orderBy('sortIndex')
    .execute();
}

function waitForUploads(count) {
  return waitFor(async () => {
    const rows = await listMediaRows();
    expect(rows.map((row) => row.uploadState)).toEqual(Array(count).fill('done'));
    return rows;
  });
}

test('publishes a photo from Home in seven taps, the shutter included', async () => {
  phone.picker.cameraPermission = 'granted';
  phone.picker.results.push(createPhotos(1));
  await launchApp({ phone, user: fixture.educator });

  await press('Capture', 'tab');
  await screen.findByRole('radio', { name: 'Photo 1 of 1' });
  await tagChild('Mia');
  await fill('Note', 'Mia followed a bee.');
  await press('Save observation');
  await press('Publish');
  await press('Publish to 1 family');

  await waitFor(async () => {
    const { items } = await server.createApiClient(fixture.parent).listTimeline({});
    expect(items).toMatchObject([{ title: 'A moment with Mia', excerpt: 'Mia followed a bee.', mediaCount: 1 }]);
  });
});

test('keeps the tags of each photo apart', async () => {
  await captureFromLibrary(createPhotos(2));

  await tagChild('Mia');
  await press('Their work only, no children visible', 'checkbox');
  await press('Photo 2 of 2', 'radio');
  await tagChild('Noah');
  await press('Save observation');

  const [{ docId }] = await waitForUploads(2);
  const { content } = await server.createApiClient(fixture.educator).getEditableDocument({ docId });
  expect(content.media).toMatchObject([
    { childIds: [fixture.ownChild.id], showsChildren: false },
    { childIds: [fixture.otherChild.id], showsChildren: true },
  ]);
});

test('keeps the first photo of a batch selected while the others arrive', async () => {
  await captureFromLibrary(createPhotos(3));

  expect(await screen.findByRole('radio', { name: 'Photo 1 of 3' })).toBeChecked();
});

test('needs a tagged child', async () => {
  await captureFromLibrary(createPhotos(1));

  await press('Save observation');

  expect(await screen.findByText('Tag at least one child')).toBeOnTheScreen();
  expect(await listMediaRows()).toEqual([]);
});

test('warns when a tagged child has no photo consent', async () => {
  await updateRow(server, 'child', fixture.otherChild.id, { photoConsent: 'none' });
  await captureFromLibrary(createPhotos(1));

  await tagChild('Noah, no photo consent');

  expect(screen.getByText('No photo consent for Noah. New photos that show them go to no family.')).toBeOnTheScreen();
});

test('offers the library when the camera is denied', async () => {
  phone.picker.cameraPermission = 'denied';
  phone.picker.results.push(createPhotos(1));
  await launchApp({ phone, user: fixture.educator, path: 'capture' });

  await press('Take a photo');
  await screen.findByText('Allow camera in settings');
  await press('Choose from library');

  expect(await screen.findByRole('radio', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('takes 30 photos and says why it leaves out the rest', async () => {
  await captureFromLibrary(createPhotos(31));

  expect(await screen.findByRole('radio', { name: 'Photo 30 of 30' })).toBeOnTheScreen();
  expect(screen.getByText('Add 30 photos, videos and files at most')).toBeOnTheScreen();
});

test('refuses a long video and keeps the photo picked with it', async () => {
  phone.compressor.videoSeconds = 75;

  await captureFromLibrary([phone.picker.createFile({ kind: 'video', name: 'Concert.mov' }), ...createPhotos(1)]);

  expect(await screen.findByRole('radio', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.getByText('This video is longer than 60 seconds (Concert.mov)')).toBeOnTheScreen();
});

test('uploads a video with its poster frame', async () => {
  await captureFromLibrary([
    phone.picker.createFile({ kind: 'video', content: await readFixture('rotated-with-location.mov') }),
  ]);

  await tagChild('Mia');
  await press('Save observation');

  expect(await waitForUploads(1)).toMatchObject([{ kind: 'video', thumbhash: expect.any(String) }]);
});

test('deletes the file of a removed photo', async () => {
  await captureFromLibrary(createPhotos(1));

  await press('Remove this photo');
  await press('Remove photo');

  await waitFor(() => expect(phone.files.documents.size).toBe(0));
});

test('uploads photos captured offline after the cache is purged and the documents directory moves', async () => {
  await captureFromLibrary(createPhotos(3));
  await tagChild('Mia');
  phone.network.setAirplaneMode(true);
  await press('Save observation');
  await screen.findByRole('button', { name: 'Photo 3 of 3: Mia' });

  phone.killApp();
  phone.files.cache.clear();
  phone.files.documentsUri = 'file:///after-update/Documents/';
  phone.network.setAirplaneMode(false);
  await launchApp({ phone });

  await waitForUploads(3);
  await waitFor(() => expect(phone.files.documents.size).toBe(0));
});

test('restores the photos, tags and note after the app is killed while the camera is open', async () => {
  await captureFromLibrary(createPhotos(1));
  await tagChild('Mia');
  await fill('Note', 'Counting flowers');
  phone.picker.openCamera = () => new Promise(() => {});
  await press('Take a photo');

  phone.killApp();
  phone.picker.interruptedResult = createPhotos(1);
  await launchApp({ phone });

  expect(await screen.findByRole('radio', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { name: 'Mia' })).toBeChecked();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Counting flowers');
});
