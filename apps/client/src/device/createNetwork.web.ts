import type { Network } from './network';

export function createNetwork(): Network {
  return {
    fetch: (url, init) => fetch(url, { ...init, credentials: 'include' }),
    openSocket: (url) => new WebSocket(url),
    subscribe(listener) {
      const controller = new AbortController();
      window.addEventListener('online', () => listener(true), { signal: controller.signal });
      window.addEventListener('offline', () => listener(false), { signal: controller.signal });
      return () => controller.abort();
    },
  };
}
