import type { ReactElement } from 'react';
import { PhotoConsentBanner } from '../features/people/PhotoConsentBanner';
import { DeviceApprovalBanner } from '../features/serviceDevices/DeviceApprovalBanner';
import { SubscriptionBanner } from '../features/subscription/SubscriptionBanner';
import { SyncBanner } from '../features/sync/SyncBanner';
import { BannerSpacingContext } from '../ui/Banner';

/** The notices under every screen's header. */
export function ScreenBanners({ isTab, hidesSyncBanner }: { isTab: boolean; hidesSyncBanner?: boolean }): ReactElement {
  return (
    <BannerSpacingContext value={8}>
      <SubscriptionBanner isTab={isTab} />
      {!hidesSyncBanner && <SyncBanner />}
      {isTab && <DeviceApprovalBanner />}
      {isTab && <PhotoConsentBanner />}
    </BannerSpacingContext>
  );
}
