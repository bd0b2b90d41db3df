import type { RouteInput, RouteName } from '@childcare/core/api/routes.ts';
import { createStore, type StoreApi } from 'zustand';
import type { ServerClock } from '../api/serverClock';
import type { UserScope } from '../app/userScope';
import type { Device } from '../device/device';
import { createStoredCollection, omitRecords, type Records, type StoredCollection } from '../storage/storedCollection';
import { sortEntries, type OutboxEntry } from './outboxEntry';
import type { WriteDefinition } from './writeDefinition';

export interface EnqueueOptions {
  label: string;
  prerequisiteKeys?: string[];
  /** From `device.files.importFile`. The outbox removes the file together with the entry. */
  filePath?: string;
}

/** The stored queue of every user's unsent writes and uploads. `startOutboxSender` empties it. */
export interface Outbox {
  entries: StoredCollection<OutboxEntry>;
  /** The uploaded fraction of each running upload, by entry id. */
  progressStore: StoreApi<Records<number>>;
  getDefinition(routeName: RouteName): WriteDefinition;
  listEntries(userId: string): OutboxEntry[];
  /** Resolves once the write is stored on the device. */
  enqueue<Name extends RouteName>(
    userId: string,
    definition: WriteDefinition<Name>,
    input: RouteInput<Name>,
    options: EnqueueOptions,
  ): Promise<void>;
  /** Changes an entry if it is still queued. */
  updateEntry(entryId: string, changes: Partial<OutboxEntry>): Promise<void>;
  removeEntry(entry: OutboxEntry): Promise<void>;
  retry(entryId: string): Promise<void>;
  /** Only for the author's own decision. */
  discard(entry: OutboxEntry, scope: UserScope): Promise<void>;
}

export function createOutbox(device: Device, serverClock: ServerClock, definitions: WriteDefinition[]): Outbox {
  const entries = createStoredCollection<OutboxEntry>(device, 'outbox');

  function getDefinition(routeName: RouteName): WriteDefinition {
    const definition = definitions.find((candidate) => candidate.routeName === routeName);
    if (!definition) {
      throw new Error(`route ${routeName} is not listed in writeDefinitions`);
    }
    return definition;
  }

  function updateEntry(entryId: string, changes: Partial<OutboxEntry>): Promise<void> {
    return entries.update((records) => {
      const entry = records[entryId];
      return entry ? { ...records, [entryId]: { ...entry, ...changes } } : records;
    });
  }

  async function removeEntry({ id, filePath }: OutboxEntry): Promise<void> {
    await entries.remove(id);
    if (filePath !== null) {
      await device.files.remove(filePath);
    }
  }

  return {
    entries,
    progressStore: createStore<Records<number>>(() => ({})),
    getDefinition,
    updateEntry,
    removeEntry,
    listEntries: (userId) =>
      sortEntries(Object.values(entries.store.getState()).filter((entry) => entry.userId === userId)),
    retry: (entryId) => updateEntry(entryId, { status: 'pending', failedAttemptCount: 0, errorCode: null }),
    async discard(entry, scope) {
      await removeEntry(entry);
      await getDefinition(entry.routeName).onDiscarded?.(entry, scope);
    },
    enqueue(userId, definition, input, { label, prerequisiteKeys = [], filePath = null }) {
      const { routeName, coalesces } = getDefinition(definition.routeName);
      const entityKey = definition.getEntityKey(input);
      const createdAt = serverClock.getNow().toISOString();

      return entries.update((records) => {
        const queue = sortEntries(Object.values(records));
        const lastOfEntity = queue.filter((entry) => entry.userId === userId && entry.entityKey === entityKey).at(-1);
        const replacedEntry =
          coalesces && lastOfEntity?.routeName === routeName && !lastOfEntity.mayBeApplied ? lastOfEntity : undefined;
        const entry: OutboxEntry = {
          id: device.createId(),
          userId,
          // Keeping the position keeps the uploads that wait for the replaced entry behind this one.
          sequence: replacedEntry?.sequence ?? (queue.at(-1)?.sequence ?? 0) + 1,
          routeName,
          input,
          entityKey,
          prerequisiteKeys,
          label,
          filePath,
          createdAt,
          status: 'pending',
          mayBeApplied: false,
          failedAttemptCount: 0,
          errorCode: null,
        };
        return { ...omitRecords(records, replacedEntry ? [replacedEntry.id] : []), [entry.id]: entry };
      });
    },
  };
}
