import { formatDay, getGreeting } from '@childcare/core/dates/formatDate.ts';
import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { useNow } from '../../app/useNow';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RoomPicker } from '../rooms/RoomPicker';
import { getTimeZone } from '../rooms/serviceDetails';
import { useRoomSelection } from '../rooms/useRoomSelection';

export function HomeScreen(): ReactElement {
  const profile = useProfile();
  const now = useNow();
  const timeZone = getTimeZone(profile, useRoomSelection().room?.id);
  return (
    <Screen title="Home" hasOwnHeader>
      <Row>
        <RoomPicker />
      </Row>
      <Column>
        <Text variant="caption" color="textSecondary">
          {formatDay(getCalendarDate(now, timeZone))}
        </Text>
        <Text variant="display" role="heading">
          {getGreeting(now, timeZone)}, {profile.name.split(' ')[0]}
        </Text>
      </Column>
    </Screen>
  );
}
