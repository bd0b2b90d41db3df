import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState, Keyboard, View } from 'react-native';
import { useServices } from '../../app/contexts';
import { ConcealedContext } from '../../ui/AppModal';
import { useKeyPresses } from './useKeyPresses';

const IDLE_CHECK_INTERVAL_MS = 5000;

/** Watches for activity, and hides its children while the device is locked. They stay mounted, so nothing typed is lost. */
export function IdleLock({ isLocked, children }: { isLocked: boolean; children: ReactNode }): ReactElement {
  const { deviceLock, outbox } = useServices();
  useKeyPresses(deviceLock.recordActivity);

  useEffect(() => {
    const timer = setInterval(() => void deviceLock.lockIfIdle(), IDLE_CHECK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', () => void deviceLock.lockIfIdle());
    // Typing in the editor's WebView causes no touch here, but it autosaves.
    const unsubscribe = outbox.entries.store.subscribe((entries, previousEntries) => {
      if (Object.keys(entries).some((entryId) => !previousEntries[entryId])) {
        deviceLock.recordActivity();
      }
    });
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [deviceLock, outbox]);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  function observeTouch(): boolean {
    deviceLock.recordActivity();
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={observeTouch} style={{ flex: 1, display: isLocked ? 'none' : 'flex' }}>
      <ConcealedContext value={isLocked}>{children}</ConcealedContext>
    </View>
  );
}
