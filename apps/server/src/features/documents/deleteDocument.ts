import type { ActorContext } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { deleteRemovedMediaFilesJob } from '../media/deleteRemovedMediaFiles.ts';

/** Deletes a document and its files. The caller has checked that the actor may. */
export async function deleteDocument(context: ActorContext, docId: string): Promise<void> {
  const { database, actor, jobQueue } = context;
  await database.deleteFrom('document').where('id', '=', docId).execute();
  await jobQueue.enqueue(database, deleteRemovedMediaFilesJob, { orgId: actor.orgId, docId });
  await recordAuditEvent(context, 'document.deleted', docId);
}
