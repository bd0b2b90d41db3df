import { idField } from '@childcare/core/api/fields.ts';
import type { ChannelKind } from '@childcare/core/realtime/messages.ts';
import { ForbiddenError, NotFoundError } from '../http/errors.ts';
import type { ActorContext } from '../http/handler.ts';
import { requireConversation } from './conversations.ts';
import { requireDocument } from './documents.ts';
import { requireRoom } from './rooms.ts';
import { requireSubscription } from './routePolicy.ts';

const idSchema = idField();

const CHANNEL_CHECKS: Record<ChannelKind, (context: ActorContext, id: string) => Promise<unknown>> = {
  conversation: requireConversation,
  doc: requireDocument,
  async room(context, roomId) {
    if (context.actor.role === 'parent') {
      throw new ForbiddenError('room channels are for staff');
    }
    await requireRoom(context, roomId);
  },
  async user({ actor }, userId) {
    if (userId !== actor.userId) {
      throw new ForbiddenError(`userId ${userId} is not the caller`);
    }
  },
};

export async function requireChannel(context: ActorContext, channel: string): Promise<void> {
  const [kind = '', id = ''] = channel.split(':');
  if (!Object.hasOwn(CHANNEL_CHECKS, kind) || !idSchema.isValidSync(id)) {
    throw new NotFoundError('channel', channel);
  }
  requireSubscription(context.actor, 'read');
  await CHANNEL_CHECKS[kind as ChannelKind](context, id);
}
