import type { MediaKind, UploadState } from '@childcare/core/media/media.ts';
import { getMediaHiddenReason } from '@childcare/core/privacy/mediaVisibility.ts';
import type { ActorContext } from '../http/handler.ts';
import { isDocumentVisible } from './documents.ts';
import { mediaTags } from './mediaTags.ts';
import { requireVisibleRow } from './predicate.ts';
import { requireImageAccess } from './routePolicy.ts';

export interface VisibleMedia {
  id: string;
  orgId: string;
  docId: string;
  kind: MediaKind;
  uploadState: UploadState;
  thumbhash: string | null;
  /** Not redacted. */
  fileName: string | null;
  /** The document's date. */
  occurredOn: string;
}

/** Staff see all media of a document that they can read. A parent's access also depends on tags and consent. */
export async function requireMedia({ database, actor }: ActorContext, mediaId: string): Promise<VisibleMedia> {
  requireImageAccess(actor);
  const row = await database
    .selectFrom('media')
    .innerJoin('document', 'document.id', 'media.docId')
    .select(['media.id', 'media.orgId', 'docId', 'kind', 'uploadState', 'thumbhash', 'fileName', 'occurredOn'])
    .select(['showsChildren', 'hasBeenShared', mediaTags.as('tags')])
    .select((eb) => eb.parens(isDocumentVisible(actor)).as('isVisible'))
    .where('media.id', '=', mediaId)
    .where('media.orgId', '=', actor.orgId)
    .executeTakeFirst();
  const isHiddenFromFamily = row && actor.role === 'parent' && getMediaHiddenReason(row, actor.childIds) !== null;
  return requireVisibleRow('mediaId', mediaId, isHiddenFromFamily ? { ...row, isVisible: false } : row);
}
