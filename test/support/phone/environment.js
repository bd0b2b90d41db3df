import NativeEnvironment from 'jest-expo/src/preset/nativeEnvironment.js';

/** Runs the real server beside the phone preset, whose module system cannot load the server's ES modules. */
export default class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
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
    await this.clock?.stop();
    await this.server?.stop();
    await super.teardown();
  }
}
