import { createRedactor } from '@childcare/core/privacy/createFamilyView.ts';
import type { NameCandidate } from '@childcare/core/privacy/nameCandidates.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context.ts';
import type { Viewer } from './actor.ts';

/**
 * The `candidates` of a `document` row for `createFamilyView`: the names stored for its text, and the current names of
 * its tagged children and of the viewer's own. `commentIds` adds the names stored for those comments.
 */
export function selectFamilyCandidates(
  viewer: Viewer,
  commentIds: readonly string[] = [],
): RawBuilder<NameCandidate[]> {
  return sql<NameCandidate[]>`(
    select coalesce(json_agg(candidate), '[]') from (
      select child_id as id, first_name, last_name, preferred_name, ambiguous_names from child_mention
      where doc_id = document.id and (comment_id is null or comment_id = any(${commentIds}::uuid[]))
      union
      select id, first_name, last_name, preferred_name, '{}' from child
      where id = any(${viewer.childIds}::uuid[] || array(select child_id from document_child where doc_id = document.id))
    ) as candidate
  )`;
}

/** Redacts a text of `docId`, or of its comments `commentIds`, for the caller. For staff it changes nothing. */
export async function getRedactor(
  { database, actor }: Pick<Context, 'database'> & { actor: Viewer },
  docId: string,
  commentIds: readonly string[] = [],
): Promise<(text: string) => string> {
  if (actor.role !== 'parent') {
    return (text) => text;
  }
  const { candidates, exemptPhrases } = await database
    .selectFrom('document')
    .select(['exemptPhrases', selectFamilyCandidates(actor, commentIds).as('candidates')])
    .where('id', '=', docId)
    .executeTakeFirstOrThrow();
  const redact = createRedactor({ familyChildIds: actor.childIds, candidates }, exemptPhrases);
  return (text) => redact(text).text;
}
