import type { PhotoConsent } from '../people/child.ts';

export interface MediaTag {
  childId: string;
  /** The effective consent: the strictest choice among the child's guardians. */
  photoConsent: PhotoConsent;
}

export interface TaggedMedia {
  showsChildren: boolean;
  /** True if the item was published while none of its children had `photoConsent` `none`. */
  hasBeenShared: boolean;
  tags: readonly MediaTag[];
}

export interface MediaHiddenReason {
  code: 'untagged' | 'other_children_only' | 'no_consent' | 'no_group_consent';
  /** The children that cause the item to be hidden. For staff only. */
  childIds: string[];
}

function createReason(code: MediaHiddenReason['code'], tags: readonly MediaTag[]): MediaHiddenReason {
  return { code, childIds: tags.map((tag) => tag.childId) };
}

/** Returns null if the guardian of `familyChildIds` may see `media` in a document that they can read. */
export function getMediaHiddenReason(media: TaggedMedia, familyChildIds: readonly string[]): MediaHiddenReason | null {
  if (media.tags.length === 0) {
    return createReason('untagged', []);
  }
  const otherTags = media.tags.filter((tag) => !familyChildIds.includes(tag.childId));
  if (otherTags.length === media.tags.length) {
    return createReason('other_children_only', otherTags);
  }
  if (!media.showsChildren) {
    return null;
  }
  // After a withdrawal, a family keeps the items of its own child that it already had.
  const tagsWithoutConsent = (media.hasBeenShared ? otherTags : media.tags).filter(
    (tag) => tag.photoConsent === 'none',
  );
  if (tagsWithoutConsent.length > 0) {
    return createReason('no_consent', tagsWithoutConsent);
  }
  const tagsWithoutGroupConsent = otherTags.filter((tag) => tag.photoConsent !== 'group');
  return tagsWithoutGroupConsent.length > 0 ? createReason('no_group_consent', tagsWithoutGroupConsent) : null;
}
