import { ANDROID_CHANNEL_ID } from '@childcare/core/notifications/notification.ts';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PushNotifications } from './pushNotifications';

export function createPushNotifications(): PushNotifications | null {
  // While the app is open, its own badges announce what is new.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    void Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Messages and updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const handledIdentifiers = new Set<string>();

  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) {
        return 'granted';
      }
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },
    getToken: async () => (await Notifications.getExpoPushTokenAsync()).data,
    subscribeToTaps(listener) {
      // A launch can report its tap both as the last response and as an event.
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const request = response?.notification.request;
        if (request && !handledIdentifiers.has(request.identifier)) {
          handledIdentifiers.add(request.identifier);
          Notifications.clearLastNotificationResponse();
          listener(request.content.data);
        }
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },
    openSettings: () => Linking.openSettings(),
  };
}
