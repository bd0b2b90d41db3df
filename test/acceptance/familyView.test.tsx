import { createDraft, createPublishedDocument, publishDocument } from '@childcare/test-support/factories/documents.ts';
import { createPhoto } from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

test('acceptance check 5: a parent sees a group document with only their child’s photo and name', async () => {
  const { educator, parent, ownChild, otherChild } = await createTwoFamilies(server);
  const document = await createDraft(server, {
    author: educator,
    children: [ownChild, otherChild],
    title: 'Mia and Noah follow a bee',
    body: 'Noah Chen spotted it first.',
  });
  const ownPhoto = await createPhoto(server, { document, children: [ownChild] });
  const otherPhoto = await createPhoto(server, { document, children: [otherChild] });
  await publishDocument(server, { document, publisher: educator });
  const { phone } = await launchApp({ user: parent });

  await press('Mia and a friend follow a bee');

  expect(await screen.findByRole('heading', { name: 'Mia and a friend follow a bee' })).toBeOnTheScreen();
  expect(screen.getByText('A friend spotted it first.')).toBeOnTheScreen();
  expect(screen.getByTestId(`image-${ownPhoto.id}`)).toBeOnTheScreen();
  expect(screen.queryByTestId(`image-${otherPhoto.id}`, { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByText(/Noah|Chen/, { includeHiddenElements: true })).toBeNull();
  expect([...phone.storageEntries.values()].join()).not.toMatch(new RegExp(`\\bNoah\\b|${otherPhoto.id}`));
});

test('acceptance check 6: a draft is absent from the parent’s timeline', async () => {
  const { educator, parent, ownChild } = await createTwoFamilies(server);
  await createPublishedDocument(server, { author: educator, children: [ownChild], title: 'Finished story' });
  await createDraft(server, { author: educator, children: [ownChild], title: 'Unfinished story' });

  await launchApp({ user: parent });

  expect(await screen.findByText('Finished story')).toBeOnTheScreen();
  expect(screen.queryByText('Unfinished story')).toBeNull();
});
