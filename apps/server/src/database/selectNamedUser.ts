import type { NamedEntity } from '@childcare/core/reading/documentView.ts';
import { sql, type RawBuilder } from 'kysely';

/** The id and name of the user that `userIdColumn` refers to. */
export function selectNamedUser(userIdColumn: string): RawBuilder<NamedEntity> {
  return sql<NamedEntity>`(
    select json_build_object('id', id, 'name', name) from app_user where app_user.id = ${sql.ref(userIdColumn)}
  )`;
}
