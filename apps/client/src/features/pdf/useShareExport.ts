import { NetworkError } from '@childcare/core/api/errors.ts';
import { getAttachmentFileName } from '@childcare/core/media/attachmentHeader.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { UserApi } from '../../api/createUserApi';
import { getErrorMessage } from '../../api/errorMessages';
import { useUserScope } from '../../app/contexts';

/** Requests a PDF or a CSV file, then opens it in the share sheet on phones or downloads it on computers. */
export function useShareExport(requestFile: (api: UserApi) => Promise<Response>): UseMutationResult<void, Error, void> {
  const { api, device } = useUserScope();
  return useMutation({
    async mutationFn() {
      const response = await requestFile(api);
      const body = await response.arrayBuffer().catch((cause: unknown) => {
        throw new NetworkError('the response body of the export was interrupted', { cause });
      });
      await device.sharing.shareBytes(new Uint8Array(body), getAttachmentFileName(response));
    },
    onError: (error) => device.feedback.showToast(`Couldn’t export. ${getErrorMessage(error)}`, 'error'),
  });
}
