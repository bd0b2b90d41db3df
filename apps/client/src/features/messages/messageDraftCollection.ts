import type { UserCollectionDefinition } from '../../storage/userCollection';

/** By conversationId: text that was typed and not sent. */
export const messageDraftCollection: UserCollectionDefinition<string> = { name: 'messageDrafts', isUnsentWork: true };
