import { postNotice } from '@childcare/test-support/factories/notices.ts';
import { createChild, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

async function composeNotice(body) {
  const fixture = await createTwoFamilies(server);
  await createChild(server, { room: fixture.room, firstName: 'Will' });
  await launchApp({ user: fixture.educator, path: 'notices' });
  await press('Post a notice');
  await fill('Title', 'Picnic');
  await fill('Message', body);
  await press('Post notice');
  return { listNotices: async () => (await server.createApiClient(fixture.parent).listNotices({})).items };
}

test('posts a notice that names no child without asking', async () => {
  await composeNotice('We will eat outside.');

  expect(await screen.findByText('Read by 0')).toBeOnTheScreen();
});

test('posts a notice that names a child only after confirmation', async () => {
  const { listNotices } = await composeNotice('It is noah’s birthday.');
  await screen.findByText(/It mentions Noah Chen/);
  expect(await listNotices()).toEqual([]);

  await press('Post anyway');

  await screen.findByText('Read by 0');
  expect(await listNotices()).toHaveLength(1);
});

test('counts a parent who opens a notice from the timeline', async () => {
  const fixture = await createTwoFamilies(server);
  const { noticeId, body } = await postNotice(server, fixture);
  await launchApp({ user: fixture.parent });

  await press(/Hats on for bush kinder/);

  expect(await screen.findByText(body)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await server.createApiClient(fixture.admin).getNotice({ noticeId })).toMatchObject({ readCount: 1 }),
  );
});

test('edits a notice', async () => {
  const fixture = await createTwoFamilies(server);
  const { noticeId } = await postNotice(server, fixture);
  await launchApp({ user: fixture.educator, path: `notices/${noticeId}` });
  await press('Edit');
  await fill('Message', 'Gumboots too.');

  await press('Save changes');

  expect(await screen.findByText('Gumboots too.')).toBeOnTheScreen();
});

test('withdraws a notice', async () => {
  const fixture = await createTwoFamilies(server);
  const { noticeId } = await postNotice(server, fixture);
  await launchApp({ user: fixture.educator, path: `notices/${noticeId}` });
  await press('Withdraw notice');

  await press('Withdraw');

  expect(await screen.findByText('Withdrawn. Families no longer see this.')).toBeOnTheScreen();
});
