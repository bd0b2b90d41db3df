import { ANDROID_CHANNEL_ID } from '@childcare/core/notifications/notification.ts';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import type { PushReceipt, PushResult, PushSender } from './pushSender.ts';

interface Options {
  /** Required once enhanced push security is on for the Expo project. */
  accessToken?: string;
  /** Gets Expo's error code. Its messages are not passed on, because they quote tokens. */
  onError(errorCode: string): void;
}

type PushFailure = Exclude<PushResult, { status: 'accepted' }>;

export function createExpoPushSender({ accessToken, onError }: Options): PushSender {
  const expo = new Expo({ accessToken });

  function reportFailure(errorCode: string): PushFailure {
    onError(errorCode);
    return { status: 'failed', errorCode };
  }

  function mapError({ details }: ExpoPushErrorReceipt): PushFailure {
    const errorCode = details?.error ?? 'ExpoError';
    return errorCode === 'DeviceNotRegistered' ? { status: 'unregistered' } : reportFailure(errorCode);
  }

  /** A failed request fails only its own messages, so that the accepted chunks are not sent again. */
  async function sendChunk(chunk: ExpoPushMessage[]): Promise<PushResult[]> {
    try {
      const tickets = await expo.sendPushNotificationsAsync(chunk);
      return tickets.map((ticket) =>
        ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : mapError(ticket),
      );
    } catch (error) {
      const failure = reportFailure((error as { code?: string }).code ?? 'RequestFailed');
      return chunk.map(() => failure);
    }
  }

  return {
    async send(...messages) {
      const chunks = expo.chunkPushNotifications(
        messages.map((message) => ({ ...message, sound: 'default', priority: 'high', channelId: ANDROID_CHANNEL_ID })),
      );
      return (await Promise.all(chunks.map(sendChunk))).flat();
    },
    async getReceipts(receiptIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        for (const [receiptId, receipt] of Object.entries(await expo.getPushNotificationReceiptsAsync(chunk))) {
          receipts.set(receiptId, receipt.status === 'ok' ? { status: 'delivered' } : mapError(receipt));
        }
      }
      return receipts;
    },
  };
}
