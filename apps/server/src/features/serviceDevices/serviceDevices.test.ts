import { createDraft, createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createPng, uploadMedia } from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

/** A published photo, with the link that the educator got before the register was enforced. */
async function createEnforcedOrganisation() {
  const fixture = await createTwoFamilies(server);
  const { educator: author, ownChild } = fixture;
  const document = await createPublishedDocument(server, { author, children: [ownChild] });
  const addPhoto = () => uploadMedia(server, { author, document, children: [ownChild], content: createPng() });
  const mediaId = (await addPhoto()).id;
  const [api, adminApi] = [author, fixture.admin].map((user) => server.createApiClient(user));
  const { links } = await api.getMediaLinks({ mediaId });
  await adminApi.setDeviceEnforcement({ isEnforced: true });

  async function setStatus(status) {
    await api.requestDeviceApproval({ name: 'Possums tablet' });
    await adminApi.setDeviceStatus({ serviceDeviceId: (await adminApi.listServiceDevices({})).devices[0].id, status });
  }
  return {
    ...fixture,
    api,
    adminApi,
    addPhoto,
    setStatus,
    mediaId,
    docId: document.id,
    getLinkStatus: async () => (await fetch(server.url + links.original)).status,
  };
}

test.each([
  ['an upload', ({ addPhoto }) => addPhoto()],
  ['a new link', ({ api, mediaId }) => api.getMediaLinks({ mediaId })],
  ['a document’s PDF', ({ api, docId }) => api.exportDocumentPdf({ docId })],
  ['the organisation’s export', ({ adminApi }) => adminApi.startOrganisationExport({})],
])('refuses %s to staff on an unregistered device', async (_description, sendRequest) => {
  await expect(sendRequest(await createEnforcedOrganisation())).rejects.toMatchObject({
    status: 403,
    code: 'device_not_approved',
  });
});

test('sends an unregistered device a document’s text without links or blurred previews', async () => {
  const { api, docId } = await createEnforcedOrganisation();

  expect(await api.getDocument({ docId })).toMatchObject({
    title: 'Where do the bees go?',
    media: [{ thumbhash: null, links: { thumbnail: null, preview: null, original: null } }],
  });
});

test('lets an unregistered device write text', async () => {
  const { educator, ownChild } = await createEnforcedOrganisation();

  await expect(createDraft(server, { author: educator, children: [ownChild] })).resolves.toMatchObject({
    status: 'draft',
  });
});

test.each([
  ['approved', 200],
  ['revoked', 403],
])('answers an issued link on a device that is %s with %i', async (status, expectedStatus) => {
  const { setStatus, getLinkStatus } = await createEnforcedOrganisation();

  await setStatus(status);

  expect(await getLinkStatus()).toBe(expectedStatus);
});

test('gives a device no access while it has only asked', async () => {
  const { api, getLinkStatus } = await createEnforcedOrganisation();

  await api.requestDeviceApproval({ name: 'My phone' });

  expect(await getLinkStatus()).toBe(403);
});

test('leaves families’ devices alone', async () => {
  const { parent, mediaId } = await createEnforcedOrganisation();

  await expect(server.createApiClient(parent).getMediaLinks({ mediaId })).resolves.toHaveProperty(
    'links.original',
    expect.any(String),
  );
});
