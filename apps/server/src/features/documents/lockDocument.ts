import type { StoredDocumentType } from '@childcare/core/documents/document.ts';
import {
  isActionPermitted,
  isActionValidForStatus,
  type DocumentAction,
  type DocumentState,
} from '@childcare/core/documents/documentActions.ts';
import type { CheckedContent, PublishErrors } from '@childcare/core/documents/publishCheck.ts';
import type { Actor } from '../../access/actor.ts';
import { isDocumentVisible } from '../../access/documents.ts';
import { requireVisibleRow } from '../../access/predicate.ts';
import { ConflictError, ForbiddenError, InvalidInputError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';

export interface LockedDocument extends DocumentState, CheckedContent {
  id: string;
  type: StoredDocumentType;
  version: number;
  publishedAt: Date | null;
}

/** Reads a document that the caller can see, and makes other writers wait until the transaction ends. */
export async function lockDocument({ database, actor }: ActorContext, docId: string): Promise<LockedDocument> {
  const row = await database
    .selectFrom('document')
    .select(['id', 'type', 'status', 'version', 'authorId', 'roomId', 'staffOnly', 'title', 'body', 'publishedAt'])
    .select((eb) => eb.parens(isDocumentVisible(actor)).as('isVisible'))
    .where('id', '=', docId)
    .where('orgId', '=', actor.orgId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const document = requireVisibleRow('docId', docId, row);
  // A separate statement sees the tags of a writer that the lock waited for; a subquery would not.
  const tags = await database.selectFrom('documentChild').select('childId').where('docId', '=', docId).execute();
  return { ...document, childIds: tags.map((tag) => tag.childId) };
}

export function requireVersion(document: LockedDocument, expectedVersion: number): void {
  if (document.version !== expectedVersion) {
    throw new ConflictError(
      'document_version_conflict',
      `expectedVersion ${expectedVersion} does not match stored version ${document.version}`,
    );
  }
}

export function requireAction(action: DocumentAction, actor: Actor, document: LockedDocument): void {
  if (document.type === 'parent_input' || !isActionPermitted(action, actor, document)) {
    throw new ForbiddenError(`the caller may not ${action} docId ${document.id}`);
  }
  if (!isActionValidForStatus(action, document)) {
    throw new ConflictError('document_status_conflict', `action ${action} is not valid for status ${document.status}`);
  }
}

export function requireNoPublishErrors(errors: PublishErrors): void {
  const fieldNames = Object.keys(errors);
  if (fieldNames.length > 0) {
    throw new InvalidInputError('publish_check_failed', `empty fields: ${fieldNames.join(', ')}`, errors);
  }
}
