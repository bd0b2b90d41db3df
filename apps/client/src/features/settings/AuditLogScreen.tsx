import { formatTime } from '@childcare/core/dates/formatDate.ts';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { PagedList } from '../../api/PagedList';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { Avatar } from '../../ui/Avatar';
import { GroupedRow } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { getTimeZone } from '../rooms/serviceDetails';

/** "Guardian linked" from `guardian.linked`. */
function formatAction(action: string): string {
  return action.replace(/[._]/g, ' ').replace(/^./, (letter) => letter.toUpperCase());
}

export function AuditLogScreen(): ReactElement {
  const timeZone = getTimeZone(useProfile());
  const query = usePagedRouteQuery('listAuditEvents', {});
  const events = query.data ?? [];
  return (
    <Screen title="Audit log" isScrollable={false}>
      <PagedList
        query={query}
        subject="the audit log"
        data={events}
        keyExtractor={(event) => event.id}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title="Nothing recorded yet"
            message="Exports, deletions and changes of access are listed here."
          />
        }
        renderItem={({ item: { action, targetName, actorName, createdAt }, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === events.length - 1}>
            <ListRow
              title={[formatAction(action), targetName].filter(Boolean).join(': ')}
              subtitle={`${actorName} · ${formatTime(createdAt, timeZone, 'd MMM yyyy, h:mm aaa')}`}
              leading={<Avatar name={actorName} />}
            />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}
