import type { MediaTag } from '@childcare/core/privacy/mediaVisibility.ts';
import { sql } from 'kysely';
import { effectivePhotoConsent } from './children.ts';

/** The `tags` of a `media` row for `getMediaHiddenReason`, with each child's current consent. */
export const mediaTags = sql<MediaTag[]>`(
  select coalesce(json_agg(json_build_object('childId', child.id, 'photoConsent', ${effectivePhotoConsent})), '[]')
  from media_child join child on child.id = media_child.child_id
  where media_child.media_id = media.id
)`;
