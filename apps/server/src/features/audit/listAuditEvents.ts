import { idField, timestampField } from '@childcare/core/api/fields.ts';
import { sql, type SqlBool } from 'kysely';
import { object } from 'yup';
import { createPage, decodeCursor, PAGE_SIZE } from '../../database/paging.ts';
import type { Handler } from '../../http/handler.ts';

const sortKeySchema = object({ createdAt: timestampField(), id: idField() });

const targetName = sql<string | null>`coalesce(
  (select trim(first_name || ' ' || last_name) from child where child.id = audit_event.target_id),
  (select name from app_user as target where target.id = audit_event.target_id),
  (select title from document where document.id = audit_event.target_id),
  (select name from service_device where service_device.id = audit_event.target_id),
  (select name from room where room.id = audit_event.target_id)
)`;

export const listAuditEvents: Handler<'listAuditEvents'> = async ({ database, actor }, { cursor }) => {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await database
    .selectFrom('auditEvent')
    .innerJoin('appUser', 'appUser.id', 'auditEvent.actorId')
    .select(['auditEvent.id', 'action', 'createdAt', 'appUser.name as actorName', targetName.as('targetName')])
    .where('auditEvent.orgId', '=', actor.orgId)
    .$if(sortKey !== undefined, (query) =>
      query.where(sql<SqlBool>`(created_at, audit_event.id) < (${sortKey?.createdAt}, ${sortKey?.id})`),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('auditEvent.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const events = rows.map(({ id, action, actorName, targetName, createdAt }) => ({
    id,
    action,
    actorName,
    targetName,
    createdAt: createdAt.toISOString(),
  }));
  return createPage(events, ({ createdAt, id }) => ({ createdAt, id }));
};
