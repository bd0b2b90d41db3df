import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createEducator, createTwoFamilies, insertRow, updateRow } from '@childcare/test-support/factories/people.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { loadServices, signIn } from '@childcare/test-support/phone/startServices.ts';
import { queueComment, queueDraft, startSyncing, waitUntilSent } from '@childcare/test-support/phone/syncingPhone.ts';
import { createTestPhone, server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createAppServices } from '../app/createAppServices';

const DAY_MS = 86_400_000;

async function createOfflinePhone() {
  const fixture = await createTwoFamilies(server);
  const { educator, ownChild } = fixture;
  const document = await createPublishedDocument(server, { author: educator, children: [ownChild] });
  const phone = createTestPhone();
  const services = await startSyncing(phone, educator);
  phone.network.setAirplaneMode(true);
  return {
    ...fixture,
    phone,
    services,
    docId: document.id,
    addDraft: (values) => queueDraft(services, educator, { children: [ownChild], ...values }),
  };
}

function listDrafts({ organisation }) {
  return server.database
    .selectFrom('document')
    .select(['title', 'authorId', 'version'])
    .where((eb) => eb.and({ orgId: organisation.id, status: 'draft' }))
    .execute();
}

async function listCommentTexts(docId) {
  const comments = await server.database
    .selectFrom('comment')
    .select('text')
    .where('docId', '=', docId)
    .orderBy('createdAt')
    .execute();
  return comments.map(({ text }) => text);
}

function respondWithError(status, code) {
  return { status, ok: false, headers: new Map(), text: async () => JSON.stringify({ code, message: code }) };
}

test('keeps the stored writes when a write is queued before they have loaded', async () => {
  const { phone, services, educator, docId } = await createOfflinePhone();
  await queueComment(services, educator, docId, 'stored');

  await queueComment(createAppServices(phone.createDevice()), educator, docId, 'early');

  expect((await loadServices(phone)).outbox.listEntries(educator.id).map(({ input }) => input.text)).toEqual([
    'stored',
    'early',
  ]);
});

test('keeps the stored writes when loading them throws', async () => {
  const { phone, services, educator, docId } = await createOfflinePhone();
  await queueComment(services, educator, docId, 'stored');
  const listEntries = jest.spyOn(phone.storage, 'listEntries').mockRejectedValue(new Error('disk error'));
  await launchApp({ phone, path: 'waiting-to-send' });
  await screen.findByText('Couldn’t open your saved work');

  listEntries.mockRestore();
  await press('Try again');

  expect(await screen.findByText('Comment: stored')).toBeOnTheScreen();
});

test('does not confirm a write that the storage refused', async () => {
  const { phone, services, educator, docId } = await createOfflinePhone();
  jest.spyOn(phone.storage, 'write').mockRejectedValueOnce(new Error('disk full'));

  await expect(queueComment(services, educator, docId, 'lost')).rejects.toThrow('disk full');
});

test('sends the offline saves of one draft as one write', async () => {
  const fixture = await createOfflinePhone();
  const docId = await fixture.addDraft({ title: 'First' });
  await fixture.addDraft({ docId, title: 'Second' });

  fixture.phone.network.setAirplaneMode(false);
  await waitUntilSent(fixture.services, fixture.educator);

  expect(await listDrafts(fixture)).toMatchObject([{ title: 'Second', version: 1 }]);
});

test.each([
  ['is lost', () => Promise.reject(new TypeError('Network request failed'))],
  ['is a timeout', () => respondWithError(503, 'timeout')],
])('saves a draft once when the server commits and its response %s', async (_description, failResponse) => {
  const fixture = await createOfflinePhone();
  await fixture.addDraft({ title: 'Bees' });
  const respond = jest.fn((response) => response).mockImplementationOnce(failResponse);
  fixture.phone.network.intercept = ({ method }, forward) => (method === 'PUT' ? forward().then(respond) : forward());

  fixture.phone.network.setAirplaneMode(false);
  await waitUntilSent(fixture.services, fixture.educator);

  expect({ attemptCount: respond.mock.calls.length, drafts: await listDrafts(fixture) }).toMatchObject({
    attemptCount: 2,
    drafts: [{ version: 1 }],
  });
});

async function blockOneWrite() {
  const fixture = await createOfflinePhone();
  const { phone, services, educator, docId } = fixture;
  const blockedDocId = await fixture.addDraft({ title: 'Blocked' });
  for (const text of ['one', 'two', 'three']) {
    await queueComment(services, educator, docId, text);
  }
  await server.advanceClock(20 * 60_000);
  phone.network.intercept = ({ path }, forward) =>
    path === `/documents/${blockedDocId}` ? respondWithError(500, 'internal_error') : forward();
  phone.network.setAirplaneMode(false);
  await waitFor(() => expect(services.outbox.listEntries(educator.id)).toHaveLength(1));
  return fixture;
}

test('sends the other writes in order past one that always gets a 500, with an expired token', async () => {
  const { phone, docId } = await blockOneWrite();

  expect({ texts: await listCommentTexts(docId), requests: phone.network.requestLog }).toEqual({
    texts: ['one', 'two', 'three'],
    requests: expect.arrayContaining(['POST /auth/refresh']),
  });
});

test('keeps a write that always gets a 500 visible, with its reason', async () => {
  const { phone } = await blockOneWrite();

  await launchApp({ phone, path: 'waiting-to-send' });

  await screen.findByText('Save “Blocked”');
  expect(await screen.findByText('Something went wrong on our side. Try again.')).toBeOnTheScreen();
});

async function createRefusedDraft() {
  const fixture = await createOfflinePhone();
  await fixture.addDraft({ title: 'Refused' });
  await server.database.deleteFrom('educatorRoom').where('educatorId', '=', fixture.educator.id).execute();
  fixture.phone.network.setAirplaneMode(false);
  await waitFor(() =>
    expect(fixture.services.outbox.listEntries(fixture.educator.id)).toMatchObject([{ status: 'failed' }]),
  );
  return fixture;
}

test('refreshes the profile after a 403', async () => {
  const { services, educator } = await createRefusedDraft();

  await waitFor(() => expect(services.sessions.getProfile(educator.id).rooms).toEqual([]));
});

test('sends a refused write on Retry once access is restored', async () => {
  const fixture = await createRefusedDraft();
  const { educator, room, phone } = fixture;
  await insertRow(server, 'educatorRoom', { orgId: room.orgId, educatorId: educator.id, roomId: room.id });
  await launchApp({ phone, path: 'waiting-to-send' });

  await press('Retry');

  await screen.findByText('Everything has been sent');
  expect(await listDrafts(fixture)).toMatchObject([{ title: 'Refused' }]);
});

test('shows a refused write’s text to its author', async () => {
  const { phone } = await createRefusedDraft();
  await launchApp({ phone, path: 'waiting-to-send' });

  await press('Show text');

  expect(await screen.findByText(/We followed a bee/)).toBeOnTheScreen();
});

test('removes a refused write when its author discards it', async () => {
  const { phone } = await createRefusedDraft();
  await launchApp({ phone, path: 'waiting-to-send' });

  await press('Discard: Save “Refused”');
  await press('Discard');

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});

test('holds writes during a subscription lapse and sends them after renewal', async () => {
  const fixture = await createOfflinePhone();
  const { organisation, services, educator, phone } = fixture;
  await fixture.addDraft({ title: 'Held' });
  await updateRow(server, 'organisation', organisation.id, {
    subscriptionStatus: 'past_due',
    subscriptionLapsedAt: server.getNow(),
  });
  phone.network.setAirplaneMode(false);
  await waitFor(() =>
    expect(services.outbox.listEntries(educator.id)).toMatchObject([{ errorCode: 'subscription_inactive' }]),
  );

  await updateRow(server, 'organisation', organisation.id, {
    subscriptionStatus: 'active',
    subscriptionLapsedAt: null,
  });
  await waitUntilSent(services, educator);

  expect(await listDrafts(fixture)).toMatchObject([{ title: 'Held' }]);
});

async function handOverWithUnsentDraft() {
  const fixture = await createOfflinePhone();
  const { services, phone, educator, room, docId } = fixture;
  await fixture.addDraft({ title: 'Private' });
  await services.sessions.signOut(educator.id);
  const nextEducator = await createEducator(server, { rooms: [room], name: 'Tom Becker' });
  phone.network.setAirplaneMode(false);
  await signIn(services, nextEducator);
  await queueComment(services, nextEducator, docId, 'Tom’s own write');
  await waitUntilSent(services, nextEducator);
  return fixture;
}

test('does not send a signed-out user’s draft with the next user’s token', async () => {
  expect(await listDrafts(await handOverWithUnsentDraft())).toEqual([]);
});

test('does not show a signed-out user’s draft to the next user', async () => {
  const { phone } = await handOverWithUnsentDraft();

  await launchApp({ phone, path: 'waiting-to-send' });

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});

test('sends a signed-out user’s draft as theirs when they return', async () => {
  const fixture = await handOverWithUnsentDraft();

  await signIn(fixture.services, fixture.educator);
  await waitUntilSent(fixture.services, fixture.educator);

  expect(await listDrafts(fixture)).toMatchObject([{ title: 'Private', authorId: fixture.educator.id }]);
});

test('keeps sending an educator’s writes under their name while another is the active user', async () => {
  const fixture = await createOfflinePhone();
  const { services, phone, educator, room } = fixture;
  const nextEducator = await createEducator(server, { rooms: [room], name: 'Tom Becker' });
  phone.network.setAirplaneMode(false);
  await signIn(services, nextEducator);

  await fixture.addDraft({ title: 'Priya’s' });
  await waitUntilSent(services, educator);

  expect(await listDrafts(fixture)).toMatchObject([{ authorId: educator.id }]);
});

test('shows the room’s children at a cold start after a failed refetch and a weekend', async () => {
  const { educator } = await createTwoFamilies(server);
  const { phone, services } = await launchApp({ user: educator });
  await waitFor(() => expect([...phone.storageEntries.keys()].join()).toContain('listRoomChildren'));
  phone.network.setAirplaneMode(true);
  await (await services.getUserScope(educator.id)).invalidateRoutes(['listRoomChildren']);
  await server.advanceClock(3 * DAY_MS);

  phone.picker.results.push([phone.picker.createFile()]);
  await launchApp({ phone, path: 'capture' });
  await press('Choose from library');

  expect(await screen.findByText('Mia')).toBeOnTheScreen();
});
