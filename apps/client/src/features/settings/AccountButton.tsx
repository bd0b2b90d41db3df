import { ROLE_LABELS } from '@childcare/core/accounts/profile.ts';
import type { ReactElement } from 'react';
import { useProfile, useServices } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Avatar } from '../../ui/Avatar';
import type { Layout } from '../../ui/layout';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { usePinProfiles } from '../sharedDevice/usePinProfiles';

/** Shows who is signed in. It opens Settings, or on a shared device the lock screen. */
export function AccountButton({ layout }: { layout: Layout }): ReactElement {
  const { name, role } = useProfile();
  const { deviceLock } = useServices();
  const navigator = useNavigator();
  const isShared = usePinProfiles().length > 0;
  const isRail = layout === 'tablet';
  return (
    <Touchable
      aria-label={`${isShared ? 'Switch from' : 'Account:'} ${name}`}
      onPress={() => (isShared ? void deviceLock.lock() : navigator.openSection('Settings'))}
      style={{
        minHeight: MIN_TARGET_SIZE,
        flexDirection: isRail ? 'column' : 'row',
        alignItems: 'center',
        gap: isRail ? 2 : 10,
        padding: 4,
      }}
    >
      <Avatar name={name} size={isRail ? 44 : 36} />
      {isRail && isShared && (
        <Text variant="caption" color="textSecondary">
          Switch
        </Text>
      )}
      {layout === 'computer' && (
        <Column fills>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isShared ? 'Lock or switch' : ROLE_LABELS[role]}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}
