import { randomUUID } from 'node:crypto';
import { createPublishedDocument } from './documents.ts';

/** The input of `saveFollowUp`, from a new story about `ownChild`. */
export async function buildFollowUpInput(server, { educator, room, ownChild }, values = {}) {
  const source = await createPublishedDocument(server, { author: educator, children: [ownChild], title: 'A feather' });
  return {
    followUpId: randomUUID(),
    roomId: room.id,
    sourceDocId: source.id,
    title: 'Bird watching',
    notes: '',
    plannedOn: '2027-03-10',
    childIds: [ownChild.id],
    outcomeIds: [],
    ...values,
  };
}

/** Returns the input that it was saved with. */
export async function createFollowUp(server, fixture, values = {}) {
  const input = await buildFollowUpInput(server, fixture, values);
  await server.createApiClient(fixture.educator).saveFollowUp(input);
  return input;
}
