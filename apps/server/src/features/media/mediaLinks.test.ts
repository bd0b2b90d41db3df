import { getAttachmentFileName } from '@childcare/core/media/attachmentHeader.ts';
import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createAttachment, createPhoto, TINY_JPEG, uploadMedia } from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { beforeEach, expect, test } from '@jest/globals';
import sharp from 'sharp';

const MINUTE_MS = 60 * 1000;

const server = setUpTestServer();
let fixture, document, photo;

beforeEach(async () => {
  fixture = await createTwoFamilies(server);
  const { educator: author, room, ownChild, otherChild } = fixture;
  const children = [ownChild, otherChild];
  await updateRow(server, 'child', otherChild.id, { photoConsent: 'group' });
  document = await createPublishedDocument(server, { author, room, children, occurredOn: '2027-03-09' });
  photo = await createPhoto(server, { document, children });
});

function getLinks(media, user = fixture.parent) {
  return server.createApiClient(user).getMediaLinks({ mediaId: media.id });
}

function fetchLink(link) {
  return fetch(server.url + link);
}

test('serves a photo without an access token', async () => {
  const response = await fetchLink((await getLinks(photo)).links.original);

  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(TINY_JPEG);
});

test('expires after 15 minutes', async () => {
  const { links } = await getLinks(photo);

  await server.advanceClock(14 * MINUTE_MS);
  expect(await fetchLink(links.preview)).toMatchObject({ status: 200 });
  await server.advanceClock(MINUTE_MS);
  expect(await (await fetchLink(links.preview)).json()).toMatchObject({ code: 'media_link_expired' });
});

test('renews the links after 16 minutes', async () => {
  await server.advanceClock(16 * MINUTE_MS);

  const { links, download } = await getLinks(photo);

  expect(await fetchLink(links.preview)).toMatchObject({ status: 200 });
  expect(await fetchLink(download.link)).toMatchObject({ status: 200 });
});

test.each([
  ['expiresAt', /expiresAt=\d/, 'expiresAt=9'],
  ['variant', 'thumbnail', 'original'],
  ['mediaId', /media\/\w{8}/, 'media/00000000'],
  ['sessionId', /sessionId=\w{8}/, 'sessionId=00000000'],
  ['signature', /signature=.*/, 'signature=x'],
])('refuses a link with a changed %s', async (_name, pattern, replacement) => {
  const { links } = await getLinks(photo);

  const response = await fetchLink(links.thumbnail.replace(pattern, replacement));

  expect(await response.json()).toMatchObject({ code: 'invalid_media_link' });
});

test.each([
  [
    'the guardian is removed',
    403,
    ({ parent }) => server.database.deleteFrom('guardianship').where('parentId', '=', parent.id).execute(),
  ],
  [
    'the session ends',
    401,
    ({ parent }) => server.database.deleteFrom('session').where('userId', '=', parent.id).execute(),
  ],
  [
    'another child loses group consent',
    403,
    ({ otherChild }) => updateRow(server, 'child', otherChild.id, { photoConsent: 'own_family' }),
  ],
  ['the document is archived', 403, () => updateRow(server, 'document', document.id, { status: 'archived' })],
  [
    'the subscription is blocked',
    402,
    ({ organisation }) =>
      updateRow(server, 'organisation', organisation.id, {
        subscriptionStatus: 'canceled',
        subscriptionLapsedAt: new Date(0),
      }),
  ],
])('stops an issued link when %s', async (_name, status, changeAccess) => {
  const { links } = await getLinks(photo);

  await changeAccess(fixture);

  expect(await fetchLink(links.original)).toMatchObject({ status });
});

test('gives a parent no link to an untagged photo', async () => {
  await expect(getLinks(await createPhoto(server, { document }))).rejects.toMatchObject({ status: 403 });
});

test('puts the date of the document in a downloaded photo', async () => {
  const response = await fetchLink((await getLinks(photo)).download.link);

  const { exif } = await sharp(await response.bytes()).metadata();
  expect(exif.toString('latin1')).toContain('2027:03:09 12:00:00');
  expect(getAttachmentFileName(response)).toMatch(/^2027-03-09-\w{6}\.jpg$/);
});

test('serves an HTML attachment as a download', async () => {
  const content = '<script>alert(1)</script>';
  const values = { author: fixture.educator, document, kind: 'file', fileName: 'Māia\r\npage.html', content };
  const { links } = await getLinks(await uploadMedia(server, values), fixture.educator);

  const response = await fetchLink(links.original);

  expect(response.headers.get('content-type')).toBe('application/octet-stream');
  expect(response.headers.get('content-disposition')).toMatch(/^attachment;/);
  expect(getAttachmentFileName(response)).toBe('Māia page.html');
  expect(await response.text()).toBe(content);
});

test.each([
  ['Mia and Noah.pdf', 'Mia and a friend.pdf'],
  ['Mia_Noah_painting.pdf', 'Mia_a friend_painting.pdf'],
])('redacts the attachment name %j for a parent', async (fileName, expectedName) => {
  const attachment = await createAttachment(server, { document, children: [fixture.ownChild], fileName });

  const { download } = await getLinks(attachment);

  expect(download.fileName).toBe(expectedName);
  expect(getAttachmentFileName(await fetchLink(download.link))).toBe(expectedName);
});
