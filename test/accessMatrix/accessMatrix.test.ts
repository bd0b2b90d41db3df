// Calls every route as each kind of outsider. A file in entries/ default-exports one entry per route:
//
//   caller             the fixture's user who is permitted: 'admin', 'educator' or 'parent'
//   createInput        (fixture, server) => a valid input about the fixture's own room, child or parent
//   createBody         for an upload: () => its bytes
//   permittedOutsiders outsiders who get a 200 too, because the route acts on their own or on shared data
//   newIdPaths         input paths whose id the client generates, so that any unused id is accepted
//
// A public route has no caller to check. Its entry is { publicReason }, and its own tests cover its credential.
import { buildRequest } from '@childcare/core/api/client.ts';
import { routeNames, routes } from '@childcare/core/api/routes.ts';
import { createEducator, createRoom, createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { describe, expect, test } from '@jest/globals';
import { loadEntries } from './loadEntries.ts';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DAY_MS = 24 * 60 * 60 * 1000;

const server = setUpTestServer();
const entries = await loadEntries();

const outsiderFactories = {
  otherOrganisationAdmin: async () => {
    const { admin, educator, ownChild, parent } = await createTwoFamilies(server);
    await updateRow(server, 'child', ownChild.id, { firstName: 'Ava' });
    await updateRow(server, 'appUser', parent.id, { name: 'Jo Singh' });
    // A second admin, because an organisation's last one may not close their account.
    await updateRow(server, 'appUser', educator.id, { role: 'admin' });
    return admin;
  },
  otherRoomEducator: async ({ service }) =>
    createEducator(server, { rooms: [await createRoom(server, { service, name: 'Koalas' })] }),
  otherFamilyParent: async ({ otherParent }) => otherParent,
};

async function createScenario(routeName) {
  const { caller, createInput, createBody } = entries[routeName];
  const fixture = await createTwoFamilies(server);
  const input = await createInput(fixture, server);
  async function callAs(user, callInput = input) {
    const request = buildRequest(routes[routeName], callInput);
    const response = await server.sendRequest(user, createBody ? { ...request, body: await createBody() } : request);
    return { status: response.status, text: await response.text() };
  }
  return { fixture, input, callAs, caller: fixture[caller] };
}

function listIdPaths(value, path = []) {
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([key, item]) => listIdPaths(item, [...path, key]));
  }
  return UUID_PATTERN.test(value) ? [path] : [];
}

function copyValueAtPath(target, source, [key, ...remainingPath]) {
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = remainingPath.length === 0 ? source[key] : copyValueAtPath(target[key], source[key], remainingPath);
  return copy;
}

function lapseSubscription({ organisation }, dayCount) {
  const subscriptionLapsedAt = new Date(server.clock.now() - dayCount * DAY_MS);
  return updateRow(server, 'organisation', organisation.id, { subscriptionStatus: 'canceled', subscriptionLapsedAt });
}

test('has exactly one entry for each route', () => {
  expect(Object.keys(entries).toSorted()).toEqual(routeNames.toSorted());
});

test('gives a reason for each public route', () => {
  const publicRouteNames = routeNames.filter((name) => routes[name].roles === 'public');

  expect(routeNames.filter((name) => entries[name]?.publicReason)).toEqual(publicRouteNames);
});

describe.each(routeNames.filter((name) => entries[name]?.caller))('%s', (routeName) => {
  const route = routes[routeName];
  const { permittedOutsiders = [], newIdPaths = [] } = entries[routeName];

  test('accepts the permitted caller', async () => {
    const { callAs, caller } = await createScenario(routeName);

    expect(await callAs(caller)).toMatchObject({ status: 200 });
  });

  test('refuses an anonymous caller', async () => {
    const { callAs } = await createScenario(routeName);

    expect(await callAs(undefined)).toMatchObject({ status: 401 });
  });

  test('refuses an archived user', async () => {
    const { callAs, caller } = await createScenario(routeName);
    await updateRow(server, 'appUser', caller.id, { archived: true });

    expect(await callAs(caller)).toMatchObject({ status: 401 });
  });

  test.each(Object.keys(outsiderFactories))('reveals nothing to %s', async (outsiderName) => {
    const { callAs, fixture } = await createScenario(routeName);
    const outsider = await outsiderFactories[outsiderName](fixture);
    const isHiddenOrganisation = outsider.orgId !== fixture.organisation.id && route.roles.includes(outsider.role);
    const refusalStatus = isHiddenOrganisation ? 404 : 403;

    const response = await callAs(outsider);

    expect(response).toMatchObject({ status: permittedOutsiders.includes(outsiderName) ? 200 : refusalStatus });
    expect(response.text).not.toMatch(new RegExp(`\\bMia\\b|${fixture.parent.name}|${fixture.parent.email}`));
  });

  test('follows its subscription policy during the read-only days', async () => {
    const { callAs, caller, fixture } = await createScenario(routeName);
    await lapseSubscription(fixture, 1);

    expect(await callAs(caller)).toMatchObject({
      status: route.ignoresSubscription || route.method === 'GET' ? 200 : 402,
    });
  });

  test('follows its subscription policy after the read-only days', async () => {
    const { callAs, caller, fixture } = await createScenario(routeName);
    await lapseSubscription(fixture, 8);

    expect(await callAs(caller)).toMatchObject({ status: route.ignoresSubscription ? 200 : 402 });
  });

  test('refuses each id of another organisation', async () => {
    const { callAs, caller, input } = await createScenario(routeName);
    const foreignScenario = await createScenario(routeName);
    const unrefusedPaths = [];

    for (const path of listIdPaths(input).filter((idPath) => !newIdPaths.includes(idPath.join('.')))) {
      const { status } = await callAs(caller, copyValueAtPath(input, foreignScenario.input, path));
      if (status !== 404) {
        unrefusedPaths.push(`${path.join('.')}: ${status}`);
      }
    }

    expect(unrefusedPaths).toEqual([]);
  });
});
