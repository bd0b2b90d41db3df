import type { EditableDocument, TaggedChild } from '@childcare/core/documents/editableDocument.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import { useQueries } from '@tanstack/react-query';
import { getRouteQueryOptions } from '../../api/useRouteQuery';
import { useProfile, useUserScope } from '../../app/contexts';

/** By name: the children of the document, of its room, and of the other rooms that this device has loaded. */
export function useKnownChildren({ content, children }: EditableDocument): TaggedChild[] {
  const scope = useUserScope();
  const roomChildren = useQueries({
    queries: useProfile().rooms.map((room) => ({
      ...getRouteQueryOptions(scope, 'listRoomChildren', { roomId: room.id }),
      enabled: room.id === content.roomId,
    })),
    combine: (results) => results.flatMap((result) => result.data?.children ?? []),
  });
  const childrenById = new Map([...children, ...roomChildren].map((child) => [child.id, child]));
  return [...childrenById.values()].sort((first, second) => getFullName(first).localeCompare(getFullName(second)));
}
