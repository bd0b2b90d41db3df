import { idField, stringField, timestampField } from '@childcare/core/api/fields.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { number, object, type Schema } from 'yup';
import { decodeCursor } from './paging.ts';

const VALUE_SCHEMAS = {
  timestamp: timestampField(),
  text: stringField().test((value) => !value?.includes('\0')),
  number: number().required(),
};

/** An order by one expression, then by id. */
export interface SortDefinition {
  expression: RawBuilder<unknown>;
  type: keyof typeof VALUE_SCHEMAS;
  isDescending?: boolean;
}

export interface KeysetOrder {
  orderBy: RawBuilder<unknown>;
  isAfterCursor: RawBuilder<SqlBool>;
}

export function sortByTitle(titleColumn: string): SortDefinition {
  // The same expression as in the title indexes.
  return { expression: sql`left(lower(${sql.ref(titleColumn)}), 100)`, type: 'text' };
}

export function createKeysetOrder(sort: SortDefinition, idColumn: string, cursor: string | undefined): KeysetOrder {
  const sortKey = decodeCursor(cursor, object({ sortValue: VALUE_SCHEMAS[sort.type] as Schema, id: idField() }));
  const id = sql.ref(idColumn);
  const [direction, operator] = sort.isDescending ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
  return {
    orderBy: sql`${sort.expression} ${direction}, ${id} ${direction}`,
    isAfterCursor: sortKey
      ? sql<SqlBool>`(${sort.expression}, ${id}) ${operator} (${sortKey.sortValue}, ${sortKey.id})`
      : sql<SqlBool>`true`,
  };
}

/** For `createPage`. The query selects the sort's expression as `sortValue`. */
export function getKeysetSortKey({ sortValue, id }: { sortValue: unknown; id: string }): object {
  return { sortValue, id };
}
