import { describeSubscription } from '@childcare/core/subscription/describeSubscription.ts';
import Eye from 'lucide-react-native/icons/eye';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useProfile, useUserScope } from '../../app/contexts';
import { Card, RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { getTimeZone } from '../rooms/serviceDetails';
import { CheckoutButton } from './CheckoutButton';

export function BillingScreen(): ReactElement {
  const profile = useProfile();
  const { refreshProfile } = useUserScope();
  const { title, message } = describeSubscription(profile.organisation, getTimeZone(profile));
  return (
    <Screen title="Billing" onRefresh={refreshProfile} footer={<CheckoutButton />}>
      <Card>
        <IconTile
          icon={CreditCard}
          tone={profile.organisation.subscriptionAccess === 'full' ? 'green' : 'rose'}
          size={52}
        />
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Card>
      <RowGroup>
        <ListRow
          title="If a subscription ends"
          subtitle="Everyone can still read for 7 days. Work saved on a device is sent after you renew."
          subtitleLineCount={0}
          icon={Eye}
          tone="blue"
        />
        <ListRow
          title="Your records stay yours"
          subtitle="Nothing is deleted, whatever the state of your subscription."
          subtitleLineCount={0}
          icon={ShieldCheck}
        />
      </RowGroup>
    </Screen>
  );
}
