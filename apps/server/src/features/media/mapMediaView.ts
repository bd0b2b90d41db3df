import type { MediaView } from '@childcare/core/media/media.ts';
import type { ActorContext } from '../../http/handler.ts';
import { createMediaLinks } from './mediaLinks.ts';

export type MediaViewRow = Omit<MediaView, 'links'>;

export const MEDIA_VIEW_COLUMNS = [
  'media.id',
  'media.kind',
  'media.caption',
  'media.fileName',
  'media.width',
  'media.height',
  'media.bytes',
  'media.thumbhash',
] as const;

/** The caller has checked access to `row`, and has redacted `caption` and `fileName` for a parent. */
export function mapMediaView(context: ActorContext, row: MediaViewRow): MediaView {
  const { id, kind, caption, fileName, width, height, bytes, thumbhash } = row;
  const details = { id, kind, caption, fileName, width, height, bytes };
  return context.actor.imageAccess === 'permitted'
    ? { ...details, thumbhash, links: createMediaLinks(context, row) }
    : { ...details, thumbhash: null, links: { thumbnail: null, preview: null, original: null } };
}
