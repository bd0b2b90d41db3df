import { getNotificationText, type NotificationKind } from '@childcare/core/notifications/notification.ts';
import type { Context } from '../../context.ts';
import type { Delivery } from './listDeliveries.ts';
import { NOTIFICATION_TARGETS } from './notificationTargets.ts';

const EMAILED_KINDS: NotificationKind[] = ['message', 'form', 'reminder', 'important_notice', 'portfolio'];

async function sendEmail({ database, mailer, settings, now }: Context, delivery: Delivery): Promise<void> {
  const text = getNotificationText(delivery.kind, delivery.senderName);
  const paragraphs = [
    `Hi ${delivery.userName},`,
    `${text}. Open it here:`,
    `${settings.webAppUrl}/${NOTIFICATION_TARGETS[delivery.targetType].getPath(delivery.targetId)}`,
    `${delivery.organisationName} e-mails you because none of your devices has notifications turned on. ` +
      'You can choose what you hear about in Settings.\n',
  ];
  await mailer.send({ to: delivery.email, subject: text, text: paragraphs.join('\n\n') });
  await database.updateTable('notification').set({ emailedAt: now }).where('id', '=', delivery.id).execute();
}

/** One refused address does not hold up the others: the first error is thrown after all were tried. */
export async function sendEmails(context: Context, deliveries: Delivery[]): Promise<void> {
  const errors: unknown[] = [];
  for (const delivery of deliveries) {
    if (delivery.role === 'parent' && delivery.emailedAt === null && EMAILED_KINDS.includes(delivery.kind)) {
      await sendEmail(context, delivery).catch((error: unknown) => errors.push(error));
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
