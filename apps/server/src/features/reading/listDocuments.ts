import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import type { DocumentFilters } from '@childcare/core/reading/documentFilters.ts';
import { expressionBuilder, sql, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { requireChildren } from '../../access/children.ts';
import { isAboutArchivedChildrenOnly, listDocumentScopes } from '../../access/documents.ts';
import type { Predicate } from '../../access/predicate.ts';
import { requireRoom } from '../../access/rooms.ts';
import type { Tables } from '../../database/database.ts';
import { createPage, PAGE_SIZE } from '../../database/paging.ts';
import type { ActorContext } from '../../http/handler.ts';
import { mapMediaView, MEDIA_VIEW_COLUMNS } from '../media/mapMediaView.ts';
import { selectOutcomeDescendants } from '../reports/outcomeDescendants.ts';
import { getDocumentOrder, sortTitle } from './documentOrder.ts';
import { mapDocumentSummary, selectDocumentSummaries } from './documentSummary.ts';
import { createStaffSearchPredicate } from './search.ts';

const eb = expressionBuilder<Tables, 'document'>();

const cover = jsonObjectFrom(
  eb
    .selectFrom('media')
    .select(MEDIA_VIEW_COLUMNS)
    .whereRef('media.docId', '=', 'document.id')
    .where('thumbhash', 'is not', null)
    .where('uploadState', '=', 'done')
    .orderBy('sortIndex')
    .limit(1),
);

function hasOutcome(outcomeId: string): Predicate {
  return sql<SqlBool>`document.id in (
    select doc_id from document_outcome join ${selectOutcomeDescendants([outcomeId])} descendant on descendant.id = outcome_id
  )`;
}

function matchesFilters(filters: DocumentFilters): Predicate {
  const { type, roomId, authorId, status, childId, outcomeId, fromDate, toDate } = filters;
  const conditions = [
    status ? eb('document.status', '=', status) : eb('document.status', '<>', 'archived'),
    type && eb('document.type', '=', type),
    roomId && eb('document.roomId', '=', roomId),
    authorId && eb('document.authorId', '=', authorId),
    fromDate && eb('document.occurredOn', '>=', fromDate),
    toDate && eb('document.occurredOn', '<=', toDate),
    childId && sql<SqlBool>`document.id in (select doc_id from document_child where child_id = ${childId})`,
    outcomeId && hasOutcome(outcomeId),
  ];
  return eb.and(conditions.filter((condition) => typeof condition === 'object'));
}

export async function listDocuments(
  context: ActorContext,
  { cursor, sort = 'date_descending', ...filters }: RouteInput<'listDocuments'>,
): Promise<RouteOutput<'listDocuments'>> {
  const { database, actor } = context;
  if (filters.roomId !== undefined) {
    await requireRoom(context, filters.roomId);
  }
  if (filters.childId !== undefined) {
    await requireChildren(context, [filters.childId]);
  }
  const order = getDocumentOrder(sort, cursor);
  const matchesSearch = await createStaffSearchPredicate(database, actor, filters.search);
  // One index range per scope; the outer query merges them.
  const scopePages = listDocumentScopes(actor).map(
    (scope) => sql`(
      select document.id from document
      where ${scope} and ${matchesFilters(filters)} and ${matchesSearch}
        and not ${isAboutArchivedChildrenOnly} and ${order.isAfterCursor}
      order by ${order.orderBy} limit ${PAGE_SIZE + 1}
    )`,
  );
  const rows = await selectDocumentSummaries(database, actor)
    .select(['status', 'staffOnly', 'returnNote', 'createdAt', sortTitle.as('sortTitle'), cover.as('cover')])
    .where('document.id', 'in', sql<string>`(${sql.join(scopePages, sql` union all `)})`)
    .orderBy(order.orderBy)
    .limit(PAGE_SIZE + 1)
    .execute();

  const page = createPage(rows, order.getSortKey);
  const items = page.items.map((row) => ({
    ...mapDocumentSummary(row),
    status: row.status,
    staffOnly: row.staffOnly,
    isReturned: row.returnNote !== null,
    cover: row.cover && mapMediaView(context, row.cover),
  }));
  return { items, nextCursor: page.nextCursor };
}
