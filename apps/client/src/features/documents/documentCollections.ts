import type { DocumentContent } from '@childcare/core/documents/documentContent.ts';
import type { UserCollectionDefinition } from '../../storage/userCollection';

/** Content, and the server version that its author started from (0 for a new draft). */
export interface DocumentEdit {
  content: DocumentContent;
  expectedVersion: number;
}

/** By docId: edits that are not in the outbox, because they await "Save changes", a conflict choice or a correction. */
export const heldEditCollection: UserCollectionDefinition<DocumentEdit> = {
  name: 'heldDocumentEdits',
  isUnsentWork: true,
};

/** By docId: the version that this user's last write from this device produced. */
export const acknowledgedVersionCollection: UserCollectionDefinition<number> = {
  name: 'acknowledgedDocumentVersions',
  isUnsentWork: true,
};

/** By docId: documents whose queued Publish a failed upload cancelled. */
export const cancelledPublishCollection: UserCollectionDefinition<true> = {
  name: 'cancelledPublishes',
  isUnsentWork: true,
};

export const documentCollections = [heldEditCollection, acknowledgedVersionCollection, cancelledPublishCollection];
