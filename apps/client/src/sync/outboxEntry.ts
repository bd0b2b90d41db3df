import type { RouteInput, RouteName } from '@childcare/core/api/routes.ts';

export interface OutboxEntry<Name extends RouteName = RouteName> {
  /** Sent as the mutationId. */
  id: string;
  userId: string;
  /** The position in the device's queue. */
  sequence: number;
  routeName: Name;
  input: RouteInput<Name>;
  entityKey: string;
  /** The entry also waits for the earlier entries of these entities. */
  prerequisiteKeys: string[];
  /** What "Waiting to send" calls it, in the user's words. */
  label: string;
  /** The stored file of an upload. */
  filePath: string | null;
  createdAt: string;
  /** An acknowledged entry stays until the refetch ends, so that screens do not flicker back. */
  status: 'pending' | 'failed' | 'acknowledged';
  /** True once an attempt may have been applied; `input` is fixed from then on. */
  mayBeApplied: boolean;
  failedAttemptCount: number;
  /** The last attempt's ApiError code, or `network`. */
  errorCode: string | null;
}

export function isUnsent(entry: OutboxEntry): boolean {
  return entry.status !== 'acknowledged';
}

export function sortEntries<Entry extends { sequence: number }>(entries: Entry[]): Entry[] {
  return [...entries].sort((first, second) => first.sequence - second.sequence);
}

/** The pending entries that no earlier unsent entry of the same author holds back, in queue order. */
export function listUnblockedEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const blockedKeys = new Set<string>();
  const unblockedEntries: OutboxEntry[] = [];
  for (const entry of sortEntries(entries).filter(isUnsent)) {
    const isBlocked = [entry.entityKey, ...entry.prerequisiteKeys].some((key) =>
      blockedKeys.has(`${entry.userId}/${key}`),
    );
    if (entry.status === 'pending' && !isBlocked) {
      unblockedEntries.push(entry);
    }
    blockedKeys.add(`${entry.userId}/${entry.entityKey}`);
  }
  return unblockedEntries;
}
