import type { Profile } from '@childcare/core/accounts/profile.ts';
import type { RouteName } from '@childcare/core/api/routes.ts';
import type { QueryClient } from '@tanstack/react-query';
import type { Connection } from '../api/connection';
import { createUserApi, type UserApi } from '../api/createUserApi';
import { createStoredQueryCache } from '../api/queryCache';
import { createRealtime, type Realtime } from '../api/realtime';
import type { Sessions } from '../api/sessions';
import type { Device } from '../device/device';
import { createStoredCollection, type StoredCollection } from '../storage/storedCollection';
import type { UserCollectionDefinition } from '../storage/userCollection';
import type { Outbox } from '../sync/outbox';

/** One user's API client and data on this device. */
export interface UserScope {
  userId: string;
  device: Device;
  outbox: Outbox;
  api: UserApi;
  realtime: Realtime;
  queryClient: QueryClient;
  getCollection<Item>(definition: UserCollectionDefinition<Item>): StoredCollection<Item>;
  /** Marks the routes' cached responses stale, and resolves when those on screen have been refetched. */
  invalidateRoutes(routeNames: readonly RouteName[]): Promise<void>;
  refreshProfile(): Promise<void>;
  /** Removes everything but unsent work. */
  clearCachedData(): Promise<void>;
}

interface UserScopeDependencies {
  device: Device;
  connection: Connection;
  sessions: Sessions;
  outbox: Outbox;
  collectionDefinitions: UserCollectionDefinition<unknown>[];
  sharedCollections: Map<UserCollectionDefinition<unknown>, StoredCollection<unknown>>;
}

function listGrants({ role, rooms, wards, imageAccess }: Profile): string[] {
  const wardGrants = wards.flatMap((ward) => (ward.restricted ? [ward.id] : [ward.id, `unrestricted:${ward.id}`]));
  return [role, ...(imageAccess === 'permitted' ? ['images'] : []), ...rooms.map((room) => room.id), ...wardGrants];
}

export async function loadUserScope(userId: string, dependencies: UserScopeDependencies): Promise<UserScope> {
  const { device, sessions, outbox, collectionDefinitions, sharedCollections } = dependencies;
  const queryCache = createStoredQueryCache(device.storage, userId);
  const { queryClient } = queryCache;
  const api = createUserApi(userId, { ...dependencies, onAccessChanged: () => void refreshProfile() });
  const collections = new Map(
    collectionDefinitions.map((definition) => [
      definition,
      sharedCollections.get(definition) ?? createStoredCollection(device, `user/${userId}/${definition.name}`),
    ]),
  );

  /** A failure keeps the stored profile; the next reconnection or refusal tries again. */
  async function refreshProfile(): Promise<void> {
    const profile = await api.getProfile({}).catch(() => null);
    const previousProfile = sessions.getProfile(userId);
    if (!profile || !previousProfile || JSON.stringify(profile) === JSON.stringify(previousProfile)) {
      return;
    }
    await sessions.setProfile(profile);
    const grants = listGrants(profile);
    if (listGrants(previousProfile).some((grant) => !grants.includes(grant))) {
      await Promise.all([queryCache.clear(), device.images.clear(userId)]);
    }
    void queryClient.invalidateQueries();
  }

  function getCollection<Item>(definition: UserCollectionDefinition<Item>): StoredCollection<Item> {
    const collection = collections.get(definition);
    if (!collection) {
      throw new Error(`collection ${definition.name} is not listed in userCollections`);
    }
    return collection as StoredCollection<Item>;
  }

  await Promise.all([queryCache.load(), ...[...collections.values()].map((collection) => collection.load())]);

  return {
    userId,
    device,
    outbox,
    api,
    realtime: createRealtime(userId, device, sessions),
    queryClient,
    getCollection,
    refreshProfile,
    invalidateRoutes: (routeNames) =>
      queryClient.invalidateQueries({ predicate: ({ queryKey }) => routeNames.includes(queryKey[0] as RouteName) }),
    async clearCachedData() {
      const hasSignedInUser = Object.values(sessions.store.getState()).some((session) => session.profile !== null);
      const cachedDefinitions = collectionDefinitions.filter(
        ({ isUnsentWork, isShared }) => !isUnsentWork && !(isShared && hasSignedInUser),
      );
      await Promise.all([
        queryCache.clear(),
        device.images.clear(userId),
        ...cachedDefinitions.map((definition) => getCollection(definition).update(() => ({}))),
      ]);
    },
  };
}
