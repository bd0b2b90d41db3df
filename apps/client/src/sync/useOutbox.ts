import type { RouteInput, RouteName } from '@childcare/core/api/routes.ts';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUserScope } from '../app/contexts';
import type { EnqueueOptions } from './outbox';
import { isUnsent, sortEntries, type OutboxEntry } from './outboxEntry';
import type { WriteDefinition } from './writeDefinition';

function useOwnEntries(predicate: (entry: OutboxEntry) => boolean): OutboxEntry[] {
  const { outbox, userId } = useUserScope();
  return useStore(
    outbox.entries.store,
    useShallow((records) =>
      sortEntries(Object.values(records).filter((entry) => entry.userId === userId && predicate(entry))),
    ),
  );
}

/** The user's queued writes of one route, in order, to apply over server data. */
export function useOutboxEntries<Name extends RouteName>(routeName: Name): OutboxEntry<Name>[] {
  return useOwnEntries((entry) => entry.routeName === routeName) as OutboxEntry<Name>[];
}

export function useUnsentEntries(): OutboxEntry[] {
  return useOwnEntries(isUnsent);
}

/** The uploaded fraction, or undefined while the upload is not running. */
export function useUploadProgress(entryId: string | undefined): number | undefined {
  return useStore(useUserScope().outbox.progressStore, (progress) => (entryId ? progress[entryId] : undefined));
}

export function useEnqueue<Name extends RouteName>(
  definition: WriteDefinition<Name>,
): (input: RouteInput<Name>, options: EnqueueOptions) => Promise<void> {
  const { outbox, userId } = useUserScope();
  return (input, options) => outbox.enqueue(userId, definition, input, options);
}
