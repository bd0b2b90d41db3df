import { describeSubscription } from '@childcare/core/subscription/describeSubscription.ts';
import { isTrialEnding } from '@childcare/core/subscription/subscriptionAccess.ts';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { getErrorCodeMessage } from '../../api/errorMessages';
import { useProfile } from '../../app/contexts';
import { useNow } from '../../app/useNow';
import { useNavigator } from '../../navigation/useNavigator';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Stack';
import { getTimeZone } from '../rooms/serviceDetails';
import { CheckoutButton } from './CheckoutButton';

/** The read-only notice on every screen, and for admins on the tabs, the checkout or the trial's last week. */
export function SubscriptionBanner({ isTab }: { isTab: boolean }): ReactElement | null {
  const profile = useProfile();
  const navigator = useNavigator();
  const now = useNow();
  const { organisation } = profile;
  const offersCheckout = isTab && profile.role === 'admin';

  if (organisation.subscriptionAccess !== 'full') {
    return (
      <>
        <Banner icon={Lock} tone="rose" message={getErrorCodeMessage('subscription_inactive')} />
        {offersCheckout && (
          <Column gap={6} style={{ paddingBottom: 8 }}>
            <CheckoutButton />
          </Column>
        )}
      </>
    );
  }
  if (
    offersCheckout &&
    isTrialEnding(organisation.subscriptionStatus, new Date(organisation.subscriptionRenewsAt), now)
  ) {
    const { message } = describeSubscription(organisation, getTimeZone(profile));
    return <Banner icon={Hourglass} tone="amber" message={message} onPress={() => navigator.open('Billing')} />;
  }
  return null;
}
