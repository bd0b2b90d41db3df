import { sql, type SqlBool } from 'kysely';
import type { Viewer } from '../../access/actor.ts';
import { isDocumentVisible } from '../../access/documents.ts';
import type { Predicate } from '../../access/predicate.ts';

/** The published documents about `childId` that `viewer` can read. */
export function isInJournal(viewer: Viewer, childId: string): Predicate {
  // The array makes the planner start from the child's documents instead of the organisation's.
  return sql<SqlBool>`(
    document.id = any(array(select doc_id from document_child where child_id = ${childId}))
    and document.status = 'published' and ${isDocumentVisible(viewer)}
  )`;
}
