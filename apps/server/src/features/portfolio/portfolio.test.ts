import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createPhoto, createPng, uploadMedia } from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { createPortfolio } from '@childcare/test-support/factories/portfolios.ts';
import { readPdf } from '@childcare/test-support/readPdf.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = setUpTestServer();
let fixture, document;

beforeEach(async () => {
  fixture = await createTwoFamilies(server);
  document = await createStory({
    children: [fixture.ownChild, fixture.otherChild],
    title: 'Mia and Noah dig',
    body: 'Noah found a worm.',
  });
});

function createStory(values) {
  return createPublishedDocument(server, { author: fixture.educator, children: [fixture.ownChild], ...values });
}

function buildPortfolio(user = fixture.parent, range = {}) {
  return createPortfolio(server, { user, child: fixture.ownChild, ...range });
}

async function getDownloadUrl(format, user = fixture.parent, range = {}) {
  const { volumes } = await buildPortfolio(user, range);
  const { link } = await server.createApiClient(user).getPortfolioLink({ volumeId: volumes[0].id, format });
  return server.url + link;
}

async function downloadFile(...parameters) {
  return Buffer.from(await (await fetch(await getDownloadUrl(...parameters))).arrayBuffer());
}

function listStoredPortfolioIds() {
  return server.dependencies.mediaStorage.listFileNames(`org/${fixture.organisation.id}/portfolio`);
}

function setArchived(input, child = fixture.ownChild) {
  return server.createApiClient(fixture.admin).setChildArchived({ childId: child.id, archived: true, ...input });
}

test('prints a cover, contents and the stories of the range in order', async () => {
  await createStory({ title: 'Clay', occurredOn: '2026-12-01' });
  await createStory({ title: 'Too early', occurredOn: '2026-11-30' });

  const { pages, text } = readPdf(await downloadFile('pdf', fixture.parent, { fromDate: '2026-12-01' }));

  expect(pages[0].text).toMatch(/Mia Walker.*1 December 2026 to 5 January 2027/);
  expect(pages[1].text).toMatch(/Contents.*December 2026.*Clay.*3.*January 2027.*dig/);
  expect(pages[2].text).toContain('We followed a bee.');
  expect(text).not.toContain('Too early');
});

describe.each(['parent', 'educator'])('exported by the %s', (role) => {
  beforeEach(async () => {
    const { educator: author, ownChild, otherChild } = fixture;
    for (const [children, width] of [
      [[ownChild], 41],
      [[otherChild], 42],
      [[ownChild, otherChild], 43],
    ]) {
      await uploadMedia(server, { author, document, children, content: createPng({ width }), caption: 'With Noah' });
    }
    await createStory({ title: 'Staff reflection', staffOnly: true });
  });

  test('the book has no other child’s name or photo, and nothing staff-only', async () => {
    const { text, images } = readPdf(await downloadFile('pdf', fixture[role]));

    expect(text).toContain('A friend found a worm.');
    expect(text).not.toMatch(/Noah|Staff reflection/);
    // The cover repeats the photo.
    expect(images.map((image) => image.pixelWidth)).toEqual([41, 41]);
  });

  test('the ZIP has only the child’s photo, under a dated and redacted name', async () => {
    const files = unzipSync(await downloadFile('zip', fixture[role]));

    expect(Object.keys(files)).toEqual(['2027-01-05 001 Mia and a friend dig.jpg']);
  });
});

test('starts a second volume after 800 photos', async () => {
  for (let day = 1; day <= 27; day++) {
    const story = await createStory({ occurredOn: `2026-12-${String(day).padStart(2, '0')}` });
    for (let photoIndex = 0; photoIndex < 30; photoIndex++) {
      await createPhoto(server, { document: story, children: [fixture.ownChild] });
    }
  }

  const { volumes } = await buildPortfolio();

  expect(volumes).toMatchObject([
    { fromDate: '2026-12-01', toDate: '2026-12-26', storyCount: 26, photoCount: 780 },
    { fromDate: '2026-12-27', toDate: '2027-01-05', storyCount: 2, photoCount: 30 },
  ]);
}, 180_000);

test('prints a post from home only for its author', async () => {
  const post = { docId: randomUUID(), childId: fixture.ownChild.id, text: 'At the beach', mediaIds: [] };
  await server.createApiClient(fixture.parent).createHomePost(post);
  const range = { toDate: '2099-01-01' };

  expect(readPdf(await downloadFile('pdf', fixture.parent, range)).text).toContain('At the beach');
  expect(readPdf(await downloadFile('pdf', fixture.admin, range)).text).not.toContain('At the beach');
});

test.each([
  { range: { toDate: '2026-02-01' }, code: 'portfolio_empty' },
  { range: { toDate: '2025-01-01' }, code: 'invalid_input' },
])('refuses a range with $code', async ({ range, code }) => {
  await expect(buildPortfolio(fixture.parent, range)).rejects.toMatchObject({ code });
});

test('refuses the download after another family withdraws consent for a printed photo', async () => {
  const { ownChild, otherChild, otherParent } = fixture;
  const otherApi = server.createApiClient(otherParent);
  await otherApi.setPhotoConsent({ childId: otherChild.id, photoConsent: 'group' });
  await createPhoto(server, { document, children: [ownChild, otherChild] });
  const url = await getDownloadUrl('pdf');

  await otherApi.setPhotoConsent({ childId: otherChild.id, photoConsent: 'own_family' });

  expect((await fetch(url)).status).toBe(409);
});

test('refuses the download to a removed guardian', async () => {
  const url = await getDownloadUrl('zip');

  await server.database.deleteFrom('guardianship').where('parentId', '=', fixture.parent.id).execute();

  expect((await fetch(url)).status).toBe(403);
});

test('refuses a link that was signed for another file', async () => {
  const url = await getDownloadUrl('zip');

  expect((await fetch(url.replace('/zip?', '/pdf?'))).status).toBe(401);
});

test('reports a failure and keeps no files when a photo is unreadable', async () => {
  await createPhoto(server, { document, children: [fixture.ownChild] });
  await server.dependencies.mediaStorage.remove(`org/${document.orgId}/doc/${document.id}`);

  expect(await buildPortfolio()).toMatchObject({ status: 'failed', volumes: [] });
  expect(await listStoredPortfolioIds()).toEqual([]);
});

test('keeps only the latest portfolio, and removes it after 7 days', async () => {
  await buildPortfolio();
  await buildPortfolio();
  expect(await listStoredPortfolioIds()).toHaveLength(1);

  await server.advanceClock(7.1 * DAY_MS);
  await server.runJobs();

  expect(await listStoredPortfolioIds()).toEqual([]);
});

test.each([
  ['ownChild', 'Mia Walker'],
  ['otherChild', 'Noah Chen'],
])('removes the files when %s is deleted', async (childKey, confirmationName) => {
  const childId = fixture[childKey].id;
  await buildPortfolio();
  await updateRow(server, 'child', childId, { archived: true });

  await server.createApiClient(fixture.admin).deleteChild({ childId, confirmationName, reason: '' });
  await server.runJobs();

  expect(await listStoredPortfolioIds()).toEqual([]);
});

describe('an archived child', () => {
  test('has no portfolio for the family without an offer', async () => {
    await setArchived({});

    await expect(buildPortfolio()).rejects.toMatchObject({ status: 403 });
  });

  test('has a portfolio for the family with an offer, while the documents stay hidden', async () => {
    await setArchived({ offersPortfolio: true });

    expect(readPdf(await downloadFile('pdf')).text).toContain('Mia and a friend dig');
    await expect(server.createApiClient(fixture.parent).getDocument({ docId: document.id })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('is offered to their own family only', async () => {
    await setArchived({ offersPortfolio: true });

    await expect(buildPortfolio(fixture.otherParent)).rejects.toMatchObject({ status: 403 });
  });

  test('has the offer announced to the family', async () => {
    await setArchived({ offersPortfolio: true });

    const { items } = await server.createApiClient(fixture.parent).listNotifications({});

    expect(items).toMatchObject([{ kind: 'portfolio', subject: 'About Mia' }]);
  });

  test('is no longer offered after 90 days', async () => {
    await setArchived({ offersPortfolio: true });
    await server.advanceClock(89.9 * DAY_MS);
    expect((await server.createApiClient(fixture.parent).listPortfolioOffers({})).offers).toHaveLength(1);

    await server.advanceClock(0.2 * DAY_MS);

    await expect(buildPortfolio()).rejects.toMatchObject({ status: 403 });
  });
});
