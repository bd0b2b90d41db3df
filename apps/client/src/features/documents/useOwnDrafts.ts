import { useRouteQuery } from '../../api/useRouteQuery';
import { useUserRecords, useUserScope } from '../../app/contexts';
import { heldEditCollection } from './documentCollections';
import { getDocumentEntityKey, isEntryOf } from './documentEntries';
import { useEntriesByKeyPrefix } from './useWorkingDocument';
import { createWorkingDocument, type WorkingDocument } from './workingDocument';

export interface OwnDrafts {
  draftCount: number;
  /** The latest ones, newest first. A draft that the server does not have yet has `version` 0. */
  drafts: WorkingDocument[];
}

/** The user's drafts with their queued writes applied, so the list is also right offline. */
export function useOwnDrafts(): OwnDrafts {
  const { userId } = useUserScope();
  const { draftCount = 0, latestDrafts = [] } = useRouteQuery('listOwnDrafts', {}).data ?? {};
  const entries = useEntriesByKeyPrefix(getDocumentEntityKey(''));
  const heldEdits = useUserRecords(heldEditCollection);

  const newDocIds = [
    ...entries
      .filter((entry) => isEntryOf(entry, 'saveDocument'))
      .flatMap(({ input, errorCode }) =>
        input.expectedVersion === 0 || errorCode === 'not_found' ? [input.docId] : [],
      ),
    ...Object.keys(heldEdits).filter((docId) => heldEdits[docId]?.expectedVersion === 0),
  ];
  const drafts = [...new Set([...newDocIds, ...latestDrafts.map(({ id }) => id)])]
    .flatMap(
      (docId) =>
        createWorkingDocument({
          docId,
          userId,
          serverDocument: latestDrafts.find(({ id }) => id === docId),
          entries: entries.filter((entry) => entry.entityKey === getDocumentEntityKey(docId)),
          heldEdit: heldEdits[docId],
        }) ?? [],
    )
    .filter((document) => document.status === 'draft' && !document.isDeleted)
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));

  return { draftCount: draftCount - latestDrafts.length + drafts.length, drafts };
}
