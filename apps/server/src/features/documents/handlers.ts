import type { documentRoutes } from '@childcare/core/documents/routes.ts';
import type { Handlers } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { archiveDocument, publishDocument, restoreDocument, returnDocument, submitDocument } from './changeStatus.ts';
import { deleteDocument } from './deleteDocument.ts';
import { getEditableDocument, listOwnDrafts } from './editableDocuments.ts';
import { listLinkableUsers } from './linkableUsers.ts';
import { listReviewQueue } from './listReviewQueue.ts';
import { listSiblingGroups } from './listSiblingGroups.ts';
import { lockDocument, requireAction } from './lockDocument.ts';
import { saveDocument } from './saveDocument.ts';

export const documentHandlers: Handlers<typeof documentRoutes> = {
  saveDocument,
  getEditableDocument: (context, { docId }) => getEditableDocument(context, docId),
  listOwnDrafts,
  submitDocument,
  publishDocument,
  returnDocument,
  archiveDocument,
  restoreDocument,
  listReviewQueue,
  listLinkableUsers,
  listSiblingGroups,

  async deleteDraft(context, { docId }) {
    requireAction('delete', context.actor, await lockDocument(context, docId));
    await deleteDocument(context, docId);
    return {};
  },

  async setSelfPublish(context, { allowSelfPublish }) {
    const { orgId } = context.actor;
    await context.database.updateTable('organisation').set({ allowSelfPublish }).where('id', '=', orgId).execute();
    await recordAuditEvent(context, 'self_publish.changed', orgId, { allowSelfPublish });
    return {};
  },
};
