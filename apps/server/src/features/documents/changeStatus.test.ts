import {
  buildMediaDetails,
  createDraft,
  createPublishedDocument,
  createSubmittedDocument,
  editDocument,
  publishDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

async function listTimelineTimes(document) {
  const rows = await server.database.selectFrom('documentChild').selectAll().where('docId', '=', document.id).execute();
  return rows.map((row) => row.publishedAt);
}

test.each([
  [{ childIds: [] }, { childIds: 'Tag at least one child' }],
  [{ title: '  ' }, { title: 'Add a title' }],
  [{ body: ' \n ' }, { body: 'Write something first' }],
])('refuses to publish with %j', async (values, fieldErrors) => {
  const { educator, ownChild } = await createTwoFamilies(server);

  await expect(
    createPublishedDocument(server, { author: educator, children: [ownChild], ...values }),
  ).rejects.toMatchObject({ code: 'publish_check_failed', fieldErrors });
});

test('refuses to publish before the uploads are done', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);

  await expect(
    createPublishedDocument(server, { author: educator, children: [ownChild], media: [buildMediaDetails()] }),
  ).rejects.toMatchObject({ code: 'uploads_incomplete' });
});

test('refuses to publish a version that the reviewer has not seen', async () => {
  const { admin, educator, ownChild } = await createTwoFamilies(server);
  const document = await createSubmittedDocument(server, { author: educator, children: [ownChild] });
  await editDocument(server, { document, editor: educator, title: 'Changed' });

  await expect(
    server.createApiClient(admin).publishDocument({ docId: document.id, expectedVersion: document.version }),
  ).rejects.toMatchObject({ code: 'document_version_conflict' });
});

test('stops an educator from publishing as soon as self-publish is turned off', async () => {
  const { admin, educator, ownChild } = await createTwoFamilies(server);
  const document = await createDraft(server, { author: educator, children: [ownChild] });

  await server.createApiClient(admin).setSelfPublish({ allowSelfPublish: false });

  await expect(publishDocument(server, { document, publisher: educator })).rejects.toMatchObject({ status: 403 });
});

test('gives a child who is tagged after publishing the publication time', async () => {
  const { educator, ownChild, otherChild } = await createTwoFamilies(server);
  const document = await createPublishedDocument(server, { author: educator, children: [ownChild] });
  await server.advanceClock(60_000);

  await editDocument(server, { document, editor: educator, childIds: [ownChild.id, otherChild.id] });

  expect(await listTimelineTimes(document)).toEqual([document.publishedAt, document.publishedAt]);
});

test('returns a submitted document to its author’s drafts with the note', async () => {
  const { admin, educator, ownChild } = await createTwoFamilies(server);
  const document = await createSubmittedDocument(server, { author: educator, children: [ownChild] });

  await server.createApiClient(admin).returnDocument({ docId: document.id, note: 'Add an outcome' });

  const { latestDrafts } = await server.createApiClient(educator).listOwnDrafts({});
  expect(latestDrafts).toMatchObject([{ id: document.id, returnNote: 'Add an outcome' }]);
});

test('restores an archived document to its original timeline position', async () => {
  const { admin, educator, ownChild } = await createTwoFamilies(server);
  const api = server.createApiClient(admin);
  const document = await createPublishedDocument(server, { author: educator, children: [ownChild] });
  await api.archiveDocument({ docId: document.id });
  expect(await listTimelineTimes(document)).toEqual([null]);
  await server.advanceClock(60_000);

  expect(await api.restoreDocument({ docId: document.id })).toMatchObject({ status: 'published' });
  expect(await listTimelineTimes(document)).toEqual([document.publishedAt]);
});

test('refuses to delete a published document', async () => {
  const { admin, educator, ownChild } = await createTwoFamilies(server);
  const document = await createPublishedDocument(server, { author: educator, children: [ownChild] });

  await expect(server.createApiClient(admin).deleteDraft({ docId: document.id })).rejects.toMatchObject({
    code: 'document_status_conflict',
  });
});

test('keeps a filed staff-only document out of the review queue', async () => {
  const { admin, educator, room, ownChild } = await createTwoFamilies(server);
  await createSubmittedDocument(server, { author: educator, room, staffOnly: true });
  const document = await createSubmittedDocument(server, { author: educator, children: [ownChild] });

  expect((await server.createApiClient(admin).listReviewQueue({})).items).toMatchObject([{ id: document.id }]);
});

test('pages documents that were submitted in one millisecond without gaps or repeats', async () => {
  const { admin, educator, ownChild } = await createTwoFamilies(server);
  const api = server.createApiClient(admin);
  const documents = await Promise.all(
    Array.from({ length: 25 }, () => createSubmittedDocument(server, { author: educator, children: [ownChild] })),
  );

  const firstPage = await api.listReviewQueue({});
  const secondPage = await api.listReviewQueue({ cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
    documents.map(({ id }) => id).toSorted(),
  );
});
