// Takes each route's valid input from the access matrix, and replaces one value at a time with a malformed one.
import { buildRequest } from '@childcare/core/api/client.ts';
import { routeNames, routes } from '@childcare/core/api/routes.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { loadEntries } from './loadEntries.ts';

const MALFORMED_VALUES = [
  null,
  '',
  ' ',
  '\0',
  "'\\%_:*",
  'x'.repeat(6000),
  '2027-02-30',
  '2027-01-01T24:00:00Z',
  -1,
  2 ** 53,
  0.5,
  true,
  {},
  [],
  [null],
  [[]],
];

const server = setUpTestServer();
const entries = await loadEntries();

/** Copies of `value` in which one part, at any depth, is malformed. */
function listVariants(value, keys = Object.keys(value)) {
  return keys.flatMap((key) => {
    const nestedVariants = typeof value[key] === 'object' && value[key] !== null ? listVariants(value[key]) : [];
    return [...MALFORMED_VALUES, ...nestedVariants].map((item) =>
      Array.isArray(value) ? value.with(key, item) : { ...value, [key]: item },
    );
  });
}

test.each(routeNames)('%s answers malformed input without a server error', async (routeName) => {
  const route = routes[routeName];
  const { caller, createInput = () => ({}), createBody } = entries[routeName];
  const fixture = await createTwoFamilies(server);
  const input = await createInput(fixture, server);
  const failedRequests = [];

  for (const variant of [input, ...listVariants(input, Object.keys(route.input.fields))].toReversed()) {
    const request = { ...buildRequest(route, variant), ...(createBody && { body: await createBody() }) };
    const response = await server.sendRequest(fixture[caller], request);
    await response.arrayBuffer();
    if (response.status >= 500) {
      failedRequests.push(`${request.path} ${request.body}`.replaceAll(/x{100,}/g, 'x…'));
    }
  }

  expect(failedRequests).toEqual([]);
});
