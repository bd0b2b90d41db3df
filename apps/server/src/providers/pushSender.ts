import type { PushData } from '@childcare/core/notifications/notification.ts';

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: PushData;
}

export type PushResult =
  { status: 'accepted'; receiptId: string } | { status: 'unregistered' } | { status: 'failed'; errorCode: string };

export type PushReceipt = { status: 'delivered' | 'unregistered' } | { status: 'failed'; errorCode: string };

export interface PushSender {
  /** Returns one result per message, in order. */
  send(...messages: PushMessage[]): Promise<PushResult[]>;
  /** A receipt that is not ready is absent from the result. */
  getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>>;
}
