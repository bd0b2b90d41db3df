import type { RouteOutput } from '@childcare/core/api/routes.ts';
import type { EditableDocument } from '@childcare/core/documents/editableDocument.ts';
import type { UserScope } from '../../app/userScope';
import { selectLatestCopy } from './workingDocument';

type OwnDrafts = RouteOutput<'listOwnDrafts'>;

const OWN_DRAFTS_KEY = ['listOwnDrafts', {}];

function getDocumentKey(docId: string): unknown[] {
  return ['getEditableDocument', { docId }];
}

export function getCachedDocument({ queryClient }: UserScope, docId: string): EditableDocument | undefined {
  return selectLatestCopy(
    queryClient.getQueryData<EditableDocument>(getDocumentKey(docId)),
    queryClient.getQueryData<OwnDrafts>(OWN_DRAFTS_KEY)?.latestDrafts.find((draft) => draft.id === docId),
  );
}

/** Puts `draft` first among the cached drafts, or removes `docId` from them if `draft` is undefined. */
export function replaceCachedDraft(
  { queryClient }: UserScope,
  docId: string,
  draft: EditableDocument | undefined,
): void {
  queryClient.setQueryData<OwnDrafts>(
    OWN_DRAFTS_KEY,
    ({ draftCount, latestDrafts } = { draftCount: 0, latestDrafts: [] }) => {
      const nextDrafts = [...(draft ? [draft] : []), ...latestDrafts.filter(({ id }) => id !== docId)];
      return { draftCount: draftCount + nextDrafts.length - latestDrafts.length, latestDrafts: nextDrafts };
    },
  );
}

/** Stores the result of an acknowledged write, so that the device is right even if the refetch fails. */
export async function setCachedDocument(scope: UserScope, document: EditableDocument): Promise<void> {
  const queryKey = getDocumentKey(document.id);
  // A response that is already on its way predates the write.
  await Promise.all([
    scope.queryClient.cancelQueries({ queryKey }),
    scope.queryClient.cancelQueries({ queryKey: OWN_DRAFTS_KEY }),
  ]);
  scope.queryClient.setQueryData(queryKey, document);
  const isOwnDraft = document.status === 'draft' && document.authorId === scope.userId;
  replaceCachedDraft(scope, document.id, isOwnDraft ? document : undefined);
}
