import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatDate } from '@childcare/core/dates/formatDate.ts';
import type { Portfolio } from '@childcare/core/portfolio/portfolio.ts';
import { useQuery } from '@tanstack/react-query';
import BookHeart from 'lucide-react-native/icons/book-heart';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { getRouteQueryOptions } from '../../api/useRouteQuery';
import { useUserScope } from '../../app/contexts';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToday } from '../reading/useToday';
import { PortfolioForm } from './PortfolioForm';
import { VolumeCard } from './VolumeCard';

const POLL_INTERVAL_MS = 1000;

function PortfolioStatus({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { status, progressPercent, volumes, expiresAt } = portfolio;
  const { timeZone } = useToday();
  if (status === 'failed') {
    return <Banner icon={CircleAlert} tone="red" message="We couldn’t finish that portfolio. Try making it again." />;
  }
  if (status === 'running') {
    return (
      <Card style={{ gap: 12 }}>
        <Text variant="heading">Putting it together…</Text>
        <ProgressBar label="Portfolio" fraction={progressPercent / 100} />
        <Text variant="caption" color="textSecondary">
          This can take a few minutes. You can leave and come back.
        </Text>
      </Card>
    );
  }
  return (
    <>
      {volumes.map((volume, index) => (
        <VolumeCard
          key={volume.id}
          volume={volume}
          title={volumes.length > 1 ? `Volume ${index + 1} of ${volumes.length}` : 'Ready to download'}
        />
      ))}
      <Text variant="caption" color="textSecondary">
        We delete our copy on {formatDate(getCalendarDate(new Date(expiresAt), timeZone))}. What you download is yours
        to keep.
      </Text>
    </>
  );
}

export function PortfolioScreen({ childId }: { childId: string }): ReactElement {
  const query = useQuery({
    ...getRouteQueryOptions(useUserScope(), 'getPortfolio', { childId }),
    refetchInterval: ({ state }) => state.data?.portfolio?.status === 'running' && POLL_INTERVAL_MS,
  });
  return (
    <Screen title={query.data ? `${query.data.childName}’s portfolio` : 'Portfolio'} onRefresh={query.refetch}>
      <QueryBoundary query={query} subject="this portfolio">
        {({ childName, firstStoryDate, portfolio }) =>
          firstStoryDate === null ? (
            <EmptyState
              icon={BookHeart}
              title="Nothing to print yet"
              message={`A portfolio is made from the stories shared with ${childName}’s family.`}
            />
          ) : (
            <>
              {portfolio && <PortfolioStatus portfolio={portfolio} />}
              {portfolio?.status !== 'running' && (
                <PortfolioForm
                  childId={childId}
                  childName={childName}
                  firstStoryDate={firstStoryDate}
                  replacesEarlier={portfolio?.status === 'done'}
                />
              )}
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
