import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

const TEXT_LABEL = 'What has Mia been up to?';

async function openComposer() {
  const fixture = await createTwoFamilies(server);
  const path = `children/${fixture.ownChild.id}/share`;
  return { ...fixture, path, ...(await launchApp({ user: fixture.parent, path })) };
}

test('sends a post written offline, with its photo, once the phone is online', async () => {
  const { phone, parent } = await openComposer();
  phone.network.setAirplaneMode(true);
  phone.picker.results.push([phone.picker.createFile()]);
  await fill(TEXT_LABEL, 'We grew beans.');
  await press('Add a photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await press('Share with educators');
  await waitFor(() => expect(phone.toasts).toContain('Will send when you’re online'));

  phone.network.setAirplaneMode(false);

  await waitFor(async () =>
    expect((await server.createApiClient(parent).listTimeline({})).items).toMatchObject([
      { excerpt: 'We grew beans.', mediaCount: 1 },
    ]),
  );
});

test('keeps a half-written post across a restart', async () => {
  const { phone, path } = await openComposer();
  await fill(TEXT_LABEL, 'We grew');
  await waitFor(() => expect([...phone.storageEntries.values()].join()).toContain('We grew'));

  await launchApp({ phone, path });

  expect(await screen.findByDisplayValue('We grew')).toBeOnTheScreen();
});

test('asks for a few words', async () => {
  await openComposer();

  await press('Share with educators');

  expect(await screen.findByText('Write a few words first')).toBeOnTheScreen();
});

test('lets the author delete their post', async () => {
  const { parent, ownChild } = await createTwoFamilies(server);
  const docId = randomUUID();
  await server
    .createApiClient(parent)
    .createHomePost({ docId, childId: ownChild.id, text: 'We grew beans.', mediaIds: [] });
  await launchApp({ user: parent, path: `documents/${docId}` });

  await press('Delete post');
  await press('Delete');

  expect(await screen.findByText('No documentation yet')).toBeOnTheScreen();
});
