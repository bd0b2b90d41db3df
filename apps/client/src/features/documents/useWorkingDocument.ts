import type { EditableDocument } from '@childcare/core/documents/editableDocument.ts';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { QueryState } from '../../api/QueryBoundary';
import { isAccessRefused } from '../../api/queryCache';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useUserRecords, useUserScope } from '../../app/contexts';
import { sortEntries, type OutboxEntry } from '../../sync/outboxEntry';
import { acknowledgedVersionCollection, heldEditCollection } from './documentCollections';
import { getDocumentEntityKey } from './documentEntries';
import { createWorkingDocument, selectLatestCopy, type WorkingDocument } from './workingDocument';

/** The user's queued writes whose entityKey starts with `keyPrefix`, in order. */
export function useEntriesByKeyPrefix(keyPrefix: string): OutboxEntry[] {
  const { outbox, userId } = useUserScope();
  const isMatch = (entry: OutboxEntry): boolean => entry.userId === userId && entry.entityKey.startsWith(keyPrefix);
  return useStore(
    outbox.entries.store,
    useShallow((records) => sortEntries(Object.values(records).filter(isMatch))),
  );
}

/** `isNew` marks a `docId` that the caller has just generated, so the server is not asked for it. */
export function useWorkingDocument(docId: string, isNew = false): QueryState<WorkingDocument> {
  const { userId } = useUserScope();
  const entries = useEntriesByKeyPrefix(getDocumentEntityKey(docId));
  const heldEdit = useUserRecords(heldEditCollection)[docId];
  const isAcknowledged = docId in useUserRecords(acknowledgedVersionCollection);
  const createDocument = (serverDocument: EditableDocument | undefined): WorkingDocument | undefined =>
    createWorkingDocument({ docId, userId, serverDocument, entries, heldEdit });

  const localDocument = createDocument(undefined);
  const isOnlyLocal = (isNew || localDocument?.version === 0) && !isAcknowledged;
  const query = useRouteQuery('getEditableDocument', { docId }, { enabled: !isOnlyLocal });
  const ownDraft = useRouteQuery('listOwnDrafts', {}, { enabled: false }).data?.latestDrafts.find(
    ({ id }) => id === docId,
  );
  const serverDocument = isAccessRefused(query.error) ? undefined : selectLatestCopy(query.data, ownDraft);

  return {
    data: createDocument(serverDocument),
    // Unsent text stays readable after the document was deleted or access to it was lost.
    error: localDocument ? null : query.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
  };
}
