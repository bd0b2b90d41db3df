import { createRichText } from '@childcare/core/richText/richText.ts';
import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

async function openAsParent(content) {
  const { educator, parent, ownChild } = await createTwoFamilies(server);
  const body = { type: 'doc', content };
  const { id } = await createPublishedDocument(server, { author: educator, children: [ownChild], body });
  await launchApp({ user: parent, path: `documents/${id}` });
}

test('numbers an ordered list from its start, and keeps markup as text', async () => {
  const items = createRichText('<script>alert(1)</script>\nStir').content.map((paragraph) => ({
    type: 'listItem',
    content: [paragraph],
  }));

  await openAsParent([{ type: 'orderedList', attrs: { start: 3 }, content: items }]);

  expect(await screen.findByText('4.')).toBeOnTheScreen();
  expect(screen.getByText('<script>alert(1)</script>')).toBeOnTheScreen();
});

test('opens a link in the body', async () => {
  const marks = [{ type: 'link', attrs: { href: 'https://example.com/bees' } }];
  Linking.openURL.mockResolvedValue(true);
  await openAsParent([{ type: 'paragraph', content: [{ type: 'text', text: 'About bees', marks }] }]);

  await press('About bees', 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/bees');
});

test('says that another family’s document is not available', async () => {
  const { educator, otherParent, ownChild } = await createTwoFamilies(server);
  const { id } = await createPublishedDocument(server, { author: educator, children: [ownChild] });

  await launchApp({ user: otherParent, path: `documents/${id}` });

  expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
});
