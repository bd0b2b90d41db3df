import { expect, signIn, test } from '@childcare/test-support/browser/browserTest.ts';
import { createDraft, createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createPhoto, createPng, readFixture, uploadMedia } from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { readPdf } from '@childcare/test-support/readPdf.ts';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

async function listMediaRows(server, { organisation }) {
  return server.database
    .selectFrom('media')
    .selectAll()
    .where('orgId', '=', organisation.id)
    .orderBy('sortIndex')
    .execute();
}

/** Sends one file through Capture, and returns its stored row. */
async function captureFile(page, server, name, buffer) {
  const fixture = await createTwoFamilies(server);
  await signIn(page, fixture.educator);
  await page.goto('capture');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  await page.getByRole('radio', { name: /1 of 1/ }).waitFor();
  await page.getByRole('checkbox', { name: 'Mia' }).click();
  await page.getByRole('checkbox', { name: 'Mia', checked: true }).waitFor();
  await page.getByRole('button', { name: 'Save observation' }).click();
  await expect.poll(() => listMediaRows(server, fixture)).toMatchObject([{ uploadState: 'done' }]);
  const [media] = await listMediaRows(server, fixture);
  return { ...media, filePath: path.join(server.mediaDirectory, media.storageKey) };
}

async function openStory(page, server) {
  const { educator: author, parent, ownChild } = await createTwoFamilies(server);
  const children = [ownChild];
  const document = await createPublishedDocument(server, {
    author,
    children,
    title: 'Mia’s day / 1',
    occurredOn: '2027-01-05',
  });
  await createPhoto(server, { document, children });
  await uploadMedia(server, {
    author,
    document,
    children,
    kind: 'video',
    content: await readFixture('rotated-with-location.mov'),
  });
  await signIn(page, parent);
  await page.goto(`documents/${document.id}`);
}

async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('turns a HEIC photo into a JPEG', async ({ page, server }) => {
  const { filePath } = await captureFile(page, server, 'IMG_0001.HEIC', await readFixture('red-portrait.heic'));

  expect(await sharp(filePath).metadata()).toMatchObject({ format: 'jpeg', width: 96, height: 128 });
  expect((await sharp(filePath).stats()).dominant.r).toBeGreaterThan(180);
});

test('compresses a photo before it is sent', async ({ page, server }) => {
  const sideways = await sharp(createPng({ width: 4000, height: 3000 }))
    .withMetadata({ orientation: 6 })
    .png()
    .toBuffer();
  const uploadRequest = page.waitForRequest(
    (request) => request.method() === 'PUT' && request.url().includes('/media/'),
  );

  const media = await captureFile(page, server, 'photo.png', sideways);

  expect(Number(await (await uploadRequest).headerValue('content-length'))).toBeLessThan(sideways.length);
  expect(media).toMatchObject({ width: 1536, height: 2048 });
});

test('puts a transparent photo on white', async ({ page, server }) => {
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  const transparent = await sharp({ create: { width: 20, height: 20, channels: 4, background } })
    .png()
    .toBuffer();

  const { filePath } = await captureFile(page, server, 'ink.png', transparent);

  expect((await sharp(filePath).stats()).channels[0].min).toBeGreaterThan(250);
});

test('gives a rotated video an upright poster frame', async ({ page, server }) => {
  const { filePath } = await captureFile(page, server, 'clip.mov', await readFixture('rotated-with-location.mov'));

  expect(await sharp(filePath.replace('.mp4', '.preview.jpg')).metadata()).toMatchObject({ width: 48, height: 64 });
});

test('adds a dropped file and reorders by dragging', async ({ page, server }) => {
  const fixture = await createTwoFamilies(server);
  const document = await createDraft(server, { author: fixture.educator, children: [fixture.ownChild] });
  await createPhoto(server, { document, children: [fixture.ownChild] });
  await signIn(page, fixture.educator);
  await page.goto(`editor/${document.id}`);
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['Buzz'], 'Bee song.txt'));
    return transfer;
  });

  await page.getByRole('button', { name: 'Add media' }).dispatchEvent('drop', { dataTransfer });
  await page.getByRole('button', { name: /^File 2 of 2/ }).dragTo(page.getByRole('button', { name: /^Photo 1 of 2/ }));

  await expect
    .poll(() => listMediaRows(server, fixture))
    .toMatchObject([{ fileName: 'Bee song.txt', uploadState: 'done' }, { kind: 'photo' }]);
});

test('zooms the gallery with the wheel and closes it with Escape', async ({ page, server }) => {
  await openStory(page, server);
  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  const photo = page.getByTestId('gallery-photo');
  const initialWidth = (await photo.boundingBox()).width;

  await page.mouse.wheel(0, -300);

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(initialWidth * 2);
  await page.keyboard.press('Escape');
  await expect(photo).toBeHidden();
});

test('moves to a video with the arrow key and plays it upright', async ({ page, server }) => {
  await openStory(page, server);
  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  await page.getByTestId('gallery-photo').waitFor();

  await page.keyboard.press('ArrowRight');

  const getPlayback = () =>
    page.locator('video').evaluate((video) => [video.videoWidth, video.videoHeight, video.currentTime > 0]);
  await expect.poll(getPlayback).toEqual([48, 64, true]);
});

test('downloads a photo', async ({ page, server }) => {
  await openStory(page, server);
  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();

  const { fileName, bytes } = await downloadFile(page, 'Download');

  expect(fileName).toMatch(/^2027-01-05-\w+\.jpg$/);
  expect(bytes.includes('2027:01:05')).toBe(true);
});

test('downloads the PDF', async ({ page, server }) => {
  await openStory(page, server);

  const { fileName, bytes } = await downloadFile(page, 'Export PDF');

  expect(fileName).toBe('Mia’s day 1.pdf');
  expect(readPdf(bytes).text).toContain('We followed a bee.');
});

test('shows a photo from the cache when its file cannot be fetched', async ({ page, server }) => {
  await openStory(page, server);
  const image = page.getByRole('button', { name: 'Photo 1 of 2' }).locator('img[src^="blob:"]').last();
  await expect(image).toHaveJSProperty('naturalWidth', 8);
  await page.route('**/media/**', (route) => route.abort());

  await page.reload();

  await expect(image).toHaveJSProperty('naturalWidth', 8);
});

test.describe('on a touch screen', () => {
  test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

  /** Each frame lists the fingers on the screen as [x, y]. */
  async function performTouches(page, frames) {
    const session = await page.context().newCDPSession(page);
    for (const [index, frame] of frames.entries()) {
      const touchPoints = frame.map(([x, y], id) => ({ x, y, id }));
      await session.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test.beforeEach(async ({ page, server }) => {
    await openStory(page, server);
    await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
    await page.getByTestId('gallery-photo').waitFor();
  });

  test('zooms the gallery on a pinch', async ({ page }) => {
    await performTouches(
      page,
      [30, 50, 70, 100, 130, 160].map((gap) => [
        [195 - gap, 400],
        [195 + gap, 400],
      ]),
    );

    await expect.poll(async () => (await page.getByTestId('gallery-photo').boundingBox()).width).toBeGreaterThan(600);
  });

  test('moves the gallery on a swipe', async ({ page }) => {
    await performTouches(
      page,
      [340, 300, 240, 180, 120, 60].map((x) => [[x, 400]]),
    );

    await expect(page.locator('video')).toBeVisible();
  });
});
