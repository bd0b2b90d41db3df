import type { RouteOutput } from '@childcare/core/api/routes.ts';
import type { InfiniteData } from '@tanstack/react-query';
import type { WriteDefinition } from '../../sync/writeDefinition';

export const sendMessageWrite: WriteDefinition<'sendMessage'> = {
  routeName: 'sendMessage',
  getEntityKey: ({ conversationId }) => `conversation:${conversationId}`,
  invalidates: ['listMessages', 'listConversations'],
  onAcknowledged({ conversationId, messageId, text }, _, { queryClient, userId, device }) {
    queryClient.setQueryData<InfiniteData<RouteOutput<'listMessages'>>>(
      ['listMessages', { conversationId }, 'pages'],
      (data) => {
        const [newestPage, ...olderPages] = data?.pages ?? [];
        if (!data || !newestPage || newestPage.items.some((message) => message.id === messageId)) {
          return undefined;
        }
        const sequenceNumber = (newestPage.items[0]?.sequenceNumber ?? 0) + 1;
        const sentAt = new Date(device.getTime()).toISOString();
        const message = { id: messageId, sequenceNumber, senderId: userId, text, sentAt, readAt: null };
        return { ...data, pages: [{ ...newestPage, items: [message, ...newestPage.items] }, ...olderPages] };
      },
    );
  },
};
