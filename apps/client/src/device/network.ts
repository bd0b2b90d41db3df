export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string): WebSocket;
  /** Calls `listener` when the device joins or leaves a network. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
