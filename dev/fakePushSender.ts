import type { PushMessage, PushReceipt, PushResult, PushSender } from '@childcare/server/providers/pushSender.ts';
import { randomUUID } from 'node:crypto';

export interface FakePushSender extends PushSender {
  /** The accepted messages, oldest first. */
  messages: PushMessage[];
  /** Results and receipts for these tokens are `unregistered`. */
  unregisteredTokens: Set<string>;
  /** Results for these tokens are `failed`. */
  failingTokens: Set<string>;
}

/** Records messages in memory. */
export function createFakePushSender(onMessage?: (message: PushMessage) => void): FakePushSender {
  const messages: PushMessage[] = [];
  const unregisteredTokens = new Set<string>();
  const failingTokens = new Set<string>();
  const tokensByReceiptId = new Map<string, string>();

  function sendMessage(message: PushMessage): PushResult {
    if (unregisteredTokens.has(message.to)) {
      return { status: 'unregistered' };
    }
    if (failingTokens.has(message.to)) {
      return { status: 'failed', errorCode: 'MessageRateExceeded' };
    }
    const receiptId = randomUUID();
    tokensByReceiptId.set(receiptId, message.to);
    messages.push(message);
    onMessage?.(message);
    return { status: 'accepted', receiptId };
  }

  function getReceipt(receiptId: string): PushReceipt {
    return { status: unregisteredTokens.has(tokensByReceiptId.get(receiptId) ?? '') ? 'unregistered' : 'delivered' };
  }

  return {
    messages,
    unregisteredTokens,
    failingTokens,
    send: async (...newMessages) => newMessages.map(sendMessage),
    getReceipts: async (receiptIds) => new Map(receiptIds.map((receiptId) => [receiptId, getReceipt(receiptId)])),
  };
}
