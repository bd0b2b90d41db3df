import { getErrorCodeMessage } from '../../api/errorMessages';
import { useUserScope } from '../../app/contexts';
import { MAX_UPLOAD_TRY_COUNT } from '../../sync/sendEntry';
import { useUnsentEntries, useUploadProgress } from '../../sync/useOutbox';
import { getMediaEntityKey } from './mediaUploads';

export type UploadStatus =
  /** `none`: no upload of the item is queued on this device. */
  | { state: 'none' | 'waiting' }
  | { state: 'uploading'; fraction: number }
  | { state: 'failed'; reason: string; retry(): void };

export function useUploadStatus(mediaId: string): UploadStatus {
  const { outbox } = useUserScope();
  const entry = useUnsentEntries().find(({ entityKey }) => entityKey === getMediaEntityKey(mediaId));
  const fraction = useUploadProgress(entry?.id);

  if (entry?.status === 'failed') {
    const isOutOfTries = entry.failedAttemptCount >= MAX_UPLOAD_TRY_COUNT;
    const reason = isOutOfTries
      ? `Tried ${MAX_UPLOAD_TRY_COUNT} times`
      : getErrorCodeMessage(entry.errorCode ?? 'network');
    return { state: 'failed', reason, retry: () => void outbox.retry(entry.id) };
  }
  if (fraction !== undefined) {
    return { state: 'uploading', fraction };
  }
  return { state: entry ? 'waiting' : 'none' };
}
