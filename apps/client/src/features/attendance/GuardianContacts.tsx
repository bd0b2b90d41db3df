import type { RouteOutput } from '@childcare/core/api/routes.ts';
import type { Child } from '@childcare/core/people/child.ts';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { callPhoneNumber } from '../people/callPhoneNumber';

export function useGuardians(child: Child): RouteOutput<'listRoomGuardians'>['guardians'] {
  const guardians = useRouteQuery('listRoomGuardians', { roomId: child.roomId }).data?.guardians ?? [];
  return guardians.filter((guardian) => guardian.childId === child.id);
}

export function GuardianRows({ child }: { child: Child }): ReactElement | null {
  const guardians = useGuardians(child);
  if (guardians.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {guardians.map(({ userId, name, phone, restricted }) => (
        <ListRow
          key={userId}
          icon={Phone}
          tone="blue"
          title={name}
          subtitle={phone || 'No phone number'}
          trailing={restricted ? <Badge label="Restricted" tone="red" /> : undefined}
          onPress={phone ? () => callPhoneNumber(phone) : undefined}
        />
      ))}
    </RowGroup>
  );
}

/** The compact form, for the roll call. */
export function GuardianCallButtons({ child }: { child: Child }): ReactElement {
  const guardians = useGuardians(child).filter((guardian) => guardian.phone !== '');
  return (
    <>
      {guardians.map(({ userId, name, phone, restricted }) => (
        <Button
          key={userId}
          icon={Phone}
          variant="text"
          isCompact
          label={`${name}${restricted ? ' (restricted)' : ''} · ${phone}`}
          onPress={() => callPhoneNumber(phone)}
          style={{ justifyContent: 'flex-start', paddingHorizontal: 2, gap: 12 }}
        />
      ))}
      {guardians.length === 0 && (
        <Text variant="caption" color="textSecondary" style={{ paddingBottom: 8 }}>
          No phone number on this device
        </Text>
      )}
    </>
  );
}
