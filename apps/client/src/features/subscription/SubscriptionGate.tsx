import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { getErrorCodeMessage } from '../../api/errorMessages';
import { useProfile, useServices, useUserScope } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Stack';
import { StandalonePage } from '../../ui/StandalonePage';
import { AccountHeading } from '../accounts/AccountHeading';
import { DeleteOrganisationButton } from '../ownership/DeleteOrganisationButton';
import { ExportCard } from '../ownership/ExportCard';
import { SwitchUserRows } from '../settings/SwitchUserRows';
import { CheckoutButton } from './CheckoutButton';

/** Shown instead of the app once the read-only days are over. */
export function SubscriptionGate(): ReactElement {
  const { userId, role, organisation } = useProfile();
  const { sessions } = useServices();
  const { refreshProfile } = useUserScope();
  const isAdmin = role === 'admin';
  const nextStep = isAdmin ? 'Renew to open the app again.' : `The app opens again once ${organisation.name} renews.`;

  return (
    <StandalonePage>
      <AccountHeading
        icon={Lock}
        title={getErrorCodeMessage('subscription_inactive')}
        message={`Nothing has been deleted. ${nextStep}`}
      />
      <Column gap={8}>
        {isAdmin && <CheckoutButton />}
        <Button label="Check again" variant="secondary" onPress={() => void refreshProfile()} />
        <Button label="Sign out" variant="text" onPress={() => void sessions.signOut(userId)} />
      </Column>
      <SwitchUserRows />
      {isAdmin && <ExportCard />}
      {isAdmin && <DeleteOrganisationButton />}
    </StandalonePage>
  );
}
