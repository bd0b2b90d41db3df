import type { MediaDetails } from '@childcare/core/media/media.ts';
import type { UserCollectionDefinition } from '../../storage/userCollection';
import type { WriteDefinition } from '../../sync/writeDefinition';
import { getDocumentEntityKey } from '../documents/documentEntries';
import { discardUploads } from '../media/mediaUploads';

export interface HomePostDraft {
  docId: string;
  text: string;
  media: MediaDetails[];
}

/** A half-written post, by child id. */
export const homePostDraftCollection: UserCollectionDefinition<HomePostDraft> = {
  name: 'homePostDrafts',
  isUnsentWork: true,
};

export const homePostWrite: WriteDefinition<'createHomePost'> = {
  routeName: 'createHomePost',
  getEntityKey: ({ docId }) => getDocumentEntityKey(docId),
  invalidates: ['listTimeline', 'listJournalStories', 'listJournalPhotos'],
  onDiscarded: ({ input }, scope) => discardUploads(scope, input.mediaIds),
};
