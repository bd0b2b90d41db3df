import { object } from 'yup';
import {
  booleanField,
  countField,
  cursorField,
  emptySchema,
  enumField,
  idField,
  pageField,
  textField,
} from '../api/fields.ts';
import { ROLES, type RouteTable } from '../api/route.ts';
import {
  contactSchema,
  CONVERSATION_SORTS,
  conversationSchema,
  messageSchema,
  messageTextField,
} from './conversation.ts';

const conversationIdSchema = object({ conversationId: idField() });
const searchSchema = object({
  search: textField(200).optional(),
  childId: idField().optional(),
  cursor: cursorField(),
});

export const messageRoutes = {
  listConversations: {
    summary: 'List the caller’s conversations that have a message',
    method: 'GET',
    path: '/conversations',
    roles: ROLES,
    input: searchSchema.shape({
      roomId: idField().optional(),
      unreadOnly: booleanField().optional(),
      sort: enumField(CONVERSATION_SORTS).optional(),
    }),
    output: pageField(conversationSchema),
  },
  listContacts: {
    summary: 'List whom the caller may message about which child, by the child’s name',
    method: 'GET',
    path: '/contacts',
    roles: ROLES,
    input: searchSchema,
    output: pageField(contactSchema),
  },
  startConversation: {
    summary: 'Get or create the caller’s conversation with userId about childId',
    method: 'POST',
    path: '/conversations',
    roles: ROLES,
    input: object({ userId: idField(), childId: idField() }),
    output: conversationIdSchema,
  },
  getConversation: {
    summary: 'Get one of the caller’s conversations',
    method: 'GET',
    path: '/conversations/:conversationId',
    roles: ROLES,
    input: conversationIdSchema,
    output: conversationSchema,
  },
  listMessages: {
    summary: 'List a conversation’s messages, newest first',
    method: 'GET',
    path: '/conversations/:conversationId/messages',
    roles: ROLES,
    input: conversationIdSchema.shape({ cursor: cursorField() }),
    output: pageField(messageSchema),
  },
  sendMessage: {
    summary: 'Send a message',
    method: 'PUT',
    path: '/conversations/:conversationId/messages/:messageId',
    roles: ROLES,
    input: conversationIdSchema.shape({ messageId: idField(), text: messageTextField }),
    output: emptySchema,
  },
  markConversationRead: {
    summary: 'Mark the other participant’s messages as read, up to and including sequenceNumber',
    method: 'PUT',
    path: '/conversations/:conversationId/read',
    roles: ROLES,
    input: conversationIdSchema.shape({ sequenceNumber: countField() }),
    output: emptySchema,
    ignoresSubscription: true,
  },
  reportTyping: {
    summary: 'Tell the other participant that the caller is typing',
    method: 'POST',
    path: '/conversations/:conversationId/typing',
    roles: ROLES,
    input: conversationIdSchema,
    output: emptySchema,
  },
} as const satisfies RouteTable;
