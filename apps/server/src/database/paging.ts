import type { Schema } from 'yup';
import { InvalidInputError } from '../http/errors.ts';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Builds a page from a query with `limit(pageSize + 1)`. `getSortKey` returns the values that order the rows. */
export function createPage<Row>(rows: Row[], getSortKey: (row: Row) => object, pageSize = PAGE_SIZE): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastRow = items.at(-1);
  if (rows.length <= pageSize || lastRow === undefined) {
    return { items, nextCursor: null };
  }
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url') };
}

export function decodeCursor<SortKey>(cursor: string | undefined, sortKeySchema: Schema<SortKey>): SortKey | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return sortKeySchema.validateSync(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidInputError('invalid_cursor', 'cursor is not a nextCursor value of this route');
  }
}
