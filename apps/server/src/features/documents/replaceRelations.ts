import type { DocumentContent } from '@childcare/core/documents/documentContent.ts';
import { isAnyOf } from '../../access/predicate.ts';
import type { ActorContext } from '../../http/handler.ts';

/** Makes the document's child, outcome and link rows match `content`. */
export async function replaceRelations(
  { database, actor }: ActorContext,
  docId: string,
  { childIds, outcomeIds, linkedUserIds, linkedRoomIds }: DocumentContent,
): Promise<void> {
  const key = { orgId: actor.orgId, docId };
  const publishedAt = database.selectFrom('document').select('publishedAt').where('id', '=', docId);
  const children = childIds.map((childId) => ({ ...key, childId, publishedAt }));
  // An outcome that an admin deleted while the author was offline is dropped, so that the draft still syncs.
  const outcomeRows = await database
    .selectFrom('outcome')
    .select('id')
    .where(isAnyOf('outcome.id', outcomeIds))
    .execute();
  const outcomes = outcomeRows.map(({ id }) => ({ ...key, outcomeId: id }));
  const links = [
    ...linkedUserIds.map((linkedUserId) => ({ ...key, linkedUserId })),
    ...linkedRoomIds.map((linkedRoomId) => ({ ...key, linkedRoomId })),
  ];

  for (const table of ['documentChild', 'documentOutcome', 'documentLink'] as const) {
    await database.deleteFrom(table).where('docId', '=', docId).execute();
  }
  if (children.length > 0) {
    await database.insertInto('documentChild').values(children).execute();
  }
  if (outcomes.length > 0) {
    await database.insertInto('documentOutcome').values(outcomes).execute();
  }
  if (links.length > 0) {
    await database.insertInto('documentLink').values(links).execute();
  }
}
