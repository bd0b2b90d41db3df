import { createDraft, createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

async function launchWithDocuments(path = 'documents') {
  const { educator, ownChild, otherChild } = await createTwoFamilies(server);
  await createPublishedDocument(server, {
    author: educator,
    children: [ownChild],
    title: 'Café',
    occurredOn: '2026-03-02',
  });
  await createDraft(server, {
    author: educator,
    children: [otherChild],
    title: 'Sand',
    type: 'observation',
    occurredOn: '2026-03-03',
  });
  return launchApp({ user: educator, path });
}

function waitForTitles(titles) {
  return waitFor(() =>
    expect(screen.queryAllByText(/^(Café|Sand|Mud)$/).map((title) => title.props.children)).toEqual(titles),
  );
}

test('offers a new document when there is none', async () => {
  await launchApp({ user: (await createTwoFamilies(server)).educator, path: 'documents' });

  await screen.findByText('No documentation yet');
  await press('New document');

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

test.each([
  ['Type', 'Observation', 'Sand'],
  ['Child', 'Mia Walker', 'Café'],
  ['Status', 'Published', 'Café'],
])('filters by %s', async (filterLabel, optionLabel, title) => {
  await launchWithDocuments();
  await waitForTitles(['Sand', 'Café']);

  await press(filterLabel);
  await press(optionLabel, 'radio');

  await waitForTitles([title]);
});

test('takes a filter from its link, and clears it', async () => {
  await launchWithDocuments('documents?status=draft');
  await waitForTitles(['Sand']);

  await press('Clear Status: Draft');

  await screen.findByText('Café');
});

test('offers to clear a date filter that matches nothing', async () => {
  await launchWithDocuments();
  await press('Dates');
  await press('Last 7 days');

  await press('Clear filters');

  await screen.findByText('Café');
});

test('searches without accents', async () => {
  await launchWithDocuments();

  await fill('Search stories and observations', 'cafe');

  await waitForTitles(['Café']);
});

test('lists a draft that is only on the device, and keeps one row after it syncs', async () => {
  const { phone } = await launchWithDocuments();
  await waitForTitles(['Sand', 'Café']);
  phone.network.setAirplaneMode(true);
  await press('New document');
  await fill('Title', 'Mud');
  await waitFor(() => expect([...phone.storageEntries.values()].join()).toContain('Mud'));

  await launchApp({ phone, path: 'documents' });

  expect(await screen.findByRole('button', { name: /Mud.*Pending sync/ })).toBeOnTheScreen();
  phone.network.setAirplaneMode(false);
  await screen.findByRole('button', { name: /Mud.*Draft/ });
  expect(screen.getAllByText('Mud')).toHaveLength(1);
});
