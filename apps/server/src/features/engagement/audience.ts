import type { RouteOutput } from '@childcare/core/api/routes.ts';
import { isChildVisible } from '../../access/children.ts';
import { requireDocument } from '../../access/documents.ts';
import type { ActorContext } from '../../http/handler.ts';
import { markNotificationsRead } from '../notifications/readNotifications.ts';

type Audience = RouteOutput<'getDocumentAudience'>;

export async function markDocumentRead(context: ActorContext, docId: string): Promise<void> {
  const { database, actor, now } = context;
  await requireDocument(context, docId);
  await database
    .insertInto('documentRead')
    .values({ orgId: actor.orgId, docId, userId: actor.userId, readAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await markNotificationsRead(context, docId);
}

async function listFamilies({ database, actor }: ActorContext, docId: string): Promise<Audience['families']> {
  const children = await database
    .selectFrom('documentChild')
    .innerJoin('child', 'child.id', 'documentChild.childId')
    .select(['child.id', 'firstName', 'lastName', 'preferredName'])
    .where('docId', '=', docId)
    .where('child.archived', '=', false)
    .where(isChildVisible(actor))
    .orderBy('firstName')
    .execute();
  const guardians = await database
    .selectFrom('documentChild')
    .innerJoin('guardianship', 'guardianship.childId', 'documentChild.childId')
    .innerJoin('appUser', 'appUser.id', 'guardianship.parentId')
    .leftJoin('documentRead', (join) =>
      join.on('documentRead.docId', '=', docId).onRef('documentRead.userId', '=', 'appUser.id'),
    )
    .select(['guardianship.childId', 'appUser.id', 'appUser.name', 'documentRead.readAt'])
    .where('documentChild.docId', '=', docId)
    .where('appUser.archived', '=', false)
    .orderBy('appUser.name')
    .execute();
  return children.map((child) => ({
    child,
    guardians: guardians
      .filter((guardian) => guardian.childId === child.id)
      .map(({ id, name, readAt }) => ({ id, name, readAt: readAt?.toISOString() ?? null })),
  }));
}

export async function getDocumentAudience(context: ActorContext, docId: string): Promise<Audience> {
  await requireDocument(context, docId);
  const likedBy = await context.database
    .selectFrom('documentLike')
    .innerJoin('appUser', 'appUser.id', 'documentLike.userId')
    .select(['appUser.id', 'appUser.name'])
    .where('docId', '=', docId)
    .orderBy('appUser.name')
    .execute();
  return { likedBy, families: await listFamilies(context, docId) };
}
