import { dateField, idField, stringField, timestampField } from '@childcare/core/api/fields.ts';
import type { DocumentSort } from '@childcare/core/reading/documentFilters.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { tuple } from 'yup';
import type { Predicate } from '../../access/predicate.ts';
import { decodeCursor } from '../../database/paging.ts';

export interface DocumentOrder {
  orderBy: RawBuilder<unknown>;
  isAfterCursor: Predicate;
  getSortKey(row: { id: string; occurredOn: string; createdAt: Date; sortTitle: string }): unknown[];
}

/** The same expression as in the title indexes. */
export const sortTitle = sql<string>`left(lower(document.title), 100)`;

const DATE_COLUMNS = [sql`document.occurred_on`, sql`document.created_at`, sql`document.id`];
const TITLE_COLUMNS = [sortTitle, sql`document.id`];
const dateKeySchema = tuple([dateField(), timestampField(), idField()]).required();
const titleKeySchema = tuple([stringField().test((title) => !title?.includes('\0')), idField()]).required();

export function getDocumentOrder(sort: DocumentSort, cursor: string | undefined): DocumentOrder {
  const isByDate = sort === 'date_ascending' || sort === 'date_descending';
  const isAscending = sort === 'date_ascending' || sort === 'title_ascending';
  const columns = isByDate ? DATE_COLUMNS : TITLE_COLUMNS;
  const sortKey = isByDate ? decodeCursor(cursor, dateKeySchema) : decodeCursor(cursor, titleKeySchema);
  return {
    orderBy: sql.join(columns.map((column) => (isAscending ? column : sql`${column} desc`))),
    isAfterCursor: sortKey
      ? sql<SqlBool>`(${sql.join(columns)}) ${isAscending ? sql`>` : sql`<`} (${sql.join(sortKey)})`
      : sql<SqlBool>`true`,
    getSortKey: (row) => (isByDate ? [row.occurredOn, row.createdAt, row.id] : [row.sortTitle, row.id]),
  };
}
