import { addMinutes } from 'date-fns/addMinutes';
import { differenceInHours } from 'date-fns/differenceInHours';
import { isAnyOf } from '../../access/predicate.ts';
import type { Context } from '../../context.ts';
import type { Handler } from '../../http/handler.ts';
import type { Job } from '../../jobs/jobQueue.ts';

// Expo advises reading receipts after 15 minutes, and keeps them for 24 hours.
const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_LIFETIME_HOURS = 24;

interface ReceiptCheck {
  sessionIdsByReceiptId: Record<string, string>;
  sentAt: string;
}

export const setPushToken: Handler<'setPushToken'> = async ({ database, actor, now }, { token, signedInUserIds }) => {
  const { orgId, sessionId } = actor;
  if (token === null) {
    await database.deleteFrom('pushToken').where('sessionId', '=', sessionId).execute();
    return {};
  }
  // A sign-out may never have reached the server, and a reinstall sends none.
  await database
    .deleteFrom('pushToken')
    .using('session')
    .whereRef('session.id', '=', 'pushToken.sessionId')
    .where('token', '=', token)
    .where((eb) => eb.not(isAnyOf('session.userId', signedInUserIds)))
    .execute();
  await database
    .insertInto('pushToken')
    .values({ orgId, sessionId, token, registeredAt: now })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ token, registeredAt: now }))
    .execute();
  return {};
};

/** Keeps a token that was registered again after `sentAt`, because the result says nothing about it. */
export async function clearPushTokens({ database }: Context, sessionIds: string[], sentAt: Date): Promise<void> {
  await database
    .deleteFrom('pushToken')
    .where(isAnyOf('sessionId', sessionIds))
    .where('registeredAt', '<=', sentAt)
    .execute();
}

export async function scheduleReceiptCheck({ database, jobQueue, now }: Context, check: ReceiptCheck): Promise<void> {
  const hasReceipts = Object.keys(check.sessionIdsByReceiptId).length > 0;
  if (hasReceipts && differenceInHours(now, check.sentAt) < RECEIPT_LIFETIME_HOURS) {
    await jobQueue.enqueue(database, checkPushReceiptsJob, check, addMinutes(now, RECEIPT_DELAY_MINUTES));
  }
}

export const checkPushReceiptsJob: Job<ReceiptCheck> = {
  name: 'check-push-receipts',
  async run(context, { sessionIdsByReceiptId, sentAt }) {
    const entries = Object.entries(sessionIdsByReceiptId);
    const receipts = await context.pushSender.getReceipts(entries.map(([receiptId]) => receiptId));
    const unregisteredSessionIds = entries
      .filter(([receiptId]) => receipts.get(receiptId)?.status === 'unregistered')
      .map(([, sessionId]) => sessionId);
    await clearPushTokens(context, unregisteredSessionIds, new Date(sentAt));
    const pendingEntries = entries.filter(([receiptId]) => !receipts.has(receiptId));
    await scheduleReceiptCheck(context, { sessionIdsByReceiptId: Object.fromEntries(pendingEntries), sentAt });
  },
};
