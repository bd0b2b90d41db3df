import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { getErrorCodeMessage } from '../../api/errorMessages';
import { useProfile } from '../../app/contexts';
import { Banner } from '../../ui/Banner';

export function SubscriptionBanner(): ReactElement | null {
  if (useProfile().organisation.subscriptionAccess === 'full') {
    return null;
  }
  return <Banner icon={Lock} tone="rose" message={getErrorCodeMessage('subscription_inactive')} />;
}
