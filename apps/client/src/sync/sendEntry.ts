import { ApiError } from '@childcare/core/api/errors.ts';
import type { RouteName, RouteOutput } from '@childcare/core/api/routes.ts';
import type { Connection } from '../api/connection';
import type { UserScope } from '../app/userScope';
import { omitRecords } from '../storage/storedCollection';
import type { OutboxEntry } from './outboxEntry';

export const MAX_UPLOAD_TRY_COUNT = 5;

// An ended session and a lapsed subscription pass by themselves, so the write waits and uses no try.
const WAITING_STATUSES = [401, 402];
const TRANSIENT_STATUSES = [408, 429];

function transmit(entry: OutboxEntry, { api, outbox }: UserScope): Promise<unknown> {
  const { id, routeName, input, filePath } = entry;
  if (filePath === null) {
    return api.call(routeName, input, { mutationId: id });
  }
  return api
    .upload(routeName, input, filePath, (fraction) => outbox.progressStore.setState({ [id]: fraction }))
    .finally(() => outbox.progressStore.setState((progress) => omitRecords(progress, [id]), true));
}

async function recordFailure(
  entry: OutboxEntry,
  error: unknown,
  scope: UserScope,
  connection: Connection,
): Promise<void> {
  const { outbox } = scope;
  const apiError = error instanceof ApiError ? error : undefined;
  if (apiError && WAITING_STATUSES.includes(apiError.status)) {
    return outbox.updateEntry(entry.id, { errorCode: apiError.code });
  }
  if (!apiError && !(await connection.checkReachable())) {
    return;
  }

  const failedAttemptCount = entry.failedAttemptCount + 1;
  const isRefused = apiError !== undefined && apiError.status < 500 && !TRANSIENT_STATUSES.includes(apiError.status);
  const isOutOfTries = entry.filePath !== null && failedAttemptCount >= MAX_UPLOAD_TRY_COUNT;
  const changes = {
    status: isRefused || isOutOfTries ? 'failed' : 'pending',
    mayBeApplied: !isRefused,
    failedAttemptCount,
    errorCode: apiError?.code ?? 'network',
  } as const;
  // The callback comes first, so that it runs again if the app closes between the two.
  if (changes.status === 'failed') {
    await outbox.getDefinition(entry.routeName).onFailed?.({ ...entry, ...changes }, scope);
  }
  await outbox.updateEntry(entry.id, changes);
}

/** Removes an acknowledged entry once the screens show the server's data. */
export async function finishEntry(entry: OutboxEntry, scope: UserScope): Promise<void> {
  await scope.invalidateRoutes(scope.outbox.getDefinition(entry.routeName).invalidates);
  await scope.outbox.removeEntry(entry);
}

/** Makes one attempt, as the entry's author, and stores its outcome. */
export async function sendEntry(queuedEntry: OutboxEntry, scope: UserScope, connection: Connection): Promise<void> {
  const { outbox } = scope;
  const definition = outbox.getDefinition(queuedEntry.routeName);
  if (!queuedEntry.mayBeApplied) {
    const input = definition.prepareInput?.(queuedEntry.input, scope) ?? queuedEntry.input;
    await outbox.updateEntry(queuedEntry.id, { input, mayBeApplied: true });
  }
  const entry = outbox.entries.store.getState()[queuedEntry.id];
  if (!entry) {
    // A newer write replaced it, or its author discarded it.
    return;
  }

  let output: unknown;
  try {
    output = await transmit(entry, scope);
  } catch (error) {
    return recordFailure(entry, error, scope, connection);
  }
  await definition.onAcknowledged?.(entry.input, output as RouteOutput<RouteName>, scope);
  await outbox.updateEntry(entry.id, { status: 'acknowledged', errorCode: null });
}
