import NetInfo from '@react-native-community/netinfo';
import type { Network } from './network';

export function createNetwork(apiUrl: string): Network {
  // NetInfo's default reachability check calls a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  return {
    fetch: (url, init) => fetch(url, init),
    openSocket: (url) => new WebSocket(url),
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
