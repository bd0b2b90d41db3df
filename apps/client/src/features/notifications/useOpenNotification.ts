import type { NotificationTarget } from '@childcare/core/notifications/notification.ts';
import { useUserScope } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { TARGET_SCREENS } from './targetScreens';

export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigator = useNavigator();
  const { api, invalidateRoutes } = useUserScope();
  return ({ type, id }) => {
    navigator.open(...TARGET_SCREENS[type](id));
    // After a failure the notification stays unread, which loses nothing.
    api.markNotificationsRead({ targetId: id }).then(
      () => invalidateRoutes(['getUnreadCounts', 'listNotifications']),
      () => undefined,
    );
  };
}
