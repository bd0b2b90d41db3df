import type { Profile } from '@childcare/core/accounts/profile.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../app/contexts';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { StandalonePage } from '../../ui/StandalonePage';
import { AccountHeading } from '../accounts/AccountHeading';
import { getServiceName } from '../rooms/serviceDetails';
import { PinPad } from './PinPad';
import { usePinProfiles } from './usePinProfiles';

function PinEntry({ profile, onCancel }: { profile: Profile; onCancel(): void }): ReactElement {
  const { deviceLock, device } = useServices();
  const [error, setError] = useState<string>();

  async function unlock(pin: string): Promise<void> {
    const result = await deviceLock.unlock(profile.userId, pin);
    if (result.status === 'wrong') {
      setError(
        `Wrong PIN. ${formatCount(result.remainingAttemptCount, 'try', 'tries')} left, then you’ll need your password.`,
      );
    } else if (result.status === 'signed_out') {
      device.feedback.showToast('Sign in with your password', 'error');
    }
  }

  return (
    <StandalonePage>
      <AccountHeading title={`Hi, ${profile.name.split(' ')[0]}`} message="Enter your PIN." />
      <PinPad error={error} onComplete={(pin) => void unlock(pin)} />
      <Button label="Back" variant="text" onPress={onCancel} />
    </StandalonePage>
  );
}

export function LockScreen({ onAddUser }: { onAddUser(): void }): ReactElement {
  const profiles = usePinProfiles();
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const selectedProfile = profiles.find(({ userId }) => userId === selectedUserId);
  if (selectedProfile) {
    return <PinEntry profile={selectedProfile} onCancel={() => setSelectedUserId(undefined)} />;
  }
  return (
    <StandalonePage>
      <AccountHeading
        icon={LockKeyhole}
        title="Who’s here?"
        message="Everyone’s unsent work keeps syncing while this is locked."
      />
      <RowGroup>
        {profiles.map((profile) => (
          <ListRow
            key={profile.userId}
            title={profile.name}
            subtitle={getServiceName(profile)}
            leading={<Avatar name={profile.name} size={48} />}
            onPress={() => setSelectedUserId(profile.userId)}
          />
        ))}
      </RowGroup>
      <Button label="Sign in someone else" variant="secondary" icon={Plus} onPress={onAddUser} />
    </StandalonePage>
  );
}
