import type { Message } from '@childcare/core/messages/conversation.ts';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { OutboxEntry } from '../../sync/outboxEntry';

const TIME_HEADING_GAP_MINUTES = 60;

export interface MessageRow extends Omit<Message, 'sequenceNumber'> {
  /** Set until the server has the message. */
  unsentEntry?: OutboxEntry;
  hasTimeHeading: boolean;
}

/** The stored messages under the queued ones, newest first. */
export function createMessageRows(messages: Message[], entries: OutboxEntry<'sendMessage'>[]): MessageRow[] {
  const storedIds = new Set(messages.map((message) => message.id));
  const queuedMessages = entries
    .filter((entry) => !storedIds.has(entry.input.messageId))
    .map((entry) => ({
      id: entry.input.messageId,
      senderId: entry.userId,
      text: entry.input.text,
      sentAt: entry.createdAt,
      readAt: null,
      unsentEntry: entry.status === 'acknowledged' ? undefined : entry,
    }));
  const allMessages = [...queuedMessages.reverse(), ...messages];
  return allMessages.map((message, index) => {
    const previousMessage = allMessages[index + 1];
    const gapMinutes = previousMessage ? differenceInMinutes(message.sentAt, previousMessage.sentAt) : Infinity;
    return { ...message, hasTimeHeading: gapMinutes >= TIME_HEADING_GAP_MINUTES };
  });
}
