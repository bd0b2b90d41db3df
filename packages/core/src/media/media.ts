import { object, type InferType } from 'yup';
import { booleanField, countField, enumField, idField, idListField, stringField, textField } from '../api/fields.ts';

export const MEDIA_KINDS = ['photo', 'video', 'file'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const UPLOAD_STATES = ['queued', 'uploading', 'done', 'failed'] as const;
export type UploadState = (typeof UPLOAD_STATES)[number];

/** `download` is the original as an attachment; a photo then carries its document's date. */
export const MEDIA_VARIANTS = ['thumbnail', 'preview', 'original', 'download'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export const MAX_MEDIA_COUNT = 30;
export const MAX_CAPTION_LENGTH = 500;

/** What an author says about one media item. Saving the document creates the row; its bytes are uploaded afterwards. */
export const mediaDetailsSchema = object({
  id: idField(),
  kind: enumField(MEDIA_KINDS),
  caption: textField(MAX_CAPTION_LENGTH),
  /** The name of an attachment; null for photos and videos. */
  fileName: textField(200).nullable(),
  showsChildren: booleanField(),
  childIds: idListField(60),
  /** True while `childIds` came from the document having one child, not from the author. */
  hasAutomaticTags: booleanField(),
});

/** Signed paths on the API, valid for 15 minutes. */
export const mediaLinksSchema = object({
  /** `thumbnail` and `preview` are JPEG copies of a photo or of a video's poster frame; null if there is neither. */
  thumbnail: stringField().nullable(),
  preview: stringField().nullable(),

  /** Null, like the others, for staff on a device that is not approved. */
  original: stringField().nullable(),
});

/** An uploaded item as a reader gets it. */
export const mediaViewSchema = object({
  id: idField(),
  kind: enumField(MEDIA_KINDS),
  caption: stringField(),
  fileName: stringField().nullable(),
  width: countField(),
  height: countField(),
  bytes: countField(),
  /** Base64; null for a file, and for a video without a poster frame. */
  thumbhash: stringField().nullable(),
  links: mediaLinksSchema,
});

export type MediaDetails = InferType<typeof mediaDetailsSchema>;
export type MediaLinks = InferType<typeof mediaLinksSchema>;
export type MediaView = InferType<typeof mediaViewSchema>;
