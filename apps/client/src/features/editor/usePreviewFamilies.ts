import type { DocumentContent } from '@childcare/core/documents/documentContent.ts';
import type { TaggedChild } from '@childcare/core/documents/editableDocument.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import { selectNameCandidates, type NameCandidate } from '@childcare/core/privacy/nameCandidates.ts';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';

export interface PreviewFamily {
  /** "Mia’s family" */
  name: string;
  /** All of the family's children, tagged or not. */
  childIds: string[];
  taggedChildren: TaggedChild[];
}

interface PreviewFamilies {
  families: PreviewFamily[];
  candidates: NameCandidate[];
  /** False while this device lacks the service's names. The server hides them all the same. */
  hasAllNames: boolean;
}

export function usePreviewFamilies(
  { roomId: documentRoomId, childIds, media }: DocumentContent,
  knownChildren: TaggedChild[],
): PreviewFamilies {
  const { rooms } = useProfile();
  const roomId = documentRoomId ?? rooms[0]?.id ?? '';
  const serviceChildren = useRouteQuery('listNameCandidates', { roomId }, { enabled: roomId !== '' }).data?.children;
  const siblingGroups = useRouteQuery('listSiblingGroups', { roomId }, { enabled: roomId !== '' }).data?.groups ?? [];
  const taggedChildren = knownChildren.filter((child) => childIds.includes(child.id));

  const groups = new Set(
    taggedChildren.flatMap((child) => {
      const ownGroups = siblingGroups.filter((group) => group.includes(child.id));
      return ownGroups.length > 0 ? ownGroups : [[child.id]];
    }),
  );
  const families = [...groups].map((group) => {
    const children = taggedChildren.filter((child) => group.includes(child.id));
    return { name: `${children.map(getShortName).join(' and ')}’s family`, childIds: group, taggedChildren: children };
  });
  const candidates = serviceChildren
    ? selectNameCandidates(serviceChildren, [...childIds, ...media.flatMap((item) => item.childIds)])
    : knownChildren.map((child) => ({ ...child, ambiguousNames: [] }));
  return { families, candidates, hasAllNames: serviceChildren !== undefined };
}
