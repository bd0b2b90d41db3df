import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createMessage } from '@childcare/test-support/factories/messages.ts';
import { listPushes } from '@childcare/test-support/factories/notifications.ts';
import { createEducator, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { loadServices, signIn } from '@childcare/test-support/phone/startServices.ts';
import { createTestPhone, server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';

function createPhone(permission) {
  const phone = createTestPhone();
  phone.push.permission = permission;
  return phone;
}

async function waitForTokenOwners({ push }, users) {
  const query = server.database
    .selectFrom('pushToken')
    .innerJoin('session', 'session.id', 'pushToken.sessionId')
    .select('userId')
    .where('token', '=', push.token);
  const expectedIds = users.map(({ id }) => id).sort();
  await waitFor(async () => expect((await query.execute()).map(({ userId }) => userId).sort()).toEqual(expectedIds));
}

async function waitForPush({ push }) {
  await waitFor(async () => expect(await listPushes(server, push.token)).toHaveLength(1));
  return (await listPushes(server, push.token))[0];
}

test('asks for permission only after saying why, then registers the token', async () => {
  const { parent } = await createTwoFamilies(server);
  const { phone } = await launchApp({ user: parent, path: 'messages' });
  await screen.findByText('Get notifications');
  expect(phone.push.permission).toBe('undetermined');

  await press('Turn on');

  await waitForTokenOwners(phone, [parent]);
});

test('shows a live badge and opens the document from the list with push denied', async () => {
  const { parent, educator, ownChild } = await createTwoFamilies(server);
  await launchApp({ user: parent, phone: createPhone('denied') });
  await screen.findByRole('button', { name: 'Notifications' });
  const document = await createPublishedDocument(server, { author: educator, children: [ownChild] });

  await press('Notifications, 1 unread');
  await press(/Priya Nair shared an update/);

  expect(await screen.findByRole('heading', { name: document.title })).toBeOnTheScreen();
});

test('opens a notification tapped at cold start once', async () => {
  const { parent, educator, ownChild } = await createTwoFamilies(server);
  const { phone } = await launchApp({ user: parent, phone: createPhone('granted') });
  await waitForTokenOwners(phone, [parent]);
  await cleanup();
  await createMessage(server, { sender: educator, recipient: parent, child: ownChild, text: 'Mia slept well' });
  phone.push.tap(await waitForPush(phone));

  await launchApp({ phone });

  await screen.findByLabelText(/^Priya Nair, .*Mia slept well$/);
  expect(screen.getAllByLabelText('Message', { includeHiddenElements: true })).toHaveLength(1);
});

test('asks for the recipient’s PIN before opening a colleague’s notification', async () => {
  const { educator: priya, parent, ownChild, room } = await createTwoFamilies(server);
  const tom = await createEducator(server, { rooms: [room], name: 'Tom Becker' });
  const phone = createPhone('granted');
  const services = await loadServices(phone);
  for (const user of [tom, priya]) {
    await signIn(services, user);
    await services.deviceLock.setPin(user.id, '2222');
  }
  await launchApp({ phone });
  await waitForTokenOwners(phone, [tom, priya]);
  await createMessage(server, { sender: parent, recipient: tom, child: ownChild, text: 'For Tom only' });
  const message = await waitForPush(phone);

  await act(() => phone.push.tap(message));
  await press(/Tom Becker/);
  expect(screen.queryByText('For Tom only', { includeHiddenElements: true })).toBeNull();
  for (const digit of '2222') {
    await press(digit);
  }

  expect(await screen.findByLabelText(/^Sam Walker, .*For Tom only$/)).toBeOnTheScreen();
});

test('pushes nothing for a user who signed out offline once another has signed in', async () => {
  const { parent, otherParent, educator, ownChild } = await createTwoFamilies(server);
  const { phone, services } = await launchApp({ user: parent, phone: createPhone('granted') });
  await waitForTokenOwners(phone, [parent]);
  await act(() => phone.network.setAirplaneMode(true));
  await act(() => services.sessions.signOut(parent.id));
  await cleanup();
  phone.network.setAirplaneMode(false);
  await launchApp({ phone, user: otherParent });
  await waitForTokenOwners(phone, [otherParent]);

  await createMessage(server, { sender: educator, recipient: parent, child: ownChild });

  expect(await listPushes(server, phone.push.token)).toEqual([]);
});

test.each([
  ['Comments', false, { mutedKinds: ['comment'], quietHours: null }],
  [
    'Quiet hours',
    true,
    { mutedKinds: [], quietHours: { startTime: '19:00', endTime: '07:00', timeZone: 'Australia/Sydney' } },
  ],
])('saves the %s switch', async (label, value, expectedSettings) => {
  const { educator } = await createTwoFamilies(server);
  await launchApp({ user: educator, path: 'settings/notifications' });

  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);

  await waitFor(async () =>
    expect(await server.createApiClient(educator).getNotificationSettings({})).toEqual(expectedSettings),
  );
});
