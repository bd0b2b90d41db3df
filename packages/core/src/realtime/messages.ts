import { object, string, type InferType } from 'yup';
import { enumField } from '../api/fields.ts';

export const SOCKET_PATH = '/socket';

export type ChannelKind = 'conversation' | 'doc' | 'room' | 'user';
export type Channel = `${ChannelKind}:${string}`;

/** An event says only that something changed. The client refetches, so filtering stays in the routes. */
export type EventName =
  | 'comment.new'
  | 'comment.deleted'
  | 'like.changed'
  | 'message.new'
  | 'message.read'
  | 'message.typing'
  | 'notifications.changed'
  | 'attendance.changed'
  | 'care.changed';

export const clientMessageSchema = object({
  type: enumField(['authenticate', 'subscribe', 'unsubscribe', 'ping']),
  accessToken: string().optional(),
  channel: string().optional(),
});

export type ClientMessage = InferType<typeof clientMessageSchema>;

export type ServerMessage =
  | { type: 'pong' }
  | { type: 'subscribed' | 'refused'; channel: Channel }
  | { type: 'event'; channel: Channel; name: EventName };

/** The close code for a missing, expired or revoked token. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;
