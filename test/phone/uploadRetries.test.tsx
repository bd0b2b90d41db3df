import { buildMediaDetails } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { queueDraft, queueUpload, startSyncing, waitUntilSent } from '@childcare/test-support/phone/syncingPhone.ts';
import { createTestPhone, server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

const failRequest = () => Promise.reject(new TypeError('Network request failed'));

async function queuePhoto(intercept) {
  const { educator, ownChild } = await createTwoFamilies(server);
  const phone = createTestPhone();
  const services = await startSyncing(phone, educator);
  const media = buildMediaDetails({ children: [ownChild] });
  const docId = await queueDraft(services, educator, { children: [ownChild], media: [media] });
  await waitUntilSent(services, educator);
  phone.network.intercept = intercept;
  await queueUpload(services, phone, educator, { docId, mediaId: media.id });
  const countTries = () => phone.network.requestLog.filter((request) => request === `PUT /media/${media.id}`).length;
  return { phone, services, educator, countTries, getEntry: () => services.outbox.listEntries(educator.id)[0] };
}

test('fails an upload after five tries, and sends it on Retry', async () => {
  const { phone, getEntry, countTries } = await queuePhoto(({ path }, forward) =>
    path.startsWith('/media/') ? failRequest() : forward(),
  );
  await waitFor(() => expect(getEntry().status).toBe('failed'), { timeout: 40_000 });
  expect(countTries()).toBe(5);
  phone.network.intercept = (_request, forward) => forward();
  await launchApp({ phone, path: 'waiting-to-send' });
  await screen.findByText('Tried 5 times');

  await press('Retry');

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});

test('uses none of an upload’s tries during an hour on Wi-Fi that leads nowhere', async () => {
  const { phone, services, getEntry, countTries } = await queuePhoto(failRequest);

  for (let reconnectionCount = 1; reconnectionCount <= 6; reconnectionCount++) {
    await waitFor(() =>
      expect([countTries(), services.connection.store.getState().isOffline]).toEqual([reconnectionCount, true]),
    );
    await server.advanceClock(10 * 60_000);
    services.connection.store.setState({ isOffline: false });
  }
  phone.network.setAirplaneMode(true);

  expect(getEntry()).toMatchObject({ status: 'pending', failedAttemptCount: 0 });
});
