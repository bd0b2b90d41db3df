import { createDraft, createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createComment } from '@childcare/test-support/factories/engagement.ts';
import { createChild, createParent, createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();

async function publishGroupStory() {
  const fixture = await createTwoFamilies(server);
  const children = [fixture.ownChild, fixture.otherChild];
  const document = await createPublishedDocument(server, { author: fixture.educator, children });
  return { ...fixture, document, docId: document.id };
}

async function listTexts(user, document) {
  const { items } = await server.createApiClient(user).listComments({ docId: document.id });
  return items.map((comment) => comment.text);
}

async function createConversation() {
  const story = await publishGroupStory();
  const { document, educator, parent } = story;
  await createComment(server, { document, author: educator, text: 'To all' });
  const parentCommentId = await createComment(server, { document, author: parent, text: 'Question' });
  await createComment(server, { document, author: educator, text: 'Answer', parentCommentId });
  return { ...story, parentCommentId };
}

test('shows a parent’s comment and its reply to that parent and to staff', async () => {
  const { document, parent, admin } = await createConversation();

  expect(await listTexts(parent, document)).toEqual(['To all', 'Question', 'Answer']);
  expect(await listTexts(admin, document)).toEqual(['To all', 'Question', 'Answer']);
});

test('shows another family, and another guardian of the same child, only the top-level staff comment', async () => {
  const { document, otherParent, ownChild } = await createConversation();

  expect(await listTexts(otherParent, document)).toEqual(['To all']);
  expect(await listTexts(await createParent(server, { children: [ownChild] }), document)).toEqual(['To all']);
});

test('keeps a parent’s reply to a top-level staff comment, and the answer, from other families', async () => {
  const { document, educator, parent, otherParent } = await publishGroupStory();
  const rootId = await createComment(server, { document, author: educator, text: 'To all' });
  const replyId = await createComment(server, { document, author: parent, parentCommentId: rootId });

  await createComment(server, { document, author: educator, parentCommentId: replyId });

  expect(await listTexts(otherParent, document)).toEqual(['To all']);
});

test('refuses a reply to another family’s comment', async () => {
  const { document, otherParent, parentCommentId } = await createConversation();

  await expect(createComment(server, { document, author: otherParent, parentCommentId })).rejects.toMatchObject({
    status: 403,
  });
});

test('gives each reader the count of what they can read, in the list and in the document', async () => {
  const { docId, otherParent, educator } = await createConversation();
  const familyApi = server.createApiClient(otherParent);
  const staffApi = server.createApiClient(educator);

  expect(await familyApi.getDocument({ docId })).toMatchObject({ commentCount: 1 });
  expect((await familyApi.listTimeline({})).items).toMatchObject([{ commentCount: 1 }]);
  expect(await staffApi.getDocument({ docId })).toMatchObject({ commentCount: 3 });
  expect((await staffApi.listDocuments({})).items).toMatchObject([{ commentCount: 3 }]);
});

test('keeps an untagged child’s name in a staff comment hidden after a rename', async () => {
  const { document, room, educator, parent } = await publishGroupStory();
  const child = await createChild(server, { room, firstName: 'Zara' });
  await createComment(server, { document, author: educator, text: 'Mia showed Zara.' });

  await updateRow(server, 'child', child.id, { firstName: 'Sara' });

  expect(await listTexts(parent, document)).toEqual(['Mia showed a friend.']);
});

test('leaves a parent’s own words as written', async () => {
  const { document, parent } = await publishGroupStory();

  await createComment(server, { document, author: parent, text: 'She talks about Noah.' });

  expect(await listTexts(parent, document)).toEqual(['She talks about Noah.']);
});

test.each(['parent', 'admin'])('lets the %s delete a parent’s comment, which erases its text', async (role) => {
  const story = await publishGroupStory();
  const { docId, document, parent, educator } = story;
  const commentId = await createComment(server, { document, author: parent });

  await server.createApiClient(story[role]).deleteComment({ docId, commentId });

  const api = server.createApiClient(educator);
  expect((await api.listComments({ docId })).items).toMatchObject([{ deleted: true, text: '' }]);
  expect(await api.getDocument({ docId })).toMatchObject({ commentCount: 0 });
});

test('refuses to let an educator delete a parent’s comment', async () => {
  const { docId, educator, parentCommentId } = await createConversation();

  await expect(
    server.createApiClient(educator).deleteComment({ docId, commentId: parentCommentId }),
  ).rejects.toMatchObject({ status: 403 });
});

test('stores one comment when the request is repeated', async () => {
  const { docId, document, parent } = await publishGroupStory();
  const api = server.createApiClient(parent);
  const input = { docId, commentId: randomUUID(), text: 'Once', parentCommentId: null };

  await Promise.all([api.addComment(input), api.addComment(input)]);

  expect(await listTexts(parent, document)).toEqual(['Once']);
});

test('refuses the id of another user’s comment', async () => {
  const { docId, otherParent, parentCommentId } = await createConversation();
  const input = { docId, commentId: parentCommentId, text: 'Mine', parentCommentId: null };

  await expect(server.createApiClient(otherParent).addComment(input)).rejects.toMatchObject({ status: 409 });
});

test.each(['👩‍👩‍👧‍👦'.repeat(600), 'a'.repeat(1000)])('accepts comment %# of at most 1000 characters', async (text) => {
  const { document, parent } = await publishGroupStory();

  await createComment(server, { document, author: parent, text });

  expect(await listTexts(parent, document)).toEqual([text]);
});

test.each([
  ['Write a comment first', ' \n'],
  ['Use 1000 characters at most', '🎨'.repeat(1001)],
])('refuses a comment with "%s"', async (message, text) => {
  const { document, parent } = await publishGroupStory();

  await expect(createComment(server, { document, author: parent, text })).rejects.toMatchObject({
    fieldErrors: { text: message },
  });
});

test('refuses a comment on a draft', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const document = await createDraft(server, { author: educator, children: [ownChild] });

  await expect(createComment(server, { document, author: educator })).rejects.toMatchObject({
    code: 'document_not_published',
  });
});
