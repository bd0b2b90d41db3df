import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { postNotice } from '@childcare/test-support/factories/notices.ts';
import { listMails, listPushes, registerPushToken } from '@childcare/test-support/factories/notifications.ts';
import {
  createChild,
  createEducator,
  createParent,
  createRoom,
  createTwoFamilies,
  insertRow,
} from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();

async function listTitles(user, input = {}) {
  return (await server.createApiClient(user).listNotices(input)).items.map((notice) => notice.title);
}

async function createParentInNewRoom(service) {
  const child = await createChild(server, { room: await createRoom(server, { service, name: 'Koalas' }) });
  return createParent(server, { children: [child] });
}

function createOtherService({ service }) {
  return insertRow(server, 'service', { ...service, id: randomUUID(), name: 'Wattle' });
}

test('shows a notice to the families whose rooms are in its scope', async () => {
  const fixture = await createTwoFamilies(server);
  const otherRoomParent = await createParentInNewRoom(fixture.service);
  const otherServiceParent = await createParentInNewRoom(await createOtherService(fixture));
  const unlinkedParent = await createParent(server, { children: [], orgId: fixture.organisation.id });
  for (const [scope, { id }] of [
    ['room', fixture.room],
    ['service', fixture.service],
    ['org', fixture.organisation],
  ]) {
    await postNotice(server, fixture, { scope, scopeId: id, title: scope });
  }

  const parents = [fixture.parent, otherRoomParent, otherServiceParent, unlinkedParent];
  const titles = await Promise.all(parents.map((parent) => listTitles(parent, { sort: 'title' })));

  expect(titles).toEqual([['org', 'room', 'service'], ['org', 'service'], ['org'], []]);
});

test('refuses an educator’s notice to another service', async () => {
  const fixture = await createTwoFamilies(server);
  const { id: scopeId } = await createOtherService(fixture);

  await expect(postNotice(server, fixture, { scope: 'service', scopeId })).rejects.toMatchObject({ status: 403 });
});

test('shows an edit, marked as edited, without a second push', async () => {
  const fixture = await createTwoFamilies(server);
  const token = await registerPushToken(server, fixture.parent);
  const notice = await postNotice(server, fixture);

  await postNotice(server, fixture, { ...notice, body: 'Gumboots too.' });

  const editedNotice = await server.createApiClient(fixture.parent).getNotice({ noticeId: notice.noticeId });
  expect(editedNotice).toMatchObject({ body: 'Gumboots too.', editedAt: server.getNow().toISOString() });
  expect(await listPushes(server, token)).toHaveLength(1);
});

test('stores one unedited notice when the request is repeated', async () => {
  const fixture = await createTwoFamilies(server);
  const notice = await postNotice(server, fixture);

  await postNotice(server, fixture, notice);

  expect(await listTitles(fixture.parent)).toHaveLength(1);
  expect(await server.createApiClient(fixture.parent).getNotice({ noticeId: notice.noticeId })).toMatchObject({
    editedAt: null,
  });
});

test('refuses an edit and a withdrawal by a colleague of the author', async () => {
  const fixture = await createTwoFamilies(server);
  const notice = await postNotice(server, fixture);
  const api = server.createApiClient(await createEducator(server, { rooms: [fixture.room] }));

  await expect(api.saveNotice(notice)).rejects.toMatchObject({ status: 403 });
  await expect(api.withdrawNotice({ noticeId: notice.noticeId })).rejects.toMatchObject({ status: 403 });
});

test('hides a withdrawn notice from families and keeps it for staff', async () => {
  const fixture = await createTwoFamilies(server);
  const { noticeId, title } = await postNotice(server, fixture);
  const api = server.createApiClient(fixture.parent);

  await server.createApiClient(fixture.admin).withdrawNotice({ noticeId });

  await expect(api.getNotice({ noticeId })).rejects.toMatchObject({ status: 403 });
  expect([(await api.listTimeline({})).items, (await api.listNotifications({})).items]).toEqual([[], []]);
  expect(await listTitles(fixture.parent, { status: 'withdrawn' })).toEqual([]);
  expect(await listTitles(fixture.educator, { status: 'withdrawn' })).toEqual([title]);
});

test('counts each reader once, for staff only', async () => {
  const fixture = await createTwoFamilies(server);
  const { noticeId } = await postNotice(server, fixture);
  const api = server.createApiClient(fixture.parent);

  await Promise.all([api.markNoticeRead({ noticeId }), api.markNoticeRead({ noticeId })]);

  expect(await server.createApiClient(fixture.educator).getNotice({ noticeId })).toMatchObject({
    readCount: 1,
    unreadCount: 1,
  });
  expect(await api.getNotice({ noticeId })).toMatchObject({ isRead: true, readCount: null, unreadCount: null });
});

test('e-mails only an important notice, without its text', async () => {
  const fixture = await createTwoFamilies(server);
  await postNotice(server, fixture);
  const { noticeId } = await postNotice(server, fixture, { isImportant: true, title: 'Noah <script>' });

  const mails = await listMails(server, fixture.parent);

  expect(mails).toMatchObject([{ text: expect.stringContaining(`/notices/${noticeId}`) }]);
  expect(JSON.stringify(mails)).not.toMatch(/Noah|script/);
});

test('searches and filters the list and the timeline', async () => {
  const fixture = await createTwoFamilies(server);
  const api = server.createApiClient(fixture.parent);
  const { noticeId } = await postNotice(server, fixture, { title: 'Closure', isImportant: true });
  await postNotice(server, fixture, { title: 'Picnic', body: 'Bring a rug' });
  await api.markNoticeRead({ noticeId });

  expect(await listTitles(fixture.parent, { status: 'important' })).toEqual(['Closure']);
  expect(await listTitles(fixture.parent, { status: 'unread' })).toEqual(['Picnic']);
  expect(await listTitles(fixture.parent, { search: 'RUG' })).toEqual(['Picnic']);
  expect((await api.listTimeline({ search: 'rug' })).items).toMatchObject([{ kind: 'notice', title: 'Picnic' }]);
});

test('pages notices and documents as one timeline, with ties', async () => {
  const fixture = await createTwoFamilies(server);
  const expectedKeys = [];
  for (let index = 0; index < 45; index++) {
    await server.advanceClock(index % 7 === 0 ? 1 : 0);
    const id =
      index % 2 === 0
        ? (await postNotice(server, fixture)).noticeId
        : (await createPublishedDocument(server, { author: fixture.educator, children: [fixture.ownChild] })).id;
    expectedKeys.push(server.getNow().toISOString() + id);
  }
  const api = server.createApiClient(fixture.parent);

  const first = await api.listTimeline({});
  const second = await api.listTimeline({ cursor: first.nextCursor });
  const third = await api.listTimeline({ cursor: second.nextCursor });

  const keys = [first, second, third].flatMap((page) => page.items.map((item) => item.publishedAt + item.id));
  expect(keys).toEqual(expectedKeys.toSorted().toReversed());
  expect(third.nextCursor).toBeNull();
});

test('notifies 10,000 parents of one notice', async () => {
  const fixture = await createTwoFamilies(server);
  const orgId = fixture.organisation.id;
  await sql`
    with new_account as (
      insert into account (id, email) select gen_random_uuid(), 'parent' || n || '@example.com' from generate_series(1, 9998) as n returning id
    ), new_user as (
      insert into app_user (id, org_id, account_id, role, name, joined_at)
      select id, ${orgId}, id, 'parent', 'Parent', ${server.getNow()} from new_account returning id
    )
    insert into guardianship (org_id, parent_id, child_id) select ${orgId}, id, ${fixture.ownChild.id} from new_user
  `.execute(server.database);

  const { noticeId } = await postNotice(server, fixture, { scope: 'org', scopeId: orgId });

  const notifications = await server.database
    .selectFrom('notification')
    .select('id')
    .where('targetId', '=', noticeId)
    .execute();
  expect(notifications).toHaveLength(10_000);
});
