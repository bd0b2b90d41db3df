import { sql, type SqlBool } from 'kysely';
import type { ActorContext } from '../http/handler.ts';
import type { Viewer } from './actor.ts';
import { isChildVisible } from './children.ts';
import { requireVisibleRow, type Predicate } from './predicate.ts';

export interface VisibleConversation {
  id: string;
  educatorId: string;
  parentId: string;
  isWritable: SqlBool;
}

/** Only the two participants can read a conversation, each for as long as they can see its child. */
export function isConversationVisible(viewer: Viewer): Predicate {
  const participantId = sql.ref(viewer.role === 'parent' ? 'conversation.parentId' : 'conversation.educatorId');
  return sql<SqlBool>`(${participantId} = ${viewer.userId} and exists (
    select from child where child.id = conversation.child_id and not child.archived and ${isChildVisible(viewer)}
  ))`;
}

/** Whether the `app_user` row may write about the `child` row. */
export const mayMessageAboutChild: Predicate = sql<SqlBool>`(
  app_user.org_id = child.org_id and not app_user.archived and not child.archived and case app_user.role
    when 'admin' then true
    when 'educator' then exists (select from educator_room where educator_id = app_user.id and room_id = child.room_id)
    else exists (select from guardianship where parent_id = app_user.id and child_id = child.id)
  end
)`;

export const isConversationWritable: Predicate = sql<SqlBool>`(
  select bool_and(${mayMessageAboutChild}) from app_user, child
  where app_user.id in (conversation.educator_id, conversation.parent_id) and child.id = conversation.child_id
)`;

export async function requireConversation(
  { database, actor }: ActorContext,
  conversationId: string,
): Promise<VisibleConversation> {
  const conversation = await database
    .selectFrom('conversation')
    .select(['id', 'educatorId', 'parentId'])
    .select((eb) => [
      eb.parens(isConversationVisible(actor)).as('isVisible'),
      eb.parens(isConversationWritable).as('isWritable'),
    ])
    .where((eb) => eb.and({ id: conversationId, orgId: actor.orgId }))
    .executeTakeFirst();
  return requireVisibleRow('conversationId', conversationId, conversation);
}
