import { requireConversation, type VisibleConversation } from '../../access/conversations.ts';
import { ConflictError } from '../../http/errors.ts';
import type { ActorContext, Handler } from '../../http/handler.ts';
import { publishEvent, publishEvents } from '../../realtime/publishEvent.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { markNotificationsRead } from '../notifications/readNotifications.ts';

function requireWritable({ id, isWritable }: VisibleConversation): void {
  if (!isWritable) {
    throw new ConflictError(
      'conversation_read_only',
      `a participant of conversationId ${id} has no access to its child`,
    );
  }
}

/** Holds the row until the transaction ends, and returns the last sequence number. */
async function lockConversation({ database }: ActorContext, conversationId: string): Promise<number> {
  const { messageCount } = await database
    .selectFrom('conversation')
    .select('messageCount')
    .where('id', '=', conversationId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  return messageCount;
}

export const sendMessage: Handler<'sendMessage'> = async (context, { conversationId, messageId, text }) => {
  const { database, actor, now } = context;
  const conversation = await requireConversation(context, conversationId);
  const sequenceNumber = (await lockConversation(context, conversationId)) + 1;
  const earlierMessage = await database
    .selectFrom('message')
    .select(['conversationId', 'senderId'])
    .where('id', '=', messageId)
    .executeTakeFirst();
  if (earlierMessage?.conversationId === conversationId && earlierMessage.senderId === actor.userId) {
    return {};
  }
  if (earlierMessage) {
    throw new ConflictError('id_in_use', `messageId ${messageId} belongs to another message`);
  }
  requireWritable(conversation);

  await database
    .insertInto('message')
    .values({
      id: messageId,
      orgId: actor.orgId,
      conversationId,
      sequenceNumber,
      senderId: actor.userId,
      text,
      sentAt: now,
    })
    .execute();
  await database
    .updateTable('conversation')
    .set({ messageCount: sequenceNumber, lastMessageAt: now })
    .where('id', '=', conversationId)
    .execute();
  await publishEvents(database, [
    { channel: `conversation:${conversationId}`, name: 'message.new' },
    { channel: `user:${actor.userId}`, name: 'message.new' },
  ]);
  await notifyUsers(context, {
    kind: 'message',
    target: { type: 'conversation', id: conversationId },
    userIds: [conversation.educatorId, conversation.parentId],
    senderId: actor.userId,
    key: `message:${conversationId}`,
    replacesEarlier: true,
  });
  return {};
};

export const markConversationRead: Handler<'markConversationRead'> = async (context, input) => {
  const { database, actor, now } = context;
  const { conversationId, sequenceNumber } = input;
  await requireConversation(context, conversationId);
  await lockConversation(context, conversationId);
  const unreadMessages = await database
    .selectFrom('message')
    .select(['id', 'sequenceNumber'])
    .where('conversationId', '=', conversationId)
    .where('senderId', '<>', actor.userId)
    .where('readAt', 'is', null)
    .execute();
  const readIds = unreadMessages.filter((message) => message.sequenceNumber <= sequenceNumber).map(({ id }) => id);
  if (readIds.length === 0) {
    return {};
  }
  await database.updateTable('message').set({ readAt: now }).where('id', 'in', readIds).execute();
  if (readIds.length === unreadMessages.length) {
    await markNotificationsRead(context, conversationId);
  }
  await publishEvents(database, [
    { channel: `conversation:${conversationId}`, name: 'message.read' },
    { channel: `user:${actor.userId}`, name: 'message.read' },
  ]);
  return {};
};

export const reportTyping: Handler<'reportTyping'> = async (context, { conversationId }) => {
  requireWritable(await requireConversation(context, conversationId));
  await publishEvent(context.database, {
    channel: `conversation:${conversationId}`,
    name: 'message.typing',
    excludedUserId: context.actor.userId,
  });
  return {};
};
