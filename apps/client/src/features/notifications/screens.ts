import { ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationScreens = {
  Notifications: { component: NotificationsScreen, path: 'notifications', roles: ROLES },
  NotificationSettings: { component: NotificationSettingsScreen, path: 'settings/notifications', roles: ROLES },
} satisfies ScreenTable;
