import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import type { DocumentFilters } from '@childcare/core/reading/documentFilters.ts';
import type { DateRange, ReportScope } from '@childcare/core/reports/report.ts';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { useLayout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SelectChip } from '../../ui/Select';
import { CardsSkeleton } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { useShareExport } from '../pdf/useShareExport';
import { OptionFilterChip } from '../reading/FilterChip';
import { useRefetchOnFocus } from '../reading/useRefetchOnFocus';
import { useRoomChildren } from '../rooms/useRoomChildren';
import { useRoomOptions } from '../rooms/useRoomOptions';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { useToday } from '../rooms/useToday';
import { CoverageCard } from './CoverageCard';
import { QualityAreasCard, RegisterCard, TypeCounts } from './ReportCards';
import { ReportDatesChip } from './ReportDatesChip';

const DEFAULT_DAY_COUNT = 30;

function RoomReport({ roomId }: { roomId: string }): ReactElement {
  const navigator = useNavigator();
  const isComputer = useLayout() === 'computer';
  const today = useToday(roomId);
  const roomOptions = useRoomOptions();
  const { selectRoom } = useRoomSelection();
  const children = useRoomChildren([roomId]).data ?? [];
  const [range, setRange] = useState<DateRange>({
    fromDate: addCalendarDays(today, 1 - DEFAULT_DAY_COUNT),
    toDate: today,
  });
  const [chosenChildId, setChosenChildId] = useState<string>();
  const [frameworkId, setFrameworkId] = useState<string>();
  const childId = children.find(({ id }) => id === chosenChildId)?.id;
  const scope: ReportScope = { ...range, ...(childId === undefined ? { roomId } : { childId }) };
  const query = useRouteQuery('getReport', { ...scope, frameworkId });
  const pdfExport = useShareExport((api) => api.exportReportPdf({ ...scope, frameworkId }));
  useRefetchOnFocus('getReport');

  function openDocuments(filters: Omit<DocumentFilters, 'search'>): void {
    navigator.open('ReportDocuments', { ...range, status: 'published', ...filters });
  }

  const filterChips = (
    <>
      {roomOptions.length > 1 && <SelectChip label="Room" options={roomOptions} value={roomId} onChange={selectRoom} />}
      <OptionFilterChip
        label="Child"
        options={children.map((child) => ({ value: child.id, label: getFullName(child) }))}
        value={childId}
        onChange={setChosenChildId}
      />
      <ReportDatesChip range={range} today={today} onChange={setRange} />
    </>
  );
  const actions = (
    <>
      {isComputer && filterChips}
      <Button
        label="Export PDF"
        icon={FileText}
        isCompact
        isLoading={pdfExport.isPending}
        onPress={() => pdfExport.mutate()}
      />
    </>
  );

  return (
    <Screen title="Reports" width="full" actions={actions} onRefresh={query.refetch}>
      {!isComputer && <ChipGroup>{filterChips}</ChipGroup>}
      <QueryBoundary query={query} subject="this report" skeleton={<CardsSkeleton />}>
        {(report) => (
          <Column gap={16}>
            <TypeCounts counts={report.typeCounts} onOpen={(type) => openDocuments({ ...scope, type })} />
            <CoverageCard report={report} onChangeFramework={setFrameworkId} onOpenCell={openDocuments} />
            <RegisterCard scope={scope} />
            {report.qualityAreas.length > 0 && (
              <QualityAreasCard
                areas={report.qualityAreas}
                onOpen={(outcomeId) => openDocuments({ ...scope, outcomeId })}
              />
            )}
          </Column>
        )}
      </QueryBoundary>
    </Screen>
  );
}

export function ReportsScreen(): ReactElement {
  const [room] = useRoomSelection().rooms;
  if (room) {
    return <RoomReport roomId={room.id} />;
  }
  return (
    <Screen title="Reports">
      <EmptyState
        icon={ChartColumn}
        title="No room to report on"
        message="An admin adds rooms and assigns educators to them."
      />
    </Screen>
  );
}
