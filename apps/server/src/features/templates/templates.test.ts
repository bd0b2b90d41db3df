import { DOCUMENT_TYPES } from '@childcare/core/documents/document.ts';
import { createOrganisation } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { installBuiltInTemplates } from './installBuiltInTemplates.ts';

const server = setUpTestServer();

async function createAdminClient() {
  const { organisation, admin } = await createOrganisation(server);
  await installBuiltInTemplates(server.database, organisation.id);
  return server.createApiClient(admin);
}

test('has a built-in template for each document type', async () => {
  const { templates } = await (await createAdminClient()).listTemplates({});

  expect(new Set(templates.map((template) => template.docType))).toEqual(new Set(DOCUMENT_TYPES));
});

test('edits only the organisation’s own copy', async () => {
  const [api, otherApi] = [await createAdminClient(), await createAdminClient()];
  const [template] = (await api.listTemplates({})).templates;
  const bodySkeleton = [{ heading: 'On Country', prompt: 'Where did we walk?' }];

  await api.saveTemplate({ ...template, templateId: template.id, bodySkeleton });

  expect((await api.listTemplates({})).templates[0].bodySkeleton).toEqual(bodySkeleton);
  expect((await otherApi.listTemplates({})).templates[0].bodySkeleton).toEqual(template.bodySkeleton);
});
