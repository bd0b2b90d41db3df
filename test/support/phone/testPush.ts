import { randomUUID } from 'node:crypto';

/** Stands in for the phone's notification centre. `answer` is what the user chooses in the permission dialog. */
export function createTestPush() {
  let tapListener;
  let launchTap;

  const push = {
    permission: 'undetermined',
    answer: 'granted',
    token: `ExponentPushToken[${randomUUID()}]`,
    badgeCount: 0,

    /** Taps a message of the push sender. With no app running, the next launch gets it. */
    tap({ data }) {
      if (tapListener) {
        tapListener(data);
      } else {
        launchTap = data;
      }
    },

    getPermission: async () => push.permission,
    requestPermission: async () => void (push.permission = push.answer),
    getToken: async () => push.token,
    setBadgeCount: async (count) => void (push.badgeCount = count),
    openSettings: async () => {},
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTap) {
        listener(launchTap);
        launchTap = undefined;
      }
      return () => (tapListener = undefined);
    },
  };
  return push;
}
