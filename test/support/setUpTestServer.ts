import { afterAll, beforeAll } from '@jest/globals';
import { startTestServer } from './testServer.ts';

/** One server for the test file. The returned object is filled before the first test. */
export function setUpTestServer(options?) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop());
  return server;
}
