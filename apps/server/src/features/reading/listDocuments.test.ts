import { DOCUMENT_SORTS } from '@childcare/core/reading/documentFilters.ts';
import { createDraft, createPublishedDocument, editDocument } from '@childcare/test-support/factories/documents.ts';
import {
  createChild,
  createEducator,
  createRoom,
  createTwoFamilies,
  updateRow,
} from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { beforeAll, describe, expect, test } from '@jest/globals';

const server = setUpTestServer();

async function listTitles(user, input = {}) {
  const { items } = await server.createApiClient(user).listDocuments(input);
  return items.map((item) => item.title);
}

describe('with documents in two rooms', () => {
  let fixture;

  beforeAll(async () => {
    const { service, admin, educator, ownChild, otherChild } = await createTwoFamilies(server);
    const koalas = await createRoom(server, { service, name: 'Koalas' });
    const koalaChild = await createChild(server, { room: koalas, firstName: 'Zara' });
    const byEducator = { author: educator, children: [ownChild] };
    await createPublishedDocument(server, {
      ...byEducator,
      title: 'Bees',
      body: 'Māia opened a café. 今天画画',
      occurredOn: '2027-01-04',
    });
    await createDraft(server, {
      author: educator,
      children: [otherChild],
      title: 'ants',
      type: 'observation',
      staffNotes: 'Pincer grip',
      occurredOn: '2027-01-05',
    });
    await createPublishedDocument(server, {
      author: admin,
      children: [koalaChild],
      title: 'Clay',
      occurredOn: '2027-01-06',
    });
    const { id: docId } = await createPublishedDocument(server, { ...byEducator, title: 'Dams' });
    await server.createApiClient(admin).archiveDocument({ docId });
    fixture = { admin, educator, koalas, ownChild };
  });

  test('shows an educator their own rooms only', async () => {
    expect(await listTitles(fixture.educator)).toEqual(['ants', 'Bees']);
  });

  test.each([
    ['nothing', () => ({}), ['Clay', 'ants', 'Bees']],
    ['type', () => ({ type: 'observation' }), ['ants']],
    ['child', ({ ownChild }) => ({ childId: ownChild.id }), ['Bees']],
    ['room', ({ koalas }) => ({ roomId: koalas.id }), ['Clay']],
    ['educator', ({ educator }) => ({ authorId: educator.id }), ['ants', 'Bees']],
    ['draft status', () => ({ status: 'draft' }), ['ants']],
    ['archived status', () => ({ status: 'archived' }), ['Dams']],
    ['an inclusive date range', () => ({ fromDate: '2027-01-05', toDate: '2027-01-05' }), ['ants']],
    ['two filters', ({ educator }) => ({ authorId: educator.id, status: 'published' }), ['Bees']],
  ])('filters by %s', async (_, createInput, expectedTitles) => {
    expect(await listTitles(fixture.admin, createInput(fixture))).toEqual(expectedTitles);
  });

  test.each([
    ['date_ascending', ['Bees', 'ants', 'Clay']],
    ['title_ascending', ['ants', 'Bees', 'Clay']],
    ['title_descending', ['Clay', 'Bees', 'ants']],
  ])('sorts by %s', async (sort, expectedTitles) => {
    expect(await listTitles(fixture.admin, { sort })).toEqual(expectedTitles);
  });

  test.each([
    ['maia CAFE', ['Bees']],
    ['clây', ['Clay']],
    ['ope', ['Bees']],
    ['画画', ['Bees']],
    ['pincer', ['ants']],
    ['café clay', []],
    ["bees' & !(:* \\ <->", ['Bees']],
    ['%', []],
  ])('searches for %s', async (search, expectedTitles) => {
    expect(await listTitles(fixture.admin, { search })).toEqual(expectedTitles);
  });
});

test('searches the latest text after an edit', async () => {
  const { educator, ownChild } = await createTwoFamilies(server);
  const document = await createDraft(server, { author: educator, children: [ownChild], title: 'Clay' });

  await editDocument(server, { document, editor: educator, title: 'Sand' });

  expect(await listTitles(educator, { search: 'clay' })).toEqual([]);
  expect(await listTitles(educator, { search: 'sand' })).toEqual(['Sand']);
});

test('shows an educator the published history of a child who moved into their room', async () => {
  const { service, educator, ownChild } = await createTwoFamilies(server);
  await createPublishedDocument(server, { author: educator, children: [ownChild], title: 'Published' });
  await createDraft(server, { author: educator, children: [ownChild], title: 'Draft' });
  const koalas = await createRoom(server, { service, name: 'Koalas' });

  await updateRow(server, 'child', ownChild.id, { roomId: koalas.id });

  expect(await listTitles(await createEducator(server, { rooms: [koalas] }))).toEqual(['Published']);
});

test('shows a draft without a room to its author and not to a colleague', async () => {
  const { educator, room } = await createTwoFamilies(server);
  await createDraft(server, { author: educator, title: 'Idea' });

  expect(await listTitles(educator)).toEqual(['Idea']);
  expect(await listTitles(await createEducator(server, { rooms: [room] }))).toEqual([]);
});

test('omits documents about archived children alone', async () => {
  const { admin, educator, ownChild, otherChild } = await createTwoFamilies(server);
  await createPublishedDocument(server, { author: educator, children: [ownChild], title: 'Alone' });
  await createPublishedDocument(server, { author: educator, children: [ownChild, otherChild], title: 'Group' });

  await updateRow(server, 'child', ownChild.id, { archived: true });

  expect(await listTitles(admin)).toEqual(['Group']);
});

test.each(DOCUMENT_SORTS)('pages 45 equal documents of two rooms by %s so that each appears once', async (sort) => {
  const { service, room } = await createTwoFamilies(server);
  const rooms = [room, await createRoom(server, { service, name: 'Koalas' })];
  const author = await createEducator(server, { rooms });
  const api = server.createApiClient(author);
  const documents = await Promise.all(
    Array.from({ length: 45 }, (_, index) => createDraft(server, { author, room: rooms[index % 2] })),
  );

  const first = await api.listDocuments({ sort });
  const second = await api.listDocuments({ sort, cursor: first.nextCursor });
  const third = await api.listDocuments({ sort, cursor: second.nextCursor });

  const ids = [first, second, third].flatMap((page) => page.items.map((item) => item.id));
  expect(ids.toSorted()).toEqual(documents.map((document) => document.id).toSorted());
  expect(third.nextCursor).toBeNull();
});

test('refuses a cursor that it did not issue', async () => {
  const { admin } = await createTwoFamilies(server);

  await expect(listTitles(admin, { cursor: 'abc' })).rejects.toMatchObject({ status: 400, code: 'invalid_cursor' });
});
