import { object, type InferType } from 'yup';
import {
  booleanField,
  dateField,
  enumField,
  idField,
  idListField,
  listField,
  requiredTextField,
  textField,
} from '../api/fields.ts';
import { MAX_MEDIA_COUNT, mediaDetailsSchema } from '../media/media.ts';
import { createRichText } from '../richText/richText.ts';
import { richTextField } from '../richText/richTextField.ts';
import { DOCUMENT_TYPES } from './document.ts';

export const MAX_TITLE_LENGTH = 200;

export const exemptPhraseField = requiredTextField(200, 'Enter the phrase to keep');

/** Everything that an author edits. A draft may be incomplete; `getPublishErrors` says what it still needs. */
export const documentContentSchema = object({
  type: enumField(DOCUMENT_TYPES),
  templateId: idField().nullable(),
  title: textField(MAX_TITLE_LENGTH),
  body: richTextField(),
  roomId: idField('Choose a room').nullable(),
  occurredOn: dateField(),
  staffOnly: booleanField(),
  staffNotes: textField(5000),
  childIds: idListField(200),
  outcomeIds: idListField(100),
  linkedUserIds: idListField(200),
  linkedRoomIds: idListField(50),
  /** Phrases that name redaction leaves as written, such as "Jack and the Beanstalk". */
  exemptPhrases: listField(exemptPhraseField).max(50, 'Keep 50 phrases at most'),
  /** In display order. */
  media: listField(mediaDetailsSchema)
    .max(MAX_MEDIA_COUNT, `Add ${MAX_MEDIA_COUNT} photos, videos and files at most`)
    .test(
      'unique',
      'Add each item once',
      (media) => !Array.isArray(media) || new Set(media.map((item) => item?.id)).size === media.length,
    ),
});

export type DocumentContent = InferType<typeof documentContentSchema>;

export function createDocumentContent(
  values: Partial<DocumentContent> & Pick<DocumentContent, 'occurredOn'>,
): DocumentContent {
  return {
    type: 'observation',
    templateId: null,
    title: '',
    body: createRichText(''),
    roomId: null,
    staffOnly: false,
    staffNotes: '',
    childIds: [],
    outcomeIds: [],
    linkedUserIds: [],
    linkedRoomIds: [],
    exemptPhrases: [],
    media: [],
    ...values,
  };
}
