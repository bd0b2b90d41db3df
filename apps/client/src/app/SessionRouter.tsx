import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SignedOutNavigator } from '../navigation/SignedOutNavigator';
import { useServices } from './contexts';
import { SignedInApp } from './SignedInApp';
import { StorageGate } from './StorageGate';

/** Shows the active user's app, or the sign-in screens. */
export function SessionRouter(): ReactElement {
  const services = useServices();
  const activeUserId = useStore(services.settings.store, (settings) => settings.activeUserId);
  const profile = useStore(services.sessions.store, (sessions) =>
    activeUserId ? sessions[activeUserId]?.profile : null,
  );
  useEffect(() => services.start(), [services]);

  if (!profile) {
    return <SignedOutNavigator />;
  }
  return (
    <StorageGate key={profile.userId} load={() => services.getUserScope(profile.userId)}>
      {(scope) => <SignedInApp scope={scope} profile={profile} />}
    </StorageGate>
  );
}
