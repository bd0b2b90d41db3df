import type { messageRoutes } from '@childcare/core/messages/routes.ts';
import type { Handlers } from '../../http/handler.ts';
import { listContacts, startConversation } from './contacts.ts';
import { getConversation, listConversations } from './readConversations.ts';
import { listMessages } from './readMessages.ts';
import { markConversationRead, reportTyping, sendMessage } from './writeMessages.ts';

export const messageHandlers: Handlers<typeof messageRoutes> = {
  listConversations,
  listContacts,
  startConversation,
  getConversation,
  listMessages,
  sendMessage,
  markConversationRead,
  reportTyping,
};
