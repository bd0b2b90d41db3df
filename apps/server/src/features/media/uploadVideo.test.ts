import { createDraft } from '@childcare/test-support/factories/documents.ts';
import { createPng, createQueuedMedia, readFixture, uploadMedia } from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { beforeEach, expect, test } from '@jest/globals';
import { BufferSource, Input, MP4 } from 'mediabunny';

const server = setUpTestServer();
const rotatedClip = await readFixture('rotated-with-location.mov');
let author, document;

beforeEach(async () => {
  const { educator, room, ownChild } = await createTwoFamilies(server);
  author = educator;
  document = await createDraft(server, { author, room, children: [ownChild] });
});

function uploadVideo(content) {
  return uploadMedia(server, { author, document, kind: 'video', content });
}

async function fetchVariant(media, variant, headers = {}) {
  const { links } = await server.createApiClient(author).getMediaLinks({ mediaId: media.id });
  return fetch(server.url + links[variant], { headers });
}

test('removes the location', async () => {
  const response = await fetchVariant(await uploadVideo(rotatedClip), 'original');

  expect(rotatedClip.includes('151.2093')).toBe(true);
  expect(Buffer.from(await response.arrayBuffer()).includes('151.2093')).toBe(false);
});

test('keeps the rotation, the sound and the duration', async () => {
  const media = await uploadVideo(rotatedClip);

  const bytes = await (await fetchVariant(media, 'original')).bytes();
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  expect(media).toMatchObject({ width: 48, height: 64, bytes: bytes.length });
  expect(await (await input.getPrimaryVideoTrack()).getRotation()).toBe(90);
  expect(await input.getAudioTracks()).toHaveLength(1);
  expect(await input.computeDuration()).toBeCloseTo(2, 0);
});

test('serves a byte range', async () => {
  const media = await uploadVideo(rotatedClip);

  const response = await fetchVariant(media, 'original', { range: 'bytes=0-1' });

  expect(response.status).toBe(206);
  expect(response.headers.get('content-type')).toBe('video/mp4');
  expect(response.headers.get('content-range')).toBe(`bytes 0-1/${media.bytes}`);
  expect(await response.bytes()).toHaveLength(2);
});

test.each([
  ['a truncated file', () => rotatedClip.subarray(0, -500), 'video_incomplete'],
  ['62 seconds', () => readFixture('62-seconds.mp4'), 'video_too_long'],
  ['a photo', () => createPng(), 'video_unreadable'],
  ['more than 100 MB', () => Buffer.alloc(100 * 1024 * 1024 + 1), 'video_too_large'],
])('refuses %s', async (_name, createContent, code) => {
  await expect(uploadVideo(await createContent())).rejects.toMatchObject({ code });
});

test('serves the poster frame as the preview', async () => {
  const media = await createQueuedMedia(server, { document, kind: 'video' });

  await server.upload(author, 'uploadMediaPoster', { mediaId: media.id }, createPng());
  await server.upload(author, 'uploadMedia', { mediaId: media.id }, rotatedClip);

  expect((await fetchVariant(media, 'preview')).headers.get('content-type')).toBe('image/jpeg');
});

test('has no preview link without a poster frame', async () => {
  const { id: mediaId } = await uploadVideo(rotatedClip);

  const { links } = await server.createApiClient(author).getMediaLinks({ mediaId });

  expect(links).toMatchObject({ thumbnail: null, preview: null });
});

test('refuses a poster frame for a photo', async () => {
  const { id: mediaId } = await createQueuedMedia(server, { document });

  const upload = server.upload(author, 'uploadMediaPoster', { mediaId }, createPng());

  await expect(upload).rejects.toMatchObject({ status: 400 });
});
