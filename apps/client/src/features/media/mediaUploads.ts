import type { MediaDetails } from '@childcare/core/media/media.ts';
import type { UserScope } from '../../app/userScope';
import type { OutboxEntry } from '../../sync/outboxEntry';
import type { WriteDefinition } from '../../sync/writeDefinition';
import { cancelDependentPublish } from '../documents/cancelQueuedPublish';
import { getDocumentEntityKey } from '../documents/documentEntries';
import { getLocalFileKey, localFileCollection, type UploadRouteName } from './localFiles';
import { MEDIA_KIND_LABELS } from './mediaLabels';

export function getMediaEntityKey(mediaId: string): string {
  return `media:${mediaId}`;
}

function createUploadWrite(routeName: UploadRouteName): WriteDefinition<UploadRouteName> {
  const forgetLocalFile = (mediaId: string, { getCollection }: UserScope): Promise<void> =>
    getCollection(localFileCollection).remove(getLocalFileKey(routeName, mediaId));
  return {
    routeName,
    getEntityKey: ({ mediaId }) => getMediaEntityKey(mediaId),
    invalidates: [
      'getEditableDocument',
      'getDocument',
      'listDocuments',
      'listOwnDrafts',
      'listTimeline',
      'listJournalStories',
      'listJournalPhotos',
    ],
    onAcknowledged: ({ mediaId }, _output, scope) => forgetLocalFile(mediaId, scope),
    onFailed: cancelDependentPublish,
    onDiscarded: ({ input }, scope) => forgetLocalFile(input.mediaId, scope),
  };
}

/** The poster frame goes first, so that a video has one by the time that it appears. */
export const uploadWrites = [createUploadWrite('uploadMediaPoster'), createUploadWrite('uploadMedia')];

function findUpload(
  { outbox, userId, getCollection }: UserScope,
  routeName: UploadRouteName,
  mediaId: string,
): { filePath: string | undefined; entry: OutboxEntry | undefined } {
  return {
    filePath: getCollection(localFileCollection).store.getState()[getLocalFileKey(routeName, mediaId)],
    entry: outbox
      .listEntries(userId)
      .find((entry) => entry.routeName === routeName && entry.entityKey === getMediaEntityKey(mediaId)),
  };
}

/** Queues each local file of `media` once, behind the queued save that creates its row on the server. */
export async function queueUploads(scope: UserScope, docId: string, media: readonly MediaDetails[]): Promise<void> {
  const prerequisiteKeys = [getDocumentEntityKey(docId)];
  for (const item of media) {
    for (const write of uploadWrites) {
      const { filePath, entry } = findUpload(scope, write.routeName, item.id);
      if (filePath !== undefined && !entry) {
        const label =
          write.routeName === 'uploadMediaPoster' ? 'Video preview' : (item.fileName ?? MEDIA_KIND_LABELS[item.kind]);
        await scope.outbox.enqueue(scope.userId, write, { mediaId: item.id }, { label, filePath, prerequisiteKeys });
      }
    }
  }
}

/** Deletes the unsent files and queued uploads of items that their author removed. */
export async function discardUploads(scope: UserScope, mediaIds: readonly string[]): Promise<void> {
  for (const mediaId of mediaIds) {
    for (const { routeName } of uploadWrites) {
      const { filePath, entry } = findUpload(scope, routeName, mediaId);
      if (entry) {
        await scope.outbox.discard(entry, scope);
      } else if (filePath !== undefined) {
        await scope.getCollection(localFileCollection).remove(getLocalFileKey(routeName, mediaId));
        await scope.device.files.remove(filePath);
      }
    }
  }
}
