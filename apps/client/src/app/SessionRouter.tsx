import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ChoosePinForm } from '../features/sharedDevice/ChoosePinForm';
import { IdleLock } from '../features/sharedDevice/IdleLock';
import { LockScreen } from '../features/sharedDevice/LockScreen';
import { usePinProfiles } from '../features/sharedDevice/usePinProfiles';
import { SignedOutNavigator } from '../navigation/SignedOutNavigator';
import { Button } from '../ui/Button';
import { StandalonePage } from '../ui/StandalonePage';
import { useServices } from './contexts';
import { SignedInApp } from './SignedInApp';
import { StorageGate } from './StorageGate';

/** Shows the active user's app, the lock screen of a shared device, or the sign-in screens. */
export function SessionRouter(): ReactElement {
  const services = useServices();
  const { settings, sessions } = services;
  const activeUserId = useStore(settings.store, (state) => state.activeUserId);
  const profile = useStore(sessions.store, (state) => (activeUserId ? state[activeUserId]?.profile : null));
  const pinUserIds = usePinProfiles().map(({ userId }) => userId);
  const isShared = pinUserIds.length > 0;
  const isLocked = useStore(settings.store, (state) => state.isLocked) && isShared;
  useEffect(() => services.start(), [services]);

  function renderActiveUser(): ReactElement | null {
    if (!profile) {
      return isLocked ? null : <SignedOutNavigator />;
    }
    if (isShared && !pinUserIds.includes(profile.userId)) {
      return isLocked ? null : (
        <StandalonePage>
          <ChoosePinForm userId={profile.userId} />
          <Button label="Sign out instead" variant="text" onPress={() => void sessions.signOut(profile.userId)} />
        </StandalonePage>
      );
    }
    return (
      <StorageGate key={profile.userId} load={() => services.getUserScope(profile.userId)}>
        {(scope) => <SignedInApp scope={scope} profile={profile} />}
      </StorageGate>
    );
  }

  function addUser(): void {
    void settings.set({ activeUserId: null, isLocked: false, lastActiveAt: services.device.getTime() });
  }

  return (
    <>
      <IdleLock isLocked={isLocked}>{renderActiveUser()}</IdleLock>
      {isLocked && <LockScreen onAddUser={addUser} />}
    </>
  );
}
