import type { UserCollectionDefinition } from '../../storage/userCollection';

/** One record, `roomId`: the room that the user last chose, or `all`. */
export const roomSelectionCollection: UserCollectionDefinition<string> = { name: 'roomSelection', isUnsentWork: false };
