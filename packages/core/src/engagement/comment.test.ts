import { expect, test } from '@jest/globals';
import { orderByThread } from './comment.ts';

function listOrderedIds(parentIdsById) {
  const comments = Object.entries(parentIdsById).map(([id, parentCommentId]) => ({ id, parentCommentId }));
  return orderByThread(comments).map((comment) => comment.id);
}

test('puts a late reply under its own thread', () => {
  expect(listOrderedIds({ first: null, second: null, reply: 'first' })).toEqual(['first', 'reply', 'second']);
});

test('starts a thread with its first comment when a reply has an earlier timestamp', () => {
  expect(listOrderedIds({ reply: 'first', first: null })).toEqual(['first', 'reply']);
});
