import { formatRelativeDate } from '@childcare/core/dates/formatDate.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import Sprout from 'lucide-react-native/icons/sprout';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../api/PagedList';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile, useUserScope } from '../../app/contexts';
import { IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useContentStyle } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SearchField, useDebouncedValue } from '../../ui/SearchField';
import { CardsSkeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { WardDayCards } from '../care/WardDayCards';
import { NoticeCard } from '../notices/NoticeRow';
import { NotificationBell } from '../notifications/NotificationBell';
import { PortfolioOffers } from '../portfolio/PortfolioOffers';
import { getServiceName } from '../rooms/serviceDetails';
import { TimelineCard } from './TimelineCard';
import { createTimelineRows, type TimelineRow } from './timelineRows';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useToday } from './useToday';
import { canFilterByAvatar, WardAvatarFilter, WardChipFilter } from './WardFilter';

function TimelineList({ childId, search }: { childId: string | undefined; search: string | undefined }): ReactElement {
  const today = useToday();
  const wards = useProfile().wards.filter((ward) => childId === undefined || ward.id === childId);
  const query = usePagedRouteQuery('listTimeline', { childId, search }, { keepsPreviousData: search !== undefined });
  const rows = createTimelineRows(query.data ?? [], today);
  useRefetchOnFocus('listTimeline');

  function renderRow({ item: row }: { item: TimelineRow }): ReactElement {
    if (row.kind === 'document') {
      return <TimelineCard document={row} timeZone={today.timeZone} />;
    }
    if (row.kind === 'notice') {
      return <NoticeCard notice={row} today={today} />;
    }
    return (
      <Text variant="heading" role="heading" aria-level={2} style={styles.dayHeading}>
        {formatRelativeDate(row.date, today.date, 'long')}
      </Text>
    );
  }

  return (
    <PagedList
      query={query}
      data={rows}
      subject="the latest stories"
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      skeleton={<CardsSkeleton />}
      ListHeaderComponent={
        search === undefined ? (
          <>
            <WardDayCards wards={wards} />
            {rows[0]?.kind === 'day' && (
              <Text color="textSecondary" style={styles.dayHeading}>
                Nothing new yet today.
              </Text>
            )}
          </>
        ) : null
      }
      emptyState={
        search === undefined ? (
          <EmptyState
            icon={BookOpen}
            title="No documentation yet"
            message={`Stories and photos of ${wards.map(getShortName).join(' and ')} will appear here when the educators share them.`}
          />
        ) : (
          <EmptyState icon={Search} title="No stories match" message="Check the spelling, or try another word." />
        )
      }
    />
  );
}

export function TimelineScreen(): ReactElement {
  const profile = useProfile();
  const { refreshProfile } = useUserScope();
  const contentStyle = useContentStyle('reading');
  const [selectedChildId, setSelectedChildId] = useState<string>();
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText?.trim() || undefined);
  const { wards } = profile;
  const childId = wards.find((ward) => ward.id === selectedChildId)?.id;
  const filterProps = { wards, childId, onChange: setSelectedChildId };

  if (wards.length === 0) {
    return (
      <Screen title="Today" eyebrow={getServiceName(profile)} onRefresh={refreshProfile}>
        <PortfolioOffers />
        <EmptyState
          icon={Sprout}
          title="Ask your service to link your child"
          message="Their stories and photos will appear here as soon as that’s done."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Today"
      eyebrow={getServiceName(profile)}
      isScrollable={false}
      actions={
        <Row gap={0}>
          {searchText === null ? (
            <IconButton icon={Search} label="Search" onPress={() => setSearchText('')} />
          ) : (
            <IconButton icon={X} label="Close search" onPress={() => setSearchText(null)} />
          )}
          <NotificationBell />
          {canFilterByAvatar(wards) && <WardAvatarFilter {...filterProps} />}
        </Row>
      }
    >
      <Column gap={4} style={[contentStyle, styles.filters]}>
        {searchText !== null && (
          <SearchField label="Search stories" value={searchText} onChange={setSearchText} autoFocus />
        )}
        {wards.length > 1 && !canFilterByAvatar(wards) && <WardChipFilter {...filterProps} />}
      </Column>
      <TimelineList key={childId} childId={childId} search={search} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: 6 },
  dayHeading: { paddingBottom: 10 },
});
