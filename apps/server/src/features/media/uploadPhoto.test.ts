import { createDraft, publishDocument } from '@childcare/test-support/factories/documents.ts';
import {
  createPng,
  createQueuedMedia,
  getMediaRow,
  listStoredFileNames,
  uploadMedia,
} from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { beforeEach, expect, test } from '@jest/globals';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import sharp from 'sharp';
import { deleteRemovedMediaFilesJob } from './deleteRemovedMediaFiles.ts';

const RED = [220, 30, 30];
const WHITE = [255, 255, 255];
const MEGABYTE = 1024 * 1024;

const server = setUpTestServer();
let author, document;

beforeEach(async () => {
  const { educator, room, ownChild } = await createTwoFamilies(server);
  author = educator;
  document = await createDraft(server, { author, room, children: [ownChild] });
});

function uploadPhoto(content) {
  return uploadMedia(server, { author, document, content });
}

function readStoredFile(media, extension = 'jpg') {
  return readFile(path.join(server.mediaDirectory, media.storageKey.replace(/jpg$/, extension)));
}

async function expectPixel(media, left, top, expectedRgb, tolerance = 20) {
  const image = sharp(await readStoredFile(media)).extract({ left, top, width: 1, height: 1 });
  const differences = [...(await image.raw().toBuffer())].map((value, index) => Math.abs(value - expectedRgb[index]));
  expect(Math.max(...differences)).toBeLessThan(tolerance);
}

/** 60×40 pixels with a red square in the top left corner. */
function createMarkedImage(background) {
  const input = createPng({ width: 20, height: 20, rgb: RED });
  const image = sharp({ create: { width: 60, height: 40, channels: 4, background } });
  return image
    .composite([{ input, left: 0, top: 0 }])
    .png()
    .toBuffer();
}

test('stores a photo at its key in three sizes, with a thumbhash', async () => {
  const media = await uploadPhoto(createPng({ width: 4000, height: 3000 }));

  const getWidth = async (extension) => (await sharp(await readStoredFile(media, extension)).metadata()).width;
  expect(media).toMatchObject({
    uploadState: 'done',
    storageKey: `org/${document.orgId}/doc/${document.id}/${media.id}.jpg`,
    bytes: (await readStoredFile(media)).length,
    thumbhash: expect.stringMatching(/^[\w+/]{20,}=*$/),
  });
  expect(await Promise.all(['jpg', 'preview.jpg', 'thumbnail.jpg'].map(getWidth))).toEqual([2048, 1024, 400]);
});

test.each([
  [
    { width: 9344, height: 1613 },
    { width: 2048, height: 354 },
  ],
  [
    { width: 150, height: 103 },
    { width: 150, height: 103 },
  ],
])('resizes %j to %j', async (size, expectedSize) => {
  expect(await uploadPhoto(await sharp(createPng(size)).jpeg().toBuffer())).toMatchObject(expectedSize);
});

// The transformation that gives the stored pixels of each EXIF orientation. sharp mirrors before it rotates.
test.each([
  [1, 0, false],
  [2, 0, true],
  [3, 180, false],
  [4, 180, true],
  [5, 270, true],
  [6, 270, false],
  [7, 90, true],
  [8, 90, false],
])('stores EXIF orientation %i upright', async (orientation, angle, isMirrored) => {
  const image = sharp(await createMarkedImage('white'))
    .flop(isMirrored)
    .rotate(angle);

  const media = await uploadPhoto(await image.withMetadata({ orientation }).jpeg().toBuffer());

  expect(media).toMatchObject({ width: 60, height: 40 });
  await expectPixel(media, 5, 5, RED);
});

test('puts transparent areas on white', async () => {
  const media = await uploadPhoto(await createMarkedImage({ r: 0, g: 0, b: 0, alpha: 0 }));

  await expectPixel(media, 50, 30, WHITE);
  await expectPixel(media, 5, 5, RED);
});

test('keeps the colours of a CMYK JPEG', async () => {
  const content = await sharp(createPng({ rgb: RED }))
    .toColourspace('cmyk')
    .jpeg()
    .toBuffer();

  await expectPixel(await uploadPhoto(content), 5, 5, RED, 35);
});

test.each(['b-w', 'rgb16'])('accepts a PNG in colour space %s', async (colourSpace) => {
  const content = await sharp(createPng({ rgb: [128, 128, 128] }))
    .toColourspace(colourSpace)
    .png()
    .toBuffer();

  await expectPixel(await uploadPhoto(content), 5, 5, [128, 128, 128]);
});

test('stores no location, embedded audio or trailing image', async () => {
  const photo = await sharp(createPng())
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '33/1 52/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">hidden-audio</x:xmpmeta>')
    .jpeg()
    .toBuffer();

  const media = await uploadPhoto(Buffer.concat([photo, createPng()]));

  for (const extension of ['jpg', 'preview.jpg', 'thumbnail.jpg']) {
    expect((await readStoredFile(media, extension)).toString('latin1')).not.toMatch(/Exif|hidden-audio|PNG/);
  }
});

test.each([
  ['an empty body', () => Buffer.alloc(0), 400, 'file_empty'],
  ['text', () => Buffer.from('not a photo'), 400, 'photo_unreadable'],
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    400,
    'photo_unreadable',
  ],
  ['a truncated PNG', () => createPng({ width: 900, height: 900 }).subarray(0, 2000), 400, 'photo_unreadable'],
  ['more than 64 megapixels', () => createPng({ width: 8001, height: 8000 }), 400, 'photo_too_many_pixels'],
  ['more than 25 MB', () => Buffer.alloc(25 * MEGABYTE + 1), 413, 'photo_too_large'],
])('refuses %s, marks the item failed and keeps no file', async (_name, createContent, status, code) => {
  const { id: mediaId } = await createQueuedMedia(server, { document });

  const upload = server.upload(author, 'uploadMedia', { mediaId }, createContent());

  await expect(upload).rejects.toMatchObject({ status, code });
  expect(await getMediaRow(server, mediaId)).toMatchObject({ uploadState: 'failed' });
  expect(await listStoredFileNames(server, document)).toEqual([]);
  expect(await readdir(path.join(server.mediaDirectory, 'tmp'))).toEqual([]);
});

test('refuses a body of unknown length once it passes the limit', async () => {
  const { id } = await createQueuedMedia(server, { document });
  const body = new Blob([Buffer.alloc(26 * MEGABYTE)]).stream();

  const response = await server.sendRequest(author, { method: 'PUT', path: `/media/${id}`, body, duplex: 'half' });

  expect(await response.json()).toMatchObject({ code: 'photo_too_large' });
});

test('accepts a retry after the connection dropped', async () => {
  const { id: mediaId } = await createQueuedMedia(server, { document });
  const waitForState = async (state) => {
    while ((await getMediaRow(server, mediaId)).uploadState !== state) {
      await new Promise(setImmediate);
    }
  };
  const headers = { authorization: `Bearer ${await server.getAccessToken(author)}`, 'content-length': 1000 };
  const partialRequest = request(`${server.url}/media/${mediaId}`, { method: 'PUT', headers }).on('error', () => {});
  partialRequest.write('partial');
  await waitForState('uploading');
  partialRequest.destroy();
  await waitForState('failed');

  await server.upload(author, 'uploadMedia', { mediaId }, createPng());

  expect(await getMediaRow(server, mediaId)).toMatchObject({ uploadState: 'done' });
});

test('keeps the first upload when it is repeated', async () => {
  const media = await uploadPhoto(createPng({ width: 40 }));

  await server.upload(author, 'uploadMedia', { mediaId: media.id }, createPng({ width: 80 }));

  expect(await getMediaRow(server, media.id)).toEqual(media);
  expect(await listStoredFileNames(server, document)).toHaveLength(3);
});

test('stores one consistent photo from simultaneous uploads', async () => {
  const { id: mediaId } = await createQueuedMedia(server, { document });

  await Promise.all(
    [40, 50, 60].map((width) => server.upload(author, 'uploadMedia', { mediaId }, createPng({ width }))),
  );

  const media = await getMediaRow(server, mediaId);
  expect(await sharp(await readStoredFile(media)).metadata()).toMatchObject({ width: media.width });
});

test('refuses an educator who can read the document but not edit it', async () => {
  await publishDocument(server, { document, publisher: author });
  await updateRow(server, 'organisation', document.orgId, { allowSelfPublish: false });

  await expect(uploadPhoto(createPng())).rejects.toMatchObject({ status: 403 });
});

test('deletes the files of a removed item and no others', async () => {
  const removedPhoto = await uploadPhoto(createPng());
  const keptPhoto = await uploadPhoto(createPng());
  await server.database.deleteFrom('media').where('id', '=', removedPhoto.id).execute();

  const jobData = { orgId: document.orgId, docId: document.id };
  await server.dependencies.jobQueue.enqueue(server.database, deleteRemovedMediaFilesJob, jobData);
  await server.runJobs();

  const fileNames = await listStoredFileNames(server, document);
  expect(fileNames.map((fileName) => fileName.split('.')[0])).toEqual(Array(3).fill(keptPhoto.id));
});
