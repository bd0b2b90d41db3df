import { ROLE_LABELS } from '@childcare/core/accounts/profile.ts';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Avatar } from '../../ui/Avatar';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { DocumentSettings } from '../documents/DocumentSettings';
import { AccountSettings } from './AccountSettings';
import { OrganisationSettings } from './OrganisationSettings';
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
          onPress={() => navigator.open('Profile')}
        />
      </RowGroup>
      <SwitchUserRows />
      <RowGroup>
        <ListRow title="Notifications" icon={Bell} tone="rose" onPress={() => navigator.open('NotificationSettings')} />
        {profile.role !== 'parent' && (
          <ListRow
            title="Service devices"
            icon={ShieldCheck}
            tone="violet"
            onPress={() => navigator.open('ServiceDevices')}
          />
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
      {profile.role === 'admin' && <OrganisationSettings />}
      {profile.role === 'admin' && <DocumentSettings />}
      <AccountSettings />
    </Screen>
  );
}
