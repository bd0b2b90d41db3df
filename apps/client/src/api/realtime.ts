import {
  SOCKET_PATH,
  UNAUTHENTICATED_CLOSE_CODE,
  type Channel,
  type ClientMessage,
  type EventName,
  type ServerMessage,
} from '@childcare/core/realtime/messages.ts';
import type { Device } from '../device/device';
import type { Sessions } from './sessions';

const POLL_INTERVAL_MS = 30_000;
const PING_INTERVAL_MS = 25_000;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** `resync` means that events may have been missed: the channel was just joined or refused, or a poll is due. */
export type ChannelListener = (eventName: EventName | 'resync') => void;

export interface Realtime {
  /** Returns the function that unsubscribes. */
  subscribe(channel: Channel, listener: ChannelListener): () => void;
}

/** One user's socket. It is open while a channel has a listener, and listeners are polled while it is down. */
export function createRealtime(userId: string, device: Device, sessions: Sessions): Realtime {
  const subscriptions = new Set<{ channel: Channel; listener: ChannelListener }>();
  const joinedChannels = new Set<Channel>();
  let socket: WebSocket | undefined;
  let isAuthenticated = false;
  let isAwaitingPong = false;
  let refusedToken: string | undefined;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let intervalTimers: ReturnType<typeof setInterval>[] = [];

  const listChannels = (): Channel[] => [...new Set([...subscriptions].map(({ channel }) => channel))];

  function send(message: ClientMessage): void {
    if (isAuthenticated) {
      socket?.send(JSON.stringify(message));
    }
  }

  function notifyListeners(channel: Channel, eventName: EventName | 'resync'): void {
    subscriptions.forEach((subscription) => subscription.channel === channel && subscription.listener(eventName));
  }

  function handleMessage(message: ServerMessage): void {
    isAwaitingPong = false;
    reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
    if (message.type === 'subscribed') {
      joinedChannels.add(message.channel);
    } else if (message.type === 'refused') {
      joinedChannels.delete(message.channel);
    }
    if (message.type !== 'pong') {
      notifyListeners(message.channel, message.type === 'event' ? message.name : 'resync');
    }
  }

  function disconnect(): void {
    const closingSocket = socket;
    socket = undefined;
    isAuthenticated = false;
    isAwaitingPong = false;
    joinedChannels.clear();
    clearTimeout(reconnectTimer);
    closingSocket?.close();
  }

  function scheduleReconnect(): void {
    disconnect();
    // The jitter spreads out the clients that one restart disconnected together.
    reconnectTimer = setTimeout(connect, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connect(): void {
    const newSocket = device.network.openSocket(device.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    let accessToken: string | undefined;
    socket = newSocket;
    newSocket.onopen = async () => {
      accessToken = await sessions.getAccessToken(userId, refusedToken).catch(() => undefined);
      if (socket !== newSocket || accessToken === undefined) {
        return newSocket.close();
      }
      isAuthenticated = true;
      send({ type: 'authenticate', accessToken });
      listChannels().forEach((channel) => send({ type: 'subscribe', channel }));
    };
    newSocket.onmessage = ({ data }) =>
      socket === newSocket && handleMessage(JSON.parse(String(data)) as ServerMessage);
    newSocket.onclose = ({ code }) => {
      refusedToken = code === UNAUTHENTICATED_CLOSE_CODE ? accessToken : undefined;
      if (socket === newSocket) {
        scheduleReconnect();
      }
    };
  }

  /** A socket on dead Wi-Fi stays open, so a missing pong counts as a close. */
  function sendPing(): void {
    if (isAwaitingPong) {
      return scheduleReconnect();
    }
    isAwaitingPong = socket !== undefined;
    send({ type: 'ping' });
  }

  function pollUnjoinedChannels(): void {
    listChannels()
      .filter((channel) => !joinedChannels.has(channel))
      .forEach((channel) => notifyListeners(channel, 'resync'));
  }

  return {
    subscribe(channel, listener) {
      const subscription = { channel, listener };
      if (subscriptions.size === 0) {
        intervalTimers = [setInterval(sendPing, PING_INTERVAL_MS), setInterval(pollUnjoinedChannels, POLL_INTERVAL_MS)];
        connect();
      }
      subscriptions.add(subscription);
      send({ type: 'subscribe', channel });

      return () => {
        subscriptions.delete(subscription);
        if (!listChannels().includes(channel)) {
          joinedChannels.delete(channel);
          send({ type: 'unsubscribe', channel });
        }
        if (subscriptions.size === 0) {
          intervalTimers.forEach(clearInterval);
          disconnect();
        }
      };
    },
  };
}
