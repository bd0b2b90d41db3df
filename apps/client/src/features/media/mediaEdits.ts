import type { MediaDetails } from '@childcare/core/media/media.ts';
import type { MediaTags } from './MediaTagFields';

export type MediaChange = (media: MediaDetails[]) => MediaDetails[];

export function updateItem(mediaId: string, changes: Partial<MediaDetails>): MediaChange {
  return (media) => media.map((item) => (item.id === mediaId ? { ...item, ...changes } : item));
}

export function tagItem(mediaId: string, tags: MediaTags): MediaChange {
  return updateItem(mediaId, { ...tags, hasAutomaticTags: false });
}

export function tagAllItems(tags: MediaTags): MediaChange {
  return (media) => media.map((item) => ({ ...item, ...tags, hasAutomaticTags: false }));
}

export function removeItem(mediaId: string): MediaChange {
  return (media) => media.filter((item) => item.id !== mediaId);
}

export function moveItem(mediaId: string, targetIndex: number): MediaChange {
  return (media) => {
    const otherItems = removeItem(mediaId)(media);
    const movedItems = media.filter((item) => item.id === mediaId);
    return [...otherItems.slice(0, targetIndex), ...movedItems, ...otherItems.slice(targetIndex)];
  };
}
