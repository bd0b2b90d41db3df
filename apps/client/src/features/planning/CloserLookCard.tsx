import { getShortName } from '@childcare/core/people/child.ts';
import { useQueries } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getRouteQueryOptions } from '../../api/useRouteQuery';
import { useUserScope } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { updateCapture } from '../capture/captureStore';
import { ChildChip } from '../media/ChildChip';
import { useRefetchOnFocus } from '../reading/useRefetchOnFocus';
import { useRoomChildren } from '../rooms/useRoomChildren';
import { useRoomSelection } from '../rooms/useRoomSelection';

/** A prompt, so it renders nothing while it loads, when it fails and when nobody is listed. */
export function CloserLookCard(): ReactElement | null {
  const scope = useUserScope();
  const navigator = useNavigator();
  const roomIds = useRoomSelection().rooms.map((room) => room.id);
  const childIds = useQueries({
    queries: roomIds.map((roomId) => getRouteQueryOptions(scope, 'listUndocumentedChildren', { roomId })),
  }).flatMap((query) => query.data?.childIds ?? []);
  const roomChildren = useRoomChildren(roomIds).data ?? [];
  const children = roomChildren.filter(({ id }) => childIds.includes(id));
  useRefetchOnFocus('listUndocumentedChildren');

  async function openCapture(childId: string): Promise<void> {
    // An unfinished capture keeps its own children.
    await updateCapture(scope, ({ media, note }) => (media.length === 0 && note === '' ? { childIds: [childId] } : {}));
    navigator.open('Capture');
  }

  if (children.length === 0) {
    return null;
  }
  return (
    <Card>
      <Column>
        <Text variant="heading" role="heading" aria-level={2}>
          Worth a closer look
        </Text>
        <Text variant="caption" color="textSecondary">
          Attended, with nothing recorded for two weeks
        </Text>
      </Column>
      <ChipGroup>
        {children.map((child) => (
          <ChildChip
            key={child.id}
            child={child}
            showsFullName={roomChildren.some((other) => other !== child && getShortName(other) === getShortName(child))}
            onPress={() => void openCapture(child.id)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
