import { ROLES } from '@childcare/core/api/route.ts';
import type { ScreenTable } from '../../navigation/screenDefinition';
import { ConversationScreen } from './ConversationScreen';
import { MessagesScreen } from './MessagesScreen';

export const messageScreens = {
  Messages: { component: MessagesScreen, path: 'messages', roles: ROLES },
  Conversation: { component: ConversationScreen, path: 'messages/:conversationId', roles: ROLES },
} satisfies ScreenTable;
