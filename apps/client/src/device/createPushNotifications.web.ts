import type { PushNotifications } from './pushNotifications';

/** Computers have no push. A parent who has no phone registered gets e-mail instead. */
export function createPushNotifications(): PushNotifications | null {
  return null;
}
