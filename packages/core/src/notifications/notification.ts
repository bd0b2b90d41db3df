import { object, type InferType } from 'yup';
import { booleanField, enumField, idField, stringField, timestampField } from '../api/fields.ts';

export const NOTIFICATION_KINDS = [
  'message',
  'document',
  'comment',
  'form',
  'reminder',
  'notice',
  'important_notice',
  'portfolio',
  'submitted',
  'returned',
  'daily_report',
  'home_post',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const NOTIFICATION_TARGET_TYPES = [
  'conversation',
  'daily_report',
  'document',
  'form',
  'notice',
  'portfolio',
] as const;
export type NotificationTargetType = (typeof NOTIFICATION_TARGET_TYPES)[number];

/** What a tap opens. */
export const notificationTargetSchema = object({ type: enumField(NOTIFICATION_TARGET_TYPES), id: idField() });
export type NotificationTarget = InferType<typeof notificationTargetSchema>;

export const notificationSchema = object({
  id: idField(),
  kind: enumField(NOTIFICATION_KINDS),
  target: notificationTargetSchema,
  text: stringField(),
  /** The target's current title, or the children that it is about. Never part of a push or an e-mail. */
  subject: stringField(),
  createdAt: timestampField(),
  isRead: booleanField(),
});
export type Notification = InferType<typeof notificationSchema>;

export const pushDataSchema = object({
  notificationId: idField(),
  /** The recipient, who need not be the active user of a shared tablet. */
  userId: idField(),
  target: notificationTargetSchema,
  /** Set when the target is a document. */
  docId: idField().optional(),
});
export type PushData = InferType<typeof pushDataSchema>;

export const ANDROID_CHANNEL_ID = 'updates';

const ACTION_TEXTS: Record<NotificationKind, string> = {
  message: 'sent you a message',
  document: 'shared an update',
  comment: 'left a comment',
  form: 'sent you a form',
  reminder: 'is waiting for your answers to a form',
  notice: 'posted a notice',
  important_notice: 'posted an important notice',
  portfolio: 'has offered you your child’s portfolio to download and keep',
  submitted: 'submitted a document for review',
  returned: 'returned your document with a note',
  daily_report: 'sent a daily report',
  home_post: 'shared something from home',
};

/** The text holds nothing that a user wrote, so it is safe on a lock screen and in an inbox. */
export function getNotificationText(kind: NotificationKind, senderName: string | null): string {
  return `${senderName ?? 'Your service'} ${ACTION_TEXTS[kind]}`;
}
