import type { RouteName } from '@childcare/core/api/routes.ts';
import type { UserScope } from '../../app/userScope';
import type { OutboxEntry } from '../../sync/outboxEntry';

export function getDocumentEntityKey(docId: string): string {
  return `document:${docId}`;
}

export function isEntryOf<Name extends RouteName>(
  entry: OutboxEntry,
  routeName: Name,
): entry is OutboxEntry & OutboxEntry<Name> {
  return entry.routeName === routeName;
}

/** The user's queued writes of one document, in order, without its uploads. */
export function listDocumentEntries({ outbox, userId }: UserScope, docId: string): OutboxEntry[] {
  return outbox.listEntries(userId).filter((entry) => entry.entityKey === getDocumentEntityKey(docId));
}
