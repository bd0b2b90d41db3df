import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatDay, getGreeting } from '@childcare/core/dates/formatDate.ts';
import type { ReactElement } from 'react';
import { useProfile, useUserScope } from '../../app/contexts';
import { useNow } from '../../app/useNow';
import { RowGroup } from '../../ui/Card';
import { useLayout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AttendanceCard } from '../attendance/AttendanceCard';
import { ReviewQueueRow } from '../documents/ReviewQueueRow';
import { useReviewQueue } from '../documents/useReviewQueue';
import { UnreadMessagesRow } from '../messages/UnreadMessagesRow';
import { NotificationBell } from '../notifications/NotificationBell';
import { CloserLookCard } from '../planning/CloserLookCard';
import { RoomPicker } from '../rooms/RoomPicker';
import { getServiceName, getTimeZone } from '../rooms/serviceDetails';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { DeviceRequestsBanner } from '../serviceDevices/DeviceRequestsBanner';
import { AccountButton } from '../settings/AccountButton';
import { DraftsRow } from './DraftsRow';
import { QuickActions } from './QuickActions';
import { SetUpChecklist } from './SetUpChecklist';

function HomeHeader(): ReactElement {
  const profile = useProfile();
  const layout = useLayout();
  const now = useNow();
  const timeZone = getTimeZone(profile, useRoomSelection().room?.id);
  return (
    <Column gap={8}>
      <Row>
        <Row fills>
          {profile.rooms.length > 1 ? (
            <RoomPicker />
          ) : (
            <Text variant="strong" numberOfLines={1}>
              {getServiceName(profile)}
            </Text>
          )}
        </Row>
        <NotificationBell />
        {layout === 'phone' && <AccountButton layout={layout} />}
      </Row>
      <Column>
        <Text variant="caption" color="textSecondary">
          {formatDay(getCalendarDate(now, timeZone))}
        </Text>
        <Text variant="display" role="heading">
          {getGreeting(now, timeZone)}, {profile.name.split(' ')[0]}
        </Text>
      </Column>
    </Column>
  );
}

export function HomeScreen(): ReactElement {
  const { role } = useProfile();
  const { queryClient } = useUserScope();
  const hasDocumentsToReview = useReviewQueue().documents.length > 0;
  return (
    <Screen title="Home" hasOwnHeader onRefresh={() => queryClient.invalidateQueries()}>
      <HomeHeader />
      {role === 'admin' && <SetUpChecklist />}
      <AttendanceCard />
      <QuickActions />
      <RowGroup>
        <DraftsRow />
        <UnreadMessagesRow />
        {hasDocumentsToReview && <ReviewQueueRow />}
      </RowGroup>
      <CloserLookCard />
      {role === 'admin' && <DeviceRequestsBanner />}
    </Screen>
  );
}
