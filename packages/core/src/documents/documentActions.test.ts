import { expect, test } from '@jest/globals';
import { listDocumentActions } from './documentActions.ts';

const author = { userId: 'author', role: 'educator', roomIds: ['possums'], allowSelfPublish: true };
const actors = {
  author,
  reviewedAuthor: { ...author, allowSelfPublish: false },
  colleague: { ...author, userId: 'colleague' },
  otherRoomEducator: { ...author, userId: 'other', roomIds: ['koalas'] },
  admin: { userId: 'admin', role: 'admin', roomIds: [], allowSelfPublish: false },
};
const document = { authorId: 'author', roomId: 'possums', staffOnly: false, childIds: ['mia'] };

test.each([
  ['author', 'draft', ['edit', 'submit', 'publish', 'delete']],
  ['author', 'submitted', ['edit', 'publish']],
  ['author', 'published', ['edit']],
  ['author', 'archived', []],
  ['reviewedAuthor', 'draft', ['edit', 'submit', 'delete']],
  ['reviewedAuthor', 'submitted', ['edit']],
  ['reviewedAuthor', 'published', []],
  ['colleague', 'draft', ['edit', 'publish']],
  ['otherRoomEducator', 'published', []],
  ['admin', 'draft', ['edit', 'publish', 'delete']],
  ['admin', 'submitted', ['edit', 'publish', 'return']],
  ['admin', 'published', ['edit', 'archive']],
  ['admin', 'archived', ['restore']],
])('%s on a document that is %s has actions %j', (actorName, status, expectedActions) => {
  expect(listDocumentActions(actors[actorName], { ...document, status })).toEqual(expectedActions);
});

test('a filed document can be archived but not published', () => {
  const filedDocument = { ...document, status: 'submitted', staffOnly: true, childIds: [] };

  expect(listDocumentActions(actors.admin, filedDocument)).toEqual(['edit', 'return', 'archive']);
});
