import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { formatRelativeDate } from '@childcare/core/dates/formatDate.ts';
import type { FollowUpInput } from '@childcare/core/planning/followUp.ts';
import type { DocumentView } from '@childcare/core/reading/documentView.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactElement } from 'react';
import { useDevice, useProfile } from '../../app/contexts';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useRoomChildren } from '../rooms/useRoomChildren';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { useToday } from '../rooms/useToday';
import { FollowsOnFromRow } from './FollowsOnFromRow';
import { FollowUpCard } from './FollowUpCard';
import { FollowUpSheet } from './FollowUpSheet';
import { useDocumentFollowUps } from './useFollowUps';

/** For staff, under a document: what it follows on from, and what is planned from it. */
export function PlanningSection({ document }: { document: DocumentView }): ReactElement {
  const { rooms, organisation } = useProfile();
  const device = useDevice();
  const [selectedRoom] = useRoomSelection().rooms;
  const room = rooms.find(({ id }) => id === document.staffDetails?.room?.id) ?? selectedRoom;
  const roomChildren = useRoomChildren(room ? [room.id] : []).data;
  const today = useToday(room?.id);
  const { planned, recorded } = useDocumentFollowUps(document.id);
  const [newFollowUp, setNewFollowUp] = useState<FollowUpInput>();
  // Deleting a draft would take its follow-ups with it.
  const canPlan = room && roomChildren && organisation.subscriptionAccess === 'full' && document.status !== 'draft';

  function startFollowUp(roomId: string): void {
    setNewFollowUp({
      followUpId: device.createId(),
      roomId,
      sourceDocId: document.id,
      title: '',
      notes: '',
      plannedOn: addCalendarDays(today, 1),
      childIds: document.children.map(({ id }) => id).filter((id) => roomChildren?.some((child) => child.id === id)),
      outcomeIds: document.outcomes.map(({ id }) => id),
    });
  }

  return (
    <>
      {(recorded || canPlan) && (
        <RowGroup>
          {recorded && <FollowsOnFromRow followUp={recorded} />}
          {canPlan && (
            <ListRow
              title="Plan a follow-up"
              subtitle={`Add to the ${room.name} program`}
              icon={CalendarPlus}
              tone="violet"
              onPress={() => startFollowUp(room.id)}
            />
          )}
        </RowGroup>
      )}
      {planned.map((followUp) => (
        <FollowUpCard
          key={followUp.followUpId}
          followUp={followUp}
          dateLabel={formatRelativeDate(followUp.plannedOn, today, 'long')}
        />
      ))}
      {newFollowUp && <FollowUpSheet followUp={newFollowUp} isNew onClose={() => setNewFollowUp(undefined)} />}
    </>
  );
}
