import type { Job } from '../../jobs/jobQueue.ts';
import { getDocumentStorageKey } from './storageKeys.ts';

/** Deletes each file of a document whose media row no longer exists. Enqueue it in the transaction that deletes rows. */
export const deleteRemovedMediaFilesJob: Job<{ orgId: string; docId: string }> = {
  name: 'deleteRemovedMediaFiles',
  async run({ database, mediaStorage }, { orgId, docId }) {
    const directoryKey = getDocumentStorageKey({ orgId, docId });
    // Listed before the rows are read: a row exists before its files, so a concurrent upload is never deleted.
    const fileNames = await mediaStorage.listFileNames(directoryKey);
    const rows = await database.selectFrom('media').select('id').where('docId', '=', docId).execute();
    for (const fileName of fileNames) {
      if (!rows.some((row) => fileName.startsWith(row.id))) {
        await mediaStorage.remove(`${directoryKey}/${fileName}`);
      }
    }
  },
};
