import { getQuietHoursEnd } from '@childcare/core/notifications/quietHours.ts';
import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/jobQueue.ts';
import { listDeliveries, type Delivery, type DeliveryBatch } from './listDeliveries.ts';
import { sendEmails } from './sendEmails.ts';
import { sendPushes } from './sendPushes.ts';

function getDeferralTime({ quietHours }: Delivery, { now }: Context): number | undefined {
  return quietHours ? getQuietHoursEnd(quietHours, now)?.getTime() : undefined;
}

/** Each push and e-mail is recorded once sent, so a retry repeats only those that failed. */
export const deliverNotificationsJob: Job<DeliveryBatch> = {
  name: 'deliver-notifications',
  async run(context, batch) {
    const deliveries = await listDeliveries(context, batch);
    const deferralTimes = deliveries.map((delivery) => getDeferralTime(delivery, context));
    const dueDeliveries = deliveries.filter((_delivery, index) => deferralTimes[index] === undefined);

    const { unreachableDeliveries, errorCodes } = await sendPushes(context, dueDeliveries);
    await sendEmails(context, unreachableDeliveries);
    if (errorCodes.length > 0) {
      throw new Error(`${errorCodes.length} push messages failed with ${[...new Set(errorCodes)].join(', ')}`);
    }

    for (const time of new Set(deferralTimes.filter((deferralTime) => deferralTime !== undefined))) {
      const notificationIds = deliveries
        .filter((_delivery, index) => deferralTimes[index] === time)
        .map(({ id }) => id);
      await context.jobQueue.enqueue(
        context.database,
        deliverNotificationsJob,
        { ...batch, notificationIds },
        new Date(time),
      );
    }
  },
};
