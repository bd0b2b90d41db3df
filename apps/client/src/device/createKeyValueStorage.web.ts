import { createStore, get, promisifyRequest } from 'idb-keyval';
import { getKeyUpperBound, type KeyValueStorage } from './keyValueStorage';

export function createKeyValueStorage(): KeyValueStorage {
  const runTransaction = createStore('childcare', 'entry');
  // Asks the browser not to evict unsent work when the disk runs low.
  void navigator.storage.persist();

  return {
    get: (key) => get<string>(key, runTransaction),
    listEntries: (keyPrefix) =>
      runTransaction('readonly', async (store) => {
        const range = IDBKeyRange.bound(keyPrefix, getKeyUpperBound(keyPrefix));
        const [keys, values] = await Promise.all([
          promisifyRequest(store.getAllKeys(range)),
          promisifyRequest<string[]>(store.getAll(range)),
        ]);
        return values.map((value, index): [string, string] => [String(keys[index]), value]);
      }),
    write: (changes) =>
      runTransaction('readwrite', (store) => {
        changes.forEach(([key, value]) => (value === null ? store.delete(key) : store.put(value, key)));
        return promisifyRequest(store.transaction);
      }),
  };
}
