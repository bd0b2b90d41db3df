import type { RouteName, RouteOutput } from '@childcare/core/api/routes.ts';
import type { EditableDocument } from '@childcare/core/documents/editableDocument.ts';
import type { UserScope } from '../../app/userScope';
import type { WriteDefinition } from '../../sync/writeDefinition';
import { cancelQueuedPublish } from './cancelQueuedPublish';
import { getCachedDocument, replaceCachedDraft, setCachedDocument } from './documentCache';
import { acknowledgedVersionCollection } from './documentCollections';
import { getDocumentEntityKey } from './documentEntries';
import { createLocalDocument, getSavedEdit } from './workingDocument';

interface VersionedInput {
  docId: string;
  expectedVersion: number;
}

export const DOCUMENT_ROUTE_NAMES: RouteName[] = [
  'getEditableDocument',
  'listOwnDrafts',
  'listReviewQueue',
  'getDocument',
  'listDocuments',
];

function getEntityKey({ docId }: { docId: string }): string {
  return getDocumentEntityKey(docId);
}

/** A write queued behind this device's own save builds on that save's version. */
function takeAcknowledgedVersion<Input extends VersionedInput>(input: Input, scope: UserScope): Input {
  const acknowledgedVersion = scope.getCollection(acknowledgedVersionCollection).store.getState()[input.docId] ?? 0;
  return { ...input, expectedVersion: Math.max(input.expectedVersion, acknowledgedVersion) };
}

async function storeAcknowledgement(
  scope: UserScope,
  docId: string,
  state: RouteOutput<'saveDocument'>,
  document: EditableDocument | undefined,
): Promise<void> {
  await scope.getCollection(acknowledgedVersionCollection).put(docId, state.version);
  if (document) {
    await setCachedDocument(scope, { ...document, ...state });
  }
}

function storeStatusChange(
  { docId }: VersionedInput,
  state: RouteOutput<'submitDocument'>,
  scope: UserScope,
): Promise<void> {
  const document = getCachedDocument(scope, docId);
  return storeAcknowledgement(scope, docId, state, document && { ...document, returnNote: null });
}

function reportRefusal(message: string, scope: UserScope): void {
  scope.device.feedback.showToast(message, 'error');
  void scope.invalidateRoutes(['getEditableDocument']);
}

export const saveDocumentWrite: WriteDefinition<'saveDocument'> = {
  routeName: 'saveDocument',
  getEntityKey,
  coalesces: true,
  invalidates: DOCUMENT_ROUTE_NAMES,
  prepareInput: takeAcknowledgedVersion,
  onAcknowledged(input, state, scope) {
    const edit = getSavedEdit(input);
    const document =
      getCachedDocument(scope, input.docId) ?? createLocalDocument(input.docId, scope.userId, edit.content);
    return storeAcknowledgement(scope, input.docId, state, { ...document, content: edit.content });
  },
  onFailed: ({ errorCode }, scope) =>
    reportRefusal(
      errorCode === 'document_version_conflict' ? 'A document has two versions' : 'A document couldn’t be saved',
      scope,
    ),
};

export const submitDocumentWrite: WriteDefinition<'submitDocument'> = {
  routeName: 'submitDocument',
  getEntityKey,
  invalidates: [...DOCUMENT_ROUTE_NAMES, 'listFrameworks'],
  prepareInput: takeAcknowledgedVersion,
  onAcknowledged: storeStatusChange,
  onFailed: (_entry, scope) => reportRefusal('A document couldn’t be submitted', scope),
};

export const publishDocumentWrite: WriteDefinition<'publishDocument'> = {
  routeName: 'publishDocument',
  getEntityKey,
  invalidates: [...DOCUMENT_ROUTE_NAMES, 'listFrameworks'],
  prepareInput: takeAcknowledgedVersion,
  onAcknowledged: storeStatusChange,
  onFailed: (entry, scope) =>
    entry.errorCode === 'uploads_incomplete'
      ? cancelQueuedPublish(entry, scope)
      : reportRefusal('A document couldn’t be published', scope),
};

export const deleteDraftWrite: WriteDefinition<'deleteDraft'> = {
  routeName: 'deleteDraft',
  getEntityKey,
  invalidates: ['listOwnDrafts', 'listDocuments'],
  onAcknowledged: ({ docId }, _output, scope) => replaceCachedDraft(scope, docId, undefined),
  // A draft that the server does not have needs no deleting.
  onFailed: (entry, scope) => (entry.errorCode === 'not_found' ? scope.outbox.removeEntry(entry) : undefined),
};

export const documentWrites = [saveDocumentWrite, submitDocumentWrite, publishDocumentWrite, deleteDraftWrite];
