import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatDate } from '@childcare/core/dates/formatDate.ts';
import BookHeart from 'lucide-react-native/icons/book-heart';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useNavigator } from '../../navigation/useNavigator';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useRefetchOnFocus } from '../reading/useRefetchOnFocus';
import { useToday } from '../reading/useToday';

/** One row for each of a parent's archived children whose portfolio is on offer. */
export function PortfolioOffers(): ReactElement | null {
  const navigator = useNavigator();
  const { timeZone } = useToday();
  const offers = useRouteQuery('listPortfolioOffers', {}).data?.offers ?? [];
  useRefetchOnFocus('listPortfolioOffers');
  if (offers.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {offers.map(({ childId, childName, expiresAt }) => (
        <ListRow
          key={childId}
          title={`Keep ${childName}’s portfolio`}
          subtitle={`Download it before ${formatDate(getCalendarDate(new Date(expiresAt), timeZone))}`}
          icon={BookHeart}
          tone="green"
          onPress={() => navigator.open('Portfolio', { childId })}
        />
      ))}
    </RowGroup>
  );
}
