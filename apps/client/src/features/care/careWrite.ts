import type { RoomCareEntry } from '@childcare/core/care/careEntry.ts';
import type { UserScope } from '../../app/userScope';
import type { UserCollectionDefinition } from '../../storage/userCollection';
import type { WriteDefinition } from '../../sync/writeDefinition';

const RETENTION_MS = 2 * 24 * 60 * 60 * 1000;

/** Recent entries that the server has, by entryId. Whoever uses the device next sees them without a network. */
export const careEntryCollection: UserCollectionDefinition<RoomCareEntry> = {
  name: 'careEntries',
  isUnsentWork: false,
  isShared: true,
};

/** One copy of each entry. Only `isRemoved` changes, and never back, so the result is right however old a copy is. */
export function mergeCareEntries(copies: RoomCareEntry[]): Map<string, RoomCareEntry> {
  const entries = new Map<string, RoomCareEntry>();
  for (const copy of copies) {
    const entry = entries.get(copy.entryId);
    if (!entry) {
      entries.set(copy.entryId, copy);
    } else if ((copy.isRemoved && !entry.isRemoved) || (copy.recordedByName && !entry.recordedByName)) {
      const recordedByName = entry.recordedByName || copy.recordedByName;
      entries.set(copy.entryId, { ...entry, recordedByName, isRemoved: entry.isRemoved || copy.isRemoved });
    }
  }
  return entries;
}

export function storeCareEntries({ getCollection, device }: UserScope, entries: RoomCareEntry[]): Promise<void> {
  const minTime = device.getTime() - RETENTION_MS;
  return getCollection(careEntryCollection).update((records) => {
    const copies = [...Object.values(records), ...entries].filter((entry) => Date.parse(entry.occurredAt) > minTime);
    return Object.fromEntries(mergeCareEntries(copies));
  });
}

export const careWrite: WriteDefinition<'recordCareEntry'> = {
  routeName: 'recordCareEntry',
  getEntityKey: ({ entryId }) => `care:${entryId}`,
  invalidates: ['getRoomCare', 'getDailyReport'],
  onAcknowledged: (input, _, scope) => storeCareEntries(scope, [{ ...input, recordedByName: '' }]),
};
