import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { formatDate, formatDay } from '@childcare/core/dates/formatDate.ts';
import { getWeekStart, listProgramDays, type FollowUp, type ProgramDay } from '@childcare/core/planning/followUp.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useNavigator } from '../../navigation/useNavigator';
import { Badge } from '../../ui/Badge';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SelectChip } from '../../ui/Select';
import { CardsSkeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useShareExport } from '../pdf/useShareExport';
import { useRefetchOnFocus } from '../reading/useRefetchOnFocus';
import { useRoomOptions } from '../rooms/useRoomOptions';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { useToday } from '../rooms/useToday';
import { FollowUpCard } from './FollowUpCard';
import { useFollowUps } from './useFollowUps';

function DaySection({ day, today }: { day: ProgramDay<FollowUp>; today: string }): ReactElement {
  return (
    <Column gap={8}>
      <Row wraps>
        <Text variant="strong" role="heading" aria-level={2}>
          {formatDay(day.date)}
        </Text>
        {day.date === today && <Badge label="Today" tone="green" />}
      </Row>
      {day.followUps.map((followUp) => (
        <FollowUpCard key={followUp.followUpId} followUp={followUp} />
      ))}
      {day.followUps.length === 0 && (
        <Text variant="caption" color="textSecondary">
          No follow-up planned
        </Text>
      )}
    </Column>
  );
}

function RoomProgram({ roomId }: { roomId: string }): ReactElement {
  const navigator = useNavigator();
  const today = useToday(roomId);
  const roomOptions = useRoomOptions();
  const { selectRoom } = useRoomSelection();
  const [weekStart, setWeekStart] = useState(getWeekStart(today));
  const query = useRouteQuery('getProgram', { roomId, date: weekStart });
  const roomFollowUps = useFollowUps(query.data?.followUps).filter((followUp) => followUp.roomId === roomId);
  const days = listProgramDays(weekStart, roomFollowUps);
  const hasFollowUps = days.some((day) => day.followUps.length > 0);
  const pdfExport = useShareExport((api) => api.exportProgramPdf({ roomId, date: weekStart }));
  useRefetchOnFocus('getProgram');

  const actions = hasFollowUps && (
    <Button label="Print" icon={Printer} isCompact isLoading={pdfExport.isPending} onPress={() => pdfExport.mutate()} />
  );
  return (
    <Screen title="Program" actions={actions} onRefresh={query.refetch}>
      {roomOptions.length > 1 && (
        <Row>
          <SelectChip label="Room" options={roomOptions} value={roomId} onChange={selectRoom} />
        </Row>
      )}
      <Row gap={0}>
        <Column fills>
          <Text variant="title">Week of {formatDate(weekStart)}</Text>
        </Column>
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          onPress={() => setWeekStart(addCalendarDays(weekStart, -7))}
        />
        <IconButton icon={ChevronRight} label="Next week" onPress={() => setWeekStart(addCalendarDays(weekStart, 7))} />
      </Row>
      {hasFollowUps ? (
        days.map((day) => <DaySection key={day.date} day={day} today={today} />)
      ) : (
        <QueryBoundary query={query} subject="the program" skeleton={<CardsSkeleton />}>
          {() => (
            <EmptyState
              icon={CalendarDays}
              title="Nothing planned for this week"
              message="Open a story, an observation or parent input, and choose “Plan a follow-up”."
              action={
                <Button
                  label="Open documentation"
                  variant="secondary"
                  onPress={() => navigator.open('Documentation')}
                />
              }
            />
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}

export function ProgramScreen(): ReactElement {
  const [room] = useRoomSelection().rooms;
  if (room) {
    return <RoomProgram roomId={room.id} />;
  }
  return (
    <Screen title="Program">
      <EmptyState
        icon={CalendarDays}
        title="No room to plan for"
        message="An admin adds rooms and assigns educators to them."
      />
    </Screen>
  );
}
