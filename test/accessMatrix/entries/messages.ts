import { createMessage } from '@childcare/test-support/factories/messages.ts';
import { randomUUID } from 'node:crypto';

const ALL_OUTSIDERS = ['otherOrganisationAdmin', 'otherRoomEducator', 'otherFamilyParent'];

async function createConversationInput({ educator, parent, ownChild }, server) {
  return { conversationId: await createMessage(server, { sender: educator, recipient: parent, child: ownChild }) };
}

async function createListInput(fixture, server) {
  await createConversationInput(fixture, server);
  return {};
}

export default {
  listConversations: { caller: 'parent', permittedOutsiders: ALL_OUTSIDERS, createInput: createListInput },
  listContacts: { caller: 'educator', permittedOutsiders: ALL_OUTSIDERS, createInput: createListInput },
  startConversation: {
    caller: 'educator',
    createInput: ({ parent, ownChild }) => ({ userId: parent.id, childId: ownChild.id }),
  },
  getConversation: { caller: 'parent', createInput: createConversationInput },
  listMessages: { caller: 'parent', createInput: createConversationInput },
  reportTyping: { caller: 'parent', createInput: createConversationInput },
  markConversationRead: {
    caller: 'parent',
    createInput: async (fixture, server) => ({
      ...(await createConversationInput(fixture, server)),
      sequenceNumber: 1,
    }),
  },
  sendMessage: {
    caller: 'parent',
    newIdPaths: ['messageId'],
    async createInput(fixture, server) {
      return { ...(await createConversationInput(fixture, server)), messageId: randomUUID(), text: 'Thank you' };
    },
  },
};
