import type { AttendanceStatus } from '@childcare/core/attendance/attendanceStatus.ts';
import { formatDay } from '@childcare/core/dates/formatDate.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useNavigator } from '../../navigation/useNavigator';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { EmptyState } from '../../ui/EmptyState';
import { useContentStyle, useLayout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { RoomPicker } from '../rooms/RoomPicker';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { useToday } from '../rooms/useToday';
import { AttendanceFooter } from './AttendanceFooter';
import { ChildDayPanel, ChildDaySheet, PANEL_WIDTH, type DaySelection } from './ChildDay';
import { EmptyRoll } from './EmptyRoll';
import { RollGrid, RollGridSkeleton } from './RollGrid';
import { RollNotices } from './RollNotices';
import { StatusFilters } from './StatusFilters';
import { useRecorder } from './useRecorder';
import { useRoll } from './useRoll';
import { useStableCallback } from './useStableCallback';

const MIN_WINDOW_WIDTH_FOR_PANEL = 1000;

function HeaderActions(): ReactElement {
  const navigator = useNavigator();
  const rollCallProps = { icon: ListChecks, label: 'Roll call', onPress: () => navigator.open('RollCall') };
  return (
    <>
      <RoomPicker />
      {useLayout() === 'phone' ? (
        <IconButton {...rollCallProps} variant="secondary" />
      ) : (
        <Button {...rollCallProps} variant="secondary" isCompact />
      )}
    </>
  );
}

export function AttendanceScreen(): ReactElement {
  const { room, rooms } = useRoomSelection();
  const roomIds = rooms.map(({ id }) => id);
  const today = useToday(room?.id);
  const contentStyle = useContentStyle('full');
  const hasPanel = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_PANEL;
  /** Undefined for today, so that the screen follows midnight. */
  const [pastDate, setPastDate] = useState<string>();
  const [filter, setFilter] = useState<AttendanceStatus>();
  const [lastSelection, setSelection] = useState<DaySelection>();
  const [alertChildId, setAlertChildId] = useState<string>();
  const recorder = useRecorder();
  const query = useRoll(roomIds, pastDate);
  const roll = query.data;
  const entries = roll?.entries ?? [];
  const date = pastDate ?? today;
  const selection = entries.some(({ child }) => child.id === lastSelection?.child.id) ? lastSelection : undefined;
  const alertEntry = entries.find(({ child, status }) => child.id === alertChildId && status === 'present');

  function changeDate(nextDate: string): void {
    setPastDate(nextDate === today ? undefined : nextDate);
    setSelection(undefined);
  }

  const openDay = useStableCallback((childId: string) => {
    const child = entries.find((entry) => entry.child.id === childId)?.child;
    setSelection(child && { child, date: pastDate });
  });

  const pressTile = useStableCallback((childId: string) => {
    const entry = entries.find(({ child }) => child.id === childId);
    if (!entry || pastDate || entry.status === 'signed_out' || entry.status === 'absent') {
      return openDay(childId);
    }
    if (hasPanel) {
      openDay(childId);
    }
    if (entry.status !== 'present') {
      return recorder.signIn(entry);
    }
    return entry.child.alertText ? setAlertChildId(childId) : recorder.signOut(entry);
  });

  return (
    <Row gap={0} fills style={{ alignItems: 'stretch' }}>
      <Column fills>
        <Screen
          title="Attendance"
          eyebrow={formatDay(date)}
          width="full"
          isScrollable={false}
          actions={<HeaderActions />}
          footer={
            (entries.length > 0 || pastDate) && (
              <AttendanceFooter {...{ rooms, entries, date, today, recorder }} onChangeDate={changeDate} />
            )
          }
        >
          {roll && entries.length > 0 ? (
            <>
              <View style={[contentStyle, { paddingBottom: 8 }]}>
                <StatusFilters entries={entries} isToday={!pastDate} value={filter} onChange={setFilter} />
              </View>
              <RollGrid
                entries={entries.filter(({ status }) => !filter || status === filter)}
                allChildren={entries.map(({ child }) => child)}
                isToday={!pastDate}
                selectedChildId={selection?.child.id}
                reservedWidth={hasPanel ? PANEL_WIDTH : 0}
                header={
                  <RollNotices
                    {...{ roll, date, today }}
                    onOpen={setSelection}
                    onReturnToToday={() => changeDate(today)}
                  />
                }
                emptyState={
                  <EmptyState icon={UserCheck} title="No one in this list" message="Choose All to see everyone." />
                }
                onPress={pressTile}
                onOpen={openDay}
                onRefresh={query.refetch}
              />
            </>
          ) : (
            <Column fills style={contentStyle}>
              <QueryBoundary query={query} subject="the children" skeleton={<RollGridSkeleton />}>
                {() => <EmptyRoll />}
              </QueryBoundary>
            </Column>
          )}
        </Screen>
      </Column>
      {hasPanel && <ChildDayPanel selection={selection} recorder={recorder} />}
      {!hasPanel && selection && (
        <ChildDaySheet selection={selection} recorder={recorder} onClose={() => setSelection(undefined)} />
      )}
      {alertEntry && (
        <ConfirmSheet
          title={`Before ${getShortName(alertEntry.child)} goes`}
          message="Check this alert first."
          confirmLabel={`Sign out ${getShortName(alertEntry.child)}`}
          onConfirm={() => {
            recorder.signOut(alertEntry);
            setAlertChildId(undefined);
          }}
          onClose={() => setAlertChildId(undefined)}
        >
          <Banner icon={TriangleAlert} tone="red" message={alertEntry.child.alertText} />
        </ConfirmSheet>
      )}
    </Row>
  );
}
