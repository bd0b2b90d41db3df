import { dateField, idField, stringField } from '@childcare/core/api/fields.ts';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { object } from 'yup';
import type { Tables } from '../../database/database.ts';
import { createPage, decodeCursor, PAGE_SIZE, type Page } from '../../database/paging.ts';

const textSortKeySchema = object({ value: stringField(), id: idField() });
const dateSortKeySchema = object({ value: dateField(), id: idField() });

interface PageOrder<Row> {
  column: keyof Row & string;
  direction?: 'asc' | 'desc';
  cursor?: string;
}

/** One page of `query`, ordered by one of its selected columns and then by id. */
export async function getOrderedPage<Table extends keyof Tables, Row extends { id: string }>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { column, direction = 'asc', cursor }: PageOrder<Row>,
): Promise<Page<Row>> {
  const sortKey = decodeCursor(cursor, column === 'birthDate' ? dateSortKeySchema : textSortKeySchema);
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  const rows = await query
    .where(
      sortKey
        ? sql<SqlBool>`(${sql.ref(column)}, id) ${operator} (${sortKey.value}, ${sortKey.id})`
        : sql<SqlBool>`true`,
    )
    .orderBy(sql.ref(column), direction)
    .orderBy(sql.ref('id'), direction)
    .limit(PAGE_SIZE + 1)
    .execute();
  return createPage(rows as Row[], (row) => ({ value: row[column], id: row.id }));
}
