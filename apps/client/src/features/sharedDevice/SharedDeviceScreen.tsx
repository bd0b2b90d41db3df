import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useState, type ReactElement } from 'react';
import { useProfile, useServices } from '../../app/contexts';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { ChoosePinForm } from './ChoosePinForm';
import { IDLE_LOCK_MINUTES } from './deviceLock';
import { usePinProfiles } from './usePinProfiles';

export function SharedDeviceScreen(): ReactElement {
  const { deviceLock } = useServices();
  const { userId } = useProfile();
  const profiles = usePinProfiles();
  const [isChoosingPin, setIsChoosingPin] = useState(false);

  if (isChoosingPin) {
    return (
      <Screen title="Shared device" width="form">
        <ChoosePinForm userId={userId} onChosen={() => setIsChoosingPin(false)} />
      </Screen>
    );
  }
  if (profiles.length === 0) {
    return (
      <Screen title="Shared device">
        <EmptyState
          icon={TabletSmartphone}
          title="Share this device"
          message={`Several educators can stay signed in and switch with a PIN, even offline. It locks after ${IDLE_LOCK_MINUTES} idle minutes.`}
          action={<Button label="Choose my PIN" onPress={() => setIsChoosingPin(true)} />}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Shared device">
      <RowGroup>
        <ListRow
          title="Lock or switch"
          subtitle="Other educators sign in from the lock screen"
          icon={LockKeyhole}
          onPress={() => void deviceLock.lock()}
        />
        <ListRow title="Change my PIN" icon={KeyRound} tone="amber" onPress={() => setIsChoosingPin(true)} />
      </RowGroup>
      <Section title="Signed in here">
        <RowGroup>
          {profiles.map((profile) => (
            <ListRow key={profile.userId} title={profile.name} leading={<Avatar name={profile.name} size={44} />} />
          ))}
        </RowGroup>
      </Section>
      {profiles.length === 1 && (
        <Button label="Stop sharing this device" variant="text" onPress={() => void deviceLock.removePin(userId)} />
      )}
    </Screen>
  );
}
