import type { RouteInput } from '@childcare/core/api/routes.ts';
import type { StoredDocumentType } from '@childcare/core/documents/document.ts';
import { sql, type SqlBool } from 'kysely';
import { requireChildren } from '../../access/children.ts';
import { selectFamilyCandidates } from '../../access/familyProjection.ts';
import type { Predicate } from '../../access/predicate.ts';
import { createPage, PAGE_SIZE, type Page } from '../../database/paging.ts';
import type { ActorContext } from '../../http/handler.ts';
import { getDocumentOrder, sortTitle } from '../reading/documentOrder.ts';
import { getReadableContent, uploadedMedia, type ReadableContent } from '../reading/readableContent.ts';
import { isInJournal } from './childDocuments.ts';

/** `media` holds only the photos and videos that are tagged with the child. */
interface JournalDocument extends ReadableContent {
  id: string;
  type: StoredDocumentType;
  occurredOn: string;
}

/** Matches a document linked to `outcomeCode` or to one of its sub-outcomes. */
function hasOutcome(outcomeCode: string): Predicate {
  return sql<SqlBool>`exists (
    select from document_outcome
    join outcome on outcome.id = document_outcome.outcome_id
    left join outcome as parent_outcome on parent_outcome.id = outcome.parent_outcome_id
    where document_outcome.doc_id = document.id and ${outcomeCode} in (outcome.code, parent_outcome.code)
  )`;
}

function hasMediaOfChild(childId: string): Predicate {
  return sql<SqlBool>`exists (
    select from media join media_child on media_child.media_id = media.id
    where media.doc_id = document.id and media.kind <> 'file' and media_child.child_id = ${childId}
  )`;
}

export async function listJournalDocuments(
  context: ActorContext,
  { childId, outcomeCode, cursor }: RouteInput<'listJournalStories'>,
  { requiresMedia }: { requiresMedia: boolean },
): Promise<Page<JournalDocument>> {
  const { database, actor } = context;
  await requireChildren(context, [childId]);
  const order = getDocumentOrder('date_descending', cursor);
  const rows = await database
    .selectFrom('document')
    .selectAll('document')
    .select([sortTitle.as('sortTitle'), uploadedMedia.as('media'), selectFamilyCandidates(actor).as('candidates')])
    .where(isInJournal(actor, childId))
    .where(order.isAfterCursor)
    .where(outcomeCode === undefined ? sql<SqlBool>`true` : hasOutcome(outcomeCode))
    .$if(requiresMedia, (query) => query.where(hasMediaOfChild(childId)))
    .orderBy(order.orderBy)
    .limit(PAGE_SIZE + 1)
    .execute();

  const { items, nextCursor } = createPage(rows, order.getSortKey);
  const documents = items.map((row) => {
    const media = row.media.filter((item) => item.kind !== 'file' && item.tags.some((tag) => tag.childId === childId));
    return { id: row.id, type: row.type, occurredOn: row.occurredOn, ...getReadableContent(actor, { ...row, media }) };
  });
  return { items: documents, nextCursor };
}
