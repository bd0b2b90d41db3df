import { formatDay, formatTime } from '@childcare/core/dates/formatDate.ts';
import type { JournalDay } from '@childcare/core/journal/journal.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { PagedList } from '../../api/PagedList';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { GroupedRow } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { useRefetchOnFocus } from '../reading/useRefetchOnFocus';
import { getTimeZone } from '../rooms/serviceDetails';
import { useToday } from '../rooms/useToday';
import type { JournalChild, JournalListProps } from './journalListProps';
import { MonthHeading } from './MonthHeading';
import { createMonthRows } from './monthRows';

function DayRow({ child, day: { date, signInAt, signOutAt } }: { child: JournalChild; day: JournalDay }): ReactElement {
  const navigator = useNavigator();
  const timeZone = getTimeZone(useProfile(), child.roomId);
  if (signInAt === null) {
    return <ListRow title={formatDay(date)} subtitle="Away" icon={House} tone="neutral" />;
  }
  const signInTime = formatTime(signInAt, timeZone);
  return (
    <ListRow
      title={formatDay(date)}
      subtitle={signOutAt ? `${signInTime} to ${formatTime(signOutAt, timeZone)}` : `Signed in at ${signInTime}`}
      icon={Sun}
      tone="amber"
      onPress={() => navigator.open('DailyReport', { childId: child.id, date })}
    />
  );
}

export function DayList({ child, header }: JournalListProps): ReactElement {
  const today = useToday(child.roomId);
  const query = usePagedRouteQuery('listJournalDays', { childId: child.id });
  useRefetchOnFocus('listJournalDays');
  return (
    <PagedList
      query={query}
      data={createMonthRows(query.data ?? [], { getDate: (day) => day.date, today })}
      subject="these days"
      keyExtractor={(row) => row.items[0].date}
      ListHeaderComponent={header}
      renderItem={({ item: row }) => (
        <>
          <MonthHeading heading={row.heading} />
          <GroupedRow isFirst={row.heading !== null} isLast={row.isLastOfMonth}>
            <DayRow child={child} day={row.items[0]} />
          </GroupedRow>
        </>
      )}
      emptyState={
        <EmptyState
          icon={CalendarDays}
          title="No days yet"
          message={`Each day appears here once ${getShortName(child)} is signed in.`}
        />
      }
    />
  );
}
