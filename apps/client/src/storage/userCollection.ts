/** Names a collection that each user of the device has their own copy of. */
export interface UserCollectionDefinition<Item> {
  name: string;
  /** Unsent work survives a sign-out; every other collection is emptied by it. */
  isUnsentWork: boolean;
  /** Never set: it only carries the item type. */
  item?: Item;
}
