import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createComment } from '@childcare/test-support/factories/engagement.ts';
import { randomUUID } from 'node:crypto';

async function createCommentedStory({ educator, ownChild, parent }, server) {
  const document = await createPublishedDocument(server, { author: educator, children: [ownChild] });
  const commentId = await createComment(server, { document, author: parent, text: 'Mia loved this' });
  return { docId: document.id, commentId };
}

async function createDocIdInput(fixture, server) {
  const { docId } = await createCommentedStory(fixture, server);
  return { docId };
}

export default {
  likeDocument: { caller: 'parent', createInput: createDocIdInput },
  unlikeDocument: { caller: 'parent', createInput: createDocIdInput },
  listComments: { caller: 'parent', createInput: createDocIdInput },
  markDocumentRead: { caller: 'parent', createInput: createDocIdInput },
  getDocumentAudience: { caller: 'educator', createInput: createDocIdInput },
  deleteComment: { caller: 'parent', createInput: createCommentedStory },
  addComment: {
    caller: 'educator',
    newIdPaths: ['commentId'],
    async createInput(fixture, server) {
      const { docId, commentId } = await createCommentedStory(fixture, server);
      return { docId, commentId: randomUUID(), text: 'Thank you', parentCommentId: commentId };
    },
  },
};
