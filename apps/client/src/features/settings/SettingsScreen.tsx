import { ROLE_LABELS } from '@childcare/core/accounts/profile.ts';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Avatar } from '../../ui/Avatar';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { DocumentSettings } from '../documents/DocumentSettings';
import { SignOutRow } from './SignOutRow';
import { SwitchUserRows } from './SwitchUserRows';

export function SettingsScreen(): ReactElement {
  const profile = useProfile();
  const navigator = useNavigator();
  return (
    <Screen title="Settings">
      <RowGroup>
        <ListRow
          title={profile.name}
          subtitle={`${ROLE_LABELS[profile.role]} · ${profile.email}`}
          leading={<Avatar name={profile.name} size={52} />}
        />
      </RowGroup>
      <SwitchUserRows />
      <RowGroup>
        <ListRow title="Notifications" icon={Bell} tone="rose" onPress={() => navigator.open('NotificationSettings')} />
        {profile.role === 'admin' && (
          <ListRow title="Services and rooms" icon={Building} tone="amber" onPress={() => navigator.open('Services')} />
        )}
        {profile.role !== 'parent' && (
          <ListRow
            title="Shared device"
            subtitle="Switch between educators with a PIN"
            icon={TabletSmartphone}
            onPress={() => navigator.open('SharedDevice')}
          />
        )}
        {profile.role === 'parent' && (
          <ListRow title="Notices" icon={Megaphone} tone="amber" onPress={() => navigator.open('Notices')} />
        )}
        {profile.role === 'parent' && (
          <ListRow title="Photo consent" icon={Camera} tone="violet" onPress={() => navigator.open('PhotoConsent')} />
        )}
        <ListRow
          title="Waiting to send"
          icon={CloudUpload}
          tone="blue"
          onPress={() => navigator.open('WaitingToSend')}
        />
      </RowGroup>
      {profile.role === 'admin' && <DocumentSettings />}
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
}
