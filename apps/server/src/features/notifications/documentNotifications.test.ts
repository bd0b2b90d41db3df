import {
  createPublishedDocument,
  createSubmittedDocument,
  editDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createComment } from '@childcare/test-support/factories/engagement.ts';
import { listPushes, registerPushToken } from '@childcare/test-support/factories/notifications.ts';
import { createChild, createParent, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();

async function listKinds(user) {
  const { items } = await server.createApiClient(user).listNotifications({});
  return items.map(({ kind }) => kind).toSorted();
}

async function publishGroupStory(values = {}) {
  const fixture = await createTwoFamilies(server);
  const token = await registerPushToken(server, fixture.parent);
  const children = [fixture.ownChild, fixture.otherChild];
  const document = await createPublishedDocument(server, { author: fixture.educator, children, ...values });
  return { ...fixture, token, document };
}

test('pushes once to a family with two tagged children', async () => {
  const { educator, room, ownChild } = await createTwoFamilies(server);
  const children = [ownChild, await createChild(server, { room, firstName: 'Lachie' })];
  const token = await registerPushToken(server, await createParent(server, { children }));

  const document = await createPublishedDocument(server, { author: educator, children });

  expect(await listPushes(server, token)).toMatchObject([
    { title: 'Banksia Early Learning', body: 'Priya Nair shared an update', data: { docId: document.id } },
  ]);
});

test('leaves another child’s name and the comment’s text out of the push and the list', async () => {
  const { document, educator, parent, token } = await publishGroupStory({
    title: 'Noah’s tower',
    body: 'Noah built it.',
  });
  await createComment(server, { document, author: educator, text: 'Noah was delighted' });

  const pushes = await listPushes(server, token);
  const { items } = await server.createApiClient(parent).listNotifications({});

  expect(pushes).toHaveLength(2);
  expect(items.map(({ subject }) => subject)).toEqual(['About Mia', 'About Mia']);
  expect(JSON.stringify([pushes, items])).not.toMatch(/Noah|delighted/);
});

test('tells a guardian nothing about the half-sibling of their child', async () => {
  const { educator, ownChild, otherChild, parent } = await createTwoFamilies(server);
  const token = await registerPushToken(server, parent);
  const parentOfBoth = await createParent(server, { children: [ownChild, otherChild] });

  await createPublishedDocument(server, { author: educator, children: [otherChild] });

  expect(await listKinds(parentOfBoth)).toEqual(['document']);
  expect(await listKinds(parent)).toEqual([]);
  expect(await listPushes(server, token)).toEqual([]);
});

test('tells no family about a staff-only document', async () => {
  const { token } = await publishGroupStory({ staffOnly: true });

  expect(await listPushes(server, token)).toEqual([]);
});

test('notifies only the added family after an edit', async () => {
  const { document, educator, room, ownChild, token } = await publishGroupStory();
  const addedChild = await createChild(server, { room, firstName: 'Zara' });
  const addedParent = await createParent(server, { children: [addedChild] });
  await server.runJobs();

  await editDocument(server, { document, editor: educator, childIds: [ownChild.id, addedChild.id] });

  expect(await listKinds(addedParent)).toEqual(['document']);
  expect(await listPushes(server, token)).toHaveLength(1);
});

test('neither pushes to nor lists for a guardian who was removed before the job ran', async () => {
  const { parent, token } = await publishGroupStory();

  await server.database.deleteFrom('guardianship').where('parentId', '=', parent.id).execute();

  expect(await listPushes(server, token)).toEqual([]);
  expect(await listKinds(parent)).toEqual([]);
  expect(await server.createApiClient(parent).getUnreadCounts({})).toMatchObject({ notificationCount: 0 });
});

test('keeps a family’s thread from the other family', async () => {
  const { document, educator, parent, otherParent } = await publishGroupStory();
  const parentCommentId = await createComment(server, { document, author: parent, text: 'Lovely' });

  await server
    .createApiClient(educator)
    .addComment({ docId: document.id, commentId: randomUUID(), text: 'Thanks', parentCommentId });

  expect(await listKinds(educator)).toEqual(['comment']);
  expect(await listKinds(parent)).toEqual(['comment', 'document']);
  expect(await listKinds(otherParent)).toEqual(['document']);
});

test('withdraws the notification of a deleted comment', async () => {
  const { document, educator, parent } = await publishGroupStory();
  const commentId = await createComment(server, { document, author: parent, text: 'Oops' });

  await server.createApiClient(parent).deleteComment({ docId: document.id, commentId });

  expect(await listKinds(educator)).toEqual([]);
});

test('marks the notification read when the parent opens the document', async () => {
  const { document, parent } = await publishGroupStory();
  const api = server.createApiClient(parent);

  await api.markDocumentRead({ docId: document.id });

  expect((await api.listNotifications({})).items).toMatchObject([{ isRead: true }]);
});

test('tells the admin about a submission and the author about its return', async () => {
  const { admin, educator, ownChild } = await createTwoFamilies(server, { allowSelfPublish: false });
  const document = await createSubmittedDocument(server, { author: educator, children: [ownChild] });

  await server.createApiClient(admin).returnDocument({ docId: document.id, note: 'Add an outcome' });

  expect(await listKinds(admin)).toEqual(['submitted']);
  expect(await listKinds(educator)).toEqual(['returned']);
});
