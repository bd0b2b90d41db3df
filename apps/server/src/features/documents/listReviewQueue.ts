import { idField, timestampField } from '@childcare/core/api/fields.ts';
import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import { sql, type SqlBool } from 'kysely';
import { object } from 'yup';
import { createPage, decodeCursor, PAGE_SIZE } from '../../database/paging.ts';
import type { ActorContext } from '../../http/handler.ts';

const sortKeySchema = object({ updatedAt: timestampField(), id: idField() });
const isFiled = sql<SqlBool>`(document.staff_only and not exists (select from document_child where doc_id = document.id))`;

export async function listReviewQueue(
  { database, actor }: ActorContext,
  { cursor }: RouteInput<'listReviewQueue'>,
): Promise<RouteOutput<'listReviewQueue'>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await database
    .selectFrom('document')
    .innerJoin('appUser', 'appUser.id', 'document.authorId')
    .leftJoin('room', 'room.id', 'document.roomId')
    .select([
      'document.id',
      'type',
      'title',
      'document.updatedAt',
      'appUser.name as authorName',
      'room.name as roomName',
    ])
    .where('document.orgId', '=', actor.orgId)
    .where('status', '=', 'submitted')
    .where((eb) => eb.not(isFiled))
    .$if(sortKey !== undefined, (query) =>
      query.where(sql<SqlBool>`(document.updated_at, document.id) > (${sortKey?.updatedAt}, ${sortKey?.id})`),
    )
    .orderBy('document.updatedAt')
    .orderBy('document.id')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
  return createPage(items, ({ updatedAt, id }) => ({ updatedAt, id }));
}
