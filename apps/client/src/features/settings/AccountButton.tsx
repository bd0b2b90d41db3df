import { ROLE_LABELS } from '@childcare/core/accounts/profile.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Avatar } from '../../ui/Avatar';
import type { Layout } from '../../ui/layout';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** Shows who is signed in: on Home on phones, and at the foot of the rail and the sidebar. */
export function AccountButton({ layout }: { layout: Layout }): ReactElement {
  const { name, role } = useProfile();
  const navigator = useNavigator();
  return (
    <Touchable
      aria-label={`Account: ${name}`}
      onPress={() => navigator.openSection('Settings')}
      style={{
        minHeight: MIN_TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 10,
        padding: 4,
      }}
    >
      <Avatar name={name} size={layout === 'tablet' ? 44 : 36} />
      {layout === 'computer' && (
        <Column fills>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {ROLE_LABELS[role]}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}
