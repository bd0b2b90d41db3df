import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatDay, formatTime } from '@childcare/core/dates/formatDate.ts';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useLiveRoutes } from '../../api/useChannels';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { useNow } from '../../app/useNow';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { CardsSkeleton } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TimelineCard } from '../reading/TimelineCard';
import { listDayFacts, listReportRows, type DailyReport } from './dayFacts';
import { DayFactsCard } from './DayFactsCard';

const SCREEN_TITLE = 'Daily report';

function DaySummary({ report, date }: { report: DailyReport; date: string }): ReactElement {
  const isToday = getCalendarDate(useNow(), report.timeZone) === date;
  const rows = listReportRows(report);
  return (
    <>
      <Column>
        <Text variant="caption" color="textSecondary">
          {formatDay(date)}
        </Text>
        <Text variant="display" role="heading">{`${report.childName}’s day`}</Text>
      </Column>
      <DayFactsCard facts={listDayFacts(report, isToday)} />
      <Section title="Times and care">
        {rows.length === 0 ? (
          <Text color="textSecondary">
            {isToday && !report.absent ? 'Times, meals and sleep appear here during the day.' : 'Nothing was recorded.'}
          </Text>
        ) : (
          <RowGroup>
            {rows.map(({ icon, tone, title, details, occurredAt }, index) => (
              <ListRow
                key={index}
                {...{ icon, tone, title }}
                subtitle={details}
                subtitleLineCount={0}
                trailing={
                  <Text variant="caption" color="textSecondary">
                    {formatTime(occurredAt, report.timeZone)}
                  </Text>
                }
              />
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  );
}

export function DailyReportScreen({ childId, date }: { childId: string; date: string }): ReactElement {
  const reportQuery = useRouteQuery('getDailyReport', { childId, date });
  const documentsQuery = useRouteQuery('listDailyDocuments', { childId, date });
  useLiveRoutes([`user:${useProfile().userId}`], ['getDailyReport', 'listDailyDocuments']);
  return (
    <Screen title={SCREEN_TITLE} onRefresh={() => Promise.all([reportQuery.refetch(), documentsQuery.refetch()])}>
      <QueryBoundary query={reportQuery} subject="the daily report">
        {(report) => (
          <>
            <DaySummary report={report} date={date} />
            <Section title="Stories and photos">
              <QueryBoundary query={documentsQuery} subject="the stories" skeleton={<CardsSkeleton cardCount={1} />}>
                {({ documents }) =>
                  documents.length === 0 ? (
                    <Text color="textSecondary">Anything shared about this day will appear here.</Text>
                  ) : (
                    documents.map((document) => (
                      <TimelineCard key={document.id} document={document} timeZone={report.timeZone} />
                    ))
                  )
                }
              </QueryBoundary>
            </Section>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

/** Opens the report from a notification, whose target is a single id. */
export function DailyReportLinkScreen({ attendanceId }: { attendanceId: string }): ReactElement {
  const query = useRouteQuery('getAttendanceDay', { attendanceId });
  if (query.data) {
    return <DailyReportScreen {...query.data} />;
  }
  return (
    <Screen title={SCREEN_TITLE}>
      <QueryBoundary query={query} subject="the daily report">
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
