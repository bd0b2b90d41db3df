import { createStore, type StoreApi } from 'zustand';
import type { Device } from '../device/device';

/** The version of everything that the app stores on a device. A change of any stored shape raises it and migrates. */
const FORMAT_VERSION = 1;

export type Records<Item> = Readonly<Record<string, Item>>;

/** Records by id, in a zustand store that changes only after the storage has accepted the change. */
export interface StoredCollection<Item> {
  store: StoreApi<Records<Item>>;
  load(): Promise<void>;
  /** `change` gets the current stored records, also before `load` and after a change in another tab. */
  update(change: (records: Records<Item>) => Records<Item>): Promise<void>;
  put(id: string, item: Item): Promise<void>;
  remove(id: string): Promise<void>;
}

export function getStorageKey(...segments: string[]): string {
  return [`v${FORMAT_VERSION}`, ...segments].join('/');
}

export function omitRecords<Item>(records: Records<Item>, ids: string[]): Records<Item> {
  return Object.fromEntries(Object.entries(records).filter(([id]) => !ids.includes(id)));
}

export function createStoredCollection<Item>(device: Device, name: string): StoredCollection<Item> {
  const { storage, instances } = device;
  const store = createStore<Records<Item>>(() => ({}));
  // Each record has its own key, so that no write can overwrite records that it has not read.
  const keyPrefix = getStorageKey(name, 'record/');
  const revisionKey = getStorageKey(name, 'revision');
  let loadedRevision: string | undefined;

  async function readIfChanged(): Promise<void> {
    const storedRevision = (await storage.get(revisionKey)) ?? 'empty';
    if (storedRevision !== loadedRevision) {
      const entries = await storage.listEntries(keyPrefix);
      const records = entries.map(([key, value]) => [key.slice(keyPrefix.length), JSON.parse(value) as Item] as const);
      store.setState(Object.fromEntries(records), true);
      loadedRevision = storedRevision;
    }
  }

  function load(): Promise<void> {
    return instances.runExclusive(name, readIfChanged);
  }

  function update(change: (records: Records<Item>) => Records<Item>): Promise<void> {
    return instances.runExclusive(name, async () => {
      await readIfChanged();
      const previous = store.getState();
      const next = change(previous);
      const changes = Object.keys({ ...previous, ...next })
        .filter((id) => previous[id] !== next[id])
        .map((id): [string, string | null] => [
          keyPrefix + id,
          next[id] === undefined ? null : JSON.stringify(next[id]),
        ]);
      if (changes.length === 0) {
        return;
      }
      const revision = device.createId();
      await storage.write([...changes, [revisionKey, revision]]);
      loadedRevision = revision;
      store.setState(next, true);
      instances.broadcast(name);
    });
  }

  instances.subscribe(name, () => void load());
  return {
    store,
    load,
    update,
    put: (id, item) => update((records) => ({ ...records, [id]: item })),
    remove: (id) => update((records) => omitRecords(records, [id])),
  };
}
