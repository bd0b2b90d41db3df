import type { RouteInput, RouteName } from '@childcare/core/api/routes.ts';
import type { FollowUp, FollowUpInput } from '@childcare/core/planning/followUp.ts';
import type { DocumentView } from '@childcare/core/reading/documentView.ts';
import type { UserScope } from '../../app/userScope';
import type { WriteDefinition } from '../../sync/writeDefinition';

const LIST_ROUTE_NAMES: RouteName[] = ['getProgram', 'listDocumentFollowUps'];

function getEntityKey({ followUpId }: { followUpId: string }): string {
  return `followUp:${followUpId}`;
}

export function applySave(followUps: FollowUp[], input: FollowUpInput, { queryClient }: UserScope): FollowUp[] {
  if (followUps.some(({ followUpId }) => followUpId === input.followUpId)) {
    return followUps.map((item) => (item.followUpId === input.followUpId ? { ...item, ...input } : item));
  }
  const source = queryClient.getQueryData<DocumentView>(['getDocument', { docId: input.sourceDocId }]);
  return [...followUps, { ...input, sourceTitle: source?.title ?? null, docIds: [] }];
}

export function applyLink(
  followUps: FollowUp[],
  { followUpId, docId }: RouteInput<'linkFollowUpDocument'>,
): FollowUp[] {
  return followUps.map((item) =>
    item.followUpId === followUpId ? { ...item, docIds: [...new Set([...item.docIds, docId])] } : item,
  );
}

export function applyDelete(followUps: FollowUp[], { followUpId }: RouteInput<'deleteFollowUp'>): FollowUp[] {
  return followUps.filter((item) => item.followUpId !== followUpId);
}

/** Changes every cached list; each reader keeps only the follow-ups of its own week or document. */
function updateCachedLists({ queryClient }: UserScope, update: (followUps: FollowUp[]) => FollowUp[]): void {
  for (const routeName of LIST_ROUTE_NAMES) {
    queryClient.setQueriesData<{ followUps: FollowUp[] }>(
      { queryKey: [routeName] },
      (data) => data && { followUps: update(data.followUps) },
    );
  }
}

export const saveFollowUpWrite: WriteDefinition<'saveFollowUp'> = {
  routeName: 'saveFollowUp',
  getEntityKey,
  coalesces: true,
  invalidates: LIST_ROUTE_NAMES,
  onAcknowledged: (input, _, scope) => updateCachedLists(scope, (followUps) => applySave(followUps, input, scope)),
};

export const linkFollowUpWrite: WriteDefinition<'linkFollowUpDocument'> = {
  routeName: 'linkFollowUpDocument',
  getEntityKey,
  invalidates: LIST_ROUTE_NAMES,
  onAcknowledged: (input, _, scope) => updateCachedLists(scope, (followUps) => applyLink(followUps, input)),
};

export const deleteFollowUpWrite: WriteDefinition<'deleteFollowUp'> = {
  routeName: 'deleteFollowUp',
  getEntityKey,
  invalidates: LIST_ROUTE_NAMES,
  onAcknowledged: (input, _, scope) => updateCachedLists(scope, (followUps) => applyDelete(followUps, input)),
};

export const followUpWrites = [saveFollowUpWrite, linkFollowUpWrite, deleteFollowUpWrite];
