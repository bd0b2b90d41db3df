import { createFramework } from '@childcare/test-support/factories/documents.ts';

const RANGE = { fromDate: '2027-01-01', toDate: '2027-01-31' };

export default {
  getReport: {
    caller: 'educator',
    async createInput({ organisation, room }, server) {
      return { ...RANGE, roomId: room.id, frameworkId: (await createFramework(server, { organisation })).id };
    },
  },
  exportReportPdf: { caller: 'educator', createInput: ({ ownChild }) => ({ ...RANGE, childId: ownChild.id }) },
  exportRegisterPdf: { caller: 'educator', createInput: ({ room }) => ({ ...RANGE, roomId: room.id }) },
  exportRegisterCsv: { caller: 'educator', createInput: ({ ownChild }) => ({ ...RANGE, childId: ownChild.id }) },
};
