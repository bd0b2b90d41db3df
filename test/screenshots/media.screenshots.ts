import { defineScreenshots } from '@childcare/test-support/browser/defineScreenshots.ts';
import { createDraft, publishDocument } from '@childcare/test-support/factories/documents.ts';
import { createAttachment, uploadMedia } from '@childcare/test-support/factories/media.ts';
import {
  createChild,
  createEducator,
  createRoom,
  createTwoFamilies,
} from '@childcare/test-support/factories/people.ts';
import { readFile } from 'node:fs/promises';

const PHOTO_PATHS = ['honey-bee', 'dandelions', 'paint-brushes', 'creek', 'citrus-slices'].map(
  (name) => `dev/demo/photos/${name}.jpg`,
);
const CLASSMATES = ['Aarav Shah', 'Evie Moore', 'Jack Doyle', 'Linh Tran', 'Omar Aziz', 'Zara Khan'];

async function createClass(server) {
  const fixture = await createTwoFamilies(server);
  const { service, room } = fixture;
  for (const [firstName, lastName] of CLASSMATES.map((name) => name.split(' '))) {
    await createChild(server, { room, firstName, lastName, photoConsent: firstName === 'Zara' ? 'none' : 'group' });
  }
  const rooms = [room, await createRoom(server, { service, name: 'Wombats' })];
  return { ...fixture, educator: await createEducator(server, { rooms }) };
}

async function createStory(server) {
  const fixture = await createClass(server);
  const { educator: author, ownChild, otherChild } = fixture;
  const document = await createDraft(server, { author, children: [ownChild, otherChild] });
  for (const [index, photoPath] of PHOTO_PATHS.entries()) {
    const caption = index === 0 ? 'Watching the bee collect pollen from the asters' : '';
    const children = index === 2 ? [] : [ownChild];
    await uploadMedia(server, { author, document, children, caption, content: await readFile(photoPath) });
  }
  await createAttachment(server, { document, children: [ownChild], fileName: 'Bee song.pdf' });
  return { ...fixture, document };
}

async function openCapture({ page, server, signIn }) {
  await page.addInitScript(() => {
    const matchMedia = window.matchMedia.bind(window);
    // A narrow window stands for a device with a camera.
    window.matchMedia = (query) => matchMedia(query === '(pointer: coarse)' ? '(max-width: 1099px)' : query);
  });
  await signIn((await createClass(server)).educator);
  await page.goto('capture');
  await page.getByRole('checkbox', { name: 'Mia' }).waitFor();
}

async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}

async function waitForPhotos(page) {
  await page.waitForLoadState('networkidle');
  await page.evaluate(() => Promise.allSettled(document.getAnimations().map((animation) => animation.finished)));
}

async function openEditor({ page, server, signIn }) {
  const { educator, document } = await createStory(server);
  await signIn(educator);
  await page.goto(`editor/${document.id}`);
  await page.getByRole('button', { name: /^Photo 1 of/ }).waitFor();
  await waitForPhotos(page);
}

async function openStory({ page, server, signIn }) {
  const { educator, parent, document } = await createStory(server);
  await publishDocument(server, { document, publisher: educator });
  await signIn(parent);
  await page.goto(`documents/${document.id}`);
  await page.getByRole('button', { name: /^Photo 1 of/ }).waitFor();
  await waitForPhotos(page);
}

defineScreenshots({
  'capture-empty': openCapture,
  async capture({ page, ...scenario }) {
    await openCapture({ page, ...scenario });
    await chooseFiles(page, 'Choose from library', PHOTO_PATHS.slice(0, 3));
    await page.getByRole('radio', { name: 'Photo 1 of 3' }).click();
    for (const name of ['Mia', 'Noah']) {
      await page.getByRole('checkbox', { name }).click();
      await page.getByRole('checkbox', { name, checked: true }).waitFor();
    }
    await page.getByLabel('Note').fill('Followed a bee along the fence and counted every flower it visited.');
    await page.getByLabel('Note').blur();
  },
  async 'capture-errors'({ page, ...scenario }) {
    await openCapture({ page, ...scenario });
    await chooseFiles(page, 'Choose from library', [...PHOTO_PATHS, 'test/support/fixtures/62-seconds.mp4']);
    await page.getByRole('button', { name: 'Save observation' }).click();
    await page.getByRole('alert').filter({ hasText: 'Tag at least one child' }).waitFor();
  },
  'editor-media': openEditor,
  async 'editor-media-item'({ page, ...scenario }) {
    await openEditor({ page, ...scenario });
    await page.getByRole('button', { name: /^Photo 1 of/ }).click();
    await page.getByRole('checkbox', { name: 'Zara' }).click();
    await page.getByText('No photo consent for Zara').waitFor();
  },
  async 'editor-media-add'({ page, ...scenario }) {
    await openEditor({ page, ...scenario });
    await page.getByRole('button', { name: 'Add media' }).click();
    await page.getByText('Attach a file').waitFor();
  },
  async 'editor-media-failed'({ page, ...scenario }) {
    await openEditor({ page, ...scenario });
    await page.route('**/media/*', (route) => route.fulfill({ status: 413, json: { code: 'photo_too_large' } }));
    await page.getByRole('button', { name: 'Add media' }).click();
    await chooseFiles(page, 'Choose photos and videos', PHOTO_PATHS[0]);
    await page.getByRole('button', { name: /^Retry Photo/ }).scrollIntoViewIfNeeded();
  },
  'document-media': openStory,
  async gallery({ page, ...scenario }) {
    await openStory({ page, ...scenario });
    await page.getByRole('button', { name: /^Photo 1 of/ }).click();
    await page.getByRole('img', { name: /Watching the bee/ }).waitFor();
  },
  async 'download-media'({ page, ...scenario }) {
    await openStory({ page, ...scenario });
    await page.getByRole('button', { name: 'Download media' }).click();
    await page.getByRole('dialog').locator('img[src^="blob:"]').nth(3).waitFor();
  },
});
