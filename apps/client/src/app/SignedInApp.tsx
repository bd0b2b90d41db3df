import type { Profile } from '@childcare/core/accounts/profile.ts';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { SubscriptionGate } from '../features/subscription/SubscriptionGate';
import { OfflineDataLoader } from '../features/sync/OfflineDataLoader';
import { SignedInNavigator } from '../navigation/SignedInNavigator';
import { ProfileContext, UserScopeContext, useServices } from './contexts';
import type { UserScope } from './userScope';

/** Refetches when the app opens, returns to the foreground or reconnects. */
function useRefreshOnReturn(scope: UserScope): void {
  const { connection } = useServices();
  useEffect(() => {
    function refresh(): void {
      void scope.refreshProfile();
      void scope.queryClient.invalidateQueries({}, { cancelRefetch: false });
    }
    refresh();
    const appStateSubscription = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    const unsubscribe = connection.store.subscribe(({ isOffline }) => !isOffline && refresh());
    return () => {
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [connection, scope]);
}

/** The tab that sends the outbox refetches its own cache; this covers the other tabs. */
function useRefreshOnAcknowledgement({ outbox, userId, queryClient }: UserScope): void {
  useEffect(
    () =>
      outbox.entries.store.subscribe((entries, previousEntries) => {
        const routeNames = Object.values(previousEntries)
          .filter(
            ({ id, status, userId: authorId }) =>
              authorId === userId && status === 'pending' && entries[id]?.status === 'acknowledged',
          )
          .flatMap(({ routeName }) => outbox.getDefinition(routeName).invalidates);
        new Set(routeNames).forEach((routeName) => void queryClient.invalidateQueries({ queryKey: [routeName] }));
      }),
    [outbox, userId, queryClient],
  );
}

export function SignedInApp({ scope, profile }: { scope: UserScope; profile: Profile }): ReactElement {
  useRefreshOnReturn(scope);
  useRefreshOnAcknowledgement(scope);
  const isBlocked = profile.organisation.subscriptionAccess === 'blocked';
  return (
    <UserScopeContext value={scope}>
      <ProfileContext value={profile}>
        <QueryClientProvider client={scope.queryClient}>
          {!isBlocked && profile.role !== 'parent' && <OfflineDataLoader />}
          {isBlocked ? <SubscriptionGate /> : <SignedInNavigator key={profile.role} />}
        </QueryClientProvider>
      </ProfileContext>
    </UserScopeContext>
  );
}
