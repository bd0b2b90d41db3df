import { createDraft } from '@childcare/test-support/factories/documents.ts';
import { buildFollowUpInput, createFollowUp } from '@childcare/test-support/factories/planning.ts';

const programEntry = { caller: 'educator', createInput: ({ room }) => ({ roomId: room.id, date: '2027-03-10' }) };

export default {
  saveFollowUp: {
    caller: 'educator',
    newIdPaths: ['followUpId'],
    createInput: (fixture, server) => buildFollowUpInput(server, fixture),
  },
  deleteFollowUp: {
    caller: 'educator',
    createInput: async (fixture, server) => ({ followUpId: (await createFollowUp(server, fixture)).followUpId }),
  },
  linkFollowUpDocument: {
    caller: 'educator',
    async createInput(fixture, server) {
      const { followUpId } = await createFollowUp(server, fixture);
      return { followUpId, docId: (await createDraft(server, { author: fixture.educator, room: fixture.room })).id };
    },
  },
  listDocumentFollowUps: {
    caller: 'educator',
    createInput: async (fixture, server) => ({ docId: (await createFollowUp(server, fixture)).sourceDocId }),
  },
  getProgram: programEntry,
  exportProgramPdf: programEntry,
  listUndocumentedChildren: { caller: 'educator', createInput: ({ room }) => ({ roomId: room.id }) },
};
