import {
  answerForm,
  buildFormInput,
  CHOICE_FIELD,
  getOwnAssignment,
  HOUR_MS,
  sendForm,
  TEXT_FIELD,
} from '@childcare/test-support/factories/forms.ts';
import { listPushes, registerPushToken } from '@childcare/test-support/factories/notifications.ts';
import {
  createChild,
  createEducator,
  createParent,
  createRoom,
  createTwoFamilies,
} from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();

async function createTwoRooms() {
  const fixture = await createTwoFamilies(server);
  const otherRoom = await createRoom(server, { service: fixture.service, name: 'Koalas' });
  const child = await createChild(server, { room: otherRoom, firstName: 'Ava' });
  const otherRoomParent = await createParent(server, { children: [child], name: 'Jo Singh' });
  return { ...fixture, otherRoom, otherRoomParent };
}

async function listGuardianNames(user, { formId }) {
  const { items } = await server.createApiClient(user).listFormResponses({ formId });
  return items.map((response) => response.parent.name);
}

test.each([
  ['child', 'ownChild', ['Sam Walker']],
  ['room', 'room', ['Sam Walker', 'Wei Chen']],
  ['service', 'service', ['Jo Singh', 'Sam Walker', 'Wei Chen']],
])('assigns by %s', async (scope, fixtureKey, expectedNames) => {
  const fixture = await createTwoRooms();

  const form = await sendForm(server, { educator: fixture.admin }, { scope, scopeIds: [fixture[fixtureKey].id] });

  expect(await listGuardianNames(fixture.admin, form)).toEqual(expectedNames);
});

test('limits an educator’s form for a service to their own rooms', async () => {
  const fixture = await createTwoRooms();

  const form = await sendForm(server, fixture, { scope: 'service', scopeIds: [fixture.service.id] });

  expect(await listGuardianNames(fixture.admin, form)).toEqual(['Sam Walker', 'Wei Chen']);
});

test('skips restricted and archived guardians', async () => {
  const fixture = await createTwoFamilies(server);
  await createParent(server, { children: [fixture.ownChild], name: 'Restricted', guardianship: { restricted: true } });
  await createParent(server, { children: [fixture.ownChild], name: 'Archived', archived: true });

  const result = await server
    .createApiClient(fixture.educator)
    .saveForm(buildFormInput(server, { room: fixture.room }));

  expect(result).toEqual({ addedAssignmentCount: 2 });
});

test('shows an educator only the answers of their own rooms', async () => {
  const fixture = await createTwoRooms();
  const form = await sendForm(
    server,
    { educator: fixture.admin },
    { scope: 'service', scopeIds: [fixture.service.id] },
  );
  await answerForm(server, fixture.otherRoomParent, form);
  const api = server.createApiClient(fixture.educator);

  expect(await api.getForm({ formId: form.formId })).toMatchObject({
    assignmentCount: 2,
    submittedCount: 0,
    totals: [],
    isFrozen: true,
  });
  expect(await (await api.exportFormCsv({ formId: form.formId })).text()).not.toContain('Jo Singh');
});

test('assigns and notifies once when the request is repeated', async () => {
  const fixture = await createTwoFamilies(server);
  const token = await registerPushToken(server, fixture.parent);
  const form = await sendForm(server, fixture);
  await server.runJobs();

  const result = await server.createApiClient(fixture.educator).saveForm(form);

  expect(result).toEqual({ addedAssignmentCount: 0 });
  expect(await listPushes(server, token)).toHaveLength(1);
});

test.each([
  ['a past due time', { dueInMs: -1 }, 'dueAt'],
  ['no recipient', { scopeIds: [] }, 'scopeIds'],
  ['51 questions', { fields: Array.from({ length: 51 }, () => ({ ...TEXT_FIELD, id: randomUUID() })) }, 'fields'],
  ['a repeated field id', { fields: [TEXT_FIELD, TEXT_FIELD] }, 'fields'],
  ['a blank question', { fields: [{ ...TEXT_FIELD, label: ' ' }] }, 'fields[0].label'],
  [
    '21 choices',
    { fields: [{ ...CHOICE_FIELD, choices: Array.from({ length: 21 }, (_, index) => `${index}`) }] },
    'fields[0].choices',
  ],
  ['a repeated choice', { fields: [{ ...CHOICE_FIELD, choices: ['Red', 'Red '] }] }, 'fields[0].choices'],
])('refuses %s and stores nothing', async (_, values, expectedPath) => {
  const fixture = await createTwoFamilies(server);

  const error = await sendForm(server, fixture, values).catch((cause) => cause);

  expect(Object.keys(error.fieldErrors)).toEqual([expectedPath]);
  expect((await server.createApiClient(fixture.admin).listForms({})).items).toEqual([]);
});

test('freezes the fields once anyone has answered', async () => {
  const fixture = await createTwoFamilies(server);
  const form = await sendForm(server, fixture);
  await answerForm(server, fixture.parent, form);
  const api = server.createApiClient(fixture.educator);

  await expect(api.saveForm({ ...form, fields: form.fields.toReversed() })).rejects.toMatchObject({
    code: 'form_frozen',
  });
  await expect(api.deleteForm({ formId: form.formId })).rejects.toMatchObject({ code: 'form_frozen' });
});

test('accepts a new title for a form with answers', async () => {
  const fixture = await createTwoFamilies(server);
  const form = await sendForm(server, fixture);
  await answerForm(server, fixture.parent, form);

  await server.createApiClient(fixture.educator).saveForm({ ...form, title: 'Term 2 goals' });

  expect(await getOwnAssignment(server, fixture.otherParent, form)).toMatchObject({ title: 'Term 2 goals' });
});

test('refuses an edit by a colleague of the author', async () => {
  const fixture = await createTwoFamilies(server);
  const form = await sendForm(server, fixture);
  const colleague = await createEducator(server, { rooms: [fixture.room] });

  await expect(server.createApiClient(colleague).saveForm(form)).rejects.toMatchObject({ status: 403 });
});

test.each(['newest', 'due_date', 'title'])('pages 45 forms of one millisecond exactly once, by %s', async (sort) => {
  const fixture = await createTwoFamilies(server);
  const forms = await Promise.all(Array.from({ length: 45 }, () => sendForm(server, fixture)));
  const api = server.createApiClient(fixture.educator);

  const first = await api.listForms({ sort });
  const second = await api.listForms({ sort, cursor: first.nextCursor });
  const third = await api.listForms({ sort, cursor: second.nextCursor });

  const listedIds = [first, second, third].flatMap((page) => page.items.map((form) => form.id));
  expect(listedIds.toSorted()).toEqual(forms.map((form) => form.formId).toSorted());
});

test('searches and filters the staff list', async () => {
  const fixture = await createTwoRooms();
  await sendForm(server, fixture, { title: 'Café excursion', dueInMs: HOUR_MS });
  await sendForm(server, { educator: fixture.admin, room: fixture.otherRoom }, { title: 'Sleep routines' });
  await server.advanceClock(HOUR_MS);
  const listTitles = async (input) =>
    (await server.createApiClient(fixture.admin).listForms(input)).items.map((form) => form.title);

  expect(await listTitles({ search: 'cafe' })).toEqual(['Café excursion']);
  expect(await listTitles({ status: 'past_due' })).toEqual(['Café excursion']);
  expect(await listTitles({ roomId: fixture.otherRoom.id })).toEqual(['Sleep routines']);
});
