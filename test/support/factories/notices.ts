import { randomUUID } from 'node:crypto';

/** Posts a notice from `educator` to `room`, and returns the input that it was posted with. */
export async function postNotice(server, { educator, room }, values = {}) {
  const content = {
    title: 'Hats on for bush kinder',
    body: 'Please pack a hat and a water bottle.',
    isImportant: false,
  };
  const input = { noticeId: randomUUID(), scope: 'room', scopeId: room.id, ...content, ...values };
  await server.createApiClient(educator).saveNotice(input);
  return input;
}
