import type { Connection } from '../api/connection';
import type { Sessions } from '../api/sessions';
import type { UserScope } from '../app/userScope';
import type { Outbox } from './outbox';
import { listUnblockedEntries, type OutboxEntry } from './outboxEntry';
import { finishEntry, sendEntry } from './sendEntry';

const MAX_CONCURRENT_WRITE_COUNT = 4;
const MAX_CONCURRENT_UPLOAD_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface SenderDependencies {
  outbox: Outbox;
  connection: Connection;
  sessions: Sessions;
  getUserScope(userId: string): Promise<UserScope>;
}

interface Backoff {
  delayMs: number;
  /** Undefined once the delay has passed. */
  timer?: ReturnType<typeof setTimeout>;
}

/** Sends the entries of every signed-in user while the API is reachable, until the returned function is called. */
export function startOutboxSender({ outbox, connection, sessions, getUserScope }: SenderDependencies): () => void {
  const runningEntries = new Map<string, OutboxEntry>();
  const backoffsByEntryId = new Map<string, Backoff>();
  let isStopped = false;

  function clearBackoff(entryId: string): void {
    clearTimeout(backoffsByEntryId.get(entryId)?.timer);
    backoffsByEntryId.delete(entryId);
  }

  function startBackoff(entryId: string): void {
    const previousDelayMs = backoffsByEntryId.get(entryId)?.delayMs;
    const delayMs = previousDelayMs ? Math.min(previousDelayMs * 2, MAX_RETRY_DELAY_MS) : FIRST_RETRY_DELAY_MS;
    const timer = setTimeout(() => {
      backoffsByEntryId.set(entryId, { delayMs });
      runReadyEntries();
    }, delayMs);
    backoffsByEntryId.set(entryId, { delayMs, timer });
  }

  async function runEntry(entry: OutboxEntry): Promise<void> {
    runningEntries.set(entry.id, entry);
    try {
      const scope = await getUserScope(entry.userId);
      await (entry.status === 'acknowledged' ? finishEntry(entry, scope) : sendEntry(entry, scope, connection));
    } catch (error) {
      // The device's storage failed. The entry is unchanged and is tried again.
      console.warn(`outbox entry of route ${entry.routeName} could not be processed`, error);
    }
    runningEntries.delete(entry.id);
    if (!isStopped && outbox.entries.store.getState()[entry.id]?.status === entry.status) {
      startBackoff(entry.id);
    } else {
      clearBackoff(entry.id);
    }
    runReadyEntries();
  }

  function isIdle(entry: OutboxEntry): boolean {
    return !runningEntries.has(entry.id) && backoffsByEntryId.get(entry.id)?.timer === undefined;
  }

  function hasCapacity(entry: OutboxEntry): boolean {
    const isUpload = entry.filePath !== null;
    const running = [...runningEntries.values()].filter(
      (other) => other.status === 'pending' && (other.filePath !== null) === isUpload,
    );
    return running.length < (isUpload ? MAX_CONCURRENT_UPLOAD_COUNT : MAX_CONCURRENT_WRITE_COUNT);
  }

  function runReadyEntries(): void {
    if (isStopped || connection.store.getState().isOffline) {
      return;
    }
    const entries = Object.values(outbox.entries.store.getState());
    entries
      .filter((entry) => entry.status === 'acknowledged' && isIdle(entry))
      .forEach((entry) => void runEntry(entry));
    for (const entry of listUnblockedEntries(entries)) {
      if (sessions.getProfile(entry.userId) && isIdle(entry) && hasCapacity(entry)) {
        void runEntry(entry);
      }
    }
  }

  function retryAll(): void {
    [...backoffsByEntryId.keys()].forEach(clearBackoff);
    runReadyEntries();
  }

  const subscriptions = [
    connection.store.subscribe(retryAll),
    sessions.store.subscribe(retryAll),
    outbox.entries.store.subscribe((entries, previousEntries) => {
      // Retry clears an entry's error, in this tab or another.
      [...backoffsByEntryId.keys()]
        .filter((id) => previousEntries[id]?.errorCode && !entries[id]?.errorCode)
        .forEach(clearBackoff);
      runReadyEntries();
    }),
  ];
  runReadyEntries();

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    retryAll();
  };
}
