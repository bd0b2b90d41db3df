import { randomUUID } from 'node:crypto';

/** Adds a comment through the API, one millisecond after the previous write, and returns its id. */
export async function createComment(server, { document, author, text = 'How lovely!', parentCommentId = null }) {
  const commentId = randomUUID();
  await server.advanceClock(1);
  await server.createApiClient(author).addComment({ docId: document.id, commentId, text, parentCommentId });
  return commentId;
}
