import { createDraft } from '@childcare/test-support/factories/documents.ts';
import {
  createChild,
  createEducator,
  createParent,
  createRoom,
  createTwoFamilies,
} from '@childcare/test-support/factories/people.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

test('acceptance check 4: Publish is blocked without a tagged child', async () => {
  const { educator, room } = await createTwoFamilies(server);
  const draft = await createDraft(server, { author: educator, room });
  const { phone } = await launchApp({ user: educator, path: `editor/${draft.id}` });

  await press('Publish');

  expect(await screen.findByText('Tag at least one child')).toBeOnTheScreen();
  expect(phone.toasts).toEqual(['Tag at least one child']);
  expect(screen.queryByText('Ready to share?')).toBeNull();
  expect(await server.createApiClient(educator).getEditableDocument({ docId: draft.id })).toMatchObject({
    status: 'draft',
  });
});

test('acceptance check 12: the link picker’s room filter lists only that room’s educators and parents', async () => {
  const { admin, service } = await createTwoFamilies(server);
  const otherRoom = await createRoom(server, { service, name: 'Koalas' });
  await createEducator(server, { rooms: [otherRoom], name: 'Tom Reid' });
  await createParent(server, { children: [await createChild(server, { room: otherRoom })], name: 'Kim Lee' });
  const listPeople = () =>
    screen.getAllByRole('checkbox', { name: /^[A-Z]\w+ [A-Z]/ }).map((row) => row.props.accessibilityLabel);
  await launchApp({ user: admin, path: 'editor' });
  await press(/^Links/);
  await waitFor(() => expect(listPeople()).toEqual(['Kim Lee', 'Priya Nair', 'Sam Walker', 'Tom Reid', 'Wei Chen']));

  await press('Filter by room: All rooms');
  await press('Possums', 'radio');

  await waitFor(() => expect(listPeople()).toEqual(['Priya Nair', 'Sam Walker', 'Wei Chen']));
});
