import { SOCKET_PATH } from '@childcare/core/realtime/messages.ts';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../context.ts';
import { createSubscriber, type Subscriber } from './createSubscriber.ts';
import { listenForEvents } from './listenForEvents.ts';

const MAX_MESSAGE_BYTES = 4096;

export async function registerSocket(
  app: FastifyInstance,
  dependencies: Dependencies,
  databaseUrl: string,
): Promise<void> {
  const subscribersBySocket = new Map<WebSocket, Subscriber>();
  const stopListening = await listenForEvents(databaseUrl, {
    onEvent(event) {
      subscribersBySocket.forEach((subscriber) => subscriber.channels.has(event.channel) && subscriber.deliver(event));
    },
    // Clients refetch when they reconnect, which covers the lost events.
    onReconnect: () => subscribersBySocket.forEach((_subscriber, socket) => socket.close()),
  });
  app.addHook('onClose', stopListening);

  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  app.get(SOCKET_PATH, { websocket: true }, (socket) => {
    subscribersBySocket.set(socket, createSubscriber(socket, dependencies));
    socket.on('close', () => subscribersBySocket.delete(socket));
  });
}
