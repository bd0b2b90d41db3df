import type { ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Screen } from '../../ui/Screen';
import { Journal } from './Journal';

export function ChildJournalScreen({ childId }: { childId: string }): ReactElement {
  const query = useRouteQuery('getChild', { childId });
  return (
    <Screen title="Journal" isScrollable={query.data === undefined}>
      <QueryBoundary query={query} subject="this journal">
        {({ child }) => <Journal child={child} hasDays />}
      </QueryBoundary>
    </Screen>
  );
}
