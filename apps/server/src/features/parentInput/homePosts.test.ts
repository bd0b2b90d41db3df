import {
  buildMediaDetails,
  createPublishedDocument,
  editDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createPng } from '@childcare/test-support/factories/media.ts';
import { createParent, createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();

async function createHomePost() {
  const fixture = await createTwoFamilies(server);
  const [docId, mediaId] = [randomUUID(), randomUUID()];
  const api = server.createApiClient(fixture.parent);
  await api.createHomePost({ docId, childId: fixture.ownChild.id, text: 'We grew beans.', mediaIds: [mediaId] });
  await server.upload(fixture.parent, 'uploadMedia', { mediaId }, createPng());
  return { ...fixture, api, docId, mediaId };
}

test('lists a post for the room’s educator as parent input', async () => {
  const { educator, docId } = await createHomePost();

  const { items } = await server.createApiClient(educator).listDocuments({ type: 'parent_input' });

  expect(items).toMatchObject([{ id: docId, title: 'Mia at home' }]);
});

test('notifies the room’s educator', async () => {
  const { educator } = await createHomePost();

  const { items } = await server.createApiClient(educator).listNotifications({});

  expect(items).toMatchObject([{ text: 'Sam Walker shared something from home' }]);
});

test('shows the author their photo although the child has no photo consent', async () => {
  const { api, docId, mediaId, ownChild } = await createHomePost();
  await updateRow(server, 'child', ownChild.id, { photoConsent: 'none' });

  expect((await api.getDocument({ docId })).media).toMatchObject([{ id: mediaId }]);
});

test.each([
  ['the post', (api, { docId }) => api.getDocument({ docId })],
  ['its photo', (api, { mediaId }) => api.getMediaLinks({ mediaId })],
  ['its deletion', (api, { docId }) => api.deleteHomePost({ docId })],
])('refuses the child’s other guardian %s', async (_description, sendRequest) => {
  const post = await createHomePost();
  const otherGuardian = await createParent(server, { children: [post.ownChild] });

  await expect(sendRequest(server.createApiClient(otherGuardian), post)).rejects.toMatchObject({ status: 403 });
});

test('hides another child’s name in an educator’s comment on the post', async () => {
  const { api, educator, docId } = await createHomePost();

  await server
    .createApiClient(educator)
    .addComment({ docId, commentId: randomUUID(), text: 'Noah loved hearing this.', parentCommentId: null });

  expect((await api.listComments({ docId })).items).toMatchObject([{ text: 'A friend loved hearing this.' }]);
});

test.each([
  ['upload into', ({ parent, mediaId }) => server.upload(parent, 'uploadMedia', { mediaId }, createPng())],
  ['delete', ({ parent, docId }) => server.createApiClient(parent).deleteHomePost({ docId })],
])('does not let a parent %s an educator’s story', async (_description, sendRequest) => {
  const { educator, parent, ownChild } = await createTwoFamilies(server);
  const document = await createPublishedDocument(server, { author: educator, children: [ownChild] });
  const media = buildMediaDetails({ children: [ownChild] });
  await editDocument(server, { document, editor: educator, media: [media] });

  await expect(sendRequest({ parent, docId: document.id, mediaId: media.id })).rejects.toMatchObject({ status: 403 });
});
