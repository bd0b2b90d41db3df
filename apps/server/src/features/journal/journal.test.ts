import {
  createDraft,
  createFramework,
  createOutcome,
  createPublishedDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createAttachment, createPhoto } from '@childcare/test-support/factories/media.ts';
import { createParent, createTwoFamilies, insertRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { beforeEach, expect, test } from '@jest/globals';

const server = setUpTestServer();
let fixture;

beforeEach(async () => {
  fixture = await createTwoFamilies(server);
});

function createStory(values) {
  return createPublishedDocument(server, { author: fixture.educator, children: [fixture.ownChild], ...values });
}

function listPage(routeName, user, input = {}) {
  return server.createApiClient(user)[routeName]({ childId: fixture.ownChild.id, ...input });
}

async function listTitles(user, input) {
  return (await listPage('listJournalStories', user, input)).items.map((story) => story.title);
}

test('pages stories by the date on which they happened', async () => {
  const dates = Array.from({ length: 21 }, (_, index) => `2026-12-${31 - index}`);
  for (const occurredOn of dates) {
    await createStory({ occurredOn });
  }

  const firstPage = await listPage('listJournalStories', fixture.parent);
  const lastPage = await listPage('listJournalStories', fixture.parent, { cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items].map((story) => story.occurredOn)).toEqual(dates);
  expect(lastPage.nextCursor).toBeNull();
});

test('omits drafts for everyone, and staff-only documents for the family', async () => {
  await createDraft(server, { author: fixture.educator, children: [fixture.ownChild], title: 'Draft' });
  await createStory({ title: 'Staff only', staffOnly: true });
  await createStory({ title: 'Sand', children: [fixture.otherChild] });

  expect(await listTitles(fixture.educator)).toEqual(['Staff only']);
  expect(await listTitles(fixture.parent)).toEqual([]);
});

test('filters by an outcome, including its sub-outcomes', async () => {
  const framework = await createFramework(server, { organisation: fixture.organisation });
  const identity = await createOutcome(server, { framework, code: 'EYLF-1' });
  const safety = await createOutcome(server, { framework, code: 'EYLF-1.1', parentOutcomeId: identity.id });
  await createStory({ title: 'Identity', outcomes: [identity] });
  await createStory({ title: 'Safety', outcomes: [safety] });
  await createStory({ title: 'Community', outcomes: [await createOutcome(server, { framework, code: 'EYLF-2' })] });

  const titles = await listTitles(fixture.parent, { outcomeCode: 'EYLF-1' });

  expect(titles.toSorted()).toEqual(['Identity', 'Safety']);
});

test.each(['listJournalStories', 'listJournalPhotos'])(
  '%s has no name or photo of another child',
  async (routeName) => {
    const { ownChild, otherChild, parent } = fixture;
    const document = await createStory({ children: [ownChild, otherChild], title: 'Mia and Noah', body: 'Noah dug.' });
    const otherPhoto = await createPhoto(server, { document, children: [otherChild] });
    const groupPhoto = await createPhoto(server, { document, children: [ownChild, otherChild] });
    const ownPhoto = await createPhoto(server, { document, children: [ownChild], caption: 'Waving to Noah' });

    const json = JSON.stringify(await listPage(routeName, parent));

    expect(json).toContain(ownPhoto.id);
    expect(json).not.toMatch(new RegExp(`Noah|${otherChild.id}|${otherPhoto.id}|${groupPhoto.id}`));
  },
);

test('lists for staff only the photos that are tagged with the child', async () => {
  const { ownChild, otherChild, educator } = fixture;
  const document = await createStory({ children: [ownChild, otherChild] });
  await createPhoto(server, { document, children: [otherChild] });
  await createAttachment(server, { document, children: [ownChild] });
  const groupPhoto = await createPhoto(server, { document, children: [ownChild, otherChild] });

  const { items } = await listPage('listJournalPhotos', educator);

  expect(items).toMatchObject([{ id: groupPhoto.id, occurredOn: '2027-01-05' }]);
});

test('pages days, latest first', async () => {
  const { ownChild, educator, parent } = fixture;
  const dates = Array.from({ length: 21 }, (_, index) => `2026-12-${31 - index}`);
  const row = { orgId: ownChild.orgId, childId: ownChild.id, roomId: ownChild.roomId, recordedBy: educator.id };
  for (const date of dates) {
    await insertRow(server, 'attendance', { ...row, date, absent: true, absentReason: 'Sick', visits: '[]' });
  }

  const firstPage = await listPage('listJournalDays', parent);
  const lastPage = await listPage('listJournalDays', parent, { cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items].map((day) => day.date)).toEqual(dates);
});

test('refuses the days to a restricted guardian', async () => {
  const guardian = await createParent(server, { children: [fixture.ownChild], guardianship: { restricted: true } });

  await expect(listPage('listJournalDays', guardian)).rejects.toMatchObject({ status: 403 });
});
