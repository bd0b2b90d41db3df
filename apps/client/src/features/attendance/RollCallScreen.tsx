import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { formatDay } from '@childcare/core/dates/formatDate.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import { FlashList } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useDevice } from '../../app/contexts';
import { BannerSpacingContext } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { GroupedRow } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { EmptyState } from '../../ui/EmptyState';
import { useContentStyle } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/tokens';
import { useRefreshControl } from '../../ui/useRefreshControl';
import { ProfileAvatar } from '../people/ProfileAvatar';
import { RoomPicker } from '../rooms/RoomPicker';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { formatStatus } from './attendanceLabels';
import { GuardianCallButtons } from './GuardianContacts';
import type { RollEntry } from './roll';
import { PartialRollNotice } from './RollNotices';
import { useRoll, type Roll } from './useRoll';

interface RollCallItem {
  entry: RollEntry;
  description: string;
}

/** Those signed in today, then those who may have stayed overnight: open yesterday, with no record today. */
function listRollCallItems({ entries, openEntries }: Roll): RollCallItem[] {
  const presentItems = entries
    .filter(({ status }) => status === 'present')
    .map((entry) => ({ entry, description: formatStatus(entry, true) }));
  const overnightItems = entries
    .filter(({ day }) => day.visits.length === 0 && !day.absence)
    .flatMap((entry) =>
      openEntries.filter(({ child, date }) => child === entry.child && date === addCalendarDays(entry.date, -1)),
    )
    .map((entry) => ({ entry, description: `Not signed out on ${formatDay(entry.date)}` }));
  return [...presentItems, ...overnightItems];
}

export function RollCallScreen(): ReactElement {
  const query = useRoll(useRoomSelection().rooms.map(({ id }) => id));
  const { feedback } = useDevice();
  const contentStyle = useContentStyle('reading');
  const refreshControl = useRefreshControl(query.refetch);
  const [countedIds, setCountedIds] = useState<string[]>([]);
  const items = query.data ? listRollCallItems(query.data) : [];
  const countedCount = items.filter(({ entry }) => countedIds.includes(entry.child.id)).length;

  function toggleChild(childId: string): void {
    feedback.playHaptic('tap');
    setCountedIds((ids) => (ids.includes(childId) ? ids.filter((id) => id !== childId) : [...ids, childId]));
  }

  function renderItem({ item, index }: { item: RollCallItem; index: number }): ReactElement {
    const { child } = item.entry;
    return (
      <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
        <Column style={{ paddingHorizontal: GUTTER, paddingVertical: 4 }}>
          <Choice
            role="checkbox"
            label={getFullName(child)}
            description={item.description}
            leading={<ProfileAvatar photoId={child.photoId} size={40} name={getFullName(child)} />}
            isChecked={countedIds.includes(child.id)}
            onPress={() => toggleChild(child.id)}
          />
          {child.alertText !== '' && (
            <Text variant="label" tone="red">
              {child.alertText}
            </Text>
          )}
          <GuardianCallButtons child={child} />
        </Column>
      </GroupedRow>
    );
  }

  const footer = items.length > 0 && (
    <Row gap={16}>
      <Column fills gap={6}>
        <Text variant="heading" aria-live="polite">
          {countedCount} of {items.length} counted
        </Text>
        <ProgressBar label="Children counted" fraction={countedCount / items.length} />
      </Column>
      <Button label="Start again" variant="secondary" isCompact onPress={() => setCountedIds([])} />
    </Row>
  );
  return (
    <Screen title="Roll call" isScrollable={false} actions={<RoomPicker />} footer={footer}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ entry }) => entry.child.id}
        contentContainerStyle={{ ...contentStyle, paddingBottom: GUTTER }}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <BannerSpacingContext value={10}>{query.data?.isPartial && <PartialRollNotice />}</BannerSpacingContext>
        }
        ListEmptyComponent={
          <QueryBoundary query={query} subject="the children">
            {() => (
              <EmptyState
                icon={ListChecks}
                title="No one is signed in"
                message="Children appear here once they are signed in."
              />
            )}
          </QueryBoundary>
        }
      />
    </Screen>
  );
}
