import {
  buildDocumentInput,
  buildMediaDetails,
  createDraft,
  createFramework,
  createOutcome,
  createPublishedDocument,
  createSubmittedDocument,
  createTemplate,
} from '@childcare/test-support/factories/documents.ts';

function createDocumentInput(createDocument, values = {}) {
  return async ({ educator, ownChild }, server) => {
    const document = await createDocument(server, { author: educator, children: [ownChild], title: 'Mia paints' });
    return { docId: document.id, ...values };
  };
}

export default {
  saveDocument: {
    caller: 'educator',
    async createInput({ organisation, room, educator, ownChild, parent }, server) {
      const media = [buildMediaDetails({ children: [ownChild] })];
      const draft = await createDraft(server, { author: educator, room, media });
      return buildDocumentInput({
        docId: draft.id,
        expectedVersion: draft.version,
        templateId: (await createTemplate(server, { organisation })).id,
        children: [ownChild],
        outcomes: [await createOutcome(server, { framework: await createFramework(server, { organisation }) })],
        linkedUserIds: [parent.id],
        linkedRoomIds: [room.id],
        media,
      });
    },
  },
  getEditableDocument: { caller: 'educator', createInput: createDocumentInput(createDraft) },
  listOwnDrafts: {
    caller: 'educator',
    createInput: async (fixture, server) => {
      await createDocumentInput(createDraft)(fixture, server);
      return {};
    },
    permittedOutsiders: ['otherOrganisationAdmin', 'otherRoomEducator'],
  },
  submitDocument: { caller: 'educator', createInput: createDocumentInput(createDraft, { expectedVersion: 1 }) },
  publishDocument: { caller: 'educator', createInput: createDocumentInput(createDraft, { expectedVersion: 1 }) },
  returnDocument: { caller: 'admin', createInput: createDocumentInput(createSubmittedDocument, { note: 'Add more' }) },
  archiveDocument: { caller: 'admin', createInput: createDocumentInput(createPublishedDocument) },
  restoreDocument: {
    caller: 'admin',
    async createInput(fixture, server) {
      const input = await createDocumentInput(createPublishedDocument)(fixture, server);
      await server.createApiClient(fixture.admin).archiveDocument(input);
      return input;
    },
  },
  deleteDraft: { caller: 'educator', createInput: createDocumentInput(createDraft) },
  listReviewQueue: {
    caller: 'admin',
    createInput: async (fixture, server) => {
      await createDocumentInput(createSubmittedDocument)(fixture, server);
      return {};
    },
    permittedOutsiders: ['otherOrganisationAdmin'],
  },
  setSelfPublish: {
    caller: 'admin',
    createInput: () => ({ allowSelfPublish: false }),
    permittedOutsiders: ['otherOrganisationAdmin'],
  },
  listSiblingGroups: { caller: 'educator', createInput: ({ room }) => ({ roomId: room.id }) },
  listLinkableUsers: { caller: 'educator', createInput: ({ room }) => ({ roomId: room.id }) },
};
