import { idField, stringField } from '@childcare/core/api/fields.ts';
import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import { LINKABLE_ROLES } from '@childcare/core/documents/routes.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { object } from 'yup';
import type { Viewer } from '../../access/actor.ts';
import type { Predicate } from '../../access/predicate.ts';
import { isRoomVisible, requireRoom } from '../../access/rooms.ts';
import { createPage, decodeCursor } from '../../database/paging.ts';
import type { ActorContext } from '../../http/handler.ts';

const USER_PAGE_SIZE = 100;
const sortKeySchema = object({ name: stringField(), id: idField() });

/** The rooms that `viewer` can see among an educator's own, or among those of a parent's children. */
function selectUserRoomIds(viewer: Viewer): RawBuilder<string[]> {
  return sql<string[]>`array(
    select room.id from room where ${isRoomVisible(viewer)} and room.id in (
      select room_id from educator_room where educator_id = app_user.id
      union all
      select child.room_id from guardianship join child on child.id = guardianship.child_id
      where guardianship.parent_id = app_user.id and not child.archived
    )
  )`;
}

export function isUserLinkable(viewer: Viewer): Predicate {
  return viewer.role === 'admin'
    ? sql<SqlBool>`app_user.org_id = ${viewer.orgId}`
    : sql<SqlBool>`cardinality(${selectUserRoomIds(viewer)}) > 0`;
}

export async function listLinkableUsers(
  context: ActorContext,
  { role, roomId, search, cursor }: RouteInput<'listLinkableUsers'>,
): Promise<RouteOutput<'listLinkableUsers'>> {
  const { database, actor } = context;
  if (roomId !== undefined) {
    await requireRoom(context, roomId);
  }
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await database
    .selectFrom('appUser')
    .select(['id', 'name', 'role', selectUserRoomIds(actor).as('roomIds')])
    .$narrowType<{ role: (typeof LINKABLE_ROLES)[number] }>()
    .where('orgId', '=', actor.orgId)
    .where((eb) => eb.not(eb.ref('archived')))
    .where('role', 'in', role ? [role] : LINKABLE_ROLES)
    .where(isUserLinkable(actor))
    .$if(roomId !== undefined, (query) => query.where(sql<SqlBool>`${roomId}::uuid = any(${selectUserRoomIds(actor)})`))
    .$if(Boolean(search), (query) =>
      query.where(sql<SqlBool>`strpos(lower(unaccent(name)), lower(unaccent(${search}))) > 0`),
    )
    .$if(sortKey !== undefined, (query) => query.where(sql<SqlBool>`(name, id) > (${sortKey?.name}, ${sortKey?.id})`))
    .orderBy('name')
    .orderBy('id')
    .limit(USER_PAGE_SIZE + 1)
    .execute();
  return createPage(rows, ({ name, id }) => ({ name, id }), USER_PAGE_SIZE);
}
