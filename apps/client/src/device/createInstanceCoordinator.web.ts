import type { InstanceCoordinator } from './instanceCoordinator';

export function createInstanceCoordinator(): InstanceCoordinator {
  const channel = new BroadcastChannel('childcare');
  return {
    runExclusive: async (lockName, task) => await navigator.locks.request(lockName, task),
    waitForLeadership: () =>
      new Promise((resolve) => {
        // The callback never settles, so the lock is held until the tab closes.
        void navigator.locks.request('leader', () => new Promise(() => resolve()));
      }),
    broadcast: (topic) => channel.postMessage(topic),
    subscribe: (topic, listener) => channel.addEventListener('message', ({ data }) => data === topic && listener()),
  };
}
