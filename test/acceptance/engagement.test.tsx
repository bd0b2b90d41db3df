import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

async function publishStory() {
  const fixture = await createTwoFamilies(server);
  const values = { author: fixture.educator, children: [fixture.ownChild], title: 'Following a bee' };
  const { id: docId } = await createPublishedDocument(server, values);
  const waitForStoredCounts = (counts) =>
    waitFor(async () =>
      expect(await server.createApiClient(fixture.admin).getDocument({ docId })).toMatchObject(counts),
    );
  return { ...fixture, waitForStoredCounts };
}

test('acceptance check 7: liking twice leaves the count at 0 in the list and in the document', async () => {
  const { parent, waitForStoredCounts } = await publishStory();
  await launchApp({ user: parent });

  await press('Like, 0 likes');
  await waitForStoredCounts({ likeCount: 1 });
  await press('Unlike, 1 like');
  await waitForStoredCounts({ likeCount: 0 });

  expect(await screen.findByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
  await press('Following a bee');
  await screen.findByRole('heading', { name: 'Following a bee' });
  expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
});

test('acceptance check 8: the educator sees a parent’s comment, and the count rises by 1', async () => {
  const { parent, educator, waitForStoredCounts } = await publishStory();
  await launchApp({ user: parent });
  await press('Following a bee');
  await screen.findByLabelText('Comment');
  expect(screen.getByRole('img', { name: '0 comments' })).toBeOnTheScreen();

  await fill('Comment', 'She has been drawing bees all week!');
  await press('Send comment');
  await waitForStoredCounts({ commentCount: 1 });

  await launchApp({ user: educator, path: 'documents' });
  expect(await screen.findByLabelText('0 likes, 1 comment')).toBeOnTheScreen();
  await press(/Following a bee/);
  expect(await screen.findByText('She has been drawing bees all week!')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '1 comment' })).toBeOnTheScreen();
});
