import { countField } from '@childcare/core/api/fields.ts';
import { object } from 'yup';
import { isConversationVisible, requireConversation } from '../../access/conversations.ts';
import { createPage, decodeCursor } from '../../database/paging.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';

const MESSAGE_PAGE_SIZE = 40;
const sortKeySchema = object({ sequenceNumber: countField() });

export const listMessages: Handler<'listMessages'> = async (context, { conversationId, cursor }) => {
  await requireConversation(context, conversationId);
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await context.database
    .selectFrom('message')
    .select(['id', 'sequenceNumber', 'senderId', 'text', 'sentAt', 'readAt'])
    .where('conversationId', '=', conversationId)
    .$if(sortKey !== undefined, (query) => query.where('sequenceNumber', '<', sortKey?.sequenceNumber ?? 0))
    .orderBy('sequenceNumber', 'desc')
    .limit(MESSAGE_PAGE_SIZE + 1)
    .execute();
  const page = createPage(rows, ({ sequenceNumber }) => ({ sequenceNumber }), MESSAGE_PAGE_SIZE);
  const items = page.items.map(({ id, sequenceNumber, senderId, text, sentAt, readAt }) => ({
    id,
    sequenceNumber,
    senderId,
    text,
    sentAt: sentAt.toISOString(),
    readAt: readAt?.toISOString() ?? null,
  }));
  return { items, nextCursor: page.nextCursor };
};

export async function countUnreadMessages({ database, actor }: ActorContext): Promise<number> {
  const { messageCount } = await database
    .selectFrom('conversation')
    .innerJoin('message', 'message.conversationId', 'conversation.id')
    .select((eb) => eb.cast<number>(eb.fn.countAll(), 'integer').as('messageCount'))
    .where(isConversationVisible(actor))
    .where('senderId', '<>', actor.userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return messageCount;
}
