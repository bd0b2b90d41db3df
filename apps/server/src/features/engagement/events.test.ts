import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createComment } from '@childcare/test-support/factories/engagement.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { openTestSocket } from '@childcare/test-support/testSocket.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

/** A group story whose channel `parent` has joined. */
async function watchGroupStory() {
  const fixture = await createTwoFamilies(server);
  const children = [fixture.ownChild, fixture.otherChild];
  const document = await createPublishedDocument(server, { author: fixture.educator, children });
  const socket = await openTestSocket(server, fixture.parent);
  await socket.subscribe(`doc:${document.id}`);
  async function listEvents() {
    await socket.flush();
    return socket.listEvents();
  }
  return { ...fixture, document, docId: document.id, listEvents };
}

test('announces a staff comment without its text', async () => {
  const { document, educator, listEvents } = await watchGroupStory();

  await createComment(server, { document, author: educator, text: 'Noah was so proud.' });

  expect(await listEvents()).toEqual([{ type: 'event', channel: `doc:${document.id}`, name: 'comment.new' }]);
});

test('announces a like and its removal', async () => {
  const { docId, otherParent, listEvents } = await watchGroupStory();

  await server.createApiClient(otherParent).likeDocument({ docId });
  await server.createApiClient(otherParent).unlikeDocument({ docId });

  expect(await listEvents()).toMatchObject([{ name: 'like.changed' }, { name: 'like.changed' }]);
});

test('does not announce another family’s comment, its reply or its deletion', async () => {
  const { docId, document, educator, otherParent, listEvents } = await watchGroupStory();

  const commentId = await createComment(server, { document, author: otherParent });
  await createComment(server, { document, author: educator, parentCommentId: commentId });
  await server.createApiClient(otherParent).deleteComment({ docId, commentId });

  expect(await listEvents()).toEqual([]);
});

test('announces nothing to a guardian who was removed while their socket was open', async () => {
  const { docId, document, educator, parent, listEvents } = await watchGroupStory();
  await server.database.deleteFrom('guardianship').where('parentId', '=', parent.id).execute();

  await createComment(server, { document, author: educator });
  await server.createApiClient(educator).likeDocument({ docId });

  expect(await listEvents()).toEqual([]);
});
