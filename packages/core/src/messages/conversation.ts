import { object, type InferType } from 'yup';
import {
  booleanField,
  countField,
  enumField,
  idField,
  requiredTextField,
  stringField,
  timestampField,
} from '../api/fields.ts';
import { ROLES } from '../api/route.ts';

export const CONVERSATION_SORTS = ['newest', 'oldest', 'name'] as const;
export type ConversationSort = (typeof CONVERSATION_SORTS)[number];

export const messageTextField = requiredTextField(4000, 'Write a message first');

export const messageSchema = object({
  id: idField(),
  sequenceNumber: countField(),
  senderId: idField(),
  text: stringField(),
  sentAt: timestampField(),
  readAt: timestampField().nullable(),
});
export type Message = InferType<typeof messageSchema>;

/** The other participant, and the child that the conversation is about. */
export const contactSchema = object({
  user: object({ id: idField(), name: stringField(), role: enumField(ROLES) }),
  child: object({ id: idField(), name: stringField(), roomId: idField(), roomName: stringField() }),
});
export type Contact = InferType<typeof contactSchema>;

export const conversationSchema = contactSchema.shape({
  id: idField(),
  /** False once either participant has lost their connection to the child. */
  isWritable: booleanField(),
  servicePhone: stringField(),
  unreadCount: countField(),
  lastMessage: object({ senderId: idField(), excerpt: stringField(), sentAt: timestampField() }).nullable(),
});
export type Conversation = InferType<typeof conversationSchema>;
