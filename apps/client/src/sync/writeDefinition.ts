import type { RouteInput, RouteName, RouteOutput } from '@childcare/core/api/routes.ts';
import type { UserScope } from '../app/userScope';
import type { OutboxEntry } from './outboxEntry';

/** How the outbox treats the writes of one route. Each callback gets the author's scope and can run more than once. */
export interface WriteDefinition<Name extends RouteName = RouteName> {
  routeName: Name;
  /** Writes with the same key are sent in order, and a blocked one holds back only those. */
  getEntityKey(input: RouteInput<Name>): string;
  /** A new write replaces the entity's last one, if that is of this route and cannot have been applied. */
  coalesces?: boolean;
  /** The routes to refetch once the write is acknowledged. */
  invalidates: RouteName[];
  /** Runs just before the first attempt, for example to take the last acknowledged version. */
  prepareInput?(input: RouteInput<Name>, scope: UserScope): RouteInput<Name>;
  /** Applies the result to stored and cached data, which must stay right even when the refetch fails. */
  onAcknowledged?(input: RouteInput<Name>, output: RouteOutput<Name>, scope: UserScope): Promise<void> | void;
  /** The server refused the write, or an upload used its last try. The entry stays until it is retried or discarded. */
  onFailed?(entry: OutboxEntry<Name>, scope: UserScope): Promise<void> | void;
  onDiscarded?(entry: OutboxEntry<Name>, scope: UserScope): Promise<void> | void;
}
