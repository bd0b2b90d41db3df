import { idField, stringField } from '@childcare/core/api/fields.ts';
import { sql, type SqlBool } from 'kysely';
import { object } from 'yup';
import type { Viewer } from '../../access/actor.ts';
import { isChildVisible, requireChildren } from '../../access/children.ts';
import { mayMessageAboutChild } from '../../access/conversations.ts';
import { requireVisibleRow, type Predicate } from '../../access/predicate.ts';
import { createPage, decodeCursor } from '../../database/paging.ts';
import type { Handler } from '../../http/handler.ts';
import { containsWords } from '../people/nameSearch.ts';
import { childName, CONTACT_COLUMNS, contactSearchText, mapContact } from './contactColumns.ts';

const CONTACT_PAGE_SIZE = 50;
const sortKeySchema = object({
  childName: stringField(),
  childId: idField(),
  userName: stringField(),
  userId: idField(),
});

/** Parents write to staff and staff to parents. Someone who has not accepted their invite could not answer. */
function isContact(viewer: Viewer): Predicate {
  // The array lets the planner look up each child's few contacts by id.
  const counterpartIds =
    viewer.role === 'parent'
      ? sql`select id from app_user where org_id = ${viewer.orgId} and role = 'admin'
            union all select educator_id from educator_room where room_id = child.room_id`
      : sql`select parent_id from guardianship where child_id = child.id`;
  return sql<SqlBool>`(
    app_user.id = any(array(${counterpartIds})) and app_user.joined_at is not null and ${mayMessageAboutChild}
  )`;
}

export const listContacts: Handler<'listContacts'> = async ({ database, actor }, { search, childId, cursor }) => {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const sortColumns = sql`${childName}, child.id, app_user.name, app_user.id`;
  const rows = await database
    .selectFrom('child')
    .innerJoin('room', 'room.id', 'child.roomId')
    .innerJoin('appUser', (join) => join.on(isContact(actor)))
    .select(CONTACT_COLUMNS)
    .where(isChildVisible(actor))
    .where(containsWords(contactSearchText, search))
    .$if(childId !== undefined, (query) => query.where('child.id', '=', childId ?? null))
    .$if(sortKey !== undefined, (query) =>
      query.where(
        sql<SqlBool>`(${sortColumns}) > (${sortKey?.childName}, ${sortKey?.childId}, ${sortKey?.userName}, ${sortKey?.userId})`,
      ),
    )
    .orderBy(sortColumns)
    .limit(CONTACT_PAGE_SIZE + 1)
    .execute();
  const page = createPage(
    rows,
    (row) => ({ childName: row.childName, childId: row.childId, userName: row.userName, userId: row.userId }),
    CONTACT_PAGE_SIZE,
  );
  return { items: page.items.map(mapContact), nextCursor: page.nextCursor };
};

export const startConversation: Handler<'startConversation'> = async (context, { userId, childId }) => {
  const { database, actor } = context;
  await requireChildren(context, [childId]);
  const contact = await database
    .selectFrom(['appUser', 'child'])
    .select((eb) => eb.parens(isContact(actor)).as('isVisible'))
    .where((eb) => eb.and({ 'appUser.id': userId, 'appUser.orgId': actor.orgId, 'child.id': childId }))
    .executeTakeFirst();
  requireVisibleRow('userId', userId, contact);

  const [educatorId, parentId] = actor.role === 'parent' ? [userId, actor.userId] : [actor.userId, userId];
  return (
    database
      .insertInto('conversation')
      .values({ orgId: actor.orgId, educatorId, parentId, childId })
      // The update changes nothing; it makes the statement return the existing row.
      .onConflict((conflict) => conflict.columns(['educatorId', 'parentId', 'childId']).doUpdateSet({ childId }))
      .returning('id as conversationId')
      .executeTakeFirstOrThrow()
  );
};
