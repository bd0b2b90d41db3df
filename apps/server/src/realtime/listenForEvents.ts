import pg from 'pg';
import { NOTIFY_CHANNEL, type RealtimeEvent } from './publishEvent.ts';

const RECONNECT_DELAY_MS = 1000;

interface EventListener {
  onEvent(event: RealtimeEvent): void;
  /** Events published while the connection was down are lost. */
  onReconnect(): void;
}

/** Holds a LISTEN connection until the returned function is called. */
export async function listenForEvents(
  databaseUrl: string,
  { onEvent, onReconnect }: EventListener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (!isStopped) {
      reconnectTimer = setTimeout(() => connect().then(onReconnect, scheduleReconnect), RECONNECT_DELAY_MS);
    }
  }

  async function connect(): Promise<void> {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('error', scheduleReconnect);
    client.on('notification', ({ payload = '' }) => onEvent(JSON.parse(payload) as RealtimeEvent));
    await client.connect();
    await client.query(`listen ${NOTIFY_CHANNEL}`);
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
