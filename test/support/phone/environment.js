import NativeEnvironment from 'jest-expo/src/preset/nativeEnvironment.js';

/** Runs the real server beside the phone preset, whose module system cannot load the server's ES modules. */
export default class PhoneEnvironment extends NativeEnvironment {
  timers = new Set();

  /** Libraries leave timers behind, such as tentap on Android. A phone ends them with the process; Jest does not. */
  trackTimers() {
    for (const name of ['setTimeout', 'setInterval']) {
      const startTimer = this.global[name];
      this.global[name] = (...args) => {
        const timer = startTimer(...args);
        this.timers.add(timer);
        return timer;
      };
    }
  }

  handleTestEvent({ name }) {
    if (name === 'run_finish') {
      this.timers.forEach(clearTimeout);
    }
  }

  async setup() {
    await super.setup();
    this.trackTimers();
    const { startTestServer } = await import('../testServer.ts');
    const { createRunningClock } = await import('../runningClock.ts');
    this.clock = createRunningClock();
    this.server = await startTestServer({ clock: this.clock });
    // The preset replaces fetch and WebSocket with stubs, so Node's own are passed in.
    this.global.nodeHost = {
      server: this.server,
      fetch,
      WebSocket,
      AbortController,
      importModule: (specifier) => import(specifier),
    };
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await this.clock?.stop();
    await this.server?.stop();
    await super.teardown();
  }
}
