import { DEMO_LOGINS, DEMO_PASSWORD } from '../../../dev/demo/demoPeople.ts';
import { seedDemo } from '../../../dev/demo/seedDemo.ts';

const seedingsByServer = new WeakMap();

/** Seeds the demo once on `server`, and returns the `admin`, `educator` and `parent` logins. */
export async function getDemo(server) {
  if (!seedingsByServer.has(server)) {
    seedingsByServer.set(server, seedDemo({ ...server.dependencies, databaseUrl: server.databaseUrl }));
  }
  await seedingsByServer.get(server);
  return Object.fromEntries(
    Object.entries(DEMO_LOGINS).map(([role, email]) => [role, { email, password: DEMO_PASSWORD }]),
  );
}
