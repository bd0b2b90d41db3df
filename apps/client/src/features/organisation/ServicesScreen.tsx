import { formatCount } from '@childcare/core/text/formatCount.ts';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useProfile, useUserScope } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';

export function ServicesScreen(): ReactElement {
  const { services, rooms } = useProfile();
  const { refreshProfile } = useUserScope();
  const navigator = useNavigator();
  return (
    <Screen title="Services and rooms" onRefresh={refreshProfile}>
      {services.map(({ id: serviceId, name }) => (
        <Section
          key={serviceId}
          title={name}
          action={
            <Button
              label="Edit"
              aria-label={`Edit ${name}`}
              variant="text"
              isCompact
              onPress={() => navigator.open('ServiceForm', { serviceId })}
            />
          }
        >
          <RowGroup>
            {rooms
              .filter((room) => room.serviceId === serviceId)
              .map((room) => (
                <ListRow
                  key={room.id}
                  title={room.name}
                  subtitle={`Up to ${formatCount(room.capacity, 'child', 'children')}`}
                  icon={DoorOpen}
                  tone="violet"
                  onPress={() => navigator.open('RoomForm', { roomId: room.id })}
                />
              ))}
            <ListRow title="Add a room" icon={Plus} onPress={() => navigator.open('RoomForm', { serviceId })} />
          </RowGroup>
        </Section>
      ))}
      <Button label="Add a service" variant="secondary" icon={Plus} onPress={() => navigator.open('ServiceForm')} />
    </Screen>
  );
}
