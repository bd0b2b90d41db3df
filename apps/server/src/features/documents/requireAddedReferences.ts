import type { DocumentContent } from '@childcare/core/documents/documentContent.ts';
import { requireChildren } from '../../access/children.ts';
import { isAnyOf, requireVisibleRows } from '../../access/predicate.ts';
import { isRoomVisible } from '../../access/rooms.ts';
import type { ActorContext } from '../../http/handler.ts';
import { isUserLinkable } from './linkableUsers.ts';

async function listStoredIds({ database }: ActorContext, docId: string): Promise<Set<string | null>> {
  const rows = await database
    .selectFrom('documentLink')
    .select((eb) => eb.fn.coalesce('linkedUserId', 'linkedRoomId').as('id'))
    .where('docId', '=', docId)
    .union(database.selectFrom('documentChild').select('childId as id').where('docId', '=', docId))
    .union(
      database
        .selectFrom('mediaChild')
        .innerJoin('media', 'media.id', 'mediaChild.mediaId')
        .select('childId as id')
        .where('docId', '=', docId),
    )
    .execute();
  return new Set(rows.map((row) => row.id));
}

async function requireLinkedUsers({ database, actor }: ActorContext, userIds: string[]): Promise<void> {
  const users = await database
    .selectFrom('appUser')
    .select((eb) => ['id', eb.parens(isUserLinkable(actor)).as('isVisible')])
    .where(isAnyOf('appUser.id', userIds))
    .where('orgId', '=', actor.orgId)
    .execute();
  requireVisibleRows('linkedUserId', userIds, users);
}

async function requireLinkedRooms({ database, actor }: ActorContext, roomIds: string[]): Promise<void> {
  const rooms = await database
    .selectFrom('room')
    .select((eb) => ['id', eb.parens(isRoomVisible(actor)).as('isVisible')])
    .where(isAnyOf('room.id', roomIds))
    .where('orgId', '=', actor.orgId)
    .execute();
  requireVisibleRows('linkedRoomId', roomIds, rooms);
}

/** Checks only what this save adds, so a document stays editable after a tagged child has moved rooms. */
export async function requireAddedReferences(
  context: ActorContext,
  docId: string,
  content: DocumentContent,
): Promise<void> {
  const storedIds = await listStoredIds(context, docId);
  const listAddedIds = (ids: string[]): string[] => [...new Set(ids)].filter((id) => !storedIds.has(id));

  await requireChildren(
    context,
    listAddedIds([...content.childIds, ...content.media.flatMap((item) => item.childIds)]),
  );
  await requireLinkedUsers(context, listAddedIds(content.linkedUserIds));
  await requireLinkedRooms(context, listAddedIds(content.linkedRoomIds));
}
