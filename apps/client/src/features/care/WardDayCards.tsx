import type { Ward } from '@childcare/core/accounts/profile.ts';
import type { ReactElement } from 'react';
import { useLiveRoutes } from '../../api/useChannels';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { useToday } from '../rooms/useToday';
import { listDayFacts } from './dayFacts';
import { DayFactsCard } from './DayFactsCard';

function WardDayCard({ ward }: { ward: Ward }): ReactElement {
  const navigator = useNavigator();
  const day = { childId: ward.id, date: useToday(ward.roomId) };
  const report = useRouteQuery('getDailyReport', day).data;
  return (
    <DayFactsCard
      facts={report ? listDayFacts(report, true) : []}
      style={{ marginBottom: 12 }}
      onOpenReport={() => navigator.open('DailyReport', day)}
    />
  );
}

/** The day so far of each ward who has a record, on the parent's Home. */
export function WardDayCards({ wards }: { wards: Ward[] }): ReactElement {
  useLiveRoutes([`user:${useProfile().userId}`], ['getDailyReport']);
  return (
    <>
      {wards
        .filter((ward) => !ward.restricted)
        .map((ward) => (
          <WardDayCard key={ward.id} ward={ward} />
        ))}
    </>
  );
}
