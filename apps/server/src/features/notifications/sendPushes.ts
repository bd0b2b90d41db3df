import { getNotificationText } from '@childcare/core/notifications/notification.ts';
import { isAnyOf } from '../../access/predicate.ts';
import type { Context } from '../../context.ts';
import type { PushMessage } from '../../providers/pushSender.ts';
import type { Delivery } from './listDeliveries.ts';
import { clearPushTokens, scheduleReceiptCheck } from './pushTokens.ts';

interface PushOutcome {
  /** The user has no registered device. */
  unreachableDeliveries: Delivery[];
  /** One per failed message of a notification that reached no device. */
  errorCodes: string[];
}

function buildPushMessage(delivery: Delivery, token: string): PushMessage {
  const { id, userId, kind, targetType, targetId } = delivery;
  return {
    to: token,
    title: delivery.organisationName,
    body: getNotificationText(kind, delivery.senderName),
    data: {
      notificationId: id,
      userId,
      target: { type: targetType, id: targetId },
      ...(targetType === 'document' && { docId: targetId }),
    },
  };
}

export async function sendPushes(context: Context, deliveries: Delivery[]): Promise<PushOutcome> {
  const { database, pushSender, now } = context;
  const attempts = deliveries.flatMap((delivery) => delivery.devices.map((device) => ({ delivery, ...device })));
  const results = await pushSender.send(...attempts.map(({ delivery, token }) => buildPushMessage(delivery, token)));

  const pushedIds = new Set<string>();
  const errorCodesById = new Map<string, string>();
  const sessionIdsByReceiptId: Record<string, string> = {};
  const unregisteredSessionIds: string[] = [];
  attempts.forEach(({ delivery, sessionId }, index) => {
    const result = results[index];
    if (result?.status === 'accepted') {
      pushedIds.add(delivery.id);
      sessionIdsByReceiptId[result.receiptId] = sessionId;
    } else if (result?.status === 'unregistered') {
      unregisteredSessionIds.push(sessionId);
    } else {
      errorCodesById.set(delivery.id, result?.errorCode ?? 'MissingResult');
    }
  });

  await database
    .updateTable('notification')
    .set({ pushedAt: now })
    .where(isAnyOf('id', [...pushedIds]))
    .execute();
  await clearPushTokens(context, unregisteredSessionIds, now);
  await scheduleReceiptCheck(context, { sessionIdsByReceiptId, sentAt: now.toISOString() });

  const unsentDeliveries = deliveries.filter(({ id }) => !pushedIds.has(id));
  return {
    unreachableDeliveries: unsentDeliveries.filter(({ id }) => !errorCodesById.has(id)),
    errorCodes: unsentDeliveries.flatMap(({ id }) => errorCodesById.get(id) ?? []),
  };
}
