import { ROLE_LABELS } from '@childcare/core/accounts/profile.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { Avatar } from '../../ui/Avatar';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { DocumentSettings } from '../documents/DocumentSettings';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactElement {
  const profile = useProfile();
  return (
    <Screen title="Settings">
      <RowGroup>
        <ListRow
          title={profile.name}
          subtitle={`${ROLE_LABELS[profile.role]} · ${profile.email}`}
          leading={<Avatar name={profile.name} size={52} />}
        />
      </RowGroup>
      {profile.role === 'admin' && <DocumentSettings />}
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
}
