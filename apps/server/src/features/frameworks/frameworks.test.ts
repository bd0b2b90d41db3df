import { createDraft, createFramework, createOutcome } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { installBundledFrameworks } from './installBundledFrameworks.ts';

const server = setUpTestServer();

async function createOutcomeFixture() {
  const fixture = await createTwoFamilies(server);
  const framework = await createFramework(server, { organisation: fixture.organisation });
  const outcome = await createOutcome(server, { framework });
  return { ...fixture, framework, outcome, api: server.createApiClient(fixture.admin) };
}

test('installs the bundled frameworks with their hierarchy and attribution', async () => {
  const { organisation, educator } = await createTwoFamilies(server);

  await installBundledFrameworks(server.database, organisation.id);

  const { frameworks } = await server.createApiClient(educator).listFrameworks({});
  const [{ attribution, outcomes }] = frameworks;
  expect(frameworks.map(({ code }) => code)).toEqual(['EYLF', 'EYLF-PRINCIPLES', 'EYLF-PRACTICES', 'MTOP', 'NQS']);
  expect(attribution).toContain('Australian Government Department of Education');
  expect(outcomes[1]).toMatchObject({ code: 'EYLF-1.1', parentOutcomeId: outcomes[0].id });
});

test('deletes an unused outcome', async () => {
  const { api, outcome } = await createOutcomeFixture();

  await api.removeOutcome({ outcomeId: outcome.id });

  expect((await api.listFrameworks({})).frameworks[0].outcomes).toEqual([]);
});

test('archives an outcome that a document uses', async () => {
  const { api, educator, outcome } = await createOutcomeFixture();
  await createDraft(server, { author: educator, outcomes: [outcome] });

  await api.removeOutcome({ outcomeId: outcome.id });

  expect((await api.listFrameworks({})).frameworks[0].outcomes).toMatchObject([{ id: outcome.id, archived: true }]);
});

test('saves a draft without an outcome that was deleted after its author chose it', async () => {
  const { api, educator, outcome } = await createOutcomeFixture();
  await api.removeOutcome({ outcomeId: outcome.id });

  const draft = await createDraft(server, { author: educator, outcomes: [outcome] });

  expect((await api.getEditableDocument({ docId: draft.id })).content.outcomeIds).toEqual([]);
});

test('refuses a second outcome with the same code', async () => {
  const { api, framework, outcome } = await createOutcomeFixture();

  await expect(
    api.saveOutcome({ ...outcome, frameworkId: framework.id, outcomeId: randomUUID() }),
  ).rejects.toMatchObject({
    fieldErrors: { code: 'This code is already in use' },
  });
});

test('lists the caller’s own recent outcomes', async () => {
  const { admin, educator, framework, outcome } = await createOutcomeFixture();
  await createDraft(server, { author: educator, outcomes: [outcome] });
  await createDraft(server, { author: admin, outcomes: [await createOutcome(server, { framework, code: 'EYLF-2' })] });

  expect((await server.createApiClient(educator).listFrameworks({})).recentOutcomeIds).toEqual([outcome.id]);
});
