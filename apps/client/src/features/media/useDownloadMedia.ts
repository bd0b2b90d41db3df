import { NetworkError } from '@childcare/core/api/errors.ts';
import type { MediaView } from '@childcare/core/media/media.ts';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errorMessages';
import { useUserScope } from '../../app/contexts';
import type { UserScope } from '../../app/userScope';

export interface DownloadOutcome {
  kind: 'success' | 'error';
  message: string;
}

export interface MediaDownload {
  download(items: readonly MediaView[]): void;
  /** The items being downloaded. */
  pendingItems: readonly MediaView[];
  /** For a modal, which can cover the toast. */
  outcome: DownloadOutcome | undefined;
}

async function downloadItem({ api, device }: UserScope, item: MediaView): Promise<void> {
  // The link is fetched now, because the screen may have been open for longer than a link lasts.
  const { download } = await api.getMediaLinks({ mediaId: item.id });
  const file = { url: device.apiUrl + download.link, fileName: download.fileName };
  const transfer = item.kind === 'file' ? device.sharing.shareRemoteFile(file) : device.sharing.saveToLibrary(file);
  await transfer.catch((cause: unknown) => {
    throw new NetworkError(`mediaId ${item.id} could not be downloaded`, { cause });
  });
}

async function downloadItems(scope: UserScope, items: readonly MediaView[]): Promise<DownloadOutcome | undefined> {
  const { sharing } = scope.device;
  const usesLibrary = items.some((item) => item.kind !== 'file');
  if (usesLibrary && !(await sharing.requestLibraryPermission())) {
    return { kind: 'error', message: 'Allow adding photos in settings' };
  }
  try {
    for (const item of items) {
      await downloadItem(scope, item);
    }
  } catch (error) {
    return { kind: 'error', message: `Couldn’t download. ${getErrorMessage(error)}` };
  }
  return usesLibrary ? { kind: 'success', message: `Saved to ${sharing.libraryName}` } : undefined;
}

export function useDownloadMedia(): MediaDownload {
  const scope = useUserScope();
  const { mutate, variables, isPending, data } = useMutation({
    mutationFn: (items: readonly MediaView[]) => downloadItems(scope, items),
    onSuccess: (outcome) => outcome && scope.device.feedback.showToast(outcome.message, outcome.kind),
  });
  return { download: mutate, pendingItems: isPending ? variables : [], outcome: data };
}
