import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../../access/predicate.ts';

/** A subquery that pairs each of `rootIds` (`root_id`) with itself and with every outcome under it (`id`). */
export function selectOutcomeDescendants(rootIds: string[]): RawBuilder<{ rootId: string; id: string }> {
  return sql`(
    with recursive descendant as (
      select outcome.id as root_id, outcome.id, framework_id from outcome where ${isAnyOf('outcome.id', rootIds)}
      union
      select root_id, outcome.id, outcome.framework_id from descendant
      join outcome on outcome.framework_id = descendant.framework_id and outcome.parent_outcome_id = descendant.id
    )
    select root_id, id from descendant
  )`;
}
