import type { AttendanceStatus } from '@childcare/core/attendance/attendanceStatus.ts';
import { sortCareEntries, type RoomCareEntry } from '@childcare/core/care/careEntry.ts';
import { computeSleeps, findOpenSleep, type Sleep } from '@childcare/core/care/computeSleeps.ts';
import { getShortName, type Child } from '@childcare/core/people/child.ts';
import { useQueries } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { QueryState } from '../../api/QueryBoundary';
import { getRouteQueryOptions } from '../../api/useRouteQuery';
import { useUserRecords, useUserScope } from '../../app/contexts';
import { isUnsent, type OutboxEntry } from '../../sync/outboxEntry';
import type { SyncStatus } from '../attendance/roll';
import { useRoll } from '../attendance/useRoll';
import { careEntryCollection, careWrite, mergeCareEntries } from './careWrite';

export interface LoggedEntry extends RoomCareEntry {
  syncStatus: SyncStatus;
}

/** One child's care today, with the device's queued entries applied. */
export interface CareDay {
  child: Child;
  /** The short name, with the last name when two children share it. */
  name: string;
  timeZone: string;
  status: AttendanceStatus;
  /** By time. Removed entries are left out. */
  entries: LoggedEntry[];
  sleeps: Sleep[];
  openSleep: Sleep | undefined;
}

/** Every user's entries, unlike `useOutboxEntries`: the log must be complete whoever holds the device. */
function useQueuedWrites(): OutboxEntry<'recordCareEntry'>[] {
  return useStore(
    useUserScope().outbox.entries.store,
    useShallow((records) => Object.values(records).filter((entry) => entry.routeName === careWrite.routeName)),
  ) as OutboxEntry<'recordCareEntry'>[];
}

function listLoggedEntries(syncedEntries: RoomCareEntry[], writes: OutboxEntry<'recordCareEntry'>[]): LoggedEntry[] {
  const queuedEntries = writes
    .filter(({ input, status }) => !(input.isRemoved && status === 'failed'))
    .map(({ input }) => ({ ...input, recordedByName: '' }));
  const syncStatuses = new Map<string, SyncStatus>(
    writes.filter(isUnsent).map(({ input, status }) => [input.entryId, status === 'failed' ? 'failed' : 'pending']),
  );
  return sortCareEntries([...mergeCareEntries([...syncedEntries, ...queuedEntries]).values()])
    .filter((entry) => !entry.isRemoved)
    .map((entry) => ({ ...entry, syncStatus: syncStatuses.get(entry.entryId) ?? 'synced' }));
}

function getDistinctName(child: Child, children: Child[]): string {
  const name = getShortName(child);
  const isShared = children.some((other) => other.id !== child.id && getShortName(other) === name);
  return isShared ? `${name} ${child.lastName}` : name;
}

/** Today's care of every child in the rooms, by name. */
export function useCareDays(roomIds: string[]): QueryState<CareDay[]> {
  const scope = useUserScope();
  const rollQuery = useRoll(roomIds);
  const storedEntries = Object.values(useUserRecords(careEntryCollection));
  const writes = useQueuedWrites();
  const queries = useQueries({
    queries: roomIds.map((roomId) => getRouteQueryOptions(scope, 'getRoomCare', { roomId })),
  });
  const fetchedEntries = queries.flatMap((query) => query.data?.entries ?? []);
  const loggedEntries = listLoggedEntries([...fetchedEntries, ...storedEntries], writes);
  const children = rollQuery.data?.entries.map(({ child }) => child) ?? [];
  const days = rollQuery.data?.entries.map(({ child, date, timeZone, status }) => {
    const entries = loggedEntries.filter((entry) => entry.childId === child.id && entry.date === date);
    const sleeps = computeSleeps(entries);
    const name = getDistinctName(child, children);
    return { child, name, timeZone, status, entries, sleeps, openSleep: findOpenSleep(sleeps) };
  });
  return {
    ...rollQuery,
    data: queries.every((query) => query.data || query.isFetched) ? days : undefined,
    refetch: () => Promise.all([rollQuery, ...queries].map((query) => query.refetch())),
  };
}
