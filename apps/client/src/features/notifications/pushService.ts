import { pushDataSchema, type PushData } from '@childcare/core/notifications/notification.ts';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../../app/createAppServices';
import type { PushPermission } from '../../device/pushNotifications';

interface PushState {
  /** Null on a computer, and until the phone has answered. */
  permission: PushPermission | null;
  /** A tap waits here until its recipient's screens are showing. */
  pendingTap: PushData | null;
}

export interface PushService {
  store: StoreApi<PushState>;
  requestPermission(): Promise<void>;
  /** Keeps every signed-in user's token registered, and receives taps, until the returned function is called. */
  start(): () => void;
}

type Dependencies = Pick<
  AppServices,
  'device' | 'settings' | 'sessions' | 'connection' | 'deviceLock' | 'getUserScope'
>;

export function createPushService(dependencies: Dependencies): PushService {
  const { device, settings, sessions, connection, deviceLock, getUserScope } = dependencies;
  const { push } = device;
  const store = createStore<PushState>(() => ({ permission: null, pendingTap: null }));
  const listSignedInUserIds = (): string[] =>
    Object.keys(sessions.store.getState()).filter((id) => sessions.getProfile(id));
  let lastRegistration = Promise.resolve();

  async function registerToken(): Promise<void> {
    const permission = (await push?.getPermission()) ?? null;
    store.setState({ permission });
    const token = push && permission === 'granted' ? await push.getToken() : null;
    const signedInUserIds = listSignedInUserIds();
    await Promise.allSettled(
      signedInUserIds.map(async (userId) => (await getUserScope(userId)).api.setPushToken({ token, signedInUserIds })),
    );
  }

  /** Runs in order, so that an older list of users never wins. The next reconnection or return repeats a failed run. */
  function queueRegistration(): void {
    lastRegistration = lastRegistration.then(registerToken).catch(() => undefined);
  }

  function handleTap(data: unknown): void {
    if (!pushDataSchema.isValidSync(data) || !sessions.getProfile(data.userId)) {
      return;
    }
    store.setState({ pendingTap: data });
    if (settings.store.getState().activeUserId !== data.userId) {
      void deviceLock.lock();
    }
  }

  return {
    store,
    async requestPermission() {
      await push?.requestPermission();
      queueRegistration();
    },
    start() {
      if (!push) {
        return () => {};
      }
      queueRegistration();
      const appStateSubscription = AppState.addEventListener(
        'change',
        (state) => state === 'active' && queueRegistration(),
      );
      const stopFunctions = [
        () => appStateSubscription.remove(),
        push.subscribeToTaps(handleTap),
        sessions.store.subscribe(queueRegistration),
        connection.store.subscribe(({ isOffline }) => !isOffline && queueRegistration()),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
