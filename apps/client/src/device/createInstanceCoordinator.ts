import type { InstanceCoordinator } from './instanceCoordinator';

/** A phone runs one instance, so it always leads and has nobody to notify. */
export function createInstanceCoordinator(): InstanceCoordinator {
  const lastTasksByLockName = new Map<string, Promise<unknown>>();
  return {
    runExclusive(lockName, task) {
      const result = (lastTasksByLockName.get(lockName) ?? Promise.resolve()).then(task, task);
      lastTasksByLockName.set(lockName, result);
      return result;
    },
    waitForLeadership: async () => {},
    broadcast() {},
    subscribe() {},
  };
}
