import { idField, stringField } from '@childcare/core/api/fields.ts';
import { sql, type Expression, type SqlBool } from 'kysely';
import { object } from 'yup';
import type { Predicate } from '../../access/predicate.ts';
import { decodeCursor } from '../../database/paging.ts';

const sortKeySchema = object({ name: stringField(), id: idField() });

/** Whether `text` contains every word of `search`, ignoring case and accents. */
export function containsWords(text: Expression<string>, search = ''): Predicate {
  return sql<SqlBool>`not exists (
    select from unnest(${search.split(/\s+/).filter(Boolean)}::text[]) as word
    where strpos(lower(unaccent(${text})), lower(unaccent(word))) = 0
  )`;
}

export function isAfterNameCursor(nameColumn: string, cursor: string | undefined): Predicate {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  return sortKey ? sql<SqlBool>`(${sql.ref(nameColumn)}, id) > (${sortKey.name}, ${sortKey.id})` : sql<SqlBool>`true`;
}
