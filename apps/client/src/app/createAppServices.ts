import { createApiClient, type ApiClient } from '@childcare/core/api/client.ts';
import { createConnection, type Connection } from '../api/connection';
import { createServerClock, type ServerClock } from '../api/serverClock';
import { createSessions, type Sessions } from '../api/sessions';
import type { Device } from '../device/device';
import { createPushService, type PushService } from '../features/notifications/pushService';
import { createDeviceLock, type DeviceLock } from '../features/sharedDevice/deviceLock';
import { userCollections } from '../features/userCollections';
import { writeDefinitions } from '../features/writeDefinitions';
import { createStoredCollection } from '../storage/storedCollection';
import { createStoredValue, type StoredValue } from '../storage/storedValue';
import { createOutbox, type Outbox } from '../sync/outbox';
import { startOutboxSender } from '../sync/startOutboxSender';
import type { DeviceSettings } from './deviceSettings';
import { loadUserScope, type UserScope } from './userScope';

/** The parts of the app that outlive a screen and are shared by the device's users. */
export interface AppServices {
  device: Device;
  settings: StoredValue<DeviceSettings>;
  serverClock: ServerClock;
  connection: Connection;
  publicApi: ApiClient;
  sessions: Sessions;
  outbox: Outbox;
  deviceLock: DeviceLock;
  pushService: PushService;
  getUserScope(userId: string): Promise<UserScope>;
  /** Reads the stored state. It can be called again after a failure. */
  load(): Promise<void>;
  /** Syncs in the background until the returned function is called. */
  start(): () => void;
}

export function createAppServices(device: Device): AppServices {
  const initialSettings: DeviceSettings = {
    deviceId: device.createId(),
    activeUserId: null,
    isLocked: false,
    lastActiveAt: 0,
    clockOffsetMs: 0,
  };
  const settings = createStoredValue(device, 'settings', initialSettings);
  const serverClock = createServerClock(device, settings);
  const connection = createConnection(device, serverClock);
  const publicApi = createApiClient((request) => connection.send(request));
  const outbox = createOutbox(device, serverClock, writeDefinitions);
  const sharedCollections = new Map(
    userCollections
      .filter((definition) => definition.isShared)
      .map((definition) => [definition, createStoredCollection(device, `shared/${definition.name}`)]),
  );
  const scopesByUserId = new Map<string, Promise<UserScope>>();
  const sessions = createSessions({
    device,
    settings,
    publicApi,
    async clearUserData(userId) {
      await deviceLock.removePin(userId);
      await (await getUserScope(userId)).clearCachedData();
    },
  });
  const deviceLock = createDeviceLock(device, settings, sessions);
  const pushService = createPushService({ device, settings, sessions, connection, deviceLock, getUserScope });

  function getUserScope(userId: string): Promise<UserScope> {
    const scope =
      scopesByUserId.get(userId) ??
      loadUserScope(userId, {
        device,
        connection,
        sessions,
        outbox,
        collectionDefinitions: userCollections,
        sharedCollections,
      });
    scopesByUserId.set(userId, scope);
    scope.catch(() => scopesByUserId.delete(userId));
    return scope;
  }

  function start(): () => void {
    let isStopped = false;
    const stopFunctions = [
      connection.start(),
      pushService.start(),
      connection.store.subscribe(({ isOffline }) => !isOffline && void sessions.sendPendingSignOuts()),
    ];
    void sessions.sendPendingSignOuts();
    void device.instances.waitForLeadership().then(() => {
      if (!isStopped) {
        stopFunctions.push(startOutboxSender({ outbox, connection, sessions, getUserScope }));
      }
    });
    return () => {
      isStopped = true;
      stopFunctions.forEach((stop) => stop());
    };
  }

  async function load(): Promise<void> {
    await Promise.all([settings.load(), sessions.load(), outbox.entries.load()]);
    await deviceLock.load();
  }

  return {
    device,
    settings,
    serverClock,
    connection,
    publicApi,
    sessions,
    outbox,
    deviceLock,
    pushService,
    getUserScope,
    load,
    start,
  };
}
