import type { UserCollectionDefinition } from '../../storage/userCollection';

/** By docId: a comment that was typed and not sent. */
export const commentDraftCollection: UserCollectionDefinition<string> = { name: 'commentDrafts', isUnsentWork: true };
