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
import { namedEntitySchema } from '../reading/documentView.ts';

export const NOTICE_SCOPES = ['room', 'service', 'org'] as const;
export type NoticeScope = (typeof NOTICE_SCOPES)[number];

export const noticeContentSchema = object({
  scope: enumField(NOTICE_SCOPES),
  /** The id of the room, the service or the organisation. */
  scopeId: idField('Choose who this is for'),
  title: requiredTextField(200, 'Add a title'),
  body: requiredTextField(50_000, 'Write something first'),
  isImportant: booleanField(),
});

export const noticeSummarySchema = object({
  id: idField(),
  scope: enumField(NOTICE_SCOPES),
  scopeId: idField(),
  scopeName: stringField(),
  title: stringField(),
  isImportant: booleanField(),
  author: namedEntitySchema,
  publishedAt: timestampField(),
  isWithdrawn: booleanField(),
  /** Whether the caller has opened it. Only parents' reads are recorded. */
  isRead: booleanField(),
  /** Null for a parent. */
  readCount: countField().nullable(),
});

export const noticeSchema = noticeSummarySchema.shape({
  body: stringField(),
  editedAt: timestampField().nullable(),
  /** The current recipients who have not opened it. Null for a parent. */
  unreadCount: countField().nullable(),
  canEdit: booleanField(),
});

export type NoticeContent = InferType<typeof noticeContentSchema>;
export type NoticeSummary = InferType<typeof noticeSummarySchema>;
export type Notice = InferType<typeof noticeSchema>;
