import type { RouteInput } from '@childcare/core/api/routes.ts';
import type { DocumentStatus } from '@childcare/core/documents/document.ts';
import type { DocumentContent } from '@childcare/core/documents/documentContent.ts';
import type { EditableDocument } from '@childcare/core/documents/editableDocument.ts';
import { isUnsent, type OutboxEntry } from '../../sync/outboxEntry';
import type { DocumentEdit } from './documentCollections';
import { isEntryOf } from './documentEntries';

/** A document with this device's unsent work applied. `version` is the one that `content` started from. */
export interface WorkingDocument extends EditableDocument {
  /** A new document that has no change yet, and is stored nowhere. */
  isBlank: boolean;
  hasHeldEdit: boolean;
  hasUnsentWrites: boolean;
  /** The write that the server refused. It holds back the later ones. */
  failedEntry: OutboxEntry | undefined;
  isRetrying: boolean;
  hasConflict: boolean;
  /** The `expectedVersion` of a save that was refused with a version conflict. */
  conflictingVersion: number | undefined;
  isDeleted: boolean;
}

export function getSavedEdit({ docId: _docId, expectedVersion, ...content }: RouteInput<'saveDocument'>): DocumentEdit {
  return { content, expectedVersion };
}

/** Stands in for a document that the server does not have yet. */
export function createLocalDocument(id: string, authorId: string, content: DocumentContent): EditableDocument {
  return {
    id,
    status: 'draft',
    version: 0,
    authorId,
    returnNote: null,
    updatedAt: '',
    content,
    children: [],
    links: [],
    uploadedMedia: [],
  };
}

export function createBlankDocument(id: string, authorId: string, content: DocumentContent): WorkingDocument {
  return {
    ...createLocalDocument(id, authorId, content),
    isBlank: true,
    hasHeldEdit: false,
    hasUnsentWrites: false,
    failedEntry: undefined,
    isRetrying: false,
    hasConflict: false,
    conflictingVersion: undefined,
    isDeleted: false,
  };
}

/** Of two cached copies, the later one. Submit and Return change `updatedAt` but not `version`. */
export function selectLatestCopy(
  first: EditableDocument | undefined,
  second: EditableDocument | undefined,
): EditableDocument | undefined {
  if (!first || !second) {
    return first ?? second;
  }
  const isSecondLater =
    second.version === first.version ? second.updatedAt > first.updatedAt : second.version > first.version;
  return isSecondLater ? second : first;
}

function getQueuedStatus(entries: OutboxEntry[]): DocumentStatus | undefined {
  if (entries.some((entry) => entry.routeName === 'publishDocument')) {
    return 'published';
  }
  return entries.some((entry) => entry.routeName === 'submitDocument') ? 'submitted' : undefined;
}

interface WorkingDocumentSources {
  docId: string;
  userId: string;
  serverDocument: EditableDocument | undefined;
  /** The document's outbox entries, in order. */
  entries: OutboxEntry[];
  heldEdit: DocumentEdit | undefined;
}

export function createWorkingDocument(sources: WorkingDocumentSources): WorkingDocument | undefined {
  const { docId, userId, serverDocument, entries, heldEdit } = sources;
  const saves = entries.filter((entry) => isEntryOf(entry, 'saveDocument'));
  const lastSave = saves.at(-1);
  const edit = heldEdit ?? (lastSave && getSavedEdit(lastSave.input));
  const document = serverDocument ?? (edit && createLocalDocument(docId, userId, edit.content));
  if (!document) {
    return undefined;
  }

  const failedEntry = entries.find((entry) => entry.status === 'failed');
  const conflictingVersion = saves.find((entry) => entry.errorCode === 'document_version_conflict')?.input
    .expectedVersion;
  const version = edit?.expectedVersion ?? document.version;
  return {
    ...document,
    content: edit?.content ?? document.content,
    version,
    status: (failedEntry ? undefined : getQueuedStatus(entries)) ?? document.status,
    updatedAt: lastSave?.createdAt ?? document.updatedAt,
    isBlank: false,
    hasHeldEdit: heldEdit !== undefined,
    hasUnsentWrites: entries.some(isUnsent),
    failedEntry,
    isRetrying: entries.some((entry) => entry.status === 'pending' && entry.errorCode !== null),
    conflictingVersion,
    // The author's choice moves the edit on to the server's version.
    hasConflict: conflictingVersion !== undefined && version <= conflictingVersion,
    isDeleted: entries.some((entry) => entry.routeName === 'deleteDraft' && entry.status !== 'failed'),
  };
}
