import { useEffect } from 'react';
import { useChannels } from '../../api/useChannels';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useUserScope } from '../../app/contexts';
import { storeCareEntries } from './careWrite';

/** Keeps a room's care entries current on the device, whichever screen is open. */
export function CareLoader({ roomId }: { roomId: string }): null {
  const scope = useUserScope();
  const entries = useRouteQuery('getRoomCare', { roomId }).data?.entries;
  useChannels([`room:${roomId}`], () => {
    void scope.queryClient.invalidateQueries({ queryKey: ['getRoomCare', { roomId }] });
    void scope.invalidateRoutes(['getDailyReport']);
  });
  useEffect(() => {
    if (entries?.length) {
      void storeCareEntries(scope, entries);
    }
  }, [scope, entries]);
  return null;
}
