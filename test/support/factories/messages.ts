import { randomUUID } from 'node:crypto';

/** Starts the conversation as `sender`, sends `text`, and returns the conversation's id. */
export async function createMessage(server, { sender, recipient, child, text = 'Hello' }) {
  const api = server.createApiClient(sender);
  const { conversationId } = await api.startConversation({ userId: recipient.id, childId: child.id });
  await api.sendMessage({ conversationId, messageId: randomUUID(), text });
  return conversationId;
}
