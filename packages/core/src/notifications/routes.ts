import { object, string, type InferType } from 'yup';
import {
  countField,
  cursorField,
  emptySchema,
  enumField,
  idField,
  idListField,
  listField,
  pageField,
} from '../api/fields.ts';
import { ROLES, type RouteTable } from '../api/route.ts';
import { NOTIFICATION_KINDS, notificationSchema } from './notification.ts';
import { quietHoursSchema } from './quietHours.ts';

export const MAX_BADGE_COUNT = 100;

const notificationSettingsSchema = object({
  /** Kinds that send no push or e-mail. They still appear in the list. */
  mutedKinds: listField(enumField(NOTIFICATION_KINDS)).max(NOTIFICATION_KINDS.length),
  quietHours: quietHoursSchema.nullable().default(null),
});
export type NotificationSettings = InferType<typeof notificationSettingsSchema>;

export const notificationRoutes = {
  listNotifications: {
    summary: 'List the caller’s notifications, newest first',
    method: 'GET',
    path: '/notifications',
    roles: ROLES,
    input: object({ cursor: cursorField() }),
    output: pageField(notificationSchema),
  },
  getUnreadCounts: {
    summary: `Count the caller’s unread notifications (up to ${MAX_BADGE_COUNT}) and messages`,
    method: 'GET',
    path: '/unread-counts',
    roles: ROLES,
    input: emptySchema,
    output: object({ notificationCount: countField(), messageCount: countField() }),
  },
  markNotificationsRead: {
    summary: 'Mark the caller’s notifications about targetId as read, or all of them when it is null',
    method: 'POST',
    path: '/notifications/read',
    roles: ROLES,
    input: object({ targetId: idField().nullable() }),
    output: emptySchema,
    ignoresSubscription: true,
  },
  getNotificationSettings: {
    summary: 'Get the caller’s notification switches and quiet hours',
    method: 'GET',
    path: '/notification-settings',
    roles: ROLES,
    input: emptySchema,
    output: notificationSettingsSchema,
  },
  saveNotificationSettings: {
    summary: 'Replace the caller’s notification switches and quiet hours',
    method: 'PUT',
    path: '/notification-settings',
    roles: ROLES,
    input: notificationSettingsSchema,
    output: emptySchema,
    ignoresSubscription: true,
  },
  setPushToken: {
    summary: 'Set or clear the session’s push token, and take it from users who are no longer signed in on the device',
    method: 'PUT',
    path: '/push-token',
    roles: ROLES,
    input: object({
      token: string()
        .defined()
        .nullable()
        .matches(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/, 'token is not an Expo push token'),
      signedInUserIds: idListField(100),
    }),
    output: emptySchema,
    ignoresSubscription: true,
  },
} as const satisfies RouteTable;
