import { formatTime } from '@childcare/core/dates/formatDate.ts';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { getTimeZone } from '../rooms/serviceDetails';

export function SessionsScreen(): ReactElement {
  const timeZone = getTimeZone(useProfile());
  const query = useRouteQuery('listSessions', {});
  const revokeSession = useRouteMutation('revokeSession', {
    invalidates: ['listSessions'],
    successMessage: 'Device signed out',
  });
  const [selectedSessionId, setSelectedSessionId] = useState<string>();
  const selectedSession = query.data?.sessions.find(({ id }) => id === selectedSessionId);

  return (
    <Screen title="Signed-in devices" onRefresh={query.refetch}>
      <QueryBoundary query={query} subject="your devices">
        {({ sessions }) => (
          <RowGroup>
            {sessions.map(({ id, deviceName, lastUsedAt, isCurrent }) => (
              <ListRow
                key={id}
                title={deviceName}
                subtitle={`Last used ${formatTime(lastUsedAt, timeZone, 'd MMMM, h:mm aaa')}`}
                icon={MonitorSmartphone}
                tone="blue"
                trailing={
                  isCurrent ? (
                    <Badge label="This device" tone="green" />
                  ) : (
                    <Button
                      label="Sign out"
                      aria-label={`Sign out ${deviceName}`}
                      variant="danger"
                      isCompact
                      onPress={() => setSelectedSessionId(id)}
                    />
                  )
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
      {selectedSession && (
        <ConfirmSheet
          title={`Sign out ${selectedSession.deviceName}?`}
          message="Any unsent work stays on that device until you sign in there again."
          confirmLabel="Sign it out"
          isDestructive
          isLoading={revokeSession.isPending}
          onConfirm={() => revokeSession.mutate({ sessionId: selectedSession.id })}
          onClose={() => setSelectedSessionId(undefined)}
        />
      )}
    </Screen>
  );
}
