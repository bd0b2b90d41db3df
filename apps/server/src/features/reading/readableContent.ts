import { createFamilyView, type DocumentContent } from '@childcare/core/privacy/createFamilyView.ts';
import type { TaggedMedia } from '@childcare/core/privacy/mediaVisibility.ts';
import type { NameCandidate } from '@childcare/core/privacy/nameCandidates.ts';
import type { RichText } from '@childcare/core/richText/richText.ts';
import { omitEmptySections } from '@childcare/core/richText/sections.ts';
import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Viewer } from '../../access/actor.ts';
import { mediaTags } from '../../access/mediaTags.ts';
import type { Tables } from '../../database/database.ts';
import { MEDIA_VIEW_COLUMNS, type MediaViewRow } from '../media/mapMediaView.ts';

type TaggedMediaRow = MediaViewRow & TaggedMedia;

export interface StoredContent extends DocumentContent<TaggedMediaRow> {
  candidates: NameCandidate[];
}

export interface ReadableContent {
  title: string;
  body: RichText;
  media: readonly MediaViewRow[];
}

/** The uploaded items of a `document` row, in display order. */
export const uploadedMedia = jsonArrayFrom(
  expressionBuilder<Tables, 'document'>()
    .selectFrom('media')
    .select(MEDIA_VIEW_COLUMNS)
    .select(['showsChildren', 'hasBeenShared', mediaTags.as('tags')])
    .whereRef('media.docId', '=', 'document.id')
    .where('uploadState', '=', 'done')
    .orderBy('sortIndex'),
);

/** The title, body and media that `viewer` may read. */
export function getReadableContent(viewer: Viewer, content: StoredContent): ReadableContent {
  const body = omitEmptySections(content.body);
  if (viewer.role !== 'parent') {
    return { title: content.title, body, media: content.media };
  }
  const family = { familyChildIds: viewer.childIds, candidates: content.candidates };
  const view = createFamilyView({ ...content, body }, family);
  const media = view.media.map(({ source, caption, fileName }) => ({
    ...source,
    caption: caption.text,
    fileName: fileName?.text ?? null,
  }));
  return { title: view.title.text, body: view.body, media };
}
