import type { MediaLinks } from '@childcare/core/media/media.ts';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsOffline, useUserScope } from '../../app/contexts';

// A link that fails this soon after its renewal has not expired, so another renewal would only loop.
const MIN_RENEWAL_INTERVAL_MS = 30_000;

export interface RenewableLinks {
  /** The absolute URL of a variant, once it has a link. */
  getUrl(variant: keyof MediaLinks): string | undefined;
  /** Call when a link was refused or has expired. */
  renew(): void;
  /** True if new links could not be fetched or did not help. Reconnecting tries again. */
  hasFailed: boolean;
}

/** The signed links of one item. Without `initialLinks` it fetches them. Mount a new component for another item. */
export function useMediaLinks(mediaId: string, initialLinks: MediaLinks | undefined): RenewableLinks {
  const { api, device } = useUserScope();
  const isOffline = useIsOffline();
  const [renewedLinks, setRenewedLinks] = useState<MediaLinks>();
  const [hasFailed, setHasFailed] = useState(false);
  const renewedAtRef = useRef(0);
  const links = renewedLinks ?? initialLinks;

  function fetchLinks(): void {
    renewedAtRef.current = device.getTime();
    api.getMediaLinks({ mediaId }).then(
      (response) => {
        setRenewedLinks(response.links);
        setHasFailed(false);
      },
      () => setHasFailed(true),
    );
  }

  const fetchMissingLinks = useEffectEvent(() => {
    if (links === undefined || (hasFailed && !isOffline)) {
      fetchLinks();
    }
  });
  useEffect(() => fetchMissingLinks(), [isOffline, initialLinks]);

  return {
    getUrl: (variant) => (links?.[variant] ? device.apiUrl + links[variant] : undefined),
    renew: () =>
      device.getTime() - renewedAtRef.current < MIN_RENEWAL_INTERVAL_MS ? setHasFailed(true) : fetchLinks(),
    hasFailed,
  };
}
