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
  isHomePost: boolean;
}

function isTaggedWith(childPredicate: Predicate): Predicate {
  return sql<SqlBool>`exists (
    select from document_child join child on child.id = document_child.child_id
    where document_child.doc_id = document.id and ${childPredicate}
  )`;
}

function isOwnDocumentWithoutRoom(viewer: Viewer): Predicate {
  return sql<SqlBool>`(document.room_id is null and document.author_id = ${viewer.userId})`;
}

/** A published document of another room, about a child who is now in one of the viewer's rooms. */
function isChildHistory(viewer: Viewer): Predicate {
  return sql<SqlBool>`(
    document.status = 'published' and (document.room_id is null or not ${isAnyOf('document.roomId', viewer.roomIds)})
    and ${isTaggedWith(sql<SqlBool>`not child.archived and ${isAnyOf('child.roomId', viewer.roomIds)}`)}
  )`;
}

export function isDocumentVisible(viewer: Viewer): Predicate {
  switch (viewer.role) {
    case 'admin':
      return sql<SqlBool>`document.org_id = ${viewer.orgId}`;
    case 'educator':
      return sql<SqlBool>`(
        (document.room_id is not null and ${isAnyOf('document.roomId', viewer.roomIds)})
        or ${isOwnDocumentWithoutRoom(viewer)} or ${isChildHistory(viewer)}
      )`;
    case 'parent':
      return sql<SqlBool>`(
        document.status = 'published'
        and (not document.staff_only or (document.is_home_post and document.author_id = ${viewer.userId}))
        and ${isTaggedWith(isAnyOf('child.id', viewer.childIds))}
      )`;
  }
}

/** `isDocumentVisible` as a union of conditions that each have an index, so that a list reads one page of each. */
export function listDocumentScopes(viewer: Viewer): Predicate[] {
  if (viewer.role !== 'educator') {
    return [isDocumentVisible(viewer)];
  }
  // The array makes the planner start from the rooms' children; it would otherwise scan the organisation in order.
  const isAboutRoomChild = sql<SqlBool>`document.id = any(array(
    select doc_id from document_child join child on child.id = document_child.child_id
    where ${isAnyOf('child.roomId', viewer.roomIds)}
  ))`;
  return [
    ...viewer.roomIds.map((roomId) => sql<SqlBool>`document.room_id = ${roomId}`),
    isOwnDocumentWithoutRoom(viewer),
    sql<SqlBool>`(${isAboutRoomChild} and ${isChildHistory(viewer)})`,
  ];
}

/** Lists and reports leave these documents out. A document without children is not one of them. */
export const isAboutArchivedChildrenOnly: Predicate = sql<SqlBool>`(
  select coalesce(bool_and(child.archived), false)
  from document_child join child on child.id = document_child.child_id where document_child.doc_id = document.id
)`;

export async function requireDocument({ database, actor }: ActorContext, docId: string): Promise<VisibleDocument> {
  const document = await database
    .selectFrom('document')
    .select(['id', 'roomId', 'authorId', 'status', 'version', 'isHomePost'])
    .select((eb) => eb.parens(isDocumentVisible(actor)).as('isVisible'))
    .where('id', '=', docId)
    .where('orgId', '=', actor.orgId)
    .executeTakeFirst();
  return requireVisibleRow('docId', docId, document);
}
