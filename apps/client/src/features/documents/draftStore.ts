import type { DocumentContent } from '@childcare/core/documents/documentContent.ts';
import type { UserScope } from '../../app/userScope';
import { isUnsent } from '../../sync/outboxEntry';
import { getLocalFileKey, localFileCollection } from '../media/localFiles';
import { discardUploads, getMediaEntityKey, queueUploads } from '../media/mediaUploads';
import { getCachedDocument } from './documentCache';
import {
  acknowledgedVersionCollection,
  cancelledPublishCollection,
  heldEditCollection,
  type DocumentEdit,
} from './documentCollections';
import { listDocumentEntries } from './documentEntries';
import { deleteDraftWrite, publishDocumentWrite, saveDocumentWrite, submitDocumentWrite } from './documentWrites';
import { createWorkingDocument, type WorkingDocument } from './workingDocument';

export function getDisplayTitle({ title }: Pick<DocumentContent, 'title'>): string {
  return title.trim() || 'Untitled';
}

export function getWorkingDocument(scope: UserScope, docId: string): WorkingDocument | undefined {
  return createWorkingDocument({
    docId,
    userId: scope.userId,
    serverDocument: getCachedDocument(scope, docId),
    entries: listDocumentEntries(scope, docId),
    heldEdit: scope.getCollection(heldEditCollection).store.getState()[docId],
  });
}

function listMediaIds(content: DocumentContent | undefined): string[] {
  return content?.media.map((item) => item.id) ?? [];
}

/** Runs `change`, then drops the local files of the media that it removed from the document. */
async function changeDocument(scope: UserScope, docId: string, change: () => Promise<void>): Promise<void> {
  const previousMediaIds = listMediaIds(getWorkingDocument(scope, docId)?.content);
  await change();
  const mediaIds = listMediaIds(getWorkingDocument(scope, docId)?.content);
  await discardUploads(
    scope,
    previousMediaIds.filter((id) => !mediaIds.includes(id)),
  );
}

/**
 * The author's new write supersedes a refused one and those behind it. A refused save stays for the next save to
 * replace, so that the uploads behind it keep waiting for their rows.
 */
async function removeBlockedEntries(
  scope: UserScope,
  docId: string,
  { keepsFirstSave }: { keepsFirstSave: boolean },
): Promise<void> {
  const entries = listDocumentEntries(scope, docId).filter(isUnsent);
  if (entries[0]?.status !== 'failed') {
    return;
  }
  const keptEntry = keepsFirstSave ? entries.find((entry) => entry.routeName === 'saveDocument') : undefined;
  for (const entry of entries.filter((candidate) => candidate !== keptEntry).reverse()) {
    await scope.outbox.removeEntry(entry);
  }
}

/** Stores an edit on the device without sending it. */
export function holdEdit(scope: UserScope, docId: string, edit: DocumentEdit): Promise<void> {
  return changeDocument(scope, docId, () => scope.getCollection(heldEditCollection).put(docId, edit));
}

/** Drops a held edit and refused writes, which leaves the server's version. */
export function discardEdit(scope: UserScope, docId: string): Promise<void> {
  return changeDocument(scope, docId, async () => {
    await scope.getCollection(heldEditCollection).remove(docId);
    await removeBlockedEntries(scope, docId, { keepsFirstSave: false });
  });
}

export function queueSave(scope: UserScope, docId: string, { content, expectedVersion }: DocumentEdit): Promise<void> {
  return changeDocument(scope, docId, async () => {
    if (listDocumentEntries(scope, docId).some((entry) => entry.status === 'failed')) {
      // The entries to be removed can hold the only stored copy of the text.
      await scope.getCollection(heldEditCollection).put(docId, { content, expectedVersion });
      await removeBlockedEntries(scope, docId, { keepsFirstSave: true });
    }
    const label = `Save “${getDisplayTitle(content)}”`;
    await scope.outbox.enqueue(scope.userId, saveDocumentWrite, { ...content, docId, expectedVersion }, { label });
    await scope.getCollection(heldEditCollection).remove(docId);
    await queueUploads(scope, docId, content.media);
  });
}

/** Saves a draft that was deleted on another device as new. Its uploaded files went with it, so only local ones remain. */
export async function recreateDraft(scope: UserScope, { id, content }: WorkingDocument): Promise<void> {
  const localFiles = scope.getCollection(localFileCollection).store.getState();
  const media = content.media.filter((item) => getLocalFileKey('uploadMedia', item.id) in localFiles);
  await scope.getCollection(acknowledgedVersionCollection).remove(id);
  await queueSave(scope, id, { content: { ...content, media }, expectedVersion: 0 });
}

/** Submit and Publish act on what the author sees, so a held edit or a refused save is queued first. */
async function prepareStatusChange(scope: UserScope, document: WorkingDocument): Promise<void> {
  const { id, content, version, hasHeldEdit } = document;
  const hasUnsentSave = listDocumentEntries(scope, id).some(
    (entry) => entry.routeName === 'saveDocument' && isUnsent(entry),
  );
  if (hasHeldEdit || (document.failedEntry && hasUnsentSave)) {
    await queueSave(scope, id, { content, expectedVersion: version });
  } else {
    await removeBlockedEntries(scope, id, { keepsFirstSave: true });
  }
  await scope.getCollection(cancelledPublishCollection).remove(id);
}

export async function queueSubmit(scope: UserScope, document: WorkingDocument): Promise<void> {
  await prepareStatusChange(scope, document);
  const input = { docId: document.id, expectedVersion: document.version };
  await scope.outbox.enqueue(scope.userId, submitDocumentWrite, input, {
    label: `Submit “${getDisplayTitle(document.content)}”`,
  });
}

export async function queuePublish(scope: UserScope, document: WorkingDocument): Promise<void> {
  await prepareStatusChange(scope, document);
  const input = { docId: document.id, expectedVersion: document.version };
  await scope.outbox.enqueue(scope.userId, publishDocumentWrite, input, {
    label: `Publish “${getDisplayTitle(document.content)}”`,
    prerequisiteKeys: listMediaIds(document.content).map(getMediaEntityKey),
  });
}

export async function queueDeleteDraft(scope: UserScope, { id, content }: WorkingDocument): Promise<void> {
  await discardUploads(scope, listMediaIds(content));
  await discardEdit(scope, id);
  await scope.getCollection(cancelledPublishCollection).remove(id);
  await scope.outbox.enqueue(
    scope.userId,
    deleteDraftWrite,
    { docId: id },
    { label: `Delete “${getDisplayTitle(content)}”` },
  );
}
