import { useEffect } from 'react';
import { useIsOffline, useProfile, useUserScope } from '../../app/contexts';

/** Tells staff that this parent has opened the document. It is not the parent's own work, so it is not queued. */
export function useMarkRead(docId: string): void {
  const { api } = useUserScope();
  const { role, organisation } = useProfile();
  const canSend = !useIsOffline() && role === 'parent' && organisation.subscriptionAccess === 'full';
  useEffect(() => {
    if (canSend) {
      // After a failure, the next visit sends it again.
      api.markDocumentRead({ docId }).catch(() => undefined);
    }
  }, [api, canSend, docId]);
}
