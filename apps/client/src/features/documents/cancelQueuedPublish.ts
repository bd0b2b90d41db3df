import type { UserScope } from '../../app/userScope';
import type { OutboxEntry } from '../../sync/outboxEntry';
import { cancelledPublishCollection } from './documentCollections';
import { isEntryOf } from './documentEntries';

export async function cancelQueuedPublish(entry: OutboxEntry<'publishDocument'>, scope: UserScope): Promise<void> {
  await scope.getCollection(cancelledPublishCollection).put(entry.input.docId, true);
  await scope.outbox.removeEntry(entry);
  scope.device.feedback.showToast('Not published: an upload failed', 'error');
}

/** Cancels the Publish that waits for `failedUpload`, so that a later Retry does not publish unannounced. */
export async function cancelDependentPublish(failedUpload: OutboxEntry, scope: UserScope): Promise<void> {
  for (const entry of scope.outbox.listEntries(scope.userId)) {
    if (isEntryOf(entry, 'publishDocument') && entry.prerequisiteKeys.includes(failedUpload.entityKey)) {
      await cancelQueuedPublish(entry, scope);
    }
  }
}
