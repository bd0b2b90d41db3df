import { buildAttendanceEvent, recordAttendanceEvents } from '@childcare/test-support/factories/attendance.ts';
import {
  createFramework,
  createOutcome,
  createPublishedDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createPhoto } from '@childcare/test-support/factories/media.ts';
import { createParent, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

async function createStories() {
  const fixture = await createTwoFamilies(server);
  const { organisation, educator: author, ownChild, otherChild } = fixture;
  const framework = await createFramework(server, { organisation });
  const outcomes = [await createOutcome(server, { framework, code: 'EYLF-3' })];
  const document = await createPublishedDocument(server, { author, children: [ownChild], title: 'Clay' });
  await createPhoto(server, { document, children: [ownChild], caption: 'A pinch pot' });
  await createPublishedDocument(server, { author, children: [ownChild], title: 'Climbing', outcomes });
  await createPublishedDocument(server, { author, children: [otherChild], title: 'Sand' });
  return fixture;
}

test('filters a child’s stories by outcome', async () => {
  await launchApp({ user: (await createStories()).parent, path: 'journal' });
  await screen.findByText('Clay');

  await press('Wellbeing', 'checkbox');

  expect(await screen.findByText('Climbing')).toBeOnTheScreen();
  expect(screen.queryByText('Clay')).toBeNull();
});

test('lists photos with their dates', async () => {
  await launchApp({ user: (await createStories()).parent, path: 'journal' });

  await press('Photos', 'radio');

  expect(await screen.findByLabelText('Photo from 5 January 2027: A pinch pot')).toBeOnTheScreen();
});

test('switches between siblings', async () => {
  const { ownChild, otherChild } = await createStories();
  await launchApp({ user: await createParent(server, { children: [ownChild, otherChild] }), path: 'journal' });

  await press('Noah', 'radio');

  expect(await screen.findByText('Sand')).toBeOnTheScreen();
  expect(screen.queryByText('Clay')).toBeNull();
});

test('opens a day’s report', async () => {
  const { educator, parent, ownChild } = await createStories();
  await recordAttendanceEvents(server, educator, [
    buildAttendanceEvent(ownChild, 'sign_in', '08:44', { date: '2027-01-05' }),
  ]);
  await launchApp({ user: parent, path: 'journal' });

  await press('Days', 'radio');
  await press(/^Tuesday 5 January/);

  expect(await screen.findByText('Mia’s day')).toBeOnTheScreen();
});

test('offers a restricted guardian no days', async () => {
  const { ownChild } = await createStories();
  const user = await createParent(server, { children: [ownChild], guardianship: { restricted: true } });

  await launchApp({ user, path: 'journal' });

  expect(await screen.findByText('Clay')).toBeOnTheScreen();
  expect(screen.queryByText('Days')).toBeNull();
});

test('opens from the child’s profile for staff', async () => {
  const { educator, ownChild } = await createStories();
  await launchApp({ user: educator, path: `children/${ownChild.id}` });

  await press(/^Journal/);

  expect(await screen.findByText('Climbing')).toBeOnTheScreen();
});
