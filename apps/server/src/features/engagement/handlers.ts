import type { engagementRoutes } from '@childcare/core/engagement/routes.ts';
import type { Handlers } from '../../http/handler.ts';
import { getDocumentAudience, markDocumentRead } from './audience.ts';
import { likeDocument, unlikeDocument } from './likes.ts';
import { listComments } from './listComments.ts';
import { addComment, deleteComment } from './writeComments.ts';

export const engagementHandlers: Handlers<typeof engagementRoutes> = {
  listComments,
  getDocumentAudience: (context, { docId }) => getDocumentAudience(context, docId),

  async likeDocument(context, { docId }) {
    await likeDocument(context, docId);
    return {};
  },
  async unlikeDocument(context, { docId }) {
    await unlikeDocument(context, docId);
    return {};
  },
  async addComment(context, input) {
    await addComment(context, input);
    return {};
  },
  async deleteComment(context, input) {
    await deleteComment(context, input);
    return {};
  },
  async markDocumentRead(context, { docId }) {
    await markDocumentRead(context, docId);
    return {};
  },
};
