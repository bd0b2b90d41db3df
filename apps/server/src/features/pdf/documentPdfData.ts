import { DOCUMENT_TYPE_LABELS, type StoredDocumentType } from '@childcare/core/documents/document.ts';
import type { MediaView } from '@childcare/core/media/media.ts';
import type { DocumentView } from '@childcare/core/reading/documentView.ts';
import type { RichText } from '@childcare/core/richText/richText.ts';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCopyStorageKey } from '../media/storageKeys.ts';

type PrintableMedia = Omit<MediaView, 'links' | 'bytes'>;
type ImageExtension = 'jpg' | 'pdf';

export interface PrintableDocument extends Pick<
  DocumentView,
  'id' | 'type' | 'title' | 'body' | 'occurredOn' | 'serviceName'
> {
  author: { name: string };
  outcomes: { code: string; title: string }[];
  media: PrintableMedia[];
}

export interface PdfPhoto {
  imageName: string;
  aspectRatio: number;
  caption: string;
}

/** What templates/document.typ reads. It has no staff notes, so that staff can hand any export to a family. */
export interface DocumentPdfData {
  serviceName: string;
  type: StoredDocumentType;
  typeLabel: string;
  title: string;
  date: string;
  authorName: string;
  body: RichText;
  outcomes: { code: string; title: string }[];
  photos: PdfPhoto[];
  /** The items that have no image to print. */
  attachmentNames: string[];
}

/** Line breaks in a title or a caption could push an unbreakable block off the page. */
function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function hasImage(media: PrintableMedia): boolean {
  return media.thumbhash !== null;
}

function getImageName(media: PrintableMedia, extension: ImageExtension): string {
  return `${media.id}.${extension}`;
}

function getLabel({ kind, fileName, caption }: PrintableMedia): string {
  const prefix = { photo: null, video: 'Video', file: fileName }[kind];
  return collapseWhitespace([prefix, caption].filter(Boolean).join(' · '));
}

export function mapDocumentPdfData(
  document: PrintableDocument,
  imageExtension: ImageExtension = 'jpg',
): DocumentPdfData {
  const typeLabel = DOCUMENT_TYPE_LABELS[document.type];
  return {
    serviceName: collapseWhitespace(document.serviceName),
    type: document.type,
    typeLabel,
    title: collapseWhitespace(document.title) || typeLabel,
    date: format(parseISO(document.occurredOn), 'EEEE d MMMM yyyy'),
    authorName: collapseWhitespace(document.author.name),
    body: document.body,
    outcomes: document.outcomes.map(({ code, title }) => ({ code, title })),
    photos: document.media.filter(hasImage).map((media) => ({
      imageName: getImageName(media, imageExtension),
      aspectRatio: media.width / media.height,
      caption: getLabel(media),
    })),
    attachmentNames: document.media.filter((media) => !hasImage(media)).map(getLabel),
  };
}

/** The renderer's memory follows decoded pixels, so it gets the 1024 px copies. */
export function mapImageKeys(
  orgId: string,
  { id: docId, media }: PrintableDocument,
  imageExtension: ImageExtension = 'jpg',
): Record<string, string> {
  return Object.fromEntries(
    media
      .filter(hasImage)
      .map((item) => [getImageName(item, imageExtension), getCopyStorageKey({ orgId, docId, id: item.id }, 'preview')]),
  );
}
