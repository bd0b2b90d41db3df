import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createComment } from '@childcare/test-support/factories/engagement.ts';
import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

async function publishStory() {
  const fixture = await createTwoFamilies(server);
  const children = [fixture.ownChild, fixture.otherChild];
  const document = await createPublishedDocument(server, { author: fixture.educator, children });
  const path = `documents/${document.id}`;
  return {
    ...fixture,
    document,
    path,
    getDocument: (user = fixture.admin) => server.createApiClient(user).getDocument({ docId: document.id }),
    async openAs(user) {
      const app = await launchApp({ user, path });
      await screen.findByRole('heading', { name: document.title });
      return app;
    },
  };
}

async function sendComment(text) {
  await fill('Comment', text);
  await press('Send comment');
}

test('shows a like and a comment made offline, and sends them once online', async () => {
  const { parent, openAs, getDocument } = await publishStory();
  const { phone } = await openAs(parent);
  phone.network.setAirplaneMode(true);

  await press('Like, 0 likes');
  await sendComment('Lovely!');

  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
  phone.network.setAirplaneMode(false);
  await waitFor(async () => expect(await getDocument()).toMatchObject({ likeCount: 1, commentCount: 1 }));
  await waitFor(() => expect(screen.queryByText('Pending sync')).toBeNull());
  expect(screen.getAllByText('Lovely!')).toHaveLength(1);
});

test('keeps the like on and stores one comment when their responses are lost', async () => {
  const { parent, openAs, getDocument } = await publishStory();
  const { phone, services } = await openAs(parent);
  const lostPaths = new Set();
  phone.network.intercept = async ({ method, path }, forward) => {
    const response = await forward();
    if (method === 'PUT' && !lostPaths.has(path)) {
      lostPaths.add(path);
      throw new TypeError('Network request failed');
    }
    return response;
  };

  await press('Like, 0 likes');
  await sendComment('Lovely!');
  await screen.findByText('Lovely!');

  await waitFor(() => expect(services.outbox.listEntries(parent.id)).toEqual([]));
  expect(await getDocument(parent)).toMatchObject({ isLiked: true, likeCount: 1, commentCount: 1 });
});

test('keeps a sent like and comment on screen when the refetch fails', async () => {
  const { parent, openAs } = await publishStory();
  const { phone, services } = await openAs(parent);
  await waitFor(() => expect([...phone.storageEntries.keys()].join()).toContain('listComments'));
  phone.network.intercept = ({ method, path }, forward) =>
    method === 'GET' && path.startsWith('/documents')
      ? Promise.reject(new TypeError('Network request failed'))
      : forward();

  await press('Like, 0 likes');
  await sendComment('Lovely!');
  await screen.findByText('Lovely!');

  await waitFor(() => expect(services.outbox.listEntries(parent.id)).toEqual([]));
  expect(screen.getByText('Lovely!')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
});

test('shows an educator’s comment and another family’s like without a refresh', async () => {
  const { parent, educator, otherParent, document, openAs } = await publishStory();
  await openAs(parent);

  await createComment(server, { document, author: educator, text: 'Noah helped too.' });
  await server.createApiClient(otherParent).likeDocument({ docId: document.id });

  expect(await screen.findByText('A friend helped too.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Like, 1 like' })).toBeOnTheScreen();
});

test('sends an educator’s reply to that family alone', async () => {
  const { parent, educator, otherParent, document, openAs, getDocument } = await publishStory();
  await createComment(server, { document, author: parent });
  await openAs(educator);

  await press('Reply to Sam Walker');
  expect(screen.getByText('Only Sam Walker and staff will see your reply.')).toBeOnTheScreen();
  await sendComment('Thank you');

  await waitFor(async () => expect(await getDocument(parent)).toMatchObject({ commentCount: 2 }));
  expect(await getDocument(otherParent)).toMatchObject({ commentCount: 0 });
});

test('shows "Comment removed" after a deletion', async () => {
  const { parent, document, openAs } = await publishStory();
  await createComment(server, { document, author: parent, text: 'Oops' });
  await openAs(parent);

  await press('Delete your comment');
  await press('Delete comment');

  expect(await screen.findByRole('img', { name: '0 comments' })).toBeOnTheScreen();
  expect(screen.getByText('Comment removed')).toBeOnTheScreen();
  expect(screen.queryByText('Oops')).toBeNull();
});

test('accepts a comment of 600 emoji', async () => {
  const { parent, openAs } = await publishStory();
  await openAs(parent);

  await sendComment('👩🏽‍🎨'.repeat(600));

  expect(await screen.findByRole('img', { name: '1 comment' })).toBeOnTheScreen();
});

test('refuses a comment that is too long, and keeps its text', async () => {
  const { parent, openAs } = await publishStory();
  await openAs(parent);

  await sendComment('a'.repeat(1001));

  expect(await screen.findByText('Use 1000 characters at most')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('a'.repeat(1001));
});

test('restores an unsent comment after the app is killed', async () => {
  const { parent, path, openAs } = await publishStory();
  const { phone } = await openAs(parent);
  await fill('Comment', 'Half a thought');

  await launchApp({ phone, path });

  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Half a thought');
});

test('restores an unsent reply as a reply to the same family', async () => {
  const { parent, educator, document, path, openAs } = await publishStory();
  await createComment(server, { document, author: parent });
  const { phone } = await openAs(educator);
  await press('Reply to Sam Walker');
  await fill('Comment', 'Just between us');

  await launchApp({ phone, path });

  expect(await screen.findByText('Only Sam Walker and staff will see your reply.')).toBeOnTheScreen();
});

test('tells an educator which families have opened the document', async () => {
  const { parent, educator, document, openAs } = await publishStory();
  await openAs(parent);
  const reads = server.database.selectFrom('documentRead').selectAll().where('docId', '=', document.id);
  await waitFor(async () => expect(await reads.execute()).toHaveLength(1));

  await openAs(educator);

  expect(await screen.findByRole('button', { name: 'Read by 1 of 2 families' })).toBeOnTheScreen();
});

test('offers no like or comment while the subscription is read-only', async () => {
  const { organisation, parent, openAs } = await publishStory();
  const lapse = { subscriptionStatus: 'past_due', subscriptionLapsedAt: server.getNow() };
  await updateRow(server, 'organisation', organisation.id, lapse);

  await openAs(parent);

  expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeDisabled();
  expect(screen.queryByLabelText('Comment')).toBeNull();
});
