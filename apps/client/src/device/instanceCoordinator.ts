/** Coordinates the running copies of the app that share one storage: browser tabs, or the single one on a phone. */
export interface InstanceCoordinator {
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Resolves in one instance at a time; the next takes over when that one closes. */
  waitForLeadership(): Promise<void>;
  /** Calls the listeners of `topic` in the other instances. */
  broadcast(topic: string): void;
  subscribe(topic: string, listener: () => void): void;
}
