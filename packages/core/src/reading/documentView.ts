import { object, type InferType } from 'yup';
import {
  booleanField,
  countField,
  dateField,
  enumField,
  idField,
  listField,
  stringField,
  timestampField,
} from '../api/fields.ts';
import { DOCUMENT_STATUSES, STORED_DOCUMENT_TYPES } from '../documents/document.ts';
import { mediaViewSchema } from '../media/media.ts';
import { richTextOutputSchema } from '../richText/richText.ts';

export const namedEntitySchema = object({ id: idField(), name: stringField() });

export const taggedChildSchema = object({
  id: idField(),
  firstName: stringField(),
  lastName: stringField(),
  preferredName: stringField().nullable(),
});

/** For a parent, `title` is redacted, `children` are their own, and `commentCount` counts what they can read. */
const documentSummarySchema = object({
  id: idField(),
  type: enumField(STORED_DOCUMENT_TYPES),
  title: stringField(),
  author: namedEntitySchema,
  children: listField(taggedChildSchema),
  occurredOn: dateField(),
  likeCount: countField(),
  commentCount: countField(),
  isLiked: booleanField(),
});

export const timelineItemSchema = documentSummarySchema.shape({
  publishedAt: timestampField(),
  excerpt: stringField(),
  /** The first few of the `mediaCount` photos and videos that this family can see. */
  media: listField(mediaViewSchema),
  mediaCount: countField(),
});

export const documentListItemSchema = documentSummarySchema.shape({
  status: enumField(DOCUMENT_STATUSES),
  staffOnly: booleanField(),
  isReturned: booleanField(),
  cover: mediaViewSchema.nullable(),
});

const staffDetailsSchema = object({
  version: countField(),
  room: namedEntitySchema.nullable(),
  staffOnly: booleanField(),
  staffNotes: stringField(),
  returnNote: stringField().nullable(),
  linkedNames: listField(stringField()),
  incompleteUploadCount: countField(),
});

export const documentViewSchema = documentSummarySchema.shape({
  status: enumField(DOCUMENT_STATUSES),
  isHomePost: booleanField(),
  serviceName: stringField(),
  body: richTextOutputSchema,
  media: listField(mediaViewSchema),
  outcomes: listField(object({ id: idField(), code: stringField(), title: stringField() })),
  publishedAt: timestampField().nullable(),
  updatedAt: timestampField(),
  /** Null for a parent. */
  staffDetails: staffDetailsSchema.nullable(),
});

export type NamedEntity = InferType<typeof namedEntitySchema>;
export type TaggedChild = InferType<typeof taggedChildSchema>;
export type DocumentSummary = InferType<typeof documentSummarySchema>;
export type TimelineItem = InferType<typeof timelineItemSchema>;
export type DocumentListItem = InferType<typeof documentListItemSchema>;
export type StaffDetails = InferType<typeof staffDetailsSchema>;
export type DocumentView = InferType<typeof documentViewSchema>;
