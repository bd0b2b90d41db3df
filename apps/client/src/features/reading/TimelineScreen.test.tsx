import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createParent, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

async function launchWithSiblingStories() {
  const { educator, ownChild, otherChild } = await createTwoFamilies(server);
  await createPublishedDocument(server, { author: educator, children: [ownChild], title: 'Clay' });
  await createPublishedDocument(server, { author: educator, children: [otherChild], title: 'Sand' });
  const app = await launchApp({ user: await createParent(server, { children: [ownChild, otherChild] }) });
  await screen.findByText('Clay');
  await screen.findByText('Sand');
  return app;
}

test('asks a parent without a child to have one linked', async () => {
  const { organisation } = await createTwoFamilies(server);

  await launchApp({ user: await createParent(server, { children: [], orgId: organisation.id }) });

  expect(await screen.findByText('Ask your service to link your child')).toBeOnTheScreen();
});

test('filters by child', async () => {
  await launchWithSiblingStories();

  await press('Noah', 'radio');

  expect(await screen.findByText('Sand')).toBeOnTheScreen();
  expect(screen.queryByText('Clay')).toBeNull();
});

test('searches the timeline', async () => {
  await launchWithSiblingStories();

  await press('Search');
  await fill('Search stories', 'clay');

  await waitFor(() => expect(screen.queryByText('Sand')).toBeNull());
  expect(screen.getByText('Clay')).toBeOnTheScreen();
});

test('shows the stored timeline after an offline cold start', async () => {
  const { phone } = await launchWithSiblingStories();
  phone.network.setAirplaneMode(true);

  await launchApp({ phone });

  expect(await screen.findByText('Clay')).toBeOnTheScreen();
});
