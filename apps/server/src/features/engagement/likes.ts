import type { ActorContext } from '../../http/handler.ts';
import { publishEvent } from '../../realtime/publishEvent.ts';
import { lockDocument } from '../documents/lockDocument.ts';
import { lockPublishedDocument, updateEngagementCounts } from './engagementCounts.ts';

export async function likeDocument(context: ActorContext, docId: string): Promise<void> {
  const { database, actor, now } = context;
  await lockPublishedDocument(context, docId);
  await database
    .insertInto('documentLike')
    .values({ orgId: actor.orgId, docId, userId: actor.userId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await updateEngagementCounts(database, docId);
  await publishEvent(database, { channel: `doc:${docId}`, name: 'like.changed' });
}

export async function unlikeDocument(context: ActorContext, docId: string): Promise<void> {
  const { database, actor } = context;
  await lockDocument(context, docId);
  await database.deleteFrom('documentLike').where('docId', '=', docId).where('userId', '=', actor.userId).execute();
  await updateEngagementCounts(database, docId);
  await publishEvent(database, { channel: `doc:${docId}`, name: 'like.changed' });
}
