import {
  buildDocumentInput,
  buildMediaDetails,
  createDraft,
  createFramework,
  createOutcome,
  createPublishedDocument,
  createSubmittedDocument,
  editDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createPhoto } from '@childcare/test-support/factories/media.ts';
import { createChild, createRoom, createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

const server = setUpTestServer();

const getEditable = (user, document) => server.createApiClient(user).getEditableDocument({ docId: document.id });

test('returns the content as it was saved', async () => {
  const { organisation, educator, room, ownChild, parent } = await createTwoFamilies(server);
  const outcome = await createOutcome(server, { framework: await createFramework(server, { organisation }) });
  const input = buildDocumentInput({
    children: [ownChild],
    outcomes: [outcome],
    staffNotes: 'Watch her grip',
    exemptPhrases: ['Jack and the Beanstalk'],
    linkedUserIds: [parent.id],
    linkedRoomIds: [room.id],
    media: [buildMediaDetails({ children: [ownChild], caption: 'Asters' }), buildMediaDetails({ kind: 'video' })],
  });
  const { docId, expectedVersion, ...content } = input;

  await server.createApiClient(educator).saveDocument(input);

  expect(await getEditable(educator, { id: docId })).toMatchObject({ version: expectedVersion + 1, content });
});

test('applies a repeated save once', async () => {
  const { educator } = await createTwoFamilies(server);
  const api = server.createApiClient(educator);
  const [input, options] = [buildDocumentInput(), { mutationId: randomUUID() }];
  await api.saveDocument(input, options);

  expect(await api.saveDocument(input, options)).toEqual({ version: 1, status: 'draft' });
  expect(await api.listOwnDrafts({})).toMatchObject({ draftCount: 1 });
});

test('accepts exactly one of several concurrent saves of one version', async () => {
  const { educator, room } = await createTwoFamilies(server);
  const draft = await createDraft(server, { author: educator, room });
  const saveTitle = (title) =>
    server.createApiClient(educator).saveDocument(buildDocumentInput({ docId: draft.id, expectedVersion: 1, title }));

  const results = await Promise.allSettled(['A', 'B', 'C'].map(saveTitle));

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(Array(2).fill('document_version_conflict'));
});

test('keeps a submitted document submitted after a late autosave', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const document = await createSubmittedDocument(server, { author: educator, children: [ownChild] });

  expect(await editDocument(server, { document, editor: educator, title: 'Late' })).toMatchObject({
    status: 'submitted',
    title: 'Late',
  });
});

test('refuses an autosave that was written before publishing', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const document = await createPublishedDocument(server, { author: educator, children: [ownChild] });
  const input = buildDocumentInput({ docId: document.id, expectedVersion: 1, children: [ownChild] });

  await expect(server.createApiClient(educator).saveDocument(input)).rejects.toMatchObject({ status: 409 });
});

test('keeps an edited document published and records updatedAt', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const document = await createPublishedDocument(server, { author: educator, children: [ownChild] });
  await server.advanceClock(60_000);

  expect(await editDocument(server, { document, editor: educator, title: 'Bees' })).toMatchObject({
    status: 'published',
    publishedAt: document.publishedAt,
    updatedAt: server.getNow(),
  });
});

test('applies the publish check to an edit of a published document', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const document = await createPublishedDocument(server, { author: educator, children: [ownChild] });

  await expect(editDocument(server, { document, editor: educator, childIds: [] })).rejects.toMatchObject({
    fieldErrors: { childIds: 'Tag at least one child' },
  });
});

test('refuses an educator’s edit of a published document without self-publish', async () => {
  const { admin, educator, ownChild } = await createTwoFamilies(server, { allowSelfPublish: false });
  const document = await createPublishedDocument(server, { author: educator, publisher: admin, children: [ownChild] });

  await expect(editDocument(server, { document, editor: educator })).rejects.toMatchObject({ status: 403 });
});

test.each([
  ['tag', (child) => ({ childIds: [child.id] })],
  ['media tag', (child) => ({ media: [buildMediaDetails({ children: [child] })] })],
  ['room', (child) => ({ roomId: child.roomId })],
  ['link', (child) => ({ linkedRoomIds: [child.roomId] })],
])('refuses a %s from another room', async (_name, createValues) => {
  const { service, educator, room } = await createTwoFamilies(server);
  const child = await createChild(server, { room: await createRoom(server, { service, name: 'Koalas' }) });

  await expect(createDraft(server, { author: educator, room, ...createValues(child) })).rejects.toMatchObject({
    status: 403,
  });
});

test('stays editable after a tagged child moves to another room', async () => {
  const { service, educator, ownChild } = await createTwoFamilies(server);
  const document = await createDraft(server, { author: educator, children: [ownChild] });
  await updateRow(server, 'child', ownChild.id, { roomId: (await createRoom(server, { service })).id });

  expect(await editDocument(server, { document, editor: educator })).toMatchObject({ version: 2 });
});

test('clears automatic media tags when a second child is added', async () => {
  const { educator, ownChild, otherChild } = await createTwoFamilies(server);
  const media = [buildMediaDetails({ hasAutomaticTags: true })];
  const document = await createDraft(server, { author: educator, children: [ownChild], media });
  expect((await getEditable(educator, document)).content.media[0].childIds).toEqual([ownChild.id]);

  await editDocument(server, { document, editor: educator, childIds: [ownChild.id, otherChild.id] });

  expect((await getEditable(educator, document)).content.media[0].childIds).toEqual([]);
});

test('keeps an upload when its document is saved again', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const document = await createDraft(server, { author: educator, children: [ownChild] });
  const photo = await createPhoto(server, { document, children: [ownChild] });

  await editDocument(server, { document, editor: educator, title: 'Bees' });

  expect((await getEditable(educator, document)).uploadedMedia).toMatchObject([{ id: photo.id }]);
});

test.each([
  ['a removed item', (document, editor) => editDocument(server, { document, editor, media: [] })],
  ['a deleted draft', (document, editor) => server.createApiClient(editor).deleteDraft({ docId: document.id })],
])('deletes the file of %s', async (_name, removePhoto) => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const document = await createDraft(server, { author: educator, children: [ownChild] });
  const { storageKey } = await createPhoto(server, { document, children: [ownChild] });
  const filePath = path.join(server.mediaDirectory, storageKey);
  expect(existsSync(filePath)).toBe(true);

  await removePhoto(document, educator);
  await server.runJobs();

  expect(existsSync(filePath)).toBe(false);
});

test.each([
  ['title', { title: 'a'.repeat(201) }, 'Use 200 characters at most'],
  ['occurredOn', { occurredOn: '2023-02-30' }, 'Enter a real date'],
  [
    'media',
    { media: Array.from({ length: 31 }, () => buildMediaDetails()) },
    'Add 30 photos, videos and files at most',
  ],
])('refuses an invalid %s with its message', async (fieldName, values, message) => {
  const { educator } = await createTwoFamilies(server);

  await expect(createDraft(server, { author: educator, ...values })).rejects.toMatchObject({
    fieldErrors: { [fieldName]: message },
  });
});
