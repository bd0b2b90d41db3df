import { getPlainText } from '@childcare/core/richText/richText.ts';
import type { DocumentFilters } from '@childcare/core/reading/documentFilters.ts';
import type { DocumentListItem } from '@childcare/core/reading/documentView.ts';
import { matchesSearch } from '@childcare/core/text/matchesSearch.ts';
import { useProfile, useUserRecords, useUserScope } from '../../app/contexts';
import { getCachedDocument } from '../documents/documentCache';
import { heldEditCollection } from '../documents/documentCollections';
import { getDocumentEntityKey } from '../documents/documentEntries';
import { useEntriesByKeyPrefix } from '../documents/useWorkingDocument';
import { createWorkingDocument, type WorkingDocument } from '../documents/workingDocument';
import type { DisplayedMedia } from '../media/MediaImage';
import { useRoomChildren } from '../rooms/useRoomChildren';

export interface DocumentRowItem extends DocumentListItem {
  /** Set while this device has changes to the document that the server lacks. */
  syncState?: 'pending' | 'failed';
  /** The first photo or video on this device, for a row without `cover`. */
  deviceCover?: DisplayedMedia;
}

/** The documents that have queued writes, or that exist only on this device. */
function useDeviceDocuments(): WorkingDocument[] {
  const scope = useUserScope();
  const keyPrefix = getDocumentEntityKey('');
  const entries = useEntriesByKeyPrefix(keyPrefix);
  const heldEdits = useUserRecords(heldEditCollection);
  const docIds = new Set([
    ...entries.map((entry) => entry.entityKey.slice(keyPrefix.length)),
    ...Object.keys(heldEdits).filter((docId) => heldEdits[docId]?.expectedVersion === 0),
  ]);
  return [...docIds].reverse().flatMap(
    (docId) =>
      createWorkingDocument({
        docId,
        userId: scope.userId,
        serverDocument: getCachedDocument(scope, docId),
        entries: entries.filter((entry) => entry.entityKey === getDocumentEntityKey(docId)),
        heldEdit: heldEdits[docId],
      }) ?? [],
  );
}

function matchesFilters({ status, authorId, content }: WorkingDocument, filters: DocumentFilters): boolean {
  return (
    (filters.status ?? status) === status &&
    (filters.authorId ?? authorId) === authorId &&
    (filters.type ?? content.type) === content.type &&
    (filters.roomId ?? content.roomId) === content.roomId &&
    (filters.childId === undefined || content.childIds.includes(filters.childId)) &&
    (filters.outcomeId === undefined || content.outcomeIds.includes(filters.outcomeId)) &&
    (filters.fromDate ?? content.occurredOn) <= content.occurredOn &&
    (filters.toDate ?? content.occurredOn) >= content.occurredOn &&
    matchesSearch(`${content.title} ${getPlainText(content.body)}`, filters.search ?? '')
  );
}

/** The server's list with this device's unsent work applied. The user's documents that it lacks come first. */
export function useDocumentRows(serverItems: DocumentListItem[], filters: DocumentFilters): DocumentRowItem[] {
  const { userId, name, rooms } = useProfile();
  const deviceDocuments = useDeviceDocuments();
  const children = useRoomChildren(deviceDocuments.length > 0 ? rooms.map((room) => room.id) : []).data ?? [];

  function createRow(document: WorkingDocument, serverItem?: DocumentListItem): DocumentRowItem {
    const { type, title, occurredOn, staffOnly, childIds, media } = document.content;
    return {
      author: { id: userId, name },
      children: children.filter((child) => childIds.includes(child.id)),
      cover: null,
      likeCount: 0,
      commentCount: 0,
      isLiked: false,
      isReturned: false,
      deviceCover: media.find((item) => item.kind !== 'file'),
      ...serverItem,
      id: document.id,
      status: document.status,
      type,
      title,
      occurredOn,
      staffOnly,
      syncState: document.failedEntry ? 'failed' : 'pending',
    };
  }

  const newRows = deviceDocuments
    .filter((document) => document.authorId === userId && !document.isDeleted && matchesFilters(document, filters))
    .filter((document) => !serverItems.some((item) => item.id === document.id))
    .map((document) => createRow(document));
  const serverRows = serverItems.flatMap((item) => {
    const document = deviceDocuments.find(({ id }) => id === item.id);
    if (!document) {
      return [item];
    }
    return document.isDeleted ? [] : [createRow(document, item)];
  });
  return [...newRows, ...serverRows];
}
