import { object, type InferType } from 'yup';
import { booleanField, dateField, enumField, idField, stringField, timestampField } from '../api/fields.ts';
import { STORED_DOCUMENT_TYPES } from '../documents/document.ts';
import { mediaViewSchema } from '../media/media.ts';

/** The codes of the five top-level EYLF outcomes. */
export const JOURNAL_OUTCOME_CODES = ['EYLF-1', 'EYLF-2', 'EYLF-3', 'EYLF-4', 'EYLF-5'] as const;

export const journalStorySchema = object({
  id: idField(),
  type: enumField(STORED_DOCUMENT_TYPES),
  title: stringField(),
  excerpt: stringField(),
  occurredOn: dateField(),
  cover: mediaViewSchema.nullable(),
});

export const journalPhotoSchema = mediaViewSchema.shape({ occurredOn: dateField() });

export const journalDaySchema = object({
  date: dateField(),
  signInAt: timestampField().nullable(),
  signOutAt: timestampField().nullable(),
  absent: booleanField(),
});

export type JournalOutcomeCode = (typeof JOURNAL_OUTCOME_CODES)[number];
export type JournalStory = InferType<typeof journalStorySchema>;
export type JournalPhoto = InferType<typeof journalPhotoSchema>;
export type JournalDay = InferType<typeof journalDaySchema>;
