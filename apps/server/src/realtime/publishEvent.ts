import type { Channel, EventName } from '@childcare/core/realtime/messages.ts';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

export const NOTIFY_CHANNEL = 'realtime_event';

export interface RealtimeEvent {
  channel: Channel;
  name: EventName;
  /** Among parents, only this one gets the event. Staff get it either way. */
  parentId?: string;
  /** This user does not get the event. */
  excludedUserId?: string;
}

/** Pass the current transaction as `database`: every server process gets the event when it commits. */
export async function publishEvents(database: Database, events: RealtimeEvent[]): Promise<void> {
  const payloads = events.map((event) => JSON.stringify(event));
  await sql`select pg_notify(${NOTIFY_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(database);
}

export function publishEvent(database: Database, event: RealtimeEvent): Promise<void> {
  return publishEvents(database, [event]);
}
