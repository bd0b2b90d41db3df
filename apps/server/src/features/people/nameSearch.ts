import { sql, type Expression, type SqlBool } from 'kysely';
import type { Predicate } from '../../access/predicate.ts';

/** Whether `text` contains every word of `search`, ignoring case and accents. */
export function containsWords(text: Expression<string>, search = ''): Predicate {
  return sql<SqlBool>`not exists (
    select from unnest(${search.split(/\s+/).filter(Boolean)}::text[]) as word
    where strpos(lower(unaccent(${text})), lower(unaccent(word))) = 0
  )`;
}
