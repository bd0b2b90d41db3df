import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createParent, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();

async function publishGroupStory() {
  const fixture = await createTwoFamilies(server);
  const children = [fixture.ownChild, fixture.otherChild];
  const { id: docId } = await createPublishedDocument(server, { author: fixture.educator, children });
  return { ...fixture, docId, api: server.createApiClient(fixture.parent) };
}

test('keeps the like on when the request is repeated', async () => {
  const { api, docId } = await publishGroupStory();

  await api.likeDocument({ docId });
  await api.likeDocument({ docId });

  expect(await api.getDocument({ docId })).toMatchObject({ likeCount: 1, isLiked: true });
});

test('removes only the caller’s like', async () => {
  const { api, docId, otherParent } = await publishGroupStory();
  await server.createApiClient(otherParent).likeDocument({ docId });
  await api.likeDocument({ docId });

  await api.unlikeDocument({ docId });

  expect((await api.listTimeline({})).items).toMatchObject([{ likeCount: 1, isLiked: false }]);
});

test('counts fifty simultaneous likes and fifty simultaneous comments', async () => {
  const { docId, ownChild, educator } = await publishGroupStory();
  const parents = await Promise.all(Array.from({ length: 50 }, () => createParent(server, { children: [ownChild] })));

  await Promise.all(
    parents
      .map((parent) => server.createApiClient(parent))
      .flatMap((api) => [
        api.likeDocument({ docId }),
        api.addComment({ docId, commentId: randomUUID(), text: 'Lovely', parentCommentId: null }),
      ]),
  );

  expect(await server.createApiClient(educator).getDocument({ docId })).toMatchObject({
    likeCount: 50,
    commentCount: 50,
  });
});

test('tells staff who liked a document and which guardians have read it', async () => {
  const { api, docId, educator } = await publishGroupStory();
  const firstReadAt = server.getNow().toISOString();
  await api.likeDocument({ docId });
  await api.markDocumentRead({ docId });
  await server.advanceClock(1000);
  await api.markDocumentRead({ docId });

  expect(await server.createApiClient(educator).getDocumentAudience({ docId })).toMatchObject({
    likedBy: [{ name: 'Sam Walker' }],
    families: [
      { child: { firstName: 'Mia' }, guardians: [{ name: 'Sam Walker', readAt: firstReadAt }] },
      { child: { firstName: 'Noah' }, guardians: [{ name: 'Wei Chen', readAt: null }] },
    ],
  });
});

test('refuses to tell a parent who liked a document', async () => {
  const { api, docId } = await publishGroupStory();

  await expect(api.getDocumentAudience({ docId })).rejects.toMatchObject({ status: 403 });
});
