import type { Conversation, ConversationSort } from '@childcare/core/messages/conversation.ts';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isConversationVisible, isConversationWritable, requireConversation } from '../../access/conversations.ts';
import type { Predicate } from '../../access/predicate.ts';
import { createKeysetOrder, type SortDefinition } from '../../database/keysetOrder.ts';
import { createPage, PAGE_SIZE } from '../../database/paging.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';
import { containsWords } from '../people/nameSearch.ts';
import { CONTACT_COLUMNS, contactSearchText, mapContact } from './contactColumns.ts';

const EXCERPT_LENGTH = 120;

const SORTS: Record<ConversationSort, SortDefinition> = {
  newest: { expression: sql`conversation.last_message_at`, type: 'timestamp', isDescending: true },
  oldest: { expression: sql`conversation.last_message_at`, type: 'timestamp' },
  name: { expression: sql`app_user.name`, type: 'text' },
};

function selectUnreadCount(userId: string): Expression<number> {
  return sql<number>`(
    select count(*)::integer from message
    where conversation_id = conversation.id and sender_id <> ${userId} and read_at is null
  )`;
}

function matchesSearch(search: string): Predicate {
  return sql<SqlBool>`(${containsWords(contactSearchText, search)} or exists (
    select from message where conversation_id = conversation.id and ${containsWords(sql.ref('message.text'), search)}
  ))`;
}

async function loadConversations(
  { database, actor }: ActorContext,
  conditions: Predicate[],
  orderBy: Expression<unknown>,
): Promise<Conversation[]> {
  const rows = await database
    .selectFrom('conversation')
    .innerJoin('appUser', 'appUser.id', actor.role === 'parent' ? 'conversation.educatorId' : 'conversation.parentId')
    .innerJoin('child', 'child.id', 'conversation.childId')
    .innerJoin('room', 'room.id', 'child.roomId')
    .innerJoin('service', 'service.id', 'room.serviceId')
    .leftJoin('message as lastMessage', (join) =>
      join
        .onRef('lastMessage.conversationId', '=', 'conversation.id')
        .onRef('lastMessage.sequenceNumber', '=', 'conversation.messageCount'),
    )
    .select(CONTACT_COLUMNS)
    .select(['conversation.id', 'service.phone as servicePhone', 'lastMessage.senderId', 'lastMessage.sentAt'])
    .select((eb) => [
      sql<string>`left(last_message.text, ${EXCERPT_LENGTH})`.as('excerpt'),
      eb.parens(isConversationWritable).as('isWritable'),
      eb.parens(selectUnreadCount(actor.userId)).as('unreadCount'),
    ])
    .where((eb) => eb.and([isConversationVisible(actor), ...conditions]))
    .orderBy(orderBy)
    .limit(PAGE_SIZE + 1)
    .execute();
  return rows.map(({ id, isWritable, servicePhone, unreadCount, senderId, excerpt, sentAt, ...contactRow }) => ({
    ...mapContact(contactRow),
    id,
    isWritable: Boolean(isWritable),
    servicePhone,
    unreadCount,
    lastMessage: senderId && sentAt ? { senderId, excerpt, sentAt: sentAt.toISOString() } : null,
  }));
}

export const listConversations: Handler<'listConversations'> = async (context, input) => {
  const { search, childId, roomId, unreadOnly, sort = 'newest', cursor } = input;
  const { orderBy, isAfterCursor } = createKeysetOrder(SORTS[sort], 'conversation.id', cursor);
  const conditions = [
    sql<SqlBool>`conversation.last_message_at is not null`,
    isAfterCursor,
    ...(search ? [matchesSearch(search)] : []),
    ...(childId ? [sql<SqlBool>`child.id = ${childId}`] : []),
    ...(roomId ? [sql<SqlBool>`child.room_id = ${roomId}`] : []),
    ...(unreadOnly ? [sql<SqlBool>`${selectUnreadCount(context.actor.userId)} > 0`] : []),
  ];
  const conversations = await loadConversations(context, conditions, orderBy);
  return createPage(conversations, ({ id, user, lastMessage }) => ({
    sortValue: sort === 'name' ? user.name : lastMessage?.sentAt,
    id,
  }));
};

export const getConversation: Handler<'getConversation'> = async (context, { conversationId }) => {
  await requireConversation(context, conversationId);
  const [conversation] = await loadConversations(
    context,
    [sql`conversation.id = ${conversationId}`],
    sql`conversation.id`,
  );
  if (!conversation) {
    throw new NotFoundError('conversationId', conversationId);
  }
  return conversation;
};
