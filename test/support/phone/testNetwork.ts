const { fetch: nodeFetch, WebSocket: NodeWebSocket } = globalThis.nodeHost;

/** A phone's link to the real server. Set `intercept` to drop, repeat or answer a request in place of the network. */
export function createTestNetwork() {
  const listeners = new Set();
  const sockets = new Set();

  const network = {
    isAirplaneMode: false,
    /** `METHOD /path` of each request that left the phone. */
    requestLog: [],
    intercept: (request, forward) => forward(),

    setAirplaneMode(isAirplaneMode) {
      network.isAirplaneMode = isAirplaneMode;
      if (isAirplaneMode) {
        network.closeConnections();
      }
      listeners.forEach((listener) => listener(!isAirplaneMode));
    },

    closeConnections() {
      sockets.forEach((socket) => socket.close());
      sockets.clear();
    },

    async fetch(url, { method, headers, body }) {
      if (network.isAirplaneMode) {
        throw new TypeError('Network request failed');
      }
      const request = { method, path: new URL(url).pathname, headers, body };
      network.requestLog.push(`${method} ${request.path}`);
      return network.intercept(request, () => nodeFetch(url, { method, headers, body }));
    },

    openSocket(url) {
      const socket = new NodeWebSocket(url);
      sockets.add(socket);
      if (network.isAirplaneMode) {
        socket.close();
      }
      return socket;
    },

    subscribe(listener) {
      listeners.add(listener);
      listener(!network.isAirplaneMode);
      return () => listeners.delete(listener);
    },
  };
  return network;
}
