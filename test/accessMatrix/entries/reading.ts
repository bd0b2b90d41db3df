import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';

function publishStory({ educator, ownChild }, server) {
  return createPublishedDocument(server, { author: educator, children: [ownChild], title: 'Mia paints' });
}

export default {
  listTimeline: {
    caller: 'parent',
    async createInput(fixture, server) {
      await publishStory(fixture, server);
      return { childId: fixture.ownChild.id };
    },
  },
  getDocument: {
    caller: 'parent',
    createInput: async (fixture, server) => ({ docId: (await publishStory(fixture, server)).id }),
  },
  listDocuments: {
    caller: 'educator',
    async createInput(fixture, server) {
      await publishStory(fixture, server);
      return { roomId: fixture.room.id, childId: fixture.ownChild.id };
    },
  },
  listDocumentAuthors: {
    caller: 'educator',
    createInput: () => ({}),
    permittedOutsiders: ['otherOrganisationAdmin', 'otherRoomEducator'],
  },
};
