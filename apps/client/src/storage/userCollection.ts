/** Names a collection that each user of the device has their own copy of. */
export interface UserCollectionDefinition<Item> {
  name: string;
  /** Unsent work survives a sign-out; every other collection is emptied by it. */
  isUnsentWork: boolean;
  /** The device's users have one copy between them, which only the last sign-out empties. */
  isShared?: true;
  /** Never set: it only carries the item type. */
  item?: Item;
}
