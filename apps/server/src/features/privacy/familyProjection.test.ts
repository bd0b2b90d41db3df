import { getPlainText } from '@childcare/core/richText/richText.ts';
import {
  createDraft,
  createPublishedDocument,
  editDocument,
  publishDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createComment } from '@childcare/test-support/factories/engagement.ts';
import { createAttachment, createPhoto } from '@childcare/test-support/factories/media.ts';
import {
  createChild,
  createParent,
  createRoom,
  createTwoFamilies,
  updateRow,
} from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { describe, expect, test } from '@jest/globals';

const server = setUpTestServer();

function getDocument(user, document) {
  return server.createApiClient(user).getDocument({ docId: document.id });
}

async function searchTimeline(parent, search) {
  const { items } = await server.createApiClient(parent).listTimeline({ search });
  return items.map((item) => item.id);
}

describe('a story about two children', () => {
  async function publishGroupStory() {
    const fixture = await createTwoFamilies(server);
    const { educator, ownChild, otherChild, parent } = fixture;
    const document = await createDraft(server, {
      author: educator,
      children: [ownChild, otherChild],
      title: 'Mia and Noah dig',
      body: 'Noah Chen found a worm.',
      staffNotes: 'Watch pencil grip',
      linkedUserIds: [fixture.otherParent.id],
    });
    const ownPhoto = await createPhoto(server, { document, children: [ownChild], caption: 'Waving to Noah' });
    const otherPhoto = await createPhoto(server, { document, children: [otherChild], caption: 'Muddy gumboots' });
    await createAttachment(server, { document, children: [ownChild], fileName: 'Map by Noah.pdf' });
    await publishDocument(server, { document, publisher: educator });
    await createComment(server, { document, author: educator, text: 'Noah was so proud.' });
    return { ...fixture, document, ownPhoto, otherPhoto, api: server.createApiClient(parent) };
  }

  test('reads "a friend" in the title, body, caption, attachment name and comment', async () => {
    const { api, document } = await publishGroupStory();

    const view = await api.getDocument({ docId: document.id });
    const comments = await api.listComments({ docId: document.id });

    expect(view).toMatchObject({
      title: 'Mia and a friend dig',
      media: [{ caption: 'Waving to a friend' }, { fileName: 'Map by a friend.pdf' }],
    });
    expect(getPlainText(view.body)).toBe('A friend found a worm.');
    expect(comments.items).toMatchObject([{ text: 'A friend was so proud.' }]);
  });

  test('sends nothing about the other child, the links or the staff notes in any response', async () => {
    const { api, document, otherChild, otherPhoto, otherParent } = await publishGroupStory();
    const input = { docId: document.id };

    const responses = [await api.getDocument(input), await api.listTimeline({}), await api.listComments(input)];

    expect(JSON.stringify(responses)).not.toMatch(
      new RegExp(`\\bNoah\\b|\\bChen\\b|gumboots|pencil|${otherChild.id}|${otherPhoto.id}|${otherParent.id}`),
    );
  });

  test('gives the other family its own version', async () => {
    const { otherParent, document, otherPhoto } = await publishGroupStory();

    expect(await getDocument(otherParent, document)).toMatchObject({
      title: 'A friend and Noah dig',
      media: [{ id: otherPhoto.id }],
    });
  });

  test('gives staff the whole document', async () => {
    const { educator, document } = await publishGroupStory();

    expect(await getDocument(educator, document)).toMatchObject({
      title: 'Mia and Noah dig',
      media: { length: 3 },
      staffDetails: { staffNotes: 'Watch pencil grip', linkedNames: ['Wei Chen'] },
    });
  });

  test.each(['Noah', 'noa', 'Chen', 'worm Noah', 'gumboots', 'pencil'])('is not found by %s', async (search) => {
    const { parent } = await publishGroupStory();

    expect(await searchTimeline(parent, search)).toEqual([]);
  });

  test.each(['Mia', 'wor', 'mia WORM'])('is found by %s', async (search) => {
    const { parent, document } = await publishGroupStory();

    expect(await searchTimeline(parent, search)).toEqual([document.id]);
  });
});

test('keeps a story about a sibling from a guardian who shares only the other child', async () => {
  const { educator, room, ownChild, otherChild } = await createTwoFamilies(server);
  const halfSibling = await createChild(server, { room, firstName: 'Leo' });
  const firstParent = await createParent(server, { children: [ownChild, halfSibling] });
  const secondParent = await createParent(server, { children: [ownChild, otherChild] });
  const document = await createPublishedDocument(server, { author: educator, children: [otherChild] });

  expect(await searchTimeline(secondParent, '')).toEqual([document.id]);
  expect(await searchTimeline(firstParent, '')).toEqual([]);
  expect(await searchTimeline(firstParent, 'bees')).toEqual([]);
  await expect(getDocument(firstParent, document)).rejects.toMatchObject({ status: 403 });
});

describe('stored names', () => {
  async function publishStoryNaming(firstName, { isInSameRoom }) {
    const fixture = await createTwoFamilies(server);
    const otherRoom = await createRoom(server, { service: fixture.service, name: 'Koalas' });
    const child = await createChild(server, { room: isInSameRoom ? fixture.room : otherRoom, firstName });
    const values = { author: fixture.educator, children: [fixture.ownChild], title: `With ${firstName}` };
    return { ...fixture, child, otherRoom, document: await createPublishedDocument(server, values) };
  }

  test.each([
    ['Zara', false, 'With a friend'],
    ['May', false, 'With May'],
    ['May', true, 'With a friend'],
    ['Priya', false, 'With Priya'],
    ['Priya', true, 'With a friend'],
  ])('for an untagged child named %s with isInSameRoom %s, the title is %s', async (name, isInSameRoom, title) => {
    const { parent, document } = await publishStoryNaming(name, { isInSameRoom });

    expect(await getDocument(parent, document)).toMatchObject({ title });
  });

  test.each([
    ['moves room', ({ child, otherRoom }) => updateRow(server, 'child', child.id, { roomId: otherRoom.id })],
    ['is renamed', ({ child }) => updateRow(server, 'child', child.id, { firstName: 'Mei' })],
    ['is archived', ({ child }) => updateRow(server, 'child', child.id, { archived: true })],
    ['is deleted', ({ child }) => server.database.deleteFrom('child').where('id', '=', child.id).execute()],
  ])('stay hidden, also through a later edit, after the child %s', async (_, changeChild) => {
    const story = await publishStoryNaming('May', { isInSameRoom: true });
    const { parent, educator, document } = story;

    await changeChild(story);
    await editDocument(server, { document, editor: educator, body: 'We found a hive.' });

    expect(await getDocument(parent, document)).toMatchObject({ title: 'With a friend' });
    expect(await searchTimeline(parent, 'May')).toEqual([]);
  });

  test('include a name that an edit adds after publishing', async () => {
    const { parent, educator, document } = await publishStoryNaming('Zara', { isInSameRoom: false });

    await editDocument(server, { document, editor: educator, title: 'With Noah' });

    expect(await getDocument(parent, document)).toMatchObject({ title: 'With a friend' });
  });

  test('include a preferred name that a tagged child gets after publishing', async () => {
    const { admin, educator, parent, ownChild, otherChild } = await createTwoFamilies(server);
    const values = { author: educator, children: [ownChild, otherChild], title: 'With Noey' };
    const document = await createPublishedDocument(server, values);

    await server.createApiClient(admin).saveChild({ ...otherChild, childId: otherChild.id, preferredName: 'Noey' });
    await server.runJobs();

    expect(await getDocument(parent, document)).toMatchObject({ title: 'With a friend' });
    expect(await searchTimeline(parent, 'Noey')).toEqual([]);
  });

  test('do not grow when the same text is saved again', async () => {
    const { educator, document } = await publishStoryNaming('Zara', { isInSameRoom: false });

    await editDocument(server, { document, editor: educator });

    const mentions = await server.database
      .selectFrom('childMention')
      .selectAll()
      .where('docId', '=', document.id)
      .execute();
    expect(mentions).toHaveLength(1);
  });

  test('leave an exempt phrase readable and searchable', async () => {
    const { parent, educator, document } = await publishStoryNaming('Jack', { isInSameRoom: true });
    const title = 'Jack and the Beanstalk';

    await editDocument(server, { document, editor: educator, title, exemptPhrases: [title] });

    expect(await getDocument(parent, document)).toMatchObject({ title });
    expect(await searchTimeline(parent, 'Jack')).toEqual([document.id]);
  });
});

describe('consent', () => {
  async function publishPhoto({ ownConsent = 'own_family', otherConsent = null }) {
    const fixture = await createTwoFamilies(server);
    const { educator, ownChild, otherChild } = fixture;
    await updateRow(server, 'child', ownChild.id, { photoConsent: ownConsent });
    await updateRow(server, 'child', otherChild.id, { photoConsent: otherConsent ?? 'own_family' });
    const children = otherConsent ? [ownChild, otherChild] : [ownChild];
    const document = await createDraft(server, { author: educator, children });
    await createPhoto(server, { document, children });
    await publishDocument(server, { document, publisher: educator });
    return { ...fixture, document };
  }

  test('shows a group photo when the other child has group consent', async () => {
    const { parent, document } = await publishPhoto({ otherConsent: 'group' });

    expect((await getDocument(parent, document)).media).toHaveLength(1);
  });

  test('hides a published group photo once one guardian of the other child withdraws', async () => {
    const { parent, document, otherChild } = await publishPhoto({ otherConsent: 'group' });

    await createParent(server, { children: [otherChild], guardianship: { photoConsent: 'own_family' } });

    expect((await getDocument(parent, document)).media).toEqual([]);
  });

  test('gives no family a new photo of a child without consent', async () => {
    const { parent, document } = await publishPhoto({ ownConsent: 'none' });

    expect((await getDocument(parent, document)).media).toEqual([]);
  });

  test('leaves a family the earlier photos of its own child after it withdraws', async () => {
    const { parent, document, ownChild } = await publishPhoto({});

    await updateRow(server, 'child', ownChild.id, { photoConsent: 'none' });

    expect((await getDocument(parent, document)).media).toHaveLength(1);
  });
});

test('gives the preview the names of the whole service and no other detail', async () => {
  const { educator, room, service } = await createTwoFamilies(server);
  const otherRoom = await createRoom(server, { service, name: 'Koalas' });
  const { id } = await createChild(server, { room: otherRoom, firstName: 'May', lastName: 'Lin' });

  const { children } = await server.createApiClient(educator).listNameCandidates({ roomId: room.id });

  expect(children).toContainEqual({
    id,
    roomId: otherRoom.id,
    firstName: 'May',
    lastName: 'Lin',
    preferredName: null,
    ambiguousNames: ['May'],
  });
});
