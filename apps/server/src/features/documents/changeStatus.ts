import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import type { DocumentStatus } from '@childcare/core/documents/document.ts';
import { getPublishErrors, getSubmitErrors } from '@childcare/core/documents/publishCheck.ts';
import { ConflictError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import {
  notifyDocumentPublished,
  notifyDocumentReturned,
  notifyDocumentSubmitted,
} from '../notifications/documentNotifications.ts';
import { indexDocument } from '../privacy/indexDocument.ts';
import { lockDocument, requireAction, requireNoPublishErrors, requireVersion } from './lockDocument.ts';

type ChangedState = RouteOutput<'publishDocument'>;

interface StatusChange {
  status: DocumentStatus;
  returnNote?: string | null;
  version?: number;
  updatedAt?: Date;
  publishedAt?: Date;
}

async function updateStatus(context: ActorContext, docId: string, change: StatusChange): Promise<ChangedState> {
  const { database } = context;
  const { version, status, publishedAt } = await database
    .updateTable('document')
    .set(change)
    .where('id', '=', docId)
    .returning(['version', 'status', 'publishedAt'])
    .executeTakeFirstOrThrow();
  await database
    .updateTable('documentChild')
    .set({ publishedAt: status === 'published' ? publishedAt : null })
    .where('docId', '=', docId)
    .execute();
  await indexDocument(context, docId);
  return { version, status };
}

async function requireCompleteUploads({ database }: ActorContext, docId: string): Promise<void> {
  const incompleteItem = await database
    .selectFrom('media')
    .select(['id', 'uploadState'])
    .where('docId', '=', docId)
    .where('uploadState', '<>', 'done')
    .executeTakeFirst();
  if (incompleteItem) {
    const { id, uploadState } = incompleteItem;
    throw new ConflictError('uploads_incomplete', `mediaId ${id} has uploadState ${uploadState}`);
  }
}

export async function submitDocument(
  context: ActorContext,
  { docId, expectedVersion }: RouteInput<'submitDocument'>,
): Promise<ChangedState> {
  const document = await lockDocument(context, docId);
  requireAction('submit', context.actor, document);
  requireVersion(document, expectedVersion);
  requireNoPublishErrors(getSubmitErrors(document));
  await notifyDocumentSubmitted(context, docId);
  return updateStatus(context, docId, { status: 'submitted', returnNote: null, updatedAt: context.now });
}

export async function publishDocument(
  context: ActorContext,
  { docId, expectedVersion }: RouteInput<'publishDocument'>,
): Promise<ChangedState> {
  const document = await lockDocument(context, docId);
  requireAction('publish', context.actor, document);
  requireVersion(document, expectedVersion);
  requireNoPublishErrors(getPublishErrors(document));
  await requireCompleteUploads(context, docId);
  await recordAuditEvent(context, 'document.published', docId);
  const state = await updateStatus(context, docId, {
    status: 'published',
    returnNote: null,
    // A late autosave from another device then conflicts, instead of changing what families read.
    version: document.version + 1,
    updatedAt: context.now,
    publishedAt: context.now,
  });
  await notifyDocumentPublished(context, docId);
  return state;
}

export async function returnDocument(
  context: ActorContext,
  { docId, note }: RouteInput<'returnDocument'>,
): Promise<ChangedState> {
  requireAction('return', context.actor, await lockDocument(context, docId));
  await notifyDocumentReturned(context, docId);
  return updateStatus(context, docId, { status: 'draft', returnNote: note, updatedAt: context.now });
}

export async function archiveDocument(
  context: ActorContext,
  { docId }: RouteInput<'archiveDocument'>,
): Promise<ChangedState> {
  requireAction('archive', context.actor, await lockDocument(context, docId));
  await recordAuditEvent(context, 'document.archived', docId);
  return updateStatus(context, docId, { status: 'archived' });
}

export async function restoreDocument(
  context: ActorContext,
  { docId }: RouteInput<'restoreDocument'>,
): Promise<ChangedState> {
  const document = await lockDocument(context, docId);
  requireAction('restore', context.actor, document);
  await recordAuditEvent(context, 'document.restored', docId);
  return updateStatus(context, docId, { status: document.publishedAt === null ? 'submitted' : 'published' });
}
