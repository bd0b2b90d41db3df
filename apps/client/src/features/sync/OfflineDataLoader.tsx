import { getWeekStart } from '@childcare/core/planning/followUp.ts';
import { Fragment, type ReactElement } from 'react';
import { usePagedRouteQuery, useRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { AttendanceLoader } from '../attendance/AttendanceLoader';
import { CareLoader } from '../care/CareLoader';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { useToday } from '../rooms/useToday';

const MAX_OFFLINE_ROOM_COUNT = 8;

function RoomDataLoader({ roomId }: { roomId: string }): null {
  useRouteQuery('listRoomChildren', { roomId });
  useRouteQuery('listNameCandidates', { roomId });
  useRouteQuery('listSiblingGroups', { roomId });
  useRouteQuery('getProgram', { roomId, date: getWeekStart(useToday(roomId)) });
  return null;
}

/** Keeps on the device what staff need for a day offline, whether or not they have opened those screens. */
export function OfflineDataLoader(): ReactElement {
  const { rooms } = useProfile();
  const selectedRooms = useRoomSelection().rooms;
  useRouteQuery('listTemplates', {});
  useRouteQuery('listFrameworks', {});
  useRouteQuery('listOwnDrafts', {});
  usePagedRouteQuery('listLinkableUsers', {});
  usePagedRouteQuery('listDocuments', {});

  // An admin of many services gets the selected room and the first few others.
  const roomIds = [...new Set([...selectedRooms, ...rooms].map((room) => room.id))].slice(0, MAX_OFFLINE_ROOM_COUNT);
  return (
    <>
      {roomIds.map((roomId) => (
        <RoomDataLoader key={roomId} roomId={roomId} />
      ))}
      {[...new Set([...roomIds, ...selectedRooms.map((room) => room.id)])].map((roomId) => (
        <Fragment key={roomId}>
          <AttendanceLoader roomId={roomId} />
          <CareLoader roomId={roomId} />
        </Fragment>
      ))}
    </>
  );
}
