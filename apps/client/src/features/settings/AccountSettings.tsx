import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useNavigator } from '../../navigation/useNavigator';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SignOutRow } from './SignOutRow';

export function AccountSettings(): ReactElement {
  const navigator = useNavigator();
  return (
    <Section title="Account">
      <RowGroup>
        <ListRow title="Password" icon={KeyRound} tone="amber" onPress={() => navigator.open('Password')} />
        <ListRow
          title="Signed-in devices"
          icon={MonitorSmartphone}
          tone="blue"
          onPress={() => navigator.open('Sessions')}
        />
        <ListRow title="Close account" icon={UserX} tone="neutral" onPress={() => navigator.open('CloseAccount')} />
        <SignOutRow />
      </RowGroup>
    </Section>
  );
}
