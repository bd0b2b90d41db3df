import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { ConflictError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';
import { lockDocument } from '../documents/lockDocument.ts';

export async function lockPublishedDocument(context: ActorContext, docId: string): Promise<void> {
  const { status } = await lockDocument(context, docId);
  if (status !== 'published') {
    throw new ConflictError('document_not_published', `docId ${docId} has status ${status}`);
  }
}

/** The caller holds the document's row lock, so the counts include every earlier writer's rows. */
export async function updateEngagementCounts(database: Database, docId: string): Promise<void> {
  await database
    .updateTable('document')
    .set({
      likeCount: sql`(select count(*) from document_like where doc_id = ${docId})`,
      commentCount: sql`(select count(*) from comment where doc_id = ${docId} and not deleted)`,
    })
    .where('id', '=', docId)
    .execute();
}
