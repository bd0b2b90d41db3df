import { createRichText } from '@childcare/core/richText/richText.ts';
import {
  createDraft,
  createPublishedDocument,
  createSubmittedDocument,
  publishDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createAttachment, createPhoto } from '@childcare/test-support/factories/media.ts';
import { createParent, createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

async function listTitles(parent, input = {}) {
  const { items } = await server.createApiClient(parent).listTimeline(input);
  return items.map((item) => item.title);
}

async function createSiblingStories() {
  const { educator, ownChild, otherChild } = await createTwoFamilies(server);
  const parent = await createParent(server, { children: [ownChild, otherChild] });
  const stories = { First: [ownChild], Second: [otherChild], Both: [ownChild, otherChild] };
  for (const [title, children] of Object.entries(stories)) {
    await server.advanceClock(1000);
    await createPublishedDocument(server, { author: educator, children, title });
  }
  return { parent, ownChild, otherChild };
}

test('merges the stories of all children, newest first and each once', async () => {
  const { parent } = await createSiblingStories();

  expect(await listTitles(parent)).toEqual(['Both', 'Second', 'First']);
});

test('filters by child', async () => {
  const { parent, ownChild } = await createSiblingStories();

  expect(await listTitles(parent, { childId: ownChild.id })).toEqual(['Both', 'First']);
});

test('omits the stories about an archived child alone', async () => {
  const { parent, otherChild } = await createSiblingStories();

  await updateRow(server, 'child', otherChild.id, { archived: true });

  expect(await listTitles(parent)).toEqual(['Both', 'First']);
});

test('omits drafts and submitted, staff-only and archived documents', async () => {
  const { admin, educator, ownChild, parent } = await createTwoFamilies(server);
  const values = { author: educator, children: [ownChild] };
  await createDraft(server, values);
  await createSubmittedDocument(server, values);
  await createPublishedDocument(server, { ...values, staffOnly: true });
  const { id: docId } = await createPublishedDocument(server, values);
  await server.createApiClient(admin).archiveDocument({ docId });

  expect(await listTitles(parent)).toEqual([]);
});

test('is empty for a parent without a child', async () => {
  const { organisation, educator, ownChild } = await createTwoFamilies(server);
  await createPublishedDocument(server, { author: educator, children: [ownChild] });

  expect(await listTitles(await createParent(server, { children: [], orgId: organisation.id }))).toEqual([]);
});

test('pages 45 stories of one millisecond so that each appears once', async () => {
  const { educator, ownChild, otherChild } = await createTwoFamilies(server);
  const api = server.createApiClient(await createParent(server, { children: [ownChild, otherChild] }));
  const childLists = [[ownChild], [otherChild], [ownChild, otherChild]];
  const documents = await Promise.all(
    Array.from({ length: 45 }, (_, index) =>
      createPublishedDocument(server, { author: educator, children: childLists[index % 3] }),
    ),
  );

  const first = await api.listTimeline({});
  const second = await api.listTimeline({ cursor: first.nextCursor });
  const third = await api.listTimeline({ cursor: second.nextCursor });

  const ids = [first, second, third].flatMap((page) => page.items.map((item) => item.id));
  expect(ids.toSorted()).toEqual(documents.map((document) => document.id).toSorted());
  expect(third.nextCursor).toBeNull();
});

test('gives a card three photos and the count of those that the family can see', async () => {
  const { educator, ownChild, otherChild, parent } = await createTwoFamilies(server);
  const document = await createDraft(server, { author: educator, children: [ownChild, otherChild] });
  await createAttachment(server, { document, children: [ownChild] });
  for (const child of [otherChild, ownChild, ownChild, ownChild, ownChild]) {
    await createPhoto(server, { document, children: [child] });
  }
  await publishDocument(server, { document, publisher: educator });

  const { items } = await server.createApiClient(parent).listTimeline({});

  expect(items).toMatchObject([{ media: { length: 3 }, mediaCount: 4 }]);
});

test('omits an empty template section from the document, the excerpt and the search', async () => {
  const { educator, ownChild, parent } = await createTwoFamilies(server);
  const [story, followUp] = ['The story', 'Follow-up'].map((text) => ({
    type: 'heading',
    attrs: { level: 2 },
    content: [{ type: 'text', text }],
  }));
  const [paragraph, emptyParagraph] = createRichText('We dug.\n').content;
  const body = { type: 'doc', content: [story, paragraph, followUp, emptyParagraph] };
  const { id: docId } = await createPublishedDocument(server, { author: educator, children: [ownChild], body });
  const api = server.createApiClient(parent);

  expect((await api.getDocument({ docId })).body.content).toEqual([story, paragraph]);
  expect((await api.listTimeline({})).items).toMatchObject([{ excerpt: 'We dug.' }]);
  expect(await listTitles(parent, { search: 'follow' })).toEqual([]);
});
