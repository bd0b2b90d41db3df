import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import { useQueries } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { QueryState } from '../../api/QueryBoundary';
import { getRouteQueryOptions } from '../../api/useRouteQuery';
import { useProfile, useUserRecords, useUserScope } from '../../app/contexts';
import { useNow } from '../../app/useNow';
import type { OutboxEntry } from '../../sync/outboxEntry';
import { getTimeZone } from '../rooms/serviceDetails';
import { useRoomChildren } from '../rooms/useRoomChildren';
import { attendanceEventCollection, attendanceWrite } from './attendanceWrite';
import { createDayIndex, createRollEntry, listOpenEntries, type RollEntry } from './roll';

export interface Roll {
  /** By name. */
  entries: RollEntry[];
  /** Earlier days without a sign-out. Only today's roll has any. */
  openEntries: RollEntry[];
  /** The day could not be fetched, so events from other devices may be missing. */
  isPartial: boolean;
}

/** Every user's entries, unlike `useOutboxEntries`: the roll must be complete whoever holds the device. */
function useQueuedEntries(): OutboxEntry<'recordAttendanceEvent'>[] {
  return useStore(
    useUserScope().outbox.entries.store,
    useShallow((records) => Object.values(records).filter((entry) => entry.routeName === attendanceWrite.routeName)),
  ) as OutboxEntry<'recordAttendanceEvent'>[];
}

/** The rooms' roll on `date`, or today at each room's service. Today's query key has no date, so it outlives midnight. */
export function useRoll(roomIds: string[], date?: string): QueryState<Roll> {
  const scope = useUserScope();
  const profile = useProfile();
  const now = useNow();
  const childrenQuery = useRoomChildren(roomIds);
  const storedEvents = Object.values(useUserRecords(attendanceEventCollection));
  const queuedEntries = useQueuedEntries();
  const currentQueries = useQueries({
    queries: roomIds.map((roomId) => getRouteQueryOptions(scope, 'getRoomAttendance', { roomId })),
  });
  const datedQueries = useQueries({
    queries: date ? roomIds.map((roomId) => getRouteQueryOptions(scope, 'getRoomAttendance', { roomId, date })) : [],
  });
  const dayQueries = date ? datedQueries : currentQueries;

  const fetchedEvents = [...currentQueries, ...datedQueries].flatMap((query) => query.data?.events ?? []);
  const index = createDayIndex({ fetchedEvents, storedEvents, queuedEntries });
  const roomRolls = roomIds.map((roomId, roomIndex) => {
    const timeZone = getTimeZone(profile, roomId);
    const roomDate = date ?? getCalendarDate(now, timeZone);
    const query = dayQueries[roomIndex];
    const entries = (childrenQuery.data ?? [])
      .filter((child) => child.roomId === roomId)
      .map((child) => createRollEntry(index, child, roomDate, timeZone));
    return {
      entries,
      openEntries: date ? [] : entries.flatMap((entry) => listOpenEntries(index, entry, query?.data?.date)),
      isPartial: query?.data?.date !== roomDate && Boolean(query?.isError),
    };
  });
  const roll = {
    entries: roomRolls
      .flatMap((room) => room.entries)
      .sort((first, second) => getFullName(first.child).localeCompare(getFullName(second.child))),
    openEntries: roomRolls.flatMap((room) => room.openEntries),
    isPartial: roomRolls.some((room) => room.isPartial),
  };

  const isReady = childrenQuery.data !== undefined && dayQueries.every((query) => query.data || query.isFetched);
  return {
    ...childrenQuery,
    data: isReady ? roll : undefined,
    refetch: () => Promise.all([childrenQuery, ...dayQueries].map((query) => query.refetch())),
  };
}
