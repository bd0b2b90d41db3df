import type { StoreApi } from 'zustand';
import type { Sessions } from '../../api/sessions';
import type { DeviceSettings } from '../../app/deviceSettings';
import type { Device } from '../../device/device';
import { createStoredCollection, omitRecords, type Records } from '../../storage/storedCollection';
import type { StoredValue } from '../../storage/storedValue';

export const PIN_LENGTH = 4;
export const IDLE_LOCK_MINUTES = 5;
const MAX_PIN_ATTEMPT_COUNT = 5;
const ACTIVITY_WRITE_INTERVAL_MS = 10_000;

interface StoredPin {
  salt: string;
  hash: string;
  failedAttemptCount: number;
}

export type UnlockResult = { status: 'unlocked' | 'signed_out' } | { status: 'wrong'; remainingAttemptCount: number };

/** PINs and the idle lock. The device is shared while any signed-in user has a PIN. All of it works offline. */
export interface DeviceLock {
  pinStore: StoreApi<Records<StoredPin>>;
  load(): Promise<void>;
  setPin(userId: string, pin: string): Promise<void>;
  removePin(userId: string): Promise<void>;
  lock(): Promise<void>;
  lockIfIdle(): Promise<void>;
  recordActivity(): void;
  /** The right PIN makes `userId` the active user. Too many wrong ones sign them out, which keeps their unsent work. */
  unlock(userId: string, pin: string): Promise<UnlockResult>;
}

export function createDeviceLock(
  device: Device,
  settings: StoredValue<DeviceSettings>,
  sessions: Sessions,
): DeviceLock {
  const pins = createStoredCollection<StoredPin>(device, 'pins');
  // The absolute value also covers a clock that was turned back.
  const getIdleMs = (): number => Math.abs(device.getTime() - settings.store.getState().lastActiveAt);
  const isShared = (): boolean => Object.keys(pins.store.getState()).length > 0;
  const lock = (): Promise<void> => settings.set({ isLocked: true });

  async function lockIfIdle(): Promise<void> {
    if (isShared() && !settings.store.getState().isLocked && getIdleMs() >= IDLE_LOCK_MINUTES * 60_000) {
      await lock();
    }
  }

  return {
    pinStore: pins.store,
    lock,
    lockIfIdle,
    load: () => pins.load().then(lockIfIdle),
    removePin: (userId) => pins.update((records) => omitRecords(records, [userId])),
    async setPin(userId, pin) {
      const salt = device.createId();
      await settings.set({ lastActiveAt: device.getTime() });
      await pins.put(userId, { salt, hash: await device.hashText(salt + pin), failedAttemptCount: 0 });
    },
    recordActivity() {
      const idleMs = getIdleMs();
      if (idleMs >= IDLE_LOCK_MINUTES * 60_000) {
        // Timers stop while a tablet sleeps, so the touch that wakes it must lock it and not extend the time.
        void lockIfIdle();
      } else if (isShared() && idleMs >= ACTIVITY_WRITE_INTERVAL_MS) {
        void settings.set({ lastActiveAt: device.getTime() });
      }
    },
    async unlock(userId, pin) {
      const storedPin = pins.store.getState()[userId];
      if (storedPin && storedPin.hash === (await device.hashText(storedPin.salt + pin))) {
        await pins.put(userId, { ...storedPin, failedAttemptCount: 0 });
        await settings.set({ activeUserId: userId, isLocked: false, lastActiveAt: device.getTime() });
        return { status: 'unlocked' };
      }
      const failedAttemptCount = (storedPin?.failedAttemptCount ?? 0) + 1;
      if (!storedPin || failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT) {
        await sessions.signOut(userId);
        return { status: 'signed_out' };
      }
      await pins.put(userId, { ...storedPin, failedAttemptCount });
      return { status: 'wrong', remainingAttemptCount: MAX_PIN_ATTEMPT_COUNT - failedAttemptCount };
    },
  };
}
