import type { HttpRequest } from '@childcare/core/api/client.ts';
import { NetworkError } from '@childcare/core/api/errors.ts';
import { createStore, type StoreApi } from 'zustand';
import type { Device } from '../device/device';
import type { ServerClock } from './serverClock';

// Longer than the server's own 10 s limit, so that its timeout response arrives first.
const REQUEST_TIMEOUT_MS = 15_000;
const PROBE_TIMEOUT_MS = 5000;
const PROBE_INTERVAL_MS = 5000;

/** The HTTP link to the API. `isOffline` also covers a Wi-Fi network that leads nowhere. */
export interface Connection {
  store: StoreApi<{ isOffline: boolean }>;
  send(request: HttpRequest, timeoutMs?: number): Promise<Response>;
  /** Asks the API whether it is there, and updates `isOffline`. */
  checkReachable(): Promise<boolean>;
  /** Follows the device's network until the returned function is called. */
  start(): () => void;
}

export function createConnection(device: Device, serverClock: ServerClock): Connection {
  const store = createStore(() => ({ isOffline: false }));

  function setOffline(isOffline: boolean): void {
    if (store.getState().isOffline !== isOffline) {
      store.setState({ isOffline });
    }
  }

  async function fetchWithTimeout({ path, ...init }: HttpRequest, timeoutMs: number): Promise<Response> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const sentAt = device.getTime();
    const response = await device.network
      .fetch(device.apiUrl + path, { ...init, signal: controller.signal })
      .finally(() => clearTimeout(timer));
    serverClock.observeResponse(response, sentAt);
    return response;
  }

  async function checkReachable(): Promise<boolean> {
    const isReachable = await fetchWithTimeout({ method: 'GET', path: '/health', headers: {} }, PROBE_TIMEOUT_MS)
      .then(async (response) => ((await response.json()) as { status?: string }).status === 'ok')
      .catch(() => false);
    setOffline(!isReachable);
    return isReachable;
  }

  return {
    store,
    checkReachable,
    async send(request, timeoutMs = REQUEST_TIMEOUT_MS) {
      try {
        return await fetchWithTimeout(request, timeoutMs);
      } catch (cause) {
        if (!store.getState().isOffline) {
          void checkReachable();
        }
        throw new NetworkError(`${request.method} request got no response`, { cause });
      }
    },
    start() {
      const timer = setInterval(() => store.getState().isOffline && void checkReachable(), PROBE_INTERVAL_MS);
      const unsubscribe = device.network.subscribe((isConnected) =>
        isConnected ? void checkReachable() : setOffline(true),
      );
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
