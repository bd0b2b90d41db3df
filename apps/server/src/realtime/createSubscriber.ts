import { ApiError } from '@childcare/core/api/errors.ts';
import {
  clientMessageSchema,
  UNAUTHENTICATED_CLOSE_CODE,
  type Channel,
  type ServerMessage,
} from '@childcare/core/realtime/messages.ts';
import type { WebSocket } from '@fastify/websocket';
import { verifyAccessToken } from '../access/accessToken.ts';
import { requireSessionActor, type Actor } from '../access/actor.ts';
import { requireChannel } from '../access/channels.ts';
import { createContext, type Dependencies } from '../context.ts';
import { UnauthenticatedError } from '../http/errors.ts';
import type { RealtimeEvent } from './publishEvent.ts';

const MAX_CHANNEL_COUNT = 200;
// Clients ping every 25 seconds.
const IDLE_TIMEOUT_MS = 60_000;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

export interface Subscriber {
  channels: Set<string>;
  deliver(event: RealtimeEvent): void;
}

function isInAudience({ parentId, excludedUserId }: RealtimeEvent, { userId, role }: Actor): boolean {
  return userId !== excludedUserId && (role !== 'parent' || parentId === undefined || parentId === userId);
}

/** One socket's session and channels. Access is checked on subscription and again at each delivery. */
export function createSubscriber(socket: WebSocket, dependencies: Dependencies): Subscriber {
  const channels = new Set<string>();
  const idleTimer = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS);
  let sessionId: string | undefined;
  let lastTask = Promise.resolve();

  function send(message: ServerMessage): void {
    socket.send(JSON.stringify(message));
  }

  /** Tasks run in order, so a subscription waits for the authentication before it. */
  function queueTask(task: () => Promise<void>): void {
    lastTask = lastTask
      .then(task)
      .catch((error: unknown) =>
        socket.close(error instanceof UnauthenticatedError ? UNAUTHENTICATED_CLOSE_CODE : INTERNAL_ERROR_CLOSE_CODE),
      );
  }

  /** Returns the actor, or ends the subscription and returns undefined. */
  async function checkChannel(channel: Channel): Promise<Actor | undefined> {
    if (sessionId === undefined) {
      throw new UnauthenticatedError('invalid_access_token', 'the socket has not sent an accessToken');
    }
    const context = createContext(dependencies);
    const actor = await requireSessionActor(context, sessionId);
    try {
      await requireChannel({ ...context, actor }, channel);
      return actor;
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      channels.delete(channel);
      send({ type: 'refused', channel });
      return undefined;
    }
  }

  async function handleMessage(text: string): Promise<void> {
    const message = clientMessageSchema.validateSync(JSON.parse(text));
    const channel = (message.channel ?? '') as Channel;
    if (message.type === 'authenticate') {
      sessionId = await verifyAccessToken(createContext(dependencies), message.accessToken ?? '');
    } else if (message.type === 'ping') {
      send({ type: 'pong' });
    } else if (message.type === 'unsubscribe') {
      channels.delete(channel);
    } else if (channels.size >= MAX_CHANNEL_COUNT) {
      send({ type: 'refused', channel });
    } else if (await checkChannel(channel)) {
      channels.add(channel);
      send({ type: 'subscribed', channel });
    }
    if (sessionId !== undefined) {
      idleTimer.refresh();
    }
  }

  socket.on('message', (data) => queueTask(() => handleMessage(String(data))));
  socket.on('close', () => clearTimeout(idleTimer));

  return {
    channels,
    deliver: (event) =>
      queueTask(async () => {
        const actor = await checkChannel(event.channel);
        if (actor && isInAudience(event, actor)) {
          send({ type: 'event', channel: event.channel, name: event.name });
        }
      }),
  };
}
