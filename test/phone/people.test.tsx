import { createRoom, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

test('moves several children to a new room', async () => {
  const { admin, service } = await createTwoFamilies(server);
  await createRoom(server, { service, name: 'Wombats' });
  await launchApp({ user: admin, path: 'people' });

  await press('Move children');
  await screen.findByRole('checkbox', { name: 'Noah Chen' });
  await press('Select all');
  await press('To');
  await press('Wombats', 'radio');
  await press('Move');

  await waitFor(() => expect(screen.getAllByText(/^Wombats · /)).toHaveLength(2));
});

test('adds a child’s profile photo', async () => {
  const { admin, ownChild } = await createTwoFamilies(server);
  const { phone } = await launchApp({ user: admin, path: `children/${ownChild.id}` });
  phone.picker.results.push([phone.picker.createFile()]);

  await press('Add profile photo');
  await press('Choose from library');

  expect(await screen.findByRole('button', { name: 'Change profile photo' })).toBeOnTheScreen();
});

test('lists an invited educator as not joined', async () => {
  await launchApp({ user: (await createTwoFamilies(server)).admin, path: 'people' });

  await press('Educators', 'radio');
  await press('Invite an educator');
  await fill('Name', 'Tom Becker');
  await fill('E-mail', 'tom@example.com');
  await press('Send invite');

  expect(await screen.findByRole('button', { name: /Tom Becker.*Not joined/ })).toBeOnTheScreen();
});

test('unlinks a guardian after a confirmation', async () => {
  const { admin, ownChild } = await createTwoFamilies(server);
  await launchApp({ user: admin, path: `children/${ownChild.id}` });

  await press(/Sam Walker/);
  await press('Unlink from Mia');
  await press('Unlink');

  await waitFor(() => expect(screen.queryByText('Sam Walker')).toBeNull());
});

test('saves a guardian’s photo consent', async () => {
  const { admin, parent, ownChild } = await createTwoFamilies(server);
  await launchApp({ user: parent });

  await press('Choose who can see photos of Mia');
  await press('No photos', 'radio');

  await waitFor(async () =>
    expect((await server.createApiClient(admin).getChild({ childId: ownChild.id })).child.effectivePhotoConsent).toBe(
      'none',
    ),
  );
});
