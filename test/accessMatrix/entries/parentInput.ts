import { randomUUID } from 'node:crypto';

const createInput = ({ ownChild }) => ({
  docId: randomUUID(),
  childId: ownChild.id,
  text: 'We grew beans.',
  mediaIds: [],
});

export default {
  createHomePost: { caller: 'parent', createInput, newIdPaths: ['docId'] },
  deleteHomePost: {
    caller: 'parent',
    async createInput(fixture, server) {
      const input = createInput(fixture);
      await server.createApiClient(fixture.parent).createHomePost(input);
      return { docId: input.docId };
    },
  },
};
