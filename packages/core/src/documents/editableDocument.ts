import { object, type InferType } from 'yup';
import { countField, enumField, idField, listField, stringField, timestampField } from '../api/fields.ts';
import { mediaViewSchema } from '../media/media.ts';
import { PHOTO_CONSENTS } from '../people/child.ts';
import { DOCUMENT_STATUSES } from './document.ts';
import { documentContentSchema } from './documentContent.ts';

const taggedChildSchema = object({
  id: idField(),
  firstName: stringField(),
  lastName: stringField(),
  preferredName: stringField().nullable(),
  effectivePhotoConsent: enumField(PHOTO_CONSENTS),
});

const linkSchema = object({ id: idField(), name: stringField() });

/** A document as its editor needs it: the content, and what the ids in the content stand for. */
export const editableDocumentSchema = object({
  id: idField(),
  status: enumField(DOCUMENT_STATUSES),
  version: countField(),
  authorId: idField(),
  /** The admin's note, from a return until the next Submit or Publish. */
  returnNote: stringField().nullable(),
  updatedAt: timestampField(),
  content: documentContentSchema,
  /** The children tagged in the document or in its media. */
  children: listField(taggedChildSchema),
  /** The linked users and rooms. */
  links: listField(linkSchema),
  uploadedMedia: listField(mediaViewSchema),
});

export type EditableDocument = InferType<typeof editableDocumentSchema>;
export type TaggedChild = InferType<typeof taggedChildSchema>;
export type DocumentLink = InferType<typeof linkSchema>;
