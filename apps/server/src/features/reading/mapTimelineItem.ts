import { createExcerpt } from '@childcare/core/reading/createExcerpt.ts';
import type { DocumentSummary, TimelineItem } from '@childcare/core/reading/documentView.ts';
import type { Viewer } from '../../access/actor.ts';
import type { ActorContext } from '../../http/handler.ts';
import { mapMediaView } from '../media/mapMediaView.ts';
import { mapDocumentSummary } from './documentSummary.ts';
import { getReadableContent, type StoredContent } from './readableContent.ts';

const MAX_CARD_MEDIA_COUNT = 3;

/** The card of a published document, with the content that `viewer` may read. */
export function mapTimelineItem(
  context: ActorContext,
  viewer: Viewer,
  row: DocumentSummary & StoredContent & { publishedAt: Date },
): TimelineItem {
  const { title, body, media } = getReadableContent(viewer, row);
  const visualMedia = media.filter((item) => item.kind !== 'file');
  return {
    ...mapDocumentSummary(row),
    title,
    excerpt: createExcerpt(body),
    media: visualMedia.slice(0, MAX_CARD_MEDIA_COUNT).map((item) => mapMediaView(context, item)),
    mediaCount: visualMedia.length,
    publishedAt: row.publishedAt.toISOString(),
  };
}
