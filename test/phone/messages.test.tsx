import { createMessage } from '@childcare/test-support/factories/messages.ts';
import { createRoom, createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { fill, launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { server } from '@childcare/test-support/phone/testPhone.ts';
import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

/** The parent has sent the educator "Hello" about Mia. */
async function createConversation() {
  const fixture = await createTwoFamilies(server);
  const { parent, educator, ownChild } = fixture;
  const conversationId = await createMessage(server, { sender: parent, recipient: educator, child: ownChild });
  const listMessages = async () => (await server.createApiClient(parent).listMessages({ conversationId })).items;
  return { ...fixture, conversationId, listMessages, path: `messages/${conversationId}` };
}

async function sendMessage(text) {
  await fill('Message', text);
  await press('Send message');
}

test('lets a parent start a conversation with an educator', async () => {
  const { parent, educator } = await createTwoFamilies(server);
  await launchApp({ user: parent, path: 'messages' });

  await press('Write a message');
  await press(/Priya Nair/);
  await sendMessage('Nan is collecting Mia');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect((await server.createApiClient(educator).listConversations({})).items).toMatchObject([
    { unreadCount: 1, lastMessage: { excerpt: 'Nan is collecting Mia' } },
  ]);
});

test('leads from Home’s unread row to the message, and marks it read', async () => {
  const { educator, listMessages } = await createConversation();
  await launchApp({ user: educator });

  await press(/1 unread message/);
  await press(/Sam Walker.*Hello/);

  await waitFor(async () => expect(await listMessages()).toMatchObject([{ readAt: expect.any(String) }]));
});

test('keeps half-typed text across a restart', async () => {
  const { educator, path } = await createConversation();
  const { phone } = await launchApp({ user: educator, path });
  await fill('Message', 'She has been');

  await launchApp({ phone, path });

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('She has been');
});

test('stores one message when its response is lost', async () => {
  const { educator, path, listMessages } = await createConversation();
  const { phone } = await launchApp({ user: educator, path });
  let attemptCount = 0;
  phone.network.intercept = async (request, forward) => {
    const response = await forward();
    if (request.method === 'PUT' && request.path.includes('/messages/') && ++attemptCount === 1) {
      throw new TypeError('Network request failed');
    }
    return response;
  };

  await sendMessage('On our way');

  await waitFor(() => expect(attemptCount).toBe(2));
  expect(await listMessages()).toHaveLength(2);
  expect(screen.getAllByText('On our way')).toHaveLength(1);
});

test('keeps an unsent message from the next user, and sends it when its author returns', async () => {
  const { educator, admin, path, listMessages } = await createConversation();
  const { phone, services } = await launchApp({ user: educator, path });
  await screen.findByText('Hello');
  await act(() => phone.network.setAirplaneMode(true));
  await sendMessage('Between us');
  await screen.findByText('Pending sync');
  await act(() => services.sessions.signOut(educator.id));
  await act(() => phone.network.setAirplaneMode(false));

  await launchApp({ phone, user: admin, path: 'waiting-to-send' });
  await screen.findByText('Everything has been sent');
  expect(await listMessages()).toHaveLength(1);
  await launchApp({ phone, user: educator });

  await waitFor(async () =>
    expect((await listMessages())[0]).toMatchObject({ text: 'Between us', senderId: educator.id }),
  );
});

test('shows the service’s phone number under a message that stays unread', async () => {
  const { parent, service, path } = await createConversation();
  await updateRow(server, 'service', service.id, { phone: '02 5550 1234' });
  const { phone } = await launchApp({ user: parent, path });
  await screen.findByText('Sent');
  expect(screen.queryByText(/02 5550 1234/)).toBeNull();

  await server.advanceClock(20 * 60_000);
  await launchApp({ phone, path });

  expect(await screen.findByText('Not read yet. If it’s urgent, call 02 5550 1234.')).toBeOnTheScreen();
});

test('is read-only once the educator is not in the child’s room', async () => {
  const { parent, service, ownChild, path } = await createConversation();
  await updateRow(server, 'child', ownChild.id, { roomId: (await createRoom(server, { service, name: 'Koalas' })).id });

  await launchApp({ user: parent, path });

  expect(await screen.findByText(/Priya Nair is no longer in Mia’s room/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('takes a message offline in a conversation that was never opened, and sends it once online', async () => {
  const { educator, listMessages } = await createConversation();
  const { phone } = await launchApp({ user: educator, path: 'messages' });
  await screen.findByText('Hello');
  await act(() => phone.network.setAirplaneMode(true));
  await press(/Sam Walker.*Hello/);
  await sendMessage('Back at the centre by 2');
  await screen.findByText('Pending sync');

  await act(() => phone.network.setAirplaneMode(false));

  await screen.findByText('Sent');
  expect((await listMessages())[0]).toMatchObject({ text: 'Back at the centre by 2' });
});

test('keeps a refused message on screen with the reason', async () => {
  const { parent, educator, path } = await createConversation();
  await launchApp({ user: parent, path });
  await screen.findByText('Sent');
  await fill('Message', 'See you tomorrow');
  await updateRow(server, 'appUser', educator.id, { archived: true });

  await press('Send message');

  expect(await screen.findByText('This conversation is now read-only.')).toBeOnTheScreen();
  expect(screen.getByText('See you tomorrow')).toBeOnTheScreen();
});
