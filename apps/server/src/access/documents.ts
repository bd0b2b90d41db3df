import type { DocumentStatus } from '@childcare/core/documents/document.ts';
import { sql, type SqlBool } from 'kysely';
import type { ActorContext } from '../http/handler.ts';
import type { Viewer } from './actor.ts';
import { isAnyOf, requireVisibleRow, type Predicate } from './predicate.ts';

export interface VisibleDocument {
  id: string;
  roomId: string | null;
  authorId: string;
  status: DocumentStatus;
  version: number;
}

function isTaggedWith(childPredicate: Predicate): Predicate {
  return sql<SqlBool>`exists (
    select from document_child join child on child.id = document_child.child_id
    where document_child.doc_id = document.id and not child.archived and ${childPredicate}
  )`;
}

export function isDocumentVisible(viewer: Viewer): Predicate {
  switch (viewer.role) {
    case 'admin':
      return sql<SqlBool>`document.org_id = ${viewer.orgId}`;
    case 'educator':
      return sql<SqlBool>`(
        (document.room_id is not null and ${isAnyOf('document.roomId', viewer.roomIds)})
        or (document.room_id is null and document.author_id = ${viewer.userId})
        or (document.status = 'published' and ${isTaggedWith(isAnyOf('child.roomId', viewer.roomIds))})
      )`;
    case 'parent':
      return sql<SqlBool>`(
        document.status = 'published' and not document.staff_only
        and ${isTaggedWith(isAnyOf('child.id', viewer.childIds))}
      )`;
  }
}

export async function requireDocument({ database, actor }: ActorContext, docId: string): Promise<VisibleDocument> {
  const document = await database
    .selectFrom('document')
    .select(['id', 'roomId', 'authorId', 'status', 'version'])
    .select((eb) => eb.parens(isDocumentVisible(actor)).as('isVisible'))
    .where('id', '=', docId)
    .where('orgId', '=', actor.orgId)
    .executeTakeFirst();
  return requireVisibleRow('docId', docId, document);
}
