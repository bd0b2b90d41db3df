import type { MediaDetails } from '../media/media.ts';
import type { DocumentContent } from './documentContent.ts';

function applyToItem(item: MediaDetails, childIds: string[]): MediaDetails {
  if (!item.hasAutomaticTags) {
    return item;
  }
  if (childIds.length > 1) {
    return { ...item, childIds: [], hasAutomaticTags: false };
  }
  return item.childIds.length === 0 ? { ...item, childIds } : item;
}

/**
 * A new item starts with `hasAutomaticTags` and no `childIds`. It takes the document's only child, and loses that tag
 * for good when a second child is added, because nobody has said who is in it.
 */
export function applyAutomaticTags<Content extends Pick<DocumentContent, 'childIds' | 'media'>>(
  content: Content,
): Content {
  return { ...content, media: content.media.map((item) => applyToItem(item, content.childIds)) };
}
