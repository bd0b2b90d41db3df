import { createStore, type StoreApi } from 'zustand';
import type { Device } from '../device/device';
import { createStoredCollection } from './storedCollection';

/** One stored object, such as the device's settings. */
export interface StoredValue<Value> {
  store: StoreApi<Value>;
  load(): Promise<void>;
  set(changes: Partial<Value>): Promise<void>;
}

/** The first `load` stores `initialValue`. */
export function createStoredValue<Value extends object>(
  device: Device,
  name: string,
  initialValue: Value,
): StoredValue<Value> {
  const collection = createStoredCollection<Value>(device, name);
  const store = createStore<Value>(() => initialValue);
  collection.store.subscribe(({ value }) => value && store.setState(value));
  return {
    store,
    load: () => collection.update((records) => (records.value ? records : { value: initialValue })),
    set: (changes) => collection.update(({ value }) => ({ value: { ...initialValue, ...value, ...changes } })),
  };
}
