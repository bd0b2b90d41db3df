import type { RouteInput } from '@childcare/core/api/routes.ts';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FilteredList, useListFilters } from '../../api/FilteredList';
import { useLiveRoutes } from '../../api/useChannels';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Button, IconButton } from '../../ui/Button';
import type { Option } from '../../ui/Choice';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SortChip } from '../../ui/SortChip';
import { OptionFilterChip } from '../reading/FilterChip';
import { useRefetchOnFocus } from '../reading/useRefetchOnFocus';
import { useToday } from '../reading/useToday';
import { RoomFilterChip } from '../rooms/RoomFilterChip';
import { NoticeRow } from './NoticeRow';

type Filters = RouteInput<'listNotices'>;

const SORT_OPTIONS: Option<Filters['sort']>[] = [
  { value: 'newest', label: 'Newest first' },
  { value: 'oldest', label: 'Oldest first' },
  { value: 'title', label: 'Title, A to Z' },
];

export function NoticesScreen(): ReactElement {
  const { userId, role, organisation } = useProfile();
  const navigator = useNavigator();
  const today = useToday();
  const filters = useListFilters<Filters>();
  const { input, change } = filters;
  const query = usePagedRouteQuery('listNotices', input, { keepsPreviousData: input.search !== undefined });
  useRefetchOnFocus('listNotices');
  useLiveRoutes([`user:${userId}`], ['listNotices']);

  const canPost = role !== 'parent' && organisation.subscriptionAccess === 'full';
  const openComposer = (): void => navigator.open('NoticeComposer');
  const statusOptions: Option<Filters['status']>[] = [
    { value: 'important', label: 'Important' },
    role === 'parent' ? { value: 'unread', label: 'Not read yet' } : { value: 'withdrawn', label: 'Withdrawn' },
  ];

  return (
    <Screen
      title="Notices"
      isScrollable={false}
      actions={canPost && <IconButton icon={Plus} label="New notice" variant="primary" onPress={openComposer} />}
    >
      <FilteredList
        subject="notices"
        query={query}
        filters={filters}
        chips={
          <>
            <SortChip options={SORT_OPTIONS} value={input.sort} onChange={(sort) => change({ sort })} />
            <OptionFilterChip
              label="Show"
              options={statusOptions}
              value={input.status}
              onChange={(status) => change({ status })}
            />
            <RoomFilterChip roomId={input.roomId} onChange={change} />
          </>
        }
        emptyState={
          <EmptyState
            icon={Megaphone}
            title="No notices yet"
            message={
              role === 'parent'
                ? 'News and updates from your service will appear here.'
                : 'Tell a room or the whole service about events, closures and other news.'
            }
            action={canPost && <Button label="Post a notice" icon={Plus} onPress={openComposer} />}
          />
        }
        renderRow={(notice) => <NoticeRow notice={notice} today={today} />}
      />
    </Screen>
  );
}
