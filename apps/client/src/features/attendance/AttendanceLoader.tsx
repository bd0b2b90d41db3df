import { useEffect } from 'react';
import { useChannels } from '../../api/useChannels';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useUserScope } from '../../app/contexts';
import { storeEvents } from './attendanceWrite';

/** Keeps a room's roll and phone numbers current on the device, whichever screen is open. */
export function AttendanceLoader({ roomId }: { roomId: string }): null {
  const scope = useUserScope();
  const events = useRouteQuery('getRoomAttendance', { roomId }).data?.events;
  useRouteQuery('listRoomGuardians', { roomId });
  useChannels(
    [`room:${roomId}`],
    () => void scope.queryClient.invalidateQueries({ queryKey: ['getRoomAttendance', { roomId }] }),
  );
  useEffect(() => {
    if (events?.length) {
      void storeEvents(scope, events);
    }
  }, [scope, events]);
  return null;
}
