import type { Profile } from '@childcare/core/accounts/profile.ts';
import type { SessionDevice, SignedInSession } from '@childcare/core/accounts/session.ts';
import type { ApiClient } from '@childcare/core/api/client.ts';
import { ApiError } from '@childcare/core/api/errors.ts';
import type { StoreApi } from 'zustand';
import type { DeviceSettings } from '../app/deviceSettings';
import type { Device } from '../device/device';
import { createStoredCollection, type Records } from '../storage/storedCollection';
import type { StoredValue } from '../storage/storedValue';

/** `profile` is null from a sign-out until the server has been told about it. */
export interface StoredSession {
  profile: Profile | null;
}

/** The users signed in on this device, by user id. */
export interface Sessions {
  store: StoreApi<Records<StoredSession>>;
  load(): Promise<void>;
  getProfile(userId: string): Profile | null;
  setProfile(profile: Profile): Promise<void>;
  /** Runs any route that starts a session, and makes its user the active one. */
  signIn(request: (device: SessionDevice) => Promise<SignedInSession>): Promise<Profile>;
  signOut(userId: string): Promise<void>;
  sendPendingSignOuts(): Promise<void>;
  /** Pass the token that the server refused as `refusedToken` to get a new one. Concurrent callers share one refresh. */
  getAccessToken(userId: string, refusedToken?: string): Promise<string>;
}

interface SessionDependencies {
  device: Device;
  settings: StoredValue<DeviceSettings>;
  publicApi: ApiClient;
  /** Removes the user's cached data from the device. */
  clearUserData(userId: string): Promise<void>;
}

export function createSessions({ device, settings, publicApi, clearUserData }: SessionDependencies): Sessions {
  const { credentials, instances } = device;
  const collection = createStoredCollection<StoredSession>(device, 'sessions');
  const accessTokensByUserId = new Map<string, string>();
  const refreshesByUserId = new Map<string, Promise<string>>();
  const getProfile = (userId: string): Profile | null => collection.store.getState()[userId]?.profile ?? null;

  async function endSession(userId: string): Promise<void> {
    accessTokensByUserId.delete(userId);
    await collection.put(userId, { profile: null });
    if (settings.store.getState().activeUserId === userId) {
      await settings.set({ activeUserId: null, isLocked: true });
    }
    await clearUserData(userId);
  }

  async function flushSignOuts(): Promise<void> {
    await collection.load();
    for (const userId of Object.keys(collection.store.getState()).filter((id) => !getProfile(id))) {
      await publicApi.signOut({ userId, refreshToken: await credentials.getRefreshToken(userId) });
      await credentials.setRefreshToken(userId, null);
      await collection.remove(userId);
    }
  }

  /** Calls that use a refresh token run one at a time, after every pending sign-out. */
  function runWithCredentials<Result>(task: () => Promise<Result>): Promise<Result> {
    return instances.runExclusive('credentials', () => flushSignOuts().then(task));
  }

  async function refresh(userId: string): Promise<string> {
    if (!getProfile(userId)) {
      throw new ApiError(401, { code: 'session_ended', message: `userId ${userId} is not signed in on this device` });
    }
    try {
      const tokens = await publicApi.refreshSession({
        userId,
        refreshToken: await credentials.getRefreshToken(userId),
      });
      await credentials.setRefreshToken(userId, tokens.refreshToken);
      accessTokensByUserId.set(userId, tokens.accessToken);
      return tokens.accessToken;
    } catch (error) {
      // Only the server's refusal ends a session; a locked keychain or a lost response does not.
      if (error instanceof ApiError && error.status === 401) {
        await endSession(userId);
      }
      throw error;
    }
  }

  async function sendPendingSignOuts(): Promise<void> {
    // A failure leaves the sign-out pending; it is sent again on reconnection and before any refresh.
    await instances.runExclusive('credentials', flushSignOuts).catch(() => {});
  }

  return {
    store: collection.store,
    load: collection.load,
    getProfile,
    sendPendingSignOuts,
    setProfile: (profile) =>
      collection.update((records) =>
        records[profile.userId]?.profile ? { ...records, [profile.userId]: { profile } } : records,
      ),
    signIn: (request) =>
      runWithCredentials(async () => {
        const { deviceId } = settings.store.getState();
        const { accessToken, refreshToken, profile } = await request({
          id: deviceId,
          name: device.name,
          refreshTransport: credentials.refreshTransport,
        });
        await credentials.setRefreshToken(profile.userId, refreshToken);
        accessTokensByUserId.set(profile.userId, accessToken);
        await collection.put(profile.userId, { profile });
        await settings.set({ activeUserId: profile.userId, isLocked: false, lastActiveAt: device.getTime() });
        return profile;
      }),
    async signOut(userId) {
      await endSession(userId);
      void sendPendingSignOuts();
    },
    async getAccessToken(userId, refusedToken) {
      const accessToken = accessTokensByUserId.get(userId);
      if (accessToken !== undefined && accessToken !== refusedToken && getProfile(userId)) {
        return accessToken;
      }
      const pendingRefresh =
        refreshesByUserId.get(userId) ??
        runWithCredentials(() => refresh(userId)).finally(() => refreshesByUserId.delete(userId));
      refreshesByUserId.set(userId, pendingRefresh);
      return pendingRefresh;
    },
  };
}
