import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import { sql } from 'kysely';
import { requireRoom } from '../../access/rooms.ts';
import type { ActorContext } from '../../http/handler.ts';

export async function listSiblingGroups(
  context: ActorContext,
  { roomId }: RouteInput<'listSiblingGroups'>,
): Promise<RouteOutput<'listSiblingGroups'>> {
  const { serviceId } = await requireRoom(context, roomId);
  const rows = await context.database
    .selectFrom('guardianship')
    .innerJoin('child', 'child.id', 'guardianship.childId')
    .innerJoin('room', 'room.id', 'child.roomId')
    .select(sql<string[]>`array_agg(child.id order by child.id)`.as('childIds'))
    .distinct()
    .where('room.serviceId', '=', serviceId)
    .where('child.archived', '=', false)
    .groupBy('guardianship.parentId')
    .having(sql<boolean>`bool_or(child.room_id = ${roomId})`)
    .execute();
  return { groups: rows.map((row) => row.childIds) };
}
