import { idField, timestampField } from '@childcare/core/api/fields.ts';
import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import type { TimelineEntry } from '@childcare/core/reading/timelineEntry.ts';
import { sql, type NotNull, type SqlBool } from 'kysely';
import { object } from 'yup';
import { requireChildren } from '../../access/children.ts';
import { isDocumentVisible } from '../../access/documents.ts';
import { selectFamilyCandidates } from '../../access/familyProjection.ts';
import { createPage, decodeCursor, PAGE_SIZE } from '../../database/paging.ts';
import type { ActorContext } from '../../http/handler.ts';
import { listTimelineNotices } from '../notices/readNotices.ts';
import { selectDocumentSummaries } from './documentSummary.ts';
import { mapTimelineItem } from './mapTimelineItem.ts';
import { uploadedMedia } from './readableContent.ts';
import { matchesSearch } from './search.ts';

const sortKeySchema = object({ publishedAt: timestampField(), id: idField() });

/** The same order as in SQL: ISO instants and UUIDs both sort as text. */
function compareNewestFirst(first: TimelineEntry, second: TimelineEntry): number {
  return first.publishedAt + first.id < second.publishedAt + second.id ? 1 : -1;
}

export async function listTimeline(
  context: ActorContext,
  { childId, search, cursor }: RouteInput<'listTimeline'>,
): Promise<RouteOutput<'listTimeline'>> {
  const { database, actor } = context;
  if (childId !== undefined) {
    await requireChildren(context, [childId]);
  }
  const childIds = childId === undefined ? actor.childIds : [childId];
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const isAfterCursor = sortKey
    ? sql<SqlBool>`(tag.published_at, tag.doc_id) < (${sortKey.publishedAt}, ${sortKey.id})`
    : sql<SqlBool>`tag.published_at is not null`;
  // One index range per child; the outer query merges them.
  const pageDocIds = sql<string>`(
    select child_page.doc_id from unnest(${childIds}::uuid[]) as ward (id),
    lateral (
      select tag.doc_id from document_child as tag join document on document.id = tag.doc_id
      where tag.child_id = ward.id and ${isAfterCursor} and ${isDocumentVisible(actor)} and ${matchesSearch(actor, search)}
      order by tag.published_at desc, tag.doc_id desc limit ${PAGE_SIZE + 1}
    ) as child_page
  )`;
  const rows = await selectDocumentSummaries(database, actor)
    .select(['body', 'exemptPhrases', 'publishedAt'])
    .select([uploadedMedia.as('media'), selectFamilyCandidates(actor).as('candidates')])
    .where('document.id', 'in', pageDocIds)
    .orderBy('publishedAt', 'desc')
    .orderBy('document.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .$narrowType<{ publishedAt: NotNull }>()
    .execute();

  const documents = rows.map((row): TimelineEntry => ({ ...mapTimelineItem(context, actor, row), kind: 'document' }));
  const notices = await listTimelineNotices(context, { childIds, search, before: sortKey });
  const entries = [...documents, ...notices.map((notice): TimelineEntry => ({ ...notice, kind: 'notice' }))];
  return createPage(entries.toSorted(compareNewestFirst), ({ publishedAt, id }) => ({ publishedAt, id }));
}
